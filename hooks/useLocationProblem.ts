import {useStore} from 'zustand';

import {useRuntime} from 'hooks/useRuntime';
import type {SavedLocation} from 'types/location';
import {isOutsideCoverage} from 'weather/savedLocation';

export type LocationProblem = 'noLocation' | 'notCovered' | 'noPosition';

/** Returns the reason why no weather at all can be shown for `location`, or null. */
export function useLocationProblem(location: SavedLocation | undefined): LocationProblem | null {
  const isPositionUnavailable = useStore(useRuntime().position, ({status}) => status === 'unavailable');
  if (!location) {
    return 'noLocation';
  }
  if (isOutsideCoverage(location)) {
    return 'notCovered';
  }
  return isPositionUnavailable && !location.coordinates && !location.area ? 'noPosition' : null;
}
