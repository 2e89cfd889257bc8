import type {ReactNode} from 'react';
import type {ViewStyle} from 'react-native';

import {ConditionIcon} from 'components/artwork/ConditionIcon';
import {VerticalStack} from 'components/core';
import {isNotableChance, PrecipitationChance} from 'components/forecast/PrecipitationChance';
import {Typography} from 'components/text';
import type {HourlyPoint} from 'types/forecast';
import {joinParts, spellOutUnits} from 'utils/text';
import {formatPercent} from 'weather/format';

interface HourColumnProps {
  hour: HourlyPoint;
  /** Null for the current hour. */
  timeText: string | null;
  temperatureText: string;
  isDaytime: boolean;
  style: ViewStyle;
}

export function HourColumn({hour, timeText, temperatureText, isDaytime, style}: HourColumnProps): ReactNode {
  const title = timeText ?? 'Now';
  const hasChance = isNotableChance(hour.precipPct);
  const chanceText = hasChance && `${formatPercent(hour.precipPct)} chance of precipitation`;
  return (
    <VerticalStack
      accessible
      aria-label={spellOutUnits(joinParts([title, hour.shortText, temperatureText, chanceText]))}
      align="center"
      style={[{paddingHorizontal: 6}, style]}>
      <Typography variant="caption" weight={timeText ? 'bold' : 'black'} color={timeText ? 'textSecondary' : 'text'}>
        {title}
      </Typography>
      <ConditionIcon condition={hour.condition} isDaytime={isDaytime} size={38} />
      <Typography weight="bold">{temperatureText}</Typography>
      {hasChance && <PrecipitationChance precipPct={hour.precipPct} />}
    </VerticalStack>
  );
}
