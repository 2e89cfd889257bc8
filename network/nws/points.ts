import type {AxiosInstance} from 'axios';
import {z} from 'zod';

import {isNotFoundError, NotCoveredError} from 'network/errors';
import {formatPoint, requestNws} from 'network/nws/request';
import type {Coordinates, ForecastPoint, GridCell, ServiceArea} from 'types/location';

function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', {timeZone});
    return true;
  } catch {
    return false;
  }
}

/** Turns a zone URL into its last path segment, such as `COZ040`. */
const zoneCodeSchema = z
  .string()
  .transform(url => url.slice(url.lastIndexOf('/') + 1))
  .pipe(z.string().regex(/^[A-Z]{2}[CZ]\d{3}$/));

const townSchema = z
  .object({properties: z.object({city: z.string().min(1), state: z.string().min(1)})})
  .transform(({properties}) => `${properties.city}, ${properties.state}`);

const propertiesSchema = z.object({
  type: z.string().nullish(),
  /** The forecast office. It can differ from `gridId`: Anchorage is office AFC and grid AER. */
  cwa: z.string().min(1).nullable().catch(null),
  gridId: z.string().min(1).nullable(),
  gridX: z.int().nullable(),
  gridY: z.int().nullable(),
  forecastZone: zoneCodeSchema,
  county: zoneCodeSchema.nullable().default(null),
  fireWeatherZone: zoneCodeSchema.nullable().default(null),
  timeZone: z.string().refine(isValidTimeZone),
  relativeLocation: townSchema.nullable().catch(null),
});
type PointProperties = z.infer<typeof propertiesSchema>;

const responseSchema = z.object({properties: propertiesSchema});

function getServiceArea(properties: PointProperties): ServiceArea {
  return {
    zones: {forecastZone: properties.forecastZone, county: properties.county, fireZone: properties.fireWeatherZone},
    timeZone: properties.timeZone,
    officeId: properties.cwa,
    nearestTown: properties.relativeLocation,
  };
}

/** A marine point near the shore has a grid cell, but its forecast is always a 404. */
function getGridCell({type, gridId, gridX, gridY}: PointProperties): GridCell | null {
  return type === 'marine' || gridId === null || gridX === null || gridY === null ? null : {gridId, gridX, gridY};
}

/** Looks up the zones and the grid cell of `coordinates`. Throws NotCoveredError outside NWS coverage. */
export async function fetchPoint(
  client: AxiosInstance,
  coordinates: Coordinates,
  signal?: AbortSignal,
): Promise<ForecastPoint> {
  const path = `/points/${formatPoint(coordinates)}`;
  try {
    const {properties} = responseSchema.parse(await requestNws(client, path, {signal}));
    return {area: getServiceArea(properties), grid: getGridCell(properties)};
  } catch (error) {
    throw isNotFoundError(error) ? new NotCoveredError() : error;
  }
}
