import {z} from 'zod';

import {airQualitySchema} from 'types/airQuality';
import {alertSchema} from 'types/alert';
import {discussionSchema, forecastPeriodSchema, gridForecastSchema, hourlyPointSchema} from 'types/forecast';
import {observationSchema, stationSchema} from 'types/observation';

/** The model that each weather source yields. */
export const sourceSchemas = {
  pointAlerts: z.array(alertSchema),
  zoneAlerts: z.array(alertSchema),
  forecast: z.array(forecastPeriodSchema),
  /** The forecast with metric units in its narrative text. */
  metricForecast: z.array(forecastPeriodSchema),
  hourly: z.array(hourlyPointSchema),
  stations: z.array(stationSchema),
  /** Null when no nearby station has a usable observation. */
  observation: observationSchema.nullable(),
  airQuality: airQualitySchema,
  gridForecast: gridForecastSchema,
  /** Null when the office has published no discussion. */
  discussion: discussionSchema.nullable(),
};

export type SourceName = keyof typeof sourceSchemas;
export type SourceData<Name extends SourceName> = z.infer<(typeof sourceSchemas)[Name]>;

/** The last successful result of one source for one location. */
export interface Snapshot<Data> {
  data: Data;
  /** Epoch milliseconds. */
  fetchedAt: number;
}
