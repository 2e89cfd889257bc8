import {useEffect, useMemo} from 'react';

import {loadPlaceIndex} from 'geocoding/loadPlaceIndex';
import {searchPlaces} from 'geocoding/searchPlaces';
import {useRuntime} from 'hooks/useRuntime';
import {lookUpPoint} from 'network/queries/point';
import {canAddPlace} from 'storage/locations';
import type {Place} from 'types/place';

const PREFETCH_DEBOUNCE_MS = 400;

/**
 * Returns the cities and ZIP codes that match `query`. When typing pauses it looks up the point of the first, so that
 * its forecast is one round trip from a tap.
 */
export function usePlaceSearch(query: string): Place[] {
  const runtime = useRuntime();
  const places = useMemo(() => searchPlaces(loadPlaceIndex(), query), [query]);

  useEffect(() => {
    const [topPlace] = places;
    if (!topPlace || !canAddPlace(runtime.storage.locations.getState(), topPlace)) {
      return undefined;
    }
    // Choosing the place repeats a lookup that failed.
    const timer = setTimeout(
      () => void lookUpPoint(runtime, topPlace.coordinates).catch(() => null),
      PREFETCH_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [runtime, places]);

  return places;
}
