import {useMemo} from 'react';
import {useStore} from 'zustand';

import {useIsOnline} from 'hooks/useDeviceState';
import {useNow} from 'hooks/useNow';
import {type ManualRefresh, useManualRefresh} from 'hooks/useRefresh';
import {useRuntime} from 'hooks/useRuntime';
import {type SourceResult, useSource} from 'hooks/useSource';
import {ALERT_SOURCES} from 'network/queries/refresh';
import {UNKNOWN_POSITION} from 'storage/locations';
import type {SavedLocation} from 'types/location';
import {isFresh, MINUTE_MS} from 'utils/time';
import {type LocationAlerts, selectLocationAlerts} from 'weather/alerts/locationAlerts';
import {getExactCoordinates} from 'weather/savedLocation';

/** Longer than the poll interval. An older response no longer shows that there are no other alerts. */
export const MAX_CHECK_AGE_MS = 3 * MINUTE_MS;

/** Has neither coordinates nor zones, so nothing is requested or stored for it. */
const NULL_LOCATION: SavedLocation = {
  ...UNKNOWN_POSITION,
  id: 'none',
  name: 'None',
  isCurrent: false,
  monitorAlerts: false,
  createdAt: '1970-01-01T00:00:00Z',
  area: null,
  stationId: null,
};

export interface AlertsResult extends LocationAlerts {
  /** The lists hold the last known alerts in every status, and are complete only in `ready`. */
  status: 'ready' | 'loading' | 'failed' | 'offline';
  /** The time of the last complete check, which is that of the older response. */
  checkedAt: number | null;
}

export function isCheckUnavailable({status}: AlertsResult): boolean {
  return status === 'failed' || status === 'offline';
}

function getCheckTime(sources: SourceResult<unknown>[]): number | null {
  const fetchTimes = sources.flatMap(source => source.snapshot?.fetchedAt ?? []);
  return sources.length > 0 && fetchTimes.length === sources.length ? Math.min(...fetchTimes) : null;
}

/** Without a `location`, the lists are empty and the check is unavailable. */
export function useAlerts(location: SavedLocation = NULL_LOCATION): AlertsResult {
  const point = useSource(location, 'pointAlerts');
  const zone = useSource(location, 'zoneAlerts');
  const isOnline = useIsOnline();
  const now = useNow();
  const {area} = location;
  const coordinates = getExactCoordinates(location);
  const isLocating = useStore(useRuntime().position, ({status}) => status === 'locating' && location.isCurrent);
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
  const enabledSources = [location.coordinates && point, area && zone].filter(source => source !== null);
  const checkedAt = getCheckTime(enabledSources);

  function getStatus(): AlertsResult['status'] {
    if (!isOnline) {
      return 'offline';
    }
    if (isLocating) {
      return 'loading';
    }
    if (enabledSources.length === 0 || enabledSources.some(source => source.hasFailed)) {
      return 'failed';
    }
    return checkedAt !== null && isFresh(checkedAt, now, MAX_CHECK_AGE_MS) ? 'ready' : 'loading';
  }

  return {...lists, status: getStatus(), checkedAt};
}

/** Returns the state and action of a Retry button or a pull that checks the alerts again. */
export function useAlertsRefresh(location: SavedLocation): ManualRefresh {
  return useManualRefresh(location, ALERT_SOURCES);
}
