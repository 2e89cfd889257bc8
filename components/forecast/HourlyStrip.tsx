import {memo, type ReactNode, useDeferredValue} from 'react';
import {StyleSheet} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';

import {ConditionIcon} from 'components/artwork/ConditionIcon';
import {VerticalStack} from 'components/core';
import {isNotableChance, PrecipitationChance} from 'components/forecast/PrecipitationChance';
import {Typography} from 'components/text';
import {useCurrentConditions} from 'hooks/useCurrentConditions';
import {useNow} from 'hooks/useNow';
import {useSetting} from 'hooks/useSettings';
import {useTimeFormat} from 'hooks/useTimeFormat';
import {CARD_PADDING} from 'theme';
import type {HourlyPoint} from 'types/forecast';
import type {SavedLocation} from 'types/location';
import {joinParts, spellOutUnits} from 'utils/text';
import {HOUR_MS, toEpochMs} from 'utils/time';
import {formatHour} from 'utils/timeFormat';
import {applyCurrentConditions} from 'weather/currentConditions';
import {formatPercent, formatTemperature} from 'weather/format';
import {isSunUp} from 'weather/sunMoon';

const HOUR_COUNT = 24;
/** These fill the widest phone. The others render after the first paint. */
const FIRST_PAINT_HOUR_COUNT = 8;
export const HOURLY_STRIP_HEIGHT = 92;

interface HourColumnProps {
  hour: HourlyPoint;
  timeText: string;
  temperatureText: string;
  isDaytime: boolean;
  /** Without a row of chances, the other rows spread over the same height. */
  hasChanceRow: boolean;
}

function HourColumn({hour, timeText, temperatureText, isDaytime, hasChanceRow}: HourColumnProps): ReactNode {
  const hasChance = isNotableChance(hour.precipPct);
  const chanceText = hasChance && `${formatPercent(hour.precipPct)} chance of precipitation`;
  return (
    <VerticalStack
      accessible
      aria-label={spellOutUnits(joinParts([timeText, hour.shortText, temperatureText, chanceText]))}
      align="center"
      gap={hasChanceRow ? 0 : 6}
      style={styles.column}>
      <Typography variant="caption" weight="bold" color="textSecondary">
        {timeText}
      </Typography>
      <ConditionIcon condition={hour.condition} isDaytime={isDaytime} size={38} />
      <Typography weight="bold">{temperatureText}</Typography>
      {hasChance && <PrecipitationChance precipPct={hour.precipPct} />}
    </VerticalStack>
  );
}

interface HourlyStripProps {
  location: SavedLocation;
  hours: HourlyPoint[];
}

/** Uses the gesture handler's scroll view, whose activation cancels the swipe between locations. */
export const HourlyStrip = memo(function HourlyStrip({location, hours}: HourlyStripProps): ReactNode {
  const now = useNow(HOUR_MS);
  const timeFormat = useTimeFormat(location);
  const tempUnit = useSetting('tempUnit');
  const {conditions} = useCurrentConditions(location);
  const hourCount = useDeferredValue(HOUR_COUNT, FIRST_PAINT_HOUR_COUNT);
  const visibleHours = applyCurrentConditions(hours.slice(0, HOUR_COUNT), conditions, now);
  const hasChanceRow = visibleHours.some(hour => isNotableChance(hour.precipPct));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {visibleHours.slice(0, hourCount).map(hour => {
        const startMs = toEpochMs(hour.startTime);
        return (
          <HourColumn
            key={hour.startTime}
            hour={hour}
            hasChanceRow={hasChanceRow}
            timeText={startMs <= now ? 'Now' : formatHour(startMs, timeFormat)}
            temperatureText={formatTemperature(hour.tempF, tempUnit)}
            // The forecast's own day always lasts from 06:00 to 18:00.
            isDaytime={location.coordinates ? isSunUp(location.coordinates, startMs + HOUR_MS / 2) : hour.isDaytime}
          />
        );
      })}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: {marginHorizontal: -CARD_PADDING, marginBottom: -4},
  content: {paddingHorizontal: 8, minHeight: HOURLY_STRIP_HEIGHT},
  column: {minWidth: 54, paddingHorizontal: 6},
});
