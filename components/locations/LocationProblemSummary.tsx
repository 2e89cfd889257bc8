import type {ReactNode} from 'react';

import {Button} from 'components/content/Button';
import {HorizontalStack, Icon, VerticalStack} from 'components/core';
import type {LocationProps} from 'components/locations/locationProps';
import {NOT_COVERED_MESSAGE} from 'components/locations/locationText';
import {Typography} from 'components/text';
import type {LocationProblem} from 'hooks/useLocationProblem';
import {useGrantPositionAction} from 'hooks/usePosition';
import {CARD_PADDING, useTheme} from 'theme';

const MESSAGES: Record<LocationProblem, string> = {
  noLocation: 'Location access is off. Allow it to see the weather and alerts wherever you are.',
  notCovered: NOT_COVERED_MESSAGE,
  noPosition: 'Can’t find your position. Check that location services are on, then pull down to try again.',
};

interface LocationProblemSummaryProps extends LocationProps {
  problem: LocationProblem;
}

/** The upper part of a card that has no weather to show. */
export function LocationProblemSummary({location, problem}: LocationProblemSummaryProps): ReactNode {
  const {colors} = useTheme();
  const grantAction = useGrantPositionAction();
  return (
    <VerticalStack gap={4} style={{backgroundColor: colors.primaryBackground, padding: CARD_PADDING}}>
      <HorizontalStack gap={6}>
        {location.isCurrent && <Icon name="navigate-outline" size={15} />}
        <Typography variant="heading">{location.name}</Typography>
      </HorizontalStack>
      <Typography variant="small" color="textSecondary">
        {MESSAGES[problem]}
      </Typography>
      {problem === 'noLocation' && <Button style={{marginTop: 8}} {...grantAction} />}
    </VerticalStack>
  );
}
