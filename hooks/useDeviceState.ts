import {useSyncExternalStore} from 'react';

import {useServices} from 'hooks/useRuntime';

export function useIsOnline(): boolean {
  const {connectivity} = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}

export function useIsForeground(): boolean {
  const {lifecycle} = useServices();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
}
