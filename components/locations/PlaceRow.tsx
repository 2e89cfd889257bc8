import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';

import {Chip} from 'components/content/Chip';
import {HorizontalStack, Icon, Touchable, VerticalStack} from 'components/core';
import {Typography} from 'components/text';
import {useLocations} from 'hooks/useLocations';
import {findSavedLocationAt, isLocationLimitReached} from 'storage/locations';
import {useTheme} from 'theme';
import type {Place} from 'types/place';
import {joinParts} from 'utils/text';

interface PlaceStatusProps {
  isSaved: boolean;
  isBusy: boolean;
}

function PlaceStatus({isSaved, isBusy}: PlaceStatusProps): ReactNode {
  const {colors} = useTheme();
  if (isSaved) {
    return (
      <Chip label="Saved" colors={{background: colors.primaryBackground, foreground: colors.onPrimaryBackground}} />
    );
  }
  return isBusy ? (
    <ActivityIndicator color={colors.primary} />
  ) : (
    <Icon name="add-circle-outline" size={24} color="primary" />
  );
}

interface PlaceRowProps {
  place: Place;
  /** Shows a spinner and ignores presses. */
  isBusy: boolean;
  onSelect: (place: Place) => void;
}

/** A search result. At the location limit, only a saved one can be selected. */
export function PlaceRow({place, isBusy, onSelect}: PlaceRowProps): ReactNode {
  const {title, subtitle, matchedLength, coordinates} = place;
  const locations = useLocations();
  const isSaved = findSavedLocationAt(locations, coordinates) !== undefined;
  return (
    <Touchable
      aria-label={joinParts([title, subtitle, isSaved && 'saved'], ', ')}
      aria-busy={isBusy}
      disabled={!isSaved && isLocationLimitReached(locations)}
      onPress={isBusy ? undefined : () => onSelect(place)}
      style={{paddingVertical: 11}}>
      <HorizontalStack gap={12}>
        <Icon name="location-outline" size={22} color="primary" />
        <VerticalStack flex={1}>
          <Typography>
            <Typography weight="black">{title.slice(0, matchedLength)}</Typography>
            {title.slice(matchedLength)}
          </Typography>
          <Typography variant="small" color="textSecondary">
            {subtitle}
          </Typography>
        </VerticalStack>
        <PlaceStatus isSaved={isSaved} isBusy={isBusy} />
      </HorizontalStack>
    </Touchable>
  );
}
