import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {ConditionIcon} from 'components/artwork/ConditionIcon';
import {HorizontalStack, Touchable, VerticalStack} from 'components/core';
import {PrecipitationChance} from 'components/forecast/PrecipitationChance';
import {type TemperatureRange, TemperatureRangeBar} from 'components/forecast/TemperatureRangeBar';
import {Typography} from 'components/text';
import {useSetting} from 'hooks/useSettings';
import {useIsLargeText} from 'theme';
import {joinParts, preventUnitBreaks, spellOutUnits} from 'utils/text';
import {type ForecastDay, getTemperatureRange} from 'weather/forecastDays';
import {describeAmount, formatPercent, formatTemperature} from 'weather/format';
import type {Amount} from 'weather/precipitationAmounts';

export const DAY_ROW_HEIGHT = 64;

/** The temperatures take what the longest day name leaves at 320 points, and a share of any further width. */
function getTemperaturesWidth(screenWidth: number): number {
  return 122 + (screenWidth - 320) * 0.6;
}

interface DayRowProps {
  day: ForecastDay;
  amount: Amount | null;
  weekRange: TemperatureRange;
  /** Set for the first row only. */
  currentTempF?: number;
  onPress: () => void;
}

export function DayRow({day, amount, weekRange, currentTempF, onPress}: DayRowProps): ReactNode {
  const tempUnit = useSetting('tempUnit');
  const isLargeText = useIsLargeText();
  const {width} = useSafeAreaFrame();
  const highText = formatTemperature(day.highF, tempUnit);
  const lowText = formatTemperature(day.lowF, tempUnit);
  const description = joinParts([day.text, amount && describeAmount(amount, tempUnit, day.precipKind)]);
  const label = joinParts([
    day.name,
    description,
    day.highF !== null && `high ${highText}`,
    day.lowF !== null && `low ${lowText}`,
    day.precipPct !== null && `${formatPercent(day.precipPct)} chance of precipitation`,
  ]);
  return (
    <Touchable aria-label={spellOutUnits(label)} onPress={onPress} style={styles.row}>
      <HorizontalStack gap={10}>
        <VerticalStack align="center" style={styles.column}>
          <ConditionIcon condition={day.condition} isDaytime={day.dayPeriod !== null} />
          <PrecipitationChance precipPct={day.precipPct} />
        </VerticalStack>
        <VerticalStack flex={1}>
          <HorizontalStack wrap={isLargeText} justify="space-between">
            <Typography weight="bold">{day.name}</Typography>
            <HorizontalStack gap={6} style={{width: isLargeText ? '100%' : getTemperaturesWidth(width)}}>
              <Typography color="textSecondary" align="right" style={styles.column}>
                {lowText}
              </Typography>
              <TemperatureRangeBar
                range={getTemperatureRange([day]) ?? weekRange}
                scale={weekRange}
                markerF={currentTempF}
              />
              <Typography weight="bold" align="center" style={styles.column}>
                {highText}
              </Typography>
            </HorizontalStack>
          </HorizontalStack>
          <Typography variant="small" color="textSecondary">
            {preventUnitBreaks(description)}
          </Typography>
        </VerticalStack>
      </HorizontalStack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: DAY_ROW_HEIGHT, paddingVertical: 8},
  column: {minWidth: 35, flexShrink: 0},
});
