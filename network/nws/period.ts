import {z} from 'zod';

import {iconSchema} from 'network/nws/icon';
import {convertValue, createOptionalQuantitySchema, createQuantitySchema} from 'network/nws/quantity';
import type {ForecastPeriod, HourlyPoint} from 'types/forecast';
import {timestampSchema} from 'types/timestamp';
import {parseElements} from 'utils/parseElements';

const responseSchema = z.object({properties: z.object({periods: z.array(z.unknown()).min(1)})});

/** The fields that 12-hour and hourly periods share. */
export const basePeriodSchema = z.object({
  startTime: timestampSchema,
  isDaytime: z.boolean(),
  /** A number in `temperatureUnit`, or the quantity that the service has announced as its replacement. */
  temperature: z.union([z.number(), createQuantitySchema('fahrenheit').transform(tempF => ({tempF}))]),
  temperatureUnit: z.string().catch(''),
  probabilityOfPrecipitation: createOptionalQuantitySchema('percent'),
  shortForecast: z.string(),
  icon: iconSchema,
});

type BasePeriod = Pick<ForecastPeriod, keyof ForecastPeriod & keyof HourlyPoint>;

/** Converts the shared fields inside a zod transform. A period without a temperature in a known unit is invalid. */
export function convertBasePeriod(period: z.infer<typeof basePeriodSchema>, context: z.RefinementCtx): BasePeriod {
  const {temperature, temperatureUnit} = period;
  const tempF =
    typeof temperature === 'number'
      ? convertValue(temperature, `deg${temperatureUnit}`, 'fahrenheit')
      : temperature.tempF;
  if (tempF === null) {
    context.addIssue({code: 'custom', path: ['temperature'], message: 'temperature is null or has an unknown unit'});
    return z.NEVER;
  }
  return {
    startTime: period.startTime,
    isDaytime: period.isDaytime,
    tempF,
    precipPct: period.probabilityOfPrecipitation,
    shortText: period.shortForecast,
    condition: period.icon,
  };
}

/** Parses the periods of a forecast response. Throws when `body` has no valid period. */
export function parsePeriods<Period>(body: unknown, periodSchema: z.ZodType<Period>, description: string): Period[] {
  return parseElements(responseSchema.parse(body).properties.periods, periodSchema, description);
}
