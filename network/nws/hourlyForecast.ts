import type {AxiosInstance} from 'axios';
import {z} from 'zod';

import {basePeriodSchema, convertBasePeriod, parsePeriods} from 'network/nws/period';
import {convertValue, createOptionalQuantitySchema} from 'network/nws/quantity';
import {getGridpointPath, requestNws} from 'network/nws/request';
import {type HourlyPoint, hourlyPointSchema} from 'types/forecast';
import type {GridCell} from 'types/location';
import {parseDirectionDeg} from 'weather/compass';

const WIND_SPEED_PATTERN = /(\d+) (mph|km\/h)$/;

/** Parses `10 mph` or `16 km/h`. A range such as `10 to 20 mph` gives its upper bound. */
function parseWindSpeedMph(text: string): number | null {
  const match = WIND_SPEED_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const speed = Number(match[1]);
  return match[2] === 'mph' ? speed : convertValue(speed, 'km_h-1', 'mph');
}

const periodSchema = basePeriodSchema
  .extend({
    relativeHumidity: createOptionalQuantitySchema('percent'),
    windSpeed: z.union([z.string().transform(parseWindSpeedMph), createOptionalQuantitySchema('mph')]),
    windDirection: z.string().transform(parseDirectionDeg).catch(null),
  })
  .transform(period => ({
    ...convertBasePeriod(period),
    humidityPct: period.relativeHumidity,
    windMph: period.windSpeed,
    windDirDeg: period.windDirection,
  }))
  .pipe(hourlyPointSchema);

/** Returns one point per hour, ended hours included. */
export async function fetchHourlyForecast(
  client: AxiosInstance,
  grid: GridCell,
  signal?: AbortSignal,
): Promise<HourlyPoint[]> {
  const body = await requestNws(client, `${getGridpointPath(grid)}/forecast/hourly`, {signal});
  return parsePeriods(body, periodSchema, 'hourly period');
}
