import type {ChartSeries} from 'components/charts/chartSeries';
import {HOUR_MS} from 'utils/time';
import {getWallClock} from 'utils/wallClock';

const MAX_INTERVAL_COUNT = 5;
const HOUR_STEPS = [1, 2, 3, 6, 12];
/** How far the last hour label can extend into the padding of its card. */
const MAX_LABEL_OVERFLOW = 12;

/** Maps a series onto a plot area, in which each hour has an equal share of the width. */
export interface ChartScale {
  width: number;
  height: number;
  hourWidth: number;
  /** The start of every hour from the first point to the last. */
  hourTimes: number[];
  /** Returns the center of the hour that starts at `time`. */
  getX: (time: number) => number;
  getY: (value: number) => number;
  /** The inverse of `getX`. */
  getTime: (x: number) => number;
}

/** Continues the sequence 1, 2, 5, 10, 20, 50. */
function getNextStep(step: number): number {
  return String(step).startsWith('2') ? step * 2.5 : step * 2;
}

/** Returns 2 to 6 round numbers that enclose `values`. `minStep` is 1, 2 or 5 times a power of ten. */
export function getValueTicks(values: number[], minStep: number): number[] {
  const firstIndex = Math.floor(Math.min(...values) / minStep);
  const intervalCount = Math.max(1, Math.ceil(Math.max(...values) / minStep) - firstIndex);
  return intervalCount > MAX_INTERVAL_COUNT
    ? getValueTicks(values, getNextStep(minStep))
    : Array.from({length: intervalCount + 1}, (_, index) => (firstIndex + index) * minStep);
}

export function createChartScale({points, ticks}: ChartSeries, width: number, height: number): ChartScale {
  const times = points.map(point => point.time);
  const startTime = Math.min(...times);
  const hourCount = Math.round((Math.max(...times) - startTime) / HOUR_MS) + 1;
  const hourWidth = width / hourCount;
  const minValue = Math.min(...ticks);
  const maxValue = Math.max(...ticks);
  return {
    width,
    height,
    hourWidth,
    hourTimes: Array.from({length: hourCount}, (_, index) => startTime + index * HOUR_MS),
    getX: time => ((time - startTime) / HOUR_MS + 0.5) * hourWidth,
    getY: value => ((maxValue - value) / (maxValue - minValue)) * height,
    getTime: x => startTime + (x / hourWidth - 0.5) * HOUR_MS,
  };
}

/** Returns the round local hours whose labels fit side by side. */
export function getHourTicks(scale: ChartScale, labelWidth: number, timeZone: string): number[] {
  const minGapHours = labelWidth / scale.hourWidth;
  const step = HOUR_STEPS.find(hourCount => hourCount >= minGapHours) ?? 24;
  const roundTimes = scale.hourTimes
    .filter(time => getWallClock(time, timeZone).hour % step === 0)
    .filter(time => scale.getX(time) + labelWidth / 2 <= scale.width + MAX_LABEL_OVERFLOW);
  // When daylight saving time begins, two of them are one hour closer than `step`.
  return roundTimes.filter((time, index) => time - (roundTimes[index - 1] ?? -Infinity) >= minGapHours * HOUR_MS);
}
