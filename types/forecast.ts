import {z} from 'zod';

import {conditionCodeSchema} from 'types/condition';
import {timestampSchema} from 'types/timestamp';

const intervalSchema = z.object({startTime: timestampSchema, endTime: timestampSchema});

const forecastValues = {
  isDaytime: z.boolean(),
  tempF: z.number(),
  precipPct: z.number().nullable(),
  shortText: z.string(),
  condition: conditionCodeSchema.nullable(),
};

export const forecastPeriodSchema = intervalSchema.extend({
  ...forecastValues,
  number: z.int(),
  name: z.string(),
  detailedText: z.string(),
});
export type ForecastPeriod = z.infer<typeof forecastPeriodSchema>;

/** The forecast for the hour that begins at `startTime`. */
export const hourlyPointSchema = z.object({
  ...forecastValues,
  startTime: timestampSchema,
  humidityPct: z.number().nullable(),
  windMph: z.number().nullable(),
  windDirDeg: z.number().nullable(),
});
export type HourlyPoint = z.infer<typeof hourlyPointSchema>;

const gridIntervalSchema = intervalSchema.extend({value: z.number()});
export type GridInterval = z.infer<typeof gridIntervalSchema>;

/** The layers that the app keeps from a raw gridpoint response. Amounts are totals over their interval. */
export const gridForecastSchema = z.object({
  /** Liquid equivalent of all precipitation, melted snow and ice included. */
  precipitationMm: z.array(gridIntervalSchema),
  snowMm: z.array(gridIntervalSchema),
  iceMm: z.array(gridIntervalSchema),
  windGustKmh: z.array(gridIntervalSchema),
});
export type GridForecast = z.infer<typeof gridForecastSchema>;

/** An Area Forecast Discussion. `text` is the unmodified product text. */
export const discussionSchema = z.object({officeId: z.string(), issuedAt: timestampSchema, text: z.string()});
export type Discussion = z.infer<typeof discussionSchema>;
