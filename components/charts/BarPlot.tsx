import {memo, type ReactNode} from 'react';
import Svg, {Rect} from 'react-native-svg';

import type {PlotProps} from 'components/charts/ChartAxes';

const MAX_BAR_WIDTH = 20;
/** Distinguishes zero from a missing value. */
const MIN_BAR_HEIGHT = 1.5;

export const BarPlot = memo(function BarPlot({series, scale}: PlotProps): ReactNode {
  const width = Math.min(scale.hourWidth * 0.7, MAX_BAR_WIDTH);
  return (
    <Svg width={scale.width} height={scale.height} style={{position: 'absolute'}}>
      {series.points.map(({time, value}) => {
        if (value === null) {
          return null;
        }
        const y = Math.min(scale.getY(value), scale.height - MIN_BAR_HEIGHT);
        return (
          <Rect
            key={time}
            transform={`translate(${scale.getX(time) - width / 2} ${y})`}
            width={width}
            height={scale.height - y}
            rx={2}
            fill={series.getColor(value)}
          />
        );
      })}
    </Svg>
  );
});
