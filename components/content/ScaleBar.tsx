import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {HorizontalStack} from 'components/core';
import {useTheme} from 'theme';

const MARKER_SIZE = 12;

interface ScaleMarkerProps {
  /** From 0 to 1. */
  position: number;
}

/** A dot on its parent, which is a horizontal bar on a card. */
export function ScaleMarker({position}: ScaleMarkerProps): ReactNode {
  const {colors} = useTheme();
  return (
    <View
      style={[styles.marker, {left: `${position * 100}%`, backgroundColor: colors.text, borderColor: colors.surface}]}
    />
  );
}

interface ScaleBarProps {
  segmentColors: readonly string[];
  /** From 0 to 1. Null dims the scale. */
  position: number | null;
}

/** Equal colored segments with a marker. It repeats a value that the adjacent text gives. */
export function ScaleBar({segmentColors, position}: ScaleBarProps): ReactNode {
  return (
    <HorizontalStack aria-hidden gap={2} style={{height: 14, opacity: position === null ? 0.3 : 1}}>
      {segmentColors.map(color => (
        <View key={color} style={[styles.segment, {backgroundColor: color}]} />
      ))}
      {position !== null && <ScaleMarker position={position} />}
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  segment: {flex: 1, height: 6, borderRadius: 3},
  marker: {
    position: 'absolute',
    top: '50%',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
  },
});
