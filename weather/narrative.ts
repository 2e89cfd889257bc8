import type {ForecastPeriod} from 'types/forecast';
import type {Snapshot} from 'types/snapshot';
import {HOUR_MS, toEpochMs} from 'utils/time';

/** The text of an earlier revision of the forecast can contradict the numbers beside it. */
const MAX_METRIC_LAG_MS = HOUR_MS;

/** Returns the metric narrative of `period`, or null when `metricForecast` lacks it or lags behind the forecast. */
export function findMetricNarrative(
  period: ForecastPeriod,
  forecastFetchedAt: number,
  metricForecast: Snapshot<ForecastPeriod[]>,
): string | null {
  if (forecastFetchedAt - metricForecast.fetchedAt > MAX_METRIC_LAG_MS) {
    return null;
  }
  // Only the end identifies a period across responses. Its number, name and start change as the day passes.
  const metricPeriod = metricForecast.data.find(({endTime}) => toEpochMs(endTime) === toEpochMs(period.endTime));
  return metricPeriod?.detailedText ?? null;
}
