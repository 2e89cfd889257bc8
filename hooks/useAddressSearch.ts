import {useQuery} from '@tanstack/react-query';

import {useServices} from 'hooks/useRuntime';
import {fetchAddressMatches} from 'network/census/geocoder';
import type {Place} from 'types/place';

export interface AddressSearch {
  status: 'idle' | 'loading' | 'failed' | 'ready';
  places: Place[];
  submit: () => void;
}

const SETTLED_STATUSES = {pending: 'idle', error: 'failed', success: 'ready'} as const;

/** Sends `query` to the Census geocoder on `submit` only. A change of `query` cancels the request and resets the state. */
export function useAddressSearch(query: string): AddressSearch {
  const {httpClient} = useServices();
  const {data, status, isFetching, refetch} = useQuery({
    queryKey: ['addressMatches', query],
    queryFn: ({signal}) => fetchAddressMatches(httpClient, query, signal),
    enabled: false,
    gcTime: 0,
  });
  return {status: isFetching ? 'loading' : SETTLED_STATUSES[status], places: data ?? [], submit: () => void refetch()};
}
