import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {interpolate, type SharedValue, useAnimatedStyle, useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {SkyBackground} from 'components/artwork/SkyBackground';
import {SkyScene} from 'components/artwork/SkyScene';
import {COLLAPSE_OFFSET} from 'components/home/CollapsingTopBar';
import {ConditionsText} from 'components/home/ConditionsText';
import type {LocationProps} from 'components/locations/locationProps';
import {useCurrentConditions} from 'hooks/useCurrentConditions';
import {useSky} from 'hooks/useSky';

/** The rest of the width holds a three-digit temperature. */
const SCENE_WIDTH_FRACTION = 0.45;
const MAX_SCENE_SIZE = 196;
/** The vertical center of the temperature. */
const SCENE_CENTER_Y = 54;
const PARALLAX_FACTOR = 0.6;

interface SkyHeaderProps extends LocationProps {
  topBarHeight: number;
  scrollOffset: SharedValue<number>;
}

/** The sky and the current conditions, which fade as the page scrolls. */
export function SkyHeader({location, topBarHeight, scrollOffset}: SkyHeaderProps): ReactNode {
  const sky = useSky(location);
  const {conditions} = useCurrentConditions(location);
  const sceneSize = Math.min(useSafeAreaFrame().width * SCENE_WIDTH_FRACTION, MAX_SCENE_SIZE);
  const parallaxFactor = useReducedMotion() ? 0 : PARALLAX_FACTOR;
  const collapseStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, COLLAPSE_OFFSET * 0.8], [1, 0], 'clamp'),
    transform: [{translateY: Math.max(0, scrollOffset.get()) * parallaxFactor}],
  }));
  return (
    <View style={{paddingTop: topBarHeight}}>
      <SkyBackground {...sky} />
      <Animated.View style={[styles.content, collapseStyle]}>
        {conditions && (
          <View style={[styles.scene, {top: SCENE_CENTER_Y - sceneSize / 2}]}>
            <SkyScene condition={sky.condition} daylight={sky.daylight} size={sceneSize} />
          </View>
        )}
        <ConditionsText location={location} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: 20, paddingTop: 4, paddingBottom: 20},
  scene: {position: 'absolute', right: 4},
});
