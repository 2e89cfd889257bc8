import {Semaphore} from 'async-mutex';
import {useEffect, useEffectEvent, useState} from 'react';

import {useIsOnline} from 'hooks/useDeviceState';
import {useIsScreenVisible} from 'hooks/useIsScreenVisible';
import {useLocations} from 'hooks/useLocations';
import {type ManualRefresh, reportRefreshFailure, useRefreshControl} from 'hooks/useRefresh';
import {useRuntime} from 'hooks/useRuntime';
import {POLL_INTERVAL_MS} from 'network/queries/polling';
import {ALERT_SOURCES, pollWeather, refreshWeather} from 'network/queries/refresh';
import type {SourceName} from 'types/snapshot';

const CARD_SOURCES: readonly SourceName[] = ['forecast', 'hourly', 'observation'];
/** Each location sends up to five requests at once, and the service limits the rate of each client. */
const MAX_CONCURRENT_LOCATIONS = 3;

interface LocationListRefresh extends ManualRefresh {
  /** The locations whose first refresh has not started. Their cards must not request anything themselves. */
  queuedIds: string[];
}

/** Refreshes the weather of every card, a few locations at a time: while the screen is visible, and on a pull. */
export function useLocationListRefresh(): LocationListRefresh {
  const runtime = useRuntime();
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const locations = useLocations();
  const locationIds = locations.map(({id}) => id);
  const [semaphore] = useState(() => new Semaphore(MAX_CONCURRENT_LOCATIONS));
  const [queuedIds, setQueuedIds] = useState(locationIds);

  async function refreshCards(trigger: 'focus' | 'poll' | 'pull'): Promise<void> {
    const refreshes = locationIds.map(locationId =>
      semaphore.runExclusive(async () => {
        setQueuedIds(ids => ids.filter(id => id !== locationId));
        if (trigger === 'poll') {
          await pollWeather(runtime, locationId, {weatherSources: CARD_SOURCES});
          return {hasFailed: false};
        }
        return refreshWeather(runtime, locationId, {
          sources: [...ALERT_SOURCES, ...CARD_SOURCES],
          isForced: trigger === 'pull',
        });
      }),
    );
    reportRefreshFailure(runtime, await Promise.all(refreshes), 'Some locations could not be refreshed.');
  }

  const handleFocus = useEffectEvent(() => void refreshCards('focus'));
  const pollCards = useEffectEvent(() => {
    if (!semaphore.isLocked()) {
      void refreshCards('poll');
    }
  });
  // Also runs after a reconnection.
  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    handleFocus();
    const timer = setInterval(() => pollCards(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isVisible, isOnline]);

  const manualRefresh = useRefreshControl(locations, () => refreshCards('pull'));
  return {queuedIds, ...manualRefresh};
}
