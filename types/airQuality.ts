import {z} from 'zod';

import {timestampSchema} from 'types/timestamp';

export const pollutantSchema = z.enum([
  'pm2_5',
  'pm10',
  'ozone',
  'nitrogen_dioxide',
  'sulphur_dioxide',
  'carbon_monoxide',
]);
export type Pollutant = z.infer<typeof pollutantSchema>;

export const airQualitySchema = z.object({
  time: timestampSchema,
  usAqi: z.int(),
  pm25: z.number().nullable(),
  uvIndex: z.number().nullable(),
  /** The pollutant with the largest sub-index. */
  mainPollutant: pollutantSchema.nullable(),
  /** The hours from `time` onward. Hours without an AQI value are omitted. */
  hourly: z.array(z.object({time: timestampSchema, usAqi: z.int(), uvIndex: z.number().nullable()})),
});
export type AirQuality = z.infer<typeof airQualitySchema>;
