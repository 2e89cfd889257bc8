import {z} from 'zod';

import {iconSchema} from 'network/nws/icon';
import {convertValue, createOptionalQuantitySchema, createQuantitySchema} from 'network/nws/quantity';
import type {HourlyPoint} from 'types/forecast';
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
type BasePeriod = z.infer<typeof basePeriodSchema>;

interface BasePeriodValues extends Pick<
  HourlyPoint,
  'startTime' | 'isDaytime' | 'precipPct' | 'shortText' | 'condition'
> {
  /** Null for a null value or an unknown unit. The model's schema then rejects the period. */
  tempF: number | null;
}

function getTempF({temperature, temperatureUnit}: BasePeriod): number | null {
  return typeof temperature === 'number'
    ? convertValue(temperature, `deg${temperatureUnit}`, 'fahrenheit')
    : temperature.tempF;
}

export function convertBasePeriod(period: BasePeriod): BasePeriodValues {
  return {
    startTime: period.startTime,
    isDaytime: period.isDaytime,
    tempF: getTempF(period),
    precipPct: period.probabilityOfPrecipitation,
    shortText: period.shortForecast,
    condition: period.icon,
  };
}

/** Parses the periods of a forecast response. Throws when `body` has no valid period. */
export function parsePeriods<Period>(body: unknown, periodSchema: z.ZodType<Period>, description: string): Period[] {
  return parseElements(responseSchema.parse(body).properties.periods, periodSchema, description);
}
