import {useStore} from 'zustand';

import {useRuntime} from 'hooks/useRuntime';
import {discardWeather} from 'network/queries/cache';
import {removeLocation} from 'storage/locations';

interface LocationDeletion {
  briefingCount: number;
  /** Also deletes the briefings and the weather of the location. */
  deleteLocation: () => void;
}

export function useLocationDeletion(locationId: string): LocationDeletion {
  const runtime = useRuntime();
  const {storage} = runtime;
  const briefingCount = useStore(storage.briefings).filter(briefing => briefing.locationId === locationId).length;

  function deleteLocation(): void {
    // The briefings are written first, so that an interrupted deletion leaves none without its location.
    storage.briefings.update(briefings => briefings.filter(briefing => briefing.locationId !== locationId));
    removeLocation(storage.locations, locationId);
    discardWeather(runtime, locationId);
  }

  return {briefingCount, deleteLocation};
}
