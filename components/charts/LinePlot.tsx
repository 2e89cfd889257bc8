import {memo, type ReactNode, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import {LineChart, type LineChartPropsType} from 'react-native-gifted-charts';
import {LinearGradient, Stop} from 'react-native-svg';

import type {PlotProps} from 'components/charts/ChartAxes';

/** LineChart's drawing begins this far above its maximum value. */
const TOP_PADDING = 10;
const GRADIENT_OFFSETS = [0, 0.25, 0.5, 0.75, 1];

interface ValueGradientProps extends PlotProps {
  id: string;
  getOpacity: (offset: number) => number;
}

/** Colors each height by its value. Units relative to the bounding box would make a flat line invisible. */
function ValueGradient({id, series, scale, getOpacity}: ValueGradientProps): ReactNode {
  const maxValue = Math.max(...series.ticks);
  const valueSpan = maxValue - Math.min(...series.ticks);
  return (
    <LinearGradient
      id={id}
      gradientUnits="userSpaceOnUse"
      x1={0}
      x2={0}
      y1={TOP_PADDING}
      y2={TOP_PADDING + scale.height}>
      {GRADIENT_OFFSETS.map(offset => (
        <Stop
          key={offset}
          offset={offset}
          stopColor={series.getColor(maxValue - offset * valueSpan)}
          stopOpacity={getOpacity(offset)}
        />
      ))}
    </LinearGradient>
  );
}

interface CurveProps extends PlotProps, Pick<LineChartPropsType, 'areaChart' | 'thickness' | 'strokeDashArray'> {
  valueKey: 'value' | 'secondaryValue';
}

/** Connects the points that have a value. LineChart would extrapolate the missing ones. */
function Curve({series, scale, valueKey, ...lineProps}: CurveProps): ReactNode {
  const lineGradientId = useId();
  const areaGradientId = useId();
  const points = series.points.flatMap(point => {
    const value = point[valueKey];
    return typeof value === 'number' ? {value, x: scale.getX(point.time)} : [];
  });
  if (points.length < 2) {
    return null;
  }
  const minValue = Math.min(...series.ticks);
  const firstX = Math.min(...points.map(({x}) => x));
  const lastX = Math.max(...points.map(({x}) => x));
  return (
    <View style={styles.curve}>
      <LineChart
        data={points.map(({value, x}, index) => ({value: value - minValue, spacing: (points[index + 1]?.x ?? x) - x}))}
        initialSpacing={firstX}
        // LineChart ends the area by this mean, whatever the spacing of each point.
        spacing={(lastX - firstX) / (points.length - 1)}
        maxValue={Math.max(...series.ticks) - minValue}
        noOfSectionsBelowXAxis={0}
        width={scale.width}
        height={scale.height}
        yAxisExtraHeight={TOP_PADDING}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        hideAxesAndRules
        hideDataPoints
        disableScroll
        curved
        strokeLinecap="round"
        lineGradient
        lineGradientId={lineGradientId}
        lineGradientComponent={() => (
          <ValueGradient id={lineGradientId} series={series} scale={scale} getOpacity={() => 1} />
        )}
        areaGradientId={areaGradientId}
        areaGradientComponent={() => (
          <ValueGradient id={areaGradientId} series={series} scale={scale} getOpacity={offset => 0.36 - 0.3 * offset} />
        )}
        {...lineProps}
      />
    </View>
  );
}

export const LinePlot = memo(function LinePlot(props: PlotProps): ReactNode {
  return (
    <>
      <Curve {...props} valueKey="value" thickness={3} areaChart />
      <Curve {...props} valueKey="secondaryValue" thickness={2} strokeDashArray={[3, 5]} />
    </>
  );
});

const styles = StyleSheet.create({
  curve: {position: 'absolute', left: 0, right: 0, top: 1 - TOP_PADDING},
});
