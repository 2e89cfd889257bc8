import {useIsFetching} from '@tanstack/react-query';

import {useRuntime} from 'hooks/useRuntime';
import {refreshWeather} from 'network/queries/refresh';
import {getSourceQuery} from 'network/queries/sourceQuery';
import {updateLocation} from 'storage/locations';
import type {SavedLocation} from 'types/location';

/** Returns the action that stores the station of a location. A null `stationId` selects automatically. */
export function useChooseStation(locationId: string): (stationId: string | null) => void {
  const runtime = useRuntime();
  return stationId => {
    runtime.services.system.playHaptic('selection');
    updateLocation(runtime.storage.locations, locationId, {stationId});
    // The previous station's snapshot seeds the new query as fresh, so the request is forced. It is also sent offline:
    // its failure makes the query stale, and the next refresh repeats it.
    void refreshWeather(runtime, locationId, {sources: ['observation'], isForced: true});
  };
}

export function useIsFetchingObservation(location: SavedLocation): boolean {
  const {queryKey} = getSourceQuery(useRuntime(), location, 'observation');
  return useIsFetching({queryKey}) > 0;
}
