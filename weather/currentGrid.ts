import type {GridForecast} from 'types/forecast';
import type {Snapshot} from 'types/snapshot';
import {HOUR_MS} from 'utils/time';

/** Offices revise a forecast several times a day. Amounts from an earlier revision can contradict its text. */
const MAX_LAG_MS = 6 * HOUR_MS;

/** Returns the data of `grid`, or undefined when it is missing or lags behind `forecast`. */
export function selectCurrentGrid(
  grid: Snapshot<GridForecast> | undefined,
  forecast: Snapshot<unknown> | undefined,
): GridForecast | undefined {
  if (grid && forecast && forecast.fetchedAt - grid.fetchedAt > MAX_LAG_MS) {
    return undefined;
  }
  return grid?.data;
}
