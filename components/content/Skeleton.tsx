import type {ReactNode} from 'react';
import {type DimensionValue, View} from 'react-native';
import Animated, {css, useReducedMotion} from 'react-native-reanimated';

import {type StackProps, VerticalStack} from 'components/core';
import {useTheme} from 'theme';

interface SkeletonProps extends StackProps {
  /** What is loading, for screen readers. */
  label: string;
}

/** A pulsing group of `SkeletonBlock`s that has the size of the content it stands for. */
export function Skeleton({label, ...props}: SkeletonProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={`Loading ${label}`}
      style={!isMotionReduced && styles.pulse}>
      <VerticalStack {...props} />
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
}

export function SkeletonBlock({width = '100%', height}: SkeletonBlockProps): ReactNode {
  const {colors} = useTheme();
  return <View style={{width, height, borderRadius: Math.min(height / 2, 16), backgroundColor: colors.track}} />;
}

const styles = css.create({
  pulse: {
    animationName: {from: {opacity: 1}, to: {opacity: 0.5}},
    animationDuration: '900ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});
