import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useIsForeground} from 'hooks/useDeviceState';
import {useNow} from 'hooks/useNow';
import {useServices} from 'hooks/useRuntime';
import {fetchNearbyEchoes, type NearbyEchoes} from 'network/radar/nearbyEchoes';
import type {Coordinates} from 'types/location';
import {MINUTE_MS} from 'utils/time';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

export function useNearbyEchoes(coordinates: Coordinates): UseQueryResult<NearbyEchoes> {
  const {httpClient, clock} = useServices();
  return useQuery({
    queryKey: ['nearbyEchoes', coordinates, useNow(REFRESH_INTERVAL_MS)],
    queryFn: ({signal}) => fetchNearbyEchoes(httpClient, coordinates, clock.getTime(), signal),
    enabled: useIsForeground(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
