import {memo, type ReactNode, useDeferredValue} from 'react';
import {StyleSheet} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {HourColumn} from 'components/forecast/HourColumn';
import {isNotableChance} from 'components/forecast/PrecipitationChance';
import type {LocationProps} from 'components/locations/locationProps';
import {useCurrentConditions} from 'hooks/useCurrentConditions';
import {useNow} from 'hooks/useNow';
import {useSetting} from 'hooks/useSettings';
import {useSky} from 'hooks/useSky';
import {useTimeFormat} from 'hooks/useTimeFormat';
import {CARD_PADDING, SCREEN_MARGIN} from 'theme';
import type {HourlyPoint} from 'types/forecast';
import type {Coordinates} from 'types/location';
import {HOUR_MS, toEpochMs} from 'utils/time';
import {formatHour} from 'utils/timeFormat';
import {applyCurrentConditions} from 'weather/currentConditions';
import {formatTemperature} from 'weather/format';
import {isSunUp} from 'weather/sunMoon';

const HOUR_COUNT = 24;
/** These fill the widest phone. The others render after the first paint. */
const FIRST_PAINT_HOUR_COUNT = 8;
const MIN_COLUMN_WIDTH = 50;
const STRIP_PADDING = 8;
export const HOURLY_STRIP_HEIGHT = 92;

/** Half a column at the trailing edge shows that the strip scrolls. */
function getColumnWidth(screenWidth: number): number {
  const visibleWidth = screenWidth - 2 * SCREEN_MARGIN - STRIP_PADDING;
  return visibleWidth / (Math.floor(visibleWidth / MIN_COLUMN_WIDTH - 0.5) + 0.5);
}

/** The forecast's own day always lasts from 06:00 to 18:00, so the sun's position is preferred. */
function isHourDaytime(hour: HourlyPoint, coordinates: Coordinates | null): boolean {
  return coordinates ? isSunUp(coordinates, toEpochMs(hour.startTime) + HOUR_MS / 2) : hour.isDaytime;
}

interface HourlyStripProps extends LocationProps {
  hours: HourlyPoint[];
}

/** Uses the gesture handler's scroll view, whose activation cancels the swipe between locations. */
export const HourlyStrip = memo(function HourlyStrip({location, hours}: HourlyStripProps): ReactNode {
  const now = useNow(HOUR_MS);
  const timeFormat = useTimeFormat(location);
  const tempUnit = useSetting('tempUnit');
  const {conditions} = useCurrentConditions(location);
  const {daylight} = useSky(location);
  const minWidth = getColumnWidth(useSafeAreaFrame().width);
  const renderedHourCount = useDeferredValue(HOUR_COUNT, FIRST_PAINT_HOUR_COUNT);
  const stripHours = applyCurrentConditions(hours.slice(0, HOUR_COUNT), conditions, now);
  // Without a row of chances, the other rows spread over the same height.
  const gap = stripHours.some(hour => isNotableChance(hour.precipPct)) ? 0 : 6;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {stripHours.slice(0, renderedHourCount).map(hour => {
        const isNow = toEpochMs(hour.startTime) <= now;
        return (
          <HourColumn
            key={hour.startTime}
            hour={hour}
            timeText={isNow ? null : formatHour(hour.startTime, timeFormat)}
            temperatureText={formatTemperature(hour.tempF, tempUnit)}
            isDaytime={isNow ? daylight !== 'night' : isHourDaytime(hour, location.coordinates)}
            style={{minWidth, gap}}
          />
        );
      })}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: {marginHorizontal: -CARD_PADDING, marginBottom: -4},
  content: {paddingHorizontal: STRIP_PADDING, minHeight: HOURLY_STRIP_HEIGHT},
});
