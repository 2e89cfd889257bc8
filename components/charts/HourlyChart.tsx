import {type ReactNode, useMemo} from 'react';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {createChartScale} from 'components/charts/axes';
import {BarPlot} from 'components/charts/BarPlot';
import {TimeAxis, useAxisSizes, ValueAxis} from 'components/charts/ChartAxes';
import {ChartCursor, ChartReadout} from 'components/charts/ChartCursor';
import {type ChartSeries, findNearestPoint} from 'components/charts/chartSeries';
import {describePoint, describeSeries} from 'components/charts/chartText';
import {LinePlot} from 'components/charts/LinePlot';
import {ScrubDetector} from 'components/charts/ScrubDetector';
import {Adjustable} from 'components/core';
import {useNow} from 'hooks/useNow';
import {useServices} from 'hooks/useRuntime';
import {CARD_PADDING, SCREEN_MARGIN} from 'theme';
import {spellOutUnits} from 'utils/text';
import {HOUR_MS} from 'utils/time';
import type {TimeFormat} from 'utils/timeFormat';

/** From the edge of the screen to the content of a card, which has a 1-point border. */
const CARD_CONTENT_INSET = SCREEN_MARGIN + 1 + CARD_PADDING;

interface HourlyChartProps {
  /** Must keep its identity while the selection changes, or each step of a drag draws the plot again. */
  series: ChartSeries;
  plotHeight: number;
  timeFormat: TimeFormat;
  selectedTime: number;
  onSelect: (time: number) => void;
}

/** Fills the width of a card. A touch selects an hour; a screen reader steps through the hours. */
export function HourlyChart({series, plotHeight, timeFormat, selectedTime, onSelect}: HourlyChartProps): ReactNode {
  const {system} = useServices();
  const now = useNow(HOUR_MS);
  const width = useSafeAreaFrame().width - 2 * CARD_CONTENT_INSET;
  const {valueAxisWidth, timeAxisHeight} = useAxisSizes();
  const plotWidth = width - valueAxisWidth;
  const scale = useMemo(() => createChartScale(series, plotWidth, plotHeight), [series, plotWidth, plotHeight]);
  const label = useMemo(() => spellOutUnits(describeSeries(series, now, timeFormat)), [series, now, timeFormat]);
  const selectedPoint = findNearestPoint(series, selectedTime);
  const readout = describePoint(selectedPoint, now, timeFormat);
  const Plot = series.shape === 'line' ? LinePlot : BarPlot;

  function getTimeAt(x: number): number {
    return findNearestPoint(series, scale.getTime(x - valueAxisWidth)).time;
  }

  function followDrag(x: number): void {
    const time = getTimeAt(x);
    if (time !== selectedPoint.time) {
      system.playHaptic('selection');
    }
    onSelect(time);
  }

  function selectAdjacentPoint(step: number): void {
    const index = series.points.indexOf(selectedPoint) + step;
    onSelect((series.points[index] ?? selectedPoint).time);
  }

  return (
    <ScrubDetector testID={`${series.name} drag`} onTouch={x => onSelect(getTimeAt(x))} onDrag={followDrag}>
      <Adjustable
        aria-label={label}
        aria-valuetext={spellOutUnits(readout)}
        onStep={selectAdjacentPoint}
        style={{paddingBottom: timeAxisHeight}}>
        <View importantForAccessibility="no-hide-descendants" style={{pointerEvents: 'none'}}>
          <ChartReadout
            text={readout}
            centerX={valueAxisWidth + scale.getX(selectedPoint.time)}
            containerWidth={width}
          />
          <View style={{marginLeft: valueAxisWidth, height: plotHeight}}>
            <ValueAxis series={series} scale={scale} />
            <TimeAxis scale={scale} timeFormat={timeFormat} />
            <Plot series={series} scale={scale} />
            <ChartCursor series={series} scale={scale} point={selectedPoint} />
          </View>
        </View>
      </Adjustable>
    </ScrubDetector>
  );
}
