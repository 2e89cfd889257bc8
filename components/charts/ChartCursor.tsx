import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {BAR_RADIUS, getBarRectangle} from 'components/charts/BarPlot';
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

interface MarkerProps extends PlotProps {
  time: number;
  value: number;
}

function LineMarker({series, scale, time, value}: MarkerProps): ReactNode {
  const {colors} = useTheme();
  const position = {left: scale.getX(time), top: scale.getY(value)};
  return (
    <View
      style={[styles.lineMarker, position, {backgroundColor: colors.surface, borderColor: series.getColor(value)}]}
    />
  );
}

/** Tints the selected bar with the text color. It is an overlay, so that a drag does not draw the plot again. */
function BarMarker({scale, time, value}: MarkerProps): ReactNode {
  const {colors} = useTheme();
  const {x, y, width, height} = getBarRectangle(scale, time, value);
  return <View style={[styles.barMarker, {left: x, top: y, width, height, backgroundColor: colors.text}]} />;
}

interface ChartCursorProps extends PlotProps {
  point: ChartPoint;
}

/** A vertical rule below the read-out, with a marker at the value of `point`. */
export function ChartCursor({series, scale, point: {time, value}}: ChartCursorProps): ReactNode {
  const {colors} = useTheme();
  const hasBar = series.shape === 'bars' && value !== null;
  const Marker = hasBar ? BarMarker : LineMarker;
  const bottom = hasBar ? getBarRectangle(scale, time, value).height : 0;
  return (
    <>
      <View style={[styles.rule, {left: scale.getX(time), bottom, backgroundColor: colors.textSecondary}]} />
      {value !== null && <Marker series={series} scale={scale} time={time} value={value} />}
    </>
  );
}

const styles = StyleSheet.create({
  readout: {alignItems: 'center', maxWidth: '100%', marginBottom: READOUT_GAP},
  capsule: {borderRadius: 13, paddingHorizontal: 10, paddingVertical: 5, maxWidth: '100%'},
  rule: {position: 'absolute', top: -READOUT_GAP, width: 1, marginLeft: -0.5, opacity: 0.6},
  barMarker: {position: 'absolute', borderRadius: BAR_RADIUS, opacity: 0.45},
  lineMarker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3,
  },
});
