import {z} from 'zod';

import {conditionCodeSchema} from 'types/condition';
import {timestampSchema} from 'types/timestamp';

export const stationSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Distance from the location. */
  distanceKm: z.number(),
});
export type Station = z.infer<typeof stationSchema>;

export const observationSchema = z.object({
  stationId: z.string(),
  stationName: z.string(),
  /** Null in the stored snapshot of the current location. */
  stationDistanceKm: z.number().nullable(),
  observedAt: timestampSchema,
  tempC: z.number().nullable(),
  dewpointC: z.number().nullable(),
  humidityPct: z.number().nullable(),
  windKmh: z.number().nullable(),
  windGustKmh: z.number().nullable(),
  windDirDeg: z.number().nullable(),
  pressurePa: z.number().nullable(),
  visibilityKm: z.number().nullable(),
  /** Empty when the station reports no sky condition. */
  text: z.string(),
  condition: conditionCodeSchema.nullable(),
});
export type Observation = z.infer<typeof observationSchema>;
