import {useMemo} from 'react';

import {useIsOnline} from 'hooks/useDeviceState';
import {useNow} from 'hooks/useNow';
import {useSource} from 'hooks/useSource';
import {isFresh} from 'network/queries/cache';
import type {SavedLocation} from 'types/location';
import {MINUTE_MS} from 'utils/time';
import {type LocationAlerts, selectLocationAlerts} from 'weather/alerts/locationAlerts';

/** Longer than the poll interval. An older response no longer shows that there are no other alerts. */
const MAX_CHECK_AGE_MS = 3 * MINUTE_MS;

export interface AlertsResult extends LocationAlerts {
  /** The lists hold the last known alerts in every status, and are complete only in `ready`. */
  status: 'ready' | 'loading' | 'failed' | 'offline';
  /** The time of the latest successful request. */
  checkedAt: number | null;
  retry: () => void;
}

export function useAlerts(location: SavedLocation): AlertsResult {
  const point = useSource(location, 'pointAlerts');
  const zone = useSource(location, 'zoneAlerts');
  const isOnline = useIsOnline();
  const now = useNow();
  const {coordinates, area} = location;
  const lists = useMemo(
    () =>
      selectLocationAlerts({
        pointAlerts: point.snapshot,
        zoneAlerts: zone.snapshot,
        coordinates,
        zones: area?.zones ?? null,
        now,
      }),
    [point.snapshot, zone.snapshot, coordinates, area, now],
  );
  const checkTimes = [point, zone].flatMap(source => source.snapshot?.fetchedAt ?? []);
  const checkedAt = checkTimes.length > 0 ? Math.max(...checkTimes) : null;

  function getStatus(): AlertsResult['status'] {
    if (!isOnline) {
      return 'offline';
    }
    // Without an area, a missing position leaves no request to make.
    if (point.hasFailed || zone.hasFailed || (point.status === 'failed' && !area)) {
      return 'failed';
    }
    return checkedAt !== null && isFresh(checkedAt, now, MAX_CHECK_AGE_MS) ? 'ready' : 'loading';
  }

  return {
    ...lists,
    status: getStatus(),
    checkedAt,
    retry: zone.hasFailed && !point.hasFailed ? zone.retry : point.retry,
  };
}
