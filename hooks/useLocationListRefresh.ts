import {useIsFocused} from '@react-navigation/native';
import {Semaphore} from 'async-mutex';
import {useEffect, useEffectEvent, useState} from 'react';

import {useIsForeground, useIsOnline} from 'hooks/useDeviceState';
import type {ManualRefresh} from 'hooks/useRefresh';
import {useRuntime} from 'hooks/useRuntime';
import {updatePosition} from 'network/queries/position';
import {ALERT_SOURCES, refreshWeather} from 'network/queries/refresh';
import type {SourceName} from 'types/snapshot';
import {MINUTE_MS} from 'utils/time';
import {showToast} from 'utils/toast';

const CARD_SOURCES: readonly SourceName[] = [...ALERT_SOURCES, 'hourly', 'observation'];
/** Each location sends up to four requests at once, and the service limits the rate of each client. */
const MAX_CONCURRENT_LOCATIONS = 3;
const POLL_INTERVAL_MS = MINUTE_MS;

interface LocationListRefresh extends ManualRefresh {
  /** The locations whose first refresh has not started. Their cards must not request anything themselves. */
  queuedIds: string[];
}

/** Refreshes the weather of every card, a few locations at a time: while the screen is visible, and on a pull. */
export function useLocationListRefresh(): LocationListRefresh {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const isOnline = useIsOnline();
  const getLocationIds = (): string[] => runtime.storage.locations.getState().map(({id}) => id);
  const [semaphore] = useState(() => new Semaphore(MAX_CONCURRENT_LOCATIONS));
  const [queuedIds, setQueuedIds] = useState(getLocationIds);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshCards(trigger: 'focus' | 'poll' | 'pull'): Promise<void> {
    const refreshes = getLocationIds().map(locationId =>
      semaphore.runExclusive(() => {
        setQueuedIds(ids => ids.filter(id => id !== locationId));
        return refreshWeather(runtime, locationId, {sources: CARD_SOURCES, isForced: trigger === 'pull'});
      }),
    );
    const hasFailed = (await Promise.all(refreshes)).some(result => result.hasFailed);
    if (hasFailed && trigger !== 'poll' && runtime.services.connectivity.isOnline()) {
      showToast('Some locations could not be refreshed.');
    }
  }

  const startPolling = useEffectEvent(() => {
    void refreshCards('focus');
    const timer = setInterval(() => {
      if (!semaphore.isLocked()) {
        void refreshCards('poll');
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  });
  // Also runs after a reconnection.
  useEffect(() => (isVisible ? startPolling() : undefined), [isVisible, isOnline]);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    void updatePosition(runtime);
    await refreshCards('pull');
    setIsRefreshing(false);
  }

  return {queuedIds, isRefreshing, refresh: () => void refresh()};
}
