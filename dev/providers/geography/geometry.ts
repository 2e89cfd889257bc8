import type {Position} from 'geojson';

import {findMaxBy} from 'dev/providers/math';
import type {Coordinates} from 'types/location';
import type {MapBounds} from 'types/map';

export function toCoordinates([lon = 0, lat = 0]: Position): Coordinates {
  return {lat, lon};
}

export function getBounds(points: Coordinates[]): MapBounds {
  const lats = points.map(({lat}) => lat);
  const lons = points.map(({lon}) => lon);
  return {west: Math.min(...lons), south: Math.min(...lats), east: Math.max(...lons), north: Math.max(...lats)};
}

export function isNearBounds(
  {lat, lon}: Coordinates,
  {west, south, east, north}: MapBounds,
  marginDeg: number,
): boolean {
  return lon >= west - marginDeg && lon <= east + marginDeg && lat >= south - marginDeg && lat <= north + marginDeg;
}

/** Ranks points by distance at a fraction of the cost of a great-circle formula. */
export function getSquaredDistanceDeg(from: Coordinates, to: Coordinates): number {
  return (from.lat - to.lat) ** 2 + (from.lon - to.lon) ** 2;
}

export function findNearest<T extends Coordinates>(candidates: T[], point: Coordinates): T {
  return findMaxBy(candidates, candidate => -getSquaredDistanceDeg(candidate, point));
}
