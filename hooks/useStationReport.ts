import {useQuery} from '@tanstack/react-query';

import {useIsForeground, useIsOnline} from 'hooks/useDeviceState';
import {useNow} from 'hooks/useNow';
import {useServices} from 'hooks/useRuntime';
import {useSource} from 'hooks/useSource';
import {isNotFoundError} from 'network/errors';
import {fetchObservation} from 'network/nws/observation';
import {getLocationQueryKey} from 'network/queries/cache';
import {WEATHER_MAX_AGE_MS} from 'network/queries/sources';
import type {SavedLocation} from 'types/location';
import type {Observation, Station} from 'types/observation';
import {MINUTE_MS} from 'utils/time';
import {isObservationUsable} from 'weather/observation';

interface StationReport {
  /** Null while it is loading, after a failure, and when it is unusable. */
  observation: Observation | null;
  /** True once the service has answered that the station has no usable observation. */
  isUnusable: boolean;
}

/** Returns the latest observation of one nearby station. It is not stored, and reloads with the station list. */
export function useStationReport(location: SavedLocation, station: Station): StationReport {
  const {httpClient} = useServices();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const now = useNow();
  const listFetchedAt = useSource(location, 'stations').snapshot?.fetchedAt;
  const {data, error} = useQuery({
    queryKey: [...getLocationQueryKey(location.id), 'stationReport', station.id, listFetchedAt],
    queryFn: ({signal}) => fetchObservation(httpClient, station, signal),
    enabled: isOnline && isForeground,
    staleTime: MINUTE_MS,
    refetchInterval: WEATHER_MAX_AGE_MS,
    retryOnMount: true,
  });
  return data && isObservationUsable(data, now)
    ? {observation: data, isUnusable: false}
    : {observation: null, isUnusable: data !== undefined || isNotFoundError(error)};
}
