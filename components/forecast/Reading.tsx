import type {ReactNode} from 'react';

import {type StackProps, VerticalStack} from 'components/core';
import {Typography} from 'components/text';
import {spellOutUnits} from 'utils/text';
import {joinMeasurement, MISSING_VALUE} from 'weather/format';

interface ReadingProps extends StackProps {
  label: string;
  value: string;
  unit?: string;
  /** Replaces `value` for screen readers. */
  spokenValue?: string;
}

/** A labelled value. */
export function Reading({label, value, unit = '', spokenValue = value, ...props}: ReadingProps): ReactNode {
  const spokenText =
    value === MISSING_VALUE ? 'not available' : spellOutUnits(joinMeasurement({value: spokenValue, unit}));
  return (
    <VerticalStack accessible aria-label={`${label}, ${spokenText}`} {...props}>
      <Typography variant="caption" color="textSecondary">
        {label}
      </Typography>
      <Typography weight="bold" style={{fontSize: 18, lineHeight: 24}}>
        {value}
        {unit !== '' && (
          <Typography variant="caption" color="textSecondary" style={{lineHeight: 24}}>
            {` ${unit}`}
          </Typography>
        )}
      </Typography>
    </VerticalStack>
  );
}
