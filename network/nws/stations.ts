import type {AxiosInstance} from 'axios';
import {z} from 'zod';

import {getGridpointPath, requestNws} from 'network/nws/request';
import type {Coordinates, GridCell} from 'types/location';
import type {Station} from 'types/observation';
import {getDistanceKm} from 'utils/coordinates';
import {parseElements} from 'utils/parseElements';

const MAX_STATION_COUNT = 8;
/** Reaches three stations in rural Kansas (61 km), and excludes the neighboring island for Guam (90 km). */
const MAX_STATION_DISTANCE_KM = 75;

const responseSchema = z.object({features: z.array(z.unknown())});

const featureSchema = z.object({
  geometry: z.object({coordinates: z.tuple([z.number(), z.number()], z.number())}),
  properties: z.object({stationIdentifier: z.string().min(1), name: z.string().trim().catch('')}),
});

function convertFeature({geometry, properties}: z.infer<typeof featureSchema>, origin: Coordinates): Station {
  const [lon, lat] = geometry.coordinates;
  const id = properties.stationIdentifier;
  return {id, name: properties.name || id, distanceKm: getDistanceKm(origin, {lat, lon})};
}

/** Returns the stations near `coordinates`, nearest first. The list can be empty. */
export async function fetchStations(
  client: AxiosInstance,
  grid: GridCell,
  coordinates: Coordinates,
  signal?: AbortSignal,
): Promise<Station[]> {
  // The request has no `limit`, because the service promises no order.
  const {features} = responseSchema.parse(await requestNws(client, `${getGridpointPath(grid)}/stations`, {signal}));
  return parseElements(features, featureSchema, 'station')
    .map(feature => convertFeature(feature, coordinates))
    .filter(station => station.distanceKm <= MAX_STATION_DISTANCE_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, MAX_STATION_COUNT);
}
