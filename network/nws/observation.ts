import type {AxiosInstance} from 'axios';
import {z} from 'zod';

import {isNotFoundError} from 'network/errors';
import {iconSchema} from 'network/nws/icon';
import {createOptionalQuantitySchema, createQuantitySchema} from 'network/nws/quantity';
import {requestNws} from 'network/nws/request';
import type {Observation, Station} from 'types/observation';
import {timestampSchema} from 'types/timestamp';
import {isObservationUsable} from 'weather/observation';

const MAX_REQUESTED_STATION_COUNT = 3;

const responseSchema = z.object({
  properties: z.object({
    timestamp: timestampSchema,
    temperature: createQuantitySchema('celsius'),
    dewpoint: createOptionalQuantitySchema('celsius'),
    relativeHumidity: createOptionalQuantitySchema('percent'),
    windSpeed: createOptionalQuantitySchema('kmh'),
    windGust: createOptionalQuantitySchema('kmh'),
    windDirection: createOptionalQuantitySchema('degree'),
    /** The altimeter setting. Like `seaLevelPressure`, it is reduced to sea level. */
    barometricPressure: createOptionalQuantitySchema('pascal'),
    seaLevelPressure: createOptionalQuantitySchema('pascal'),
    visibility: createOptionalQuantitySchema('kilometer'),
    textDescription: z.string().catch(''),
    icon: iconSchema,
  }),
});

/** Returns the latest observation of `station`, whatever its age and however many readings are null. */
export async function fetchObservation(
  client: AxiosInstance,
  station: Station,
  signal?: AbortSignal,
): Promise<Observation> {
  const path = `/stations/${encodeURIComponent(station.id)}/observations/latest`;
  const {properties} = responseSchema.parse(await requestNws(client, path, {signal}));
  return {
    stationId: station.id,
    stationName: station.name,
    stationDistanceKm: station.distanceKm,
    observedAt: properties.timestamp,
    tempC: properties.temperature,
    dewpointC: properties.dewpoint,
    humidityPct: properties.relativeHumidity,
    windKmh: properties.windSpeed,
    windGustKmh: properties.windGust,
    windDirDeg: properties.windDirection,
    pressurePa: properties.barometricPressure ?? properties.seaLevelPressure,
    visibilityKm: properties.visibility,
    text: properties.textDescription,
    condition: properties.icon,
  };
}

/**
 * Returns the first usable observation among the first three of `stations`, or null when they have none.
 * When none is usable and a request failed with anything but a 404, it rejects, so that an outage never replaces a
 * cached observation.
 */
export async function fetchUsableObservation(
  client: AxiosInstance,
  stations: readonly Station[],
  now: number,
  signal?: AbortSignal,
): Promise<Observation | null> {
  // The first station is usually usable. The fallback stations are requested in parallel and share one round trip.
  const batches = [stations.slice(0, 1), stations.slice(1, MAX_REQUESTED_STATION_COUNT)];
  const errors: unknown[] = [];
  const recordError = (error: unknown): null => {
    if (!isNotFoundError(error)) {
      errors.push(error);
    }
    return null;
  };

  for (const batch of batches) {
    const requests = batch.map(station => fetchObservation(client, station, signal).catch(recordError));
    for (const request of requests) {
      const observation = await request;
      if (observation && isObservationUsable(observation, now)) {
        return observation;
      }
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
  return null;
}
