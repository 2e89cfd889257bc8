import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {HorizontalStack} from 'components/core';
import {useTheme} from 'theme';

const MARKER_SIZE = 14;

interface ScaleBarProps {
  segmentColors: readonly string[];
  /** From 0 to 1. Null hides the marker. */
  position: number | null;
}

/** Equal colored segments with a marker. It repeats a value that the adjacent text gives. */
export function ScaleBar({segmentColors, position}: ScaleBarProps): ReactNode {
  const {colors} = useTheme();
  return (
    <HorizontalStack aria-hidden gap={2} style={{height: MARKER_SIZE}}>
      {segmentColors.map(color => (
        <View key={color} style={[styles.segment, {backgroundColor: color}]} />
      ))}
      {position !== null && (
        <View
          style={[
            styles.marker,
            {left: `${position * 100}%`, backgroundColor: colors.text, borderColor: colors.surface},
          ]}
        />
      )}
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  segment: {flex: 1, height: 6, borderRadius: 3},
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3,
  },
});
