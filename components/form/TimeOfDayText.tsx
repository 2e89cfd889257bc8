import type {ReactNode} from 'react';

import {HorizontalStack} from 'components/core';
import {Typography} from 'components/text';
import type {ColorName} from 'theme';

interface TimeOfDayTextProps {
  /** `6:45 AM` or `06:45`. */
  text: string;
  color?: ColorName;
}

/** A time in large digits, with a smaller AM or PM. */
export function TimeOfDayText({text, color}: TimeOfDayTextProps): ReactNode {
  const [digits, meridiem] = text.split(' ');
  return (
    <HorizontalStack align="baseline" wrap style={{columnGap: 4}}>
      <Typography variant="numeral" color={color}>
        {digits}
      </Typography>
      {meridiem !== undefined && (
        <Typography weight="bold" color={color}>
          {meridiem}
        </Typography>
      )}
    </HorizontalStack>
  );
}
