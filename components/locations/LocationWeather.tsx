import {LinearGradient} from 'expo-linear-gradient';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {ConditionIcon} from 'components/artwork/ConditionIcon';
import {Skeleton, SkeletonBlock} from 'components/content/Skeleton';
import {HorizontalStack, Icon, VerticalStack} from 'components/core';
import {AlertMarker, describeAlertMarker} from 'components/locations/AlertMarker';
import {LocationButton} from 'components/locations/LocationButton';
import type {LocationProps} from 'components/locations/locationProps';
import {useLocationCardText} from 'components/locations/useLocationCardText';
import {Typography} from 'components/text';
import {useAlerts} from 'hooks/useAlerts';
import {useCurrentConditions} from 'hooks/useCurrentConditions';
import {useSetting} from 'hooks/useSettings';
import {useSky} from 'hooks/useSky';
import {CARD_PADDING, MIN_REGULAR_SCREEN_WIDTH, useIsLargeText} from 'theme';
import {joinParts, spellOutUnits} from 'utils/text';
import {formatTemperature} from 'weather/format';

/** The name, local time, conditions and alert status of a location, on its sky. */
export function LocationWeather({location}: LocationProps): ReactNode {
  const {conditions, isLoading} = useCurrentConditions(location);
  const {condition, daylight, gradient} = useSky(location);
  const [topColor, middleColor] = gradient;
  const alerts = useAlerts(location);
  const isStacked = useIsLargeText();
  const isNarrow = useIsLargeText(MIN_REGULAR_SCREEN_WIDTH);
  // Beside a three-digit temperature on a narrow screen, the icon leaves too little room for the name.
  const hasIcon = conditions !== null && (isStacked || !isNarrow);
  const temperatureText = formatTemperature(conditions?.tempF ?? null, useSetting('tempUnit'));
  const {detailLines, rangeText, spokenRangeText} = useLocationCardText(location);
  const label = joinParts([
    conditions && temperatureText,
    spokenRangeText,
    ...detailLines,
    describeAlertMarker(alerts),
  ]);
  return (
    <LocationButton location={location} aria-label={`${location.name}, ${spellOutUnits(label)}`}>
      <LinearGradient colors={[topColor, middleColor]} start={[0, 0]} end={[1, 1]} style={styles.sky}>
        <View style={!isStacked && styles.columns}>
          <VerticalStack gap={2} flex={isStacked ? undefined : 1}>
            <HorizontalStack gap={6}>
              {location.isCurrent && <Icon name="navigate" size={15} color="onSky" />}
              <Typography variant="heading" color="onSky" numberOfLines={2}>
                {location.name}
              </Typography>
            </HorizontalStack>
            <Typography variant="small" color="onSky">
              {joinParts(detailLines, '\n')}
            </Typography>
          </VerticalStack>
          {isLoading ? (
            <Skeleton label="the temperature" style={[styles.temperatures, styles.skeleton]}>
              <SkeletonBlock width={72} height={36} />
            </Skeleton>
          ) : (
            <VerticalStack align={isStacked ? 'flex-start' : 'flex-end'} style={styles.temperatures}>
              <HorizontalStack gap={6}>
                {hasIcon && <ConditionIcon condition={condition} isDaytime={daylight !== 'night'} size={40} />}
                <Typography variant="numeral" color="onSky">
                  {temperatureText}
                </Typography>
              </HorizontalStack>
              <Typography variant="caption" weight="bold" color="onSky" style={styles.range}>
                {rangeText}
              </Typography>
            </VerticalStack>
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
  /** Includes the line of the range, so that the card keeps its size when the forecast arrives. */
  temperatures: {minHeight: 62},
  range: {marginTop: -4},
  skeleton: {opacity: 0.3, paddingVertical: 7},
});
