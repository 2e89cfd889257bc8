import {distance} from '@turf/distance';

import type {Coordinates} from 'types/location';

/** About 11 m, and the highest precision that the NWS API accepts without a redirect. */
const DEFAULT_DECIMAL_COUNT = 4;

export function roundCoordinates({lat, lon}: Coordinates, decimalCount = DEFAULT_DECIMAL_COUNT): Coordinates {
  return {lat: Number(lat.toFixed(decimalCount)), lon: Number(lon.toFixed(decimalCount))};
}

export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  return distance([from.lon, from.lat], [to.lon, to.lat]);
}
