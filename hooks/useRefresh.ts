import {useEffect, useState} from 'react';

import {useIsForeground, useIsOnline} from 'hooks/useDeviceState';
import {useSelectedLocation} from 'hooks/useLocations';
import {useRuntime} from 'hooks/useRuntime';
import {useSetting} from 'hooks/useSettings';
import {updatePosition} from 'network/queries/position';
import {pollWeather, type RefreshOptions, refreshWeather} from 'network/queries/refresh';
import type {Runtime} from 'runtime';
import type {SavedLocation} from 'types/location';
import {MINUTE_MS} from 'utils/time';
import {showToast} from 'utils/toast';

const POLL_INTERVAL_MS = MINUTE_MS;

/** Shows one toast however many requests fail. Offline, the offline bar explains the failure instead. */
export async function refreshWithToast(
  runtime: Runtime,
  locationIds: string[],
  options?: RefreshOptions,
): Promise<void> {
  const results = await Promise.all(locationIds.map(locationId => refreshWeather(runtime, locationId, options)));
  if (results.some(result => result.hasFailed) && runtime.services.connectivity.isOnline()) {
    showToast('Some weather could not be refreshed.');
  }
}

function startPolling(runtime: Runtime, locationId: string): () => void {
  const {clock} = runtime.services;
  let lastPollTime = clock.getTime();
  return clock.subscribe(() => {
    if (Math.abs(clock.getTime() - lastPollTime) >= POLL_INTERVAL_MS) {
      lastPollTime = clock.getTime();
      void pollWeather(runtime, locationId);
    }
  });
}

/** Keeps the position and the selected location current while the app is in the foreground. Call it once. */
export function useAutomaticRefresh(): void {
  const runtime = useRuntime();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const tempUnit = useSetting('tempUnit');
  const {id: locationId, coordinates} = useSelectedLocation() ?? {};

  useEffect(() => {
    if (isForeground) {
      void updatePosition(runtime);
    }
  }, [runtime, isForeground]);

  // Also runs after a reconnection, a move and a change of tempUnit, which selects the narrative text.
  useEffect(() => {
    if (!isForeground || !locationId) {
      return undefined;
    }
    void refreshWithToast(runtime, [locationId]);
    return startPolling(runtime, locationId);
  }, [runtime, isForeground, locationId, isOnline, coordinates, tempUnit]);
}

export interface ManualRefresh {
  isRefreshing: boolean;
  refresh: () => void;
}

/** Returns the state and action of pull to refresh, which reloads `sources` whatever their age. */
export function useManualRefresh(locations: SavedLocation[], sources?: RefreshOptions['sources']): ManualRefresh {
  const runtime = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    if (locations.some(location => location.isCurrent)) {
      void updatePosition(runtime);
    }
    const locationIds = locations.map(location => location.id);
    await refreshWithToast(runtime, locationIds, {sources, isForced: true});
    setIsRefreshing(false);
  }

  return {isRefreshing, refresh: () => void refresh()};
}
