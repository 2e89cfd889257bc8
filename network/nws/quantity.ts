import {z} from 'zod';

import {convertCToF, convertFToC, convertKmhToMph} from 'weather/units';

type Converter = (value: number) => number;

const KMH_PER_METER_PER_SECOND = 3.6;
/** Keeps 0.01 in (0.254 mm) exact and removes the floating-point error of a conversion. */
const DECIMAL_COUNT = 3;

const keepValue: Converter = value => value;

/** For each unit of a model, the converters from the NWS unit codes. */
const CONVERTERS = {
  celsius: new Map<string, Converter>([
    ['degC', keepValue],
    ['degF', convertFToC],
  ]),
  fahrenheit: new Map<string, Converter>([
    ['degF', keepValue],
    ['degC', convertCToF],
  ]),
  kmh: new Map<string, Converter>([
    ['km_h-1', keepValue],
    ['m_s-1', value => value * KMH_PER_METER_PER_SECOND],
  ]),
  mph: new Map<string, Converter>([
    ['km_h-1', convertKmhToMph],
    ['m_s-1', value => convertKmhToMph(value * KMH_PER_METER_PER_SECOND)],
  ]),
  kilometer: new Map<string, Converter>([['m', value => value / 1000]]),
  millimeter: new Map([['mm', keepValue]]),
  pascal: new Map([['Pa', keepValue]]),
  percent: new Map([['percent', keepValue]]),
  degree: new Map([['degree_(angle)', keepValue]]),
};

export type ModelUnit = keyof typeof CONVERTERS;

/** The MADIS flags of a reading that failed an automatic check (X, Q) or was rejected manually (B). */
const REJECTED_QUALITY_FLAGS = ['X', 'Q', 'B'];

/** `wmoUnit:degC` gives `degC`. The namespace varies and can be absent. */
function removeNamespace(code: string): string {
  return code.slice(code.indexOf(':') + 1);
}

/** Converts `value` from `unitCode` to `unit`. Returns null for a null `value` and for an unknown `unitCode`. */
export function convertValue(value: number | null, unitCode: string, unit: ModelUnit): number | null {
  const convert = CONVERTERS[unit].get(removeNamespace(unitCode));
  return convert && value !== null ? Number(convert(value).toFixed(DECIMAL_COUNT)) : null;
}

/** Creates the schema that turns an NWS `{value, unitCode}` object into a number in `unit`, or null. */
export function createQuantitySchema(unit: ModelUnit): z.ZodType<number | null> {
  return z
    .object({value: z.number().nullable(), unitCode: z.string(), qualityControl: z.string().catch('')})
    .transform(({value, unitCode, qualityControl}) =>
      REJECTED_QUALITY_FLAGS.includes(removeNamespace(qualityControl)) ? null : convertValue(value, unitCode, unit),
    );
}

/** Like `createQuantitySchema`, but a missing or malformed quantity gives null instead of failing its parent. */
export function createOptionalQuantitySchema(unit: ModelUnit): z.ZodType<number | null> {
  return createQuantitySchema(unit).catch(null);
}
