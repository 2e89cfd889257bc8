import {LinearGradient} from 'expo-linear-gradient';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {ConditionIcon} from 'components/artwork/ConditionIcon';
import {Skeleton, SkeletonBlock} from 'components/content/Skeleton';
import {HorizontalStack, Icon, VerticalStack} from 'components/core';
import {AlertMarker, describeAlertMarker} from 'components/locations/AlertMarker';
import {LocationButton} from 'components/locations/LocationButton';
import type {LocationProps} from 'components/locations/locationProps';
import {describeArea} from 'components/locations/locationText';
import {Typography} from 'components/text';
import {useAlerts} from 'hooks/useAlerts';
import {useCurrentConditions} from 'hooks/useCurrentConditions';
import {useIsOnline} from 'hooks/useDeviceState';
import {useClockValue} from 'hooks/useNow';
import {useSetting} from 'hooks/useSettings';
import {useSky} from 'hooks/useSky';
import {useSource} from 'hooks/useSource';
import {useTimeFormat} from 'hooks/useTimeFormat';
import {CARD_PADDING, useIsLargeText} from 'theme';
import type {SavedLocation} from 'types/location';
import {joinParts, spellOutUnits} from 'utils/text';
import {formatAge, formatClockTime} from 'utils/timeFormat';
import {formatTemperature} from 'weather/format';

/** Beside a three-digit temperature on a narrower screen, the icon leaves too little room for the name. */
const MIN_SCREEN_WIDTH_FOR_ICON = 355;

/** Returns `Updated 25 min ago` while the stored weather cannot be refreshed, and null otherwise. */
function useAgeText(location: SavedLocation): string | null {
  const isOnline = useIsOnline();
  const isForecast = useCurrentConditions(location).conditions?.isForecast;
  const {snapshot, hasFailed} = useSource(location, isForecast ? 'hourly' : 'observation');
  const canRefresh = isOnline && !hasFailed && location.coordinates !== null;
  return useClockValue(now => (snapshot && !canRefresh ? `Updated ${formatAge(snapshot.fetchedAt, now)}` : null));
}

/** Returns `1:41 PM · Sunny`. The time is omitted until the location's time zone is known. */
function useSummaryText(location: SavedLocation): string {
  const timeFormat = useTimeFormat(location);
  const localTime = useClockValue(now => location.area && formatClockTime(now, timeFormat));
  const {conditions, isLoading} = useCurrentConditions(location);
  if (!conditions) {
    return joinParts([localTime, isLoading ? 'Loading…' : 'No current reading']);
  }
  return joinParts([localTime, joinParts([conditions.isForecast && 'Forecast', conditions.text], ': ')]);
}

/** The name, local time, conditions and alert status of a location, on its sky. */
export function LocationWeather({location}: LocationProps): ReactNode {
  const {conditions, isLoading} = useCurrentConditions(location);
  const {condition, daylight, gradient} = useSky(location);
  const [topColor, middleColor] = gradient;
  const alerts = useAlerts(location);
  const isStacked = useIsLargeText();
  const isNarrow = useIsLargeText(MIN_SCREEN_WIDTH_FOR_ICON);
  const hasIcon = conditions !== null && (isStacked || !isNarrow);
  const temperatureText = formatTemperature(conditions?.tempF ?? null, useSetting('tempUnit'));
  const detailLines = [describeArea(location), useSummaryText(location), useAgeText(location)];
  const label = joinParts([conditions && temperatureText, ...detailLines, describeAlertMarker(alerts)]);
  return (
    <LocationButton location={location} aria-label={`${location.name}, ${spellOutUnits(label)}`}>
      <LinearGradient colors={[topColor, middleColor]} start={[0, 0]} end={[1, 1]} style={styles.sky}>
        <View style={!isStacked && styles.columns}>
          <VerticalStack gap={2} flex={isStacked ? undefined : 1}>
            <HorizontalStack gap={6}>
              {location.isCurrent && <Icon name="navigate" size={15} color="onSky" />}
              <Typography variant="heading" color="onSky">
                {location.name}
              </Typography>
            </HorizontalStack>
            <Typography variant="small" color="onSky">
              {joinParts(detailLines, '\n')}
            </Typography>
          </VerticalStack>
          {isLoading ? (
            <Skeleton label="the temperature" style={styles.skeleton}>
              <SkeletonBlock width={72} height={36} />
            </Skeleton>
          ) : (
            <HorizontalStack gap={6}>
              {hasIcon && <ConditionIcon condition={condition} isDaytime={daylight !== 'night'} size={40} />}
              <Typography variant="numeral" color="onSky">
                {temperatureText}
              </Typography>
            </HorizontalStack>
          )}
        </View>
        <AlertMarker alerts={alerts} />
      </LinearGradient>
    </LocationButton>
  );
}

const styles = StyleSheet.create({
  sky: {gap: 6, paddingHorizontal: CARD_PADDING, paddingVertical: 12},
  columns: {flexDirection: 'row', alignItems: 'flex-start', gap: 8},
  skeleton: {opacity: 0.3, paddingVertical: 7},
});
