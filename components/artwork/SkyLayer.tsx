import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {type CSSAnimationProperties, useReducedMotion} from 'react-native-reanimated';

interface SkyLayerProps extends PropsWithChildren {
  animation: CSSAnimationProperties;
}

/** Repeats `animation` on the UI thread while the screen has the focus. With reduced motion the layer is still. */
export function SkyLayer({animation, children}: SkyLayerProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const playback: CSSAnimationProperties = {
    ...animation,
    animationIterationCount: 'infinite',
    animationPlayState: useIsFocused() ? 'running' : 'paused',
  };
  return <Animated.View style={[StyleSheet.absoluteFill, !isMotionReduced && playback]}>{children}</Animated.View>;
}

/** Returns an animation that moves a layer from side to side. */
export function createDriftAnimation(distance: number, durationMs: number): CSSAnimationProperties {
  return {
    animationName: {from: {transform: [{translateX: 0}]}, to: {transform: [{translateX: distance}]}},
    animationDuration: durationMs,
    animationDirection: 'alternate',
    animationTimingFunction: 'ease-in-out',
  };
}

/** Returns an animation that fades a layer to `minOpacity` and back. */
export function createPulseAnimation(minOpacity: number, durationMs: number): CSSAnimationProperties {
  return {
    animationName: {from: {opacity: 1}, to: {opacity: minOpacity}},
    animationDuration: durationMs,
    animationDirection: 'alternate',
    animationTimingFunction: 'ease-in-out',
  };
}
