import Slider from '@react-native-community/slider';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Adjustable} from 'components/core';
import {MIN_TOUCH_SIZE, useTheme} from 'theme';

interface FrameScrubberProps {
  index: number;
  frameCount: number;
  /** The selected frame, for screen readers. */
  valueText: string;
  onDragStart: () => void;
  /** `index` can be fractional or out of range. */
  onSeek: (index: number) => void;
}

export function FrameScrubber({index, frameCount, valueText, onDragStart, onSeek}: FrameScrubberProps): ReactNode {
  const {colors} = useTheme();
  const lastIndex = frameCount - 1;
  return (
    <Adjustable aria-label="Radar time" aria-valuetext={valueText} onStep={step => onSeek(index + step)}>
      {/* The native slider would announce a percentage. */}
      <View aria-hidden>
        <Slider
          testID="radar-slider"
          tapToSeek
          // The range stays 0 to 1, because iOS clamps a new value to the old maximum when both change.
          value={lastIndex > 0 ? index / lastIndex : 1}
          onSlidingStart={onDragStart}
          onValueChange={fraction => onSeek(fraction * lastIndex)}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.inactive}
          thumbTintColor={colors.primary}
          style={{height: MIN_TOUCH_SIZE}}
        />
      </View>
    </Adjustable>
  );
}
