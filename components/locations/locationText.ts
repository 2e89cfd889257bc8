import type {SavedLocation} from 'types/location';

export const NOT_COVERED_MESSAGE = 'Not covered: US locations only';

/**
 * Returns `Near Tulsa, OK` for the current location, or `Last near Tulsa, OK` until the point lookup confirms the
 * stored area. Returns undefined for a saved location.
 */
export function describeArea({isCurrent, area, pointCheckedAt}: SavedLocation): string | undefined {
  return isCurrent && area?.nearestTown ? `${pointCheckedAt ? 'Near' : 'Last near'} ${area.nearestTown}` : undefined;
}
