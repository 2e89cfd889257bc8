import type {SavedLocation} from 'types/location';

/** Returns `Near Tulsa, OK` for the current location, and undefined for a saved one. */
export function describeArea({isCurrent, area}: SavedLocation): string | undefined {
  return isCurrent && area?.nearestTown ? `Near ${area.nearestTown}` : undefined;
}
