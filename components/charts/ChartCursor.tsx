import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {PlotProps} from 'components/charts/ChartAxes';
import type {ChartPoint} from 'components/charts/chartSeries';
import {Typography} from 'components/text';
import {useTheme} from 'theme';

/** Between the read-out and the plot area. It keeps the read-out clear of the top label. */
const READOUT_GAP = 14;
const MARKER_SIZE = 14;

interface ChartReadoutProps {
  text: string;
  centerX: number;
  containerWidth: number;
}

/** Centers `text` on `centerX` as far as the container allows, without measuring it. */
export function ChartReadout({text, centerX, containerWidth}: ChartReadoutProps): ReactNode {
  const {colors} = useTheme();
  const alignSelf = centerX < containerWidth / 2 ? 'flex-start' : 'flex-end';
  const minWidth = 2 * Math.min(centerX, containerWidth - centerX);
  return (
    <View style={[styles.readout, {alignSelf, minWidth}]}>
      <View style={[styles.capsule, {backgroundColor: colors.inverse}]}>
        <Typography variant="caption" weight="bold" color="onInverse" align="center">
          {text}
        </Typography>
      </View>
    </View>
  );
}

interface ChartCursorProps extends PlotProps {
  point: ChartPoint;
}

/** A rule from the read-out to the bottom of the plot area, with a marker at the value of `point`. */
export function ChartCursor({series, scale, point: {time, value}}: ChartCursorProps): ReactNode {
  const {colors} = useTheme();
  const left = scale.getX(time);
  return (
    <>
      <View style={[styles.rule, {left, backgroundColor: colors.textSecondary}]} />
      {value !== null && (
        <View
          style={[
            styles.marker,
            {left, top: scale.getY(value), backgroundColor: colors.surface, borderColor: series.getColor(value)},
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  readout: {alignItems: 'center', maxWidth: '100%', marginBottom: READOUT_GAP},
  capsule: {borderRadius: 13, paddingHorizontal: 10, paddingVertical: 5, maxWidth: '100%'},
  rule: {position: 'absolute', top: -READOUT_GAP, bottom: 0, width: 1, marginLeft: -0.5, opacity: 0.6},
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3,
  },
});
