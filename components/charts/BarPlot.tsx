import {memo, type ReactNode} from 'react';
import type {LayoutRectangle} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import type {ChartScale} from 'components/charts/axes';
import type {PlotProps} from 'components/charts/ChartAxes';

const MAX_BAR_WIDTH = 20;
/** Distinguishes zero from a missing value. */
const MIN_BAR_HEIGHT = 1.5;
export const BAR_RADIUS = 2;

export function getBarRectangle(scale: ChartScale, time: number, value: number): LayoutRectangle {
  const width = Math.min(scale.hourWidth * 0.7, MAX_BAR_WIDTH);
  const height = Math.max(scale.height - scale.getY(value), MIN_BAR_HEIGHT);
  return {x: scale.getX(time) - width / 2, y: scale.height - height, width, height};
}

export const BarPlot = memo(function BarPlot({series, scale}: PlotProps): ReactNode {
  return (
    <Svg width={scale.width} height={scale.height} style={{position: 'absolute'}}>
      {series.points.map(({time, value}) => {
        if (value === null) {
          return null;
        }
        const {x, y, width, height} = getBarRectangle(scale, time, value);
        return (
          <Rect
            key={time}
            transform={`translate(${x} ${y})`}
            width={width}
            height={height}
            rx={BAR_RADIUS}
            fill={series.getColor(value)}
          />
        );
      })}
    </Svg>
  );
});
