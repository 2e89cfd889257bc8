import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';

import {useIsOnline} from 'hooks/useDeviceState';
import {useRuntime} from 'hooks/useRuntime';
import {fetchAlertById} from 'network/nws/alerts';
import type {Alert} from 'types/alert';

/** The reason why there is no message to show. */
export type MissingAlertStatus = 'loading' | 'failed' | 'offline' | 'notFound';

interface AlertByIdResult {
  alert: Alert | null;
  statusWithoutAlert: MissingAlertStatus;
  retry: () => void;
}

/** Requests one message as it was sent, without later updates. A failed request is repeated on reconnection. */
export function useAlertById(alertId: string, {isEnabled}: {isEnabled: boolean}): AlertByIdResult {
  const {services, queryClient} = useRuntime();
  const isOnline = useIsOnline();
  const {data, isPending, isFetching, isError, refetch} = useQuery({
    queryKey: ['alert', alertId],
    queryFn: ({signal}) => fetchAlertById(services.httpClient, alertId, signal),
    enabled: isEnabled,
    // A cached failure or 404 must not answer the next tap on the same notification.
    gcTime: 0,
  });

  useEffect(() => {
    if (isOnline) {
      void queryClient.refetchQueries({queryKey: ['alert', alertId], predicate: ({state}) => state.status === 'error'});
    }
  }, [queryClient, alertId, isOnline]);

  function getStatusWithoutAlert(): MissingAlertStatus {
    if (isPending || isFetching) {
      return 'loading';
    }
    if (isError) {
      return isOnline ? 'failed' : 'offline';
    }
    return 'notFound';
  }

  return {alert: data ?? null, statusWithoutAlert: getStatusWithoutAlert(), retry: () => void refetch()};
}
