import type {QueryFilters} from '@tanstack/react-query';

import type {Runtime} from 'runtime';
import type {Clock} from 'services/deviceServices';
import type {Snapshot, SourceName} from 'types/snapshot';
import {isFresh} from 'utils/time';

interface SnapshotQuery {
  state: {data: Snapshot<unknown> | undefined};
}

/** Returns a `staleTime` option that measures a snapshot's age on `clock`, also across restarts. */
export function createStaleTime(clock: Clock, maxAgeMs: number): (query: SnapshotQuery) => number {
  return ({state}) => (state.data && isFresh(state.data.fetchedAt, clock.getTime(), maxAgeMs) ? Infinity : 0);
}

export function getLocationQueryKey(locationId: string): readonly unknown[] {
  return ['weather', locationId];
}

export function getSourceQueryKey(locationId: string, name: SourceName, input: unknown): readonly unknown[] {
  return [...getLocationQueryKey(locationId), name, input];
}

/** Deletes the cached and stored weather of a location and cancels its requests. */
export function discardWeather(
  {queryClient, storage}: Runtime,
  locationId: string,
  predicate?: QueryFilters['predicate'],
): void {
  storage.snapshots.removeLocation(locationId);
  queryClient.removeQueries({queryKey: getLocationQueryKey(locationId), predicate});
}
