import type {AxiosInstance} from 'axios';
import {milliseconds} from 'date-fns/milliseconds';
import {parse as parseDuration} from 'tinyduration';
import {z} from 'zod';

import {convertValue, type ModelUnit} from 'network/nws/quantity';
import {getGridpointPath, requestNws} from 'network/nws/request';
import type {GridForecast, GridInterval} from 'types/forecast';
import type {GridCell} from 'types/location';
import {timestampSchema} from 'types/timestamp';
import {parseElements} from 'utils/parseElements';
import {toEpochMs} from 'utils/time';

const durationMsSchema = z.iso
  .duration()
  .transform(duration => milliseconds(parseDuration(duration)))
  .pipe(z.number().positive());

/** An ISO 8601 interval such as `2026-05-19T12:00:00+00:00/P1DT6H`. */
const validTimeSchema = z
  .string()
  .transform(interval => interval.split('/'))
  .pipe(z.tuple([timestampSchema.transform(toEpochMs), durationMsSchema]))
  .transform(([startMs, durationMs]) => ({
    startTime: new Date(startMs).toISOString(),
    endTime: new Date(startMs + durationMs).toISOString(),
  }));

const layerValueSchema = z.object({validTime: validTimeSchema, value: z.number().nullable()});

/** A layer that the office does not forecast has no `uom` and no values. */
const layerSchema = z.object({uom: z.string().default(''), values: z.array(z.unknown())});

const responseSchema = z.object({
  properties: z.object({
    quantitativePrecipitation: layerSchema,
    snowfallAmount: layerSchema.prefault({values: []}),
    iceAccumulation: layerSchema.prefault({values: []}),
    windGust: layerSchema.prefault({values: []}),
  }),
});

function convertLayer({uom, values}: z.infer<typeof layerSchema>, unit: ModelUnit): GridInterval[] {
  return parseElements(values, layerValueSchema, 'grid interval').flatMap(layerValue => {
    const value = convertValue(layerValue.value, uom, unit);
    return value === null ? [] : [{...layerValue.validTime, value}];
  });
}

/** Returns the precipitation and gust layers, ended intervals included. Throws when none of them has a value. */
export async function fetchGridForecast(
  client: AxiosInstance,
  grid: GridCell,
  signal?: AbortSignal,
): Promise<GridForecast> {
  const {properties} = responseSchema.parse(await requestNws(client, getGridpointPath(grid), {signal}));
  const forecast = {
    precipitationMm: convertLayer(properties.quantitativePrecipitation, 'millimeter'),
    snowMm: convertLayer(properties.snowfallAmount, 'millimeter'),
    iceMm: convertLayer(properties.iceAccumulation, 'millimeter'),
    windGustKmh: convertLayer(properties.windGust, 'kmh'),
  };
  if (Object.values(forecast).every(intervals => intervals.length === 0)) {
    throw new Error('The gridpoint response has no precipitation or gust value');
  }
  return forecast;
}
