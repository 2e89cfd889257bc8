import type {SavedLocation} from 'types/location';

/** True when the point lookup has answered that `location` is outside the service area. */
export function isOutsideCoverage(location: SavedLocation): boolean {
  return location.pointCheckedAt !== null && location.area === null;
}
