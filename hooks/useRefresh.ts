import {useEffect, useState} from 'react';

import {useIsForeground, useIsOnline} from 'hooks/useDeviceState';
import {useSelectedLocation} from 'hooks/useLocations';
import {useRuntime} from 'hooks/useRuntime';
import {useSetting} from 'hooks/useSettings';
import {startPolling} from 'network/queries/polling';
import {updatePosition} from 'network/queries/position';
import {type RefreshOptions, refreshWeather} from 'network/queries/refresh';
import type {Runtime} from 'runtime';
import type {SavedLocation} from 'types/location';
import {showToast} from 'utils/toast';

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

/** Keeps the position and the selected location current while the app is in the foreground. Call it once. */
export function useAutomaticRefresh(): void {
  const runtime = useRuntime();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const tempUnit = useSetting('tempUnit');
  const {id: locationId, coordinates} = useSelectedLocation() ?? {};
  const hasCoordinates = Boolean(coordinates);

  useEffect(() => {
    if (isForeground) {
      void updatePosition(runtime);
    }
  }, [runtime, isForeground]);

  // Also runs after a reconnection, the first position and a change of tempUnit, which selects the narrative text.
  useEffect(() => {
    if (!isForeground || !locationId) {
      return undefined;
    }
    void refreshWithToast(runtime, [locationId]);
    return startPolling(runtime, locationId);
  }, [runtime, isForeground, locationId, isOnline, hasCoordinates, tempUnit]);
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
