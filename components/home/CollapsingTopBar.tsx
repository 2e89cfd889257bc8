import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {interpolate, type SharedValue, useAnimatedReaction, useAnimatedStyle} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {ScreenStatusBar} from 'components/core';
import {TopBar} from 'components/home/TopBar';
import type {LocationProps} from 'components/locations/locationProps';
import {useCurrentConditions} from 'hooks/useCurrentConditions';
import {useSetting} from 'hooks/useSettings';
import {useTheme} from 'theme';
import {joinParts} from 'utils/text';
import {formatTemperature} from 'weather/format';

/** The scroll offset at which the bar changes from white text on the sky to the theme's colors. */
export const COLLAPSE_OFFSET = 110;
const FADE_DISTANCE = 12;

interface CollapsingTopBarProps extends LocationProps {
  isActive: boolean;
  scrollOffset: SharedValue<number>;
  onHeightChange: (height: number) => void;
}

/** Floats above a page. Once the header has scrolled away, it is opaque and repeats the current conditions. */
export function CollapsingTopBar({location, isActive, scrollOffset, onHeightChange}: CollapsingTopBarProps): ReactNode {
  const {colors} = useTheme();
  const tempUnit = useSetting('tempUnit');
  const {conditions} = useCurrentConditions(location);
  const [isCollapsed, setIsCollapsed] = useState(false);

  useAnimatedReaction(
    () => scrollOffset.get() > COLLAPSE_OFFSET,
    (isPastOffset, wasPastOffset) => {
      if (isPastOffset !== (wasPastOffset ?? false)) {
        scheduleOnRN(setIsCollapsed, isPastOffset);
      }
    },
  );
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get() - COLLAPSE_OFFSET, [-FADE_DISTANCE, FADE_DISTANCE], [0, 1], 'clamp'),
  }));

  const summary =
    isCollapsed && conditions ? joinParts([formatTemperature(conditions.tempF, tempUnit), conditions.text]) : undefined;
  return (
    <View style={styles.container} onLayout={event => onHeightChange(event.nativeEvent.layout.height)}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.background,
          {backgroundColor: colors.background, borderColor: colors.border},
          fadeStyle,
        ]}
      />
      <TopBar location={location} isOnSky={!isCollapsed} summary={summary} />
      {isActive && !isCollapsed && <ScreenStatusBar style="light" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1},
  background: {borderBottomWidth: 1},
});
