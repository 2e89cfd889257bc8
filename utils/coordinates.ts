import {distance} from '@turf/distance';

import type {Coordinates} from 'types/location';

export function roundCoordinates({lat, lon}: Coordinates, decimalCount: number): Coordinates {
  return {lat: Number(lat.toFixed(decimalCount)), lon: Number(lon.toFixed(decimalCount))};
}

export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  return distance([from.lon, from.lat], [to.lon, to.lat]);
}
