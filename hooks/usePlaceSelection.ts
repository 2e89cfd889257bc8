import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useRuntime} from 'hooks/useRuntime';
import {useShowLocation} from 'hooks/useShowLocation';
import {lookUpPoint} from 'network/queries/point';
import {refreshWeather} from 'network/queries/refresh';
import type {Runtime} from 'runtime';
import {findSavedLocationAt, savePlace} from 'storage/locations';
import type {Place} from 'types/place';
import {SECOND_MS} from 'utils/time';
import {rejectAfterTimeout} from 'utils/timeout';

const COVERAGE_TIMEOUT_MS = SECOND_MS;

interface PlaceSelection {
  /** The place whose coverage is being checked. */
  pendingPlace: Place | undefined;
  /** The selected place, when it is outside coverage. */
  rejectedPlace: Place | undefined;
  selectPlace: (place: Place) => void;
}

/** A lookup that fails or times out counts as covered. The location's first refresh resolves its point. */
async function isPlaceCovered(runtime: Runtime, {coordinates}: Place): Promise<boolean> {
  try {
    return (await rejectAfterTimeout(lookUpPoint(runtime, coordinates), COVERAGE_TIMEOUT_MS)) !== null;
  } catch {
    return true;
  }
}

/** Saves a search result and opens it on Home. Another selection, another `query` or an unmount cancels a pending one. */
export function usePlaceSelection(query: string): PlaceSelection {
  const runtime = useRuntime();
  const {locations} = runtime.storage;
  const showLocation = useShowLocation();
  const {mutate, reset, variables, data, isPending} = useMutation({
    mutationFn: (place: Place) => isPlaceCovered(runtime, place),
    networkMode: 'always',
  });
  useEffect(() => reset(), [reset, query]);

  function openPlace(place: Place): void {
    const location = savePlace(locations, place, runtime.services.clock.getTime());
    if (location) {
      // The requests leave before Home renders, so the render overlaps their round trip.
      void refreshWeather(runtime, location.id);
      setTimeout(() => showLocation(location.id));
    }
  }

  function selectPlace(place: Place): void {
    if (findSavedLocationAt(locations.getState(), place.coordinates)) {
      openPlace(place);
      return;
    }
    // TanStack Query drops this callback after a later `mutate`, a `reset` or an unmount.
    mutate(place, {
      onSuccess: isCovered => {
        if (isCovered) {
          openPlace(place);
        }
      },
    });
  }

  return {
    pendingPlace: isPending ? variables : undefined,
    rejectedPlace: data === false ? variables : undefined,
    selectPlace,
  };
}
