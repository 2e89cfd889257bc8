import {useQuery} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';

import {MAX_CHECK_AGE_MS, useAlerts} from 'hooks/useAlerts';
import {useIsOnline} from 'hooks/useDeviceState';
import {useNow} from 'hooks/useNow';
import {useRuntime} from 'hooks/useRuntime';
import {fetchPolygonWarnings} from 'network/nws/alerts';
import type {Alert} from 'types/alert';
import type {SavedLocation} from 'types/location';
import {isFresh} from 'utils/time';
import {selectActiveAlerts} from 'weather/alerts/activeAlerts';
import {selectMapWarnings} from 'weather/radar/warnings';

const QUERY_KEY = ['polygonWarnings'];

export interface MapWarnings {
  /** The last known warnings, highest priority first. They are complete only when the status is `ready`. */
  alerts: Alert[];
  status: 'ready' | 'loading' | 'failed';
  retry: () => void;
}

/** Requests the warnings that have a polygon each minute while `isActive`. */
export function useMapWarnings(location: SavedLocation, isActive: boolean): MapWarnings {
  const {services, queryClient} = useRuntime();
  const {active, elsewhere} = useAlerts(location);
  const isOnline = useIsOnline();
  const now = useNow();
  const {data, errorUpdatedAt, dataUpdatedAt, refetch} = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async ({signal}) => ({
      data: await fetchPolygonWarnings(services.httpClient, signal),
      fetchedAt: services.clock.getTime(),
    }),
    enabled: false,
  });

  // Also runs when the minute changes and after a reconnection.
  useEffect(() => {
    if (isActive) {
      void refetch({cancelRefetch: false});
    } else {
      void queryClient.cancelQueries({queryKey: QUERY_KEY});
    }
  }, [isActive, refetch, queryClient, now, isOnline]);

  const alerts = useMemo(
    () => selectMapWarnings(data ? selectActiveAlerts(data, now) : [], [...active, ...elsewhere]),
    [data, now, active, elsewhere],
  );

  function getStatus(): MapWarnings['status'] {
    if (!isOnline || errorUpdatedAt > dataUpdatedAt) {
      return 'failed';
    }
    return data && isFresh(data.fetchedAt, now, MAX_CHECK_AGE_MS) ? 'ready' : 'loading';
  }

  return {alerts, status: getStatus(), retry: () => void refetch()};
}
