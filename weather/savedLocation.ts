import type {Coordinates, SavedLocation, ZoneCodes} from 'types/location';

/** True when the point lookup has answered that `location` is outside the service area. */
export function isOutsideCoverage(location: SavedLocation): boolean {
  return location.pointCheckedAt !== null && location.area === null;
}

/** Returns the coordinates only when they are good enough to test against a warning's polygon. */
export function getExactCoordinates(location: SavedLocation): Coordinates | null {
  return location.isPositionUncertain ? null : location.coordinates;
}

export function getLastKnownZones(location: SavedLocation): ZoneCodes | null {
  return location.area?.zones ?? location.previousZones ?? null;
}
