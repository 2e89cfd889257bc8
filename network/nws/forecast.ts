import type {AxiosInstance} from 'axios';
import {z} from 'zod';

import {basePeriodSchema, convertBasePeriod, parsePeriods} from 'network/nws/period';
import {getGridpointPath, requestNws} from 'network/nws/request';
import {type ForecastPeriod, forecastPeriodSchema} from 'types/forecast';
import type {GridCell} from 'types/location';
import {timestampSchema} from 'types/timestamp';

const periodSchema = basePeriodSchema
  .extend({number: z.int(), name: z.string(), endTime: timestampSchema, detailedForecast: z.string()})
  .transform(period => ({
    ...convertBasePeriod(period),
    number: period.number,
    name: period.name,
    endTime: period.endTime,
    detailedText: period.detailedForecast,
  }))
  .pipe(forecastPeriodSchema);

/** Returns the 12-hour periods, ended ones included. `units` applies to `detailedText`; `tempF` is always in °F. */
export async function fetchForecast(
  client: AxiosInstance,
  grid: GridCell,
  units: 'us' | 'si',
  signal?: AbortSignal,
): Promise<ForecastPeriod[]> {
  // `us` is the default, and the URL without a query is the one that the CDN most likely has cached.
  const params = units === 'si' ? {units} : undefined;
  const body = await requestNws(client, `${getGridpointPath(grid)}/forecast`, {params, signal});
  return parsePeriods(body, periodSchema, 'forecast period');
}
