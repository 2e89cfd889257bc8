export interface ChartPoint {
  /** The start of an hour in epoch milliseconds. */
  time: number;
  /** In the unit of the axis. */
  value: number | null;
  /** A second quantity, drawn as a dashed line. */
  secondaryValue?: number | null;
  /** The read-out without its time, such as `80°`. */
  text: string;
}

export interface ChartSeries {
  /** Names the chart for screen readers. */
  name: string;
  shape: 'line' | 'bars';
  /** In chronological order and not empty. Hours can be missing. */
  points: ChartPoint[];
  /** At least two, in ascending order. They enclose every value. */
  ticks: number[];
  tickSuffix: string;
  getColor: (value: number) => string | undefined;
}

/** Returns the first of the points with the smallest `getScore`. */
function findMinimum(points: ChartPoint[], getScore: (point: ChartPoint) => number): ChartPoint {
  return points.reduce((best, point) => (getScore(point) < getScore(best) ? point : best));
}

export function findNearestPoint({points}: ChartSeries, time: number): ChartPoint {
  return findMinimum(points, point => Math.abs(point.time - time));
}

export function findLowestPoint({points}: ChartSeries): ChartPoint {
  return findMinimum(points, point => point.value ?? Infinity);
}

export function findHighestPoint({points}: ChartSeries): ChartPoint {
  return findMinimum(points, point => -(point.value ?? -Infinity));
}
