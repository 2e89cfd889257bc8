import {useState} from 'react';

import {useRuntime} from 'hooks/useRuntime';
import {updatePosition} from 'network/queries/position';
import {type RefreshOptions, refreshWeather} from 'network/queries/refresh';
import type {Runtime} from 'runtime';
import type {SavedLocation} from 'types/location';
import {showToast} from 'utils/toast';

/** Shows one toast however many requests fail. Offline, the offline bar explains the failure instead. */
export function reportRefreshFailure(runtime: Runtime, results: {hasFailed: boolean}[], message: string): void {
  if (results.some(result => result.hasFailed) && runtime.services.connectivity.isOnline()) {
    showToast(message);
  }
}

export async function refreshWithToast(runtime: Runtime, locationId: string, options?: RefreshOptions): Promise<void> {
  const result = await refreshWeather(runtime, locationId, options);
  reportRefreshFailure(runtime, [result], 'Some weather could not be refreshed.');
}

export interface ManualRefresh {
  isRefreshing: boolean;
  refresh: () => void;
}

/** Returns the state and action of a control that updates the position, if `locations` need it, and runs `reloadWeather`. */
export function useRefreshControl(locations: SavedLocation[], reloadWeather: () => Promise<void>): ManualRefresh {
  const runtime = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshLocations(): Promise<void> {
    setIsRefreshing(true);
    if (locations.some(location => location.isCurrent)) {
      void updatePosition(runtime);
    }
    await reloadWeather();
    setIsRefreshing(false);
  }

  return {isRefreshing, refresh: () => void refreshLocations()};
}

/** Returns the state and action of pull to refresh, which reloads `sources` whatever their age. */
export function useManualRefresh(location: SavedLocation, sources?: RefreshOptions['sources']): ManualRefresh {
  const runtime = useRuntime();
  return useRefreshControl([location], () => refreshWithToast(runtime, location.id, {sources, isForced: true}));
}
