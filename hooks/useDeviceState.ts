import {useEffect, useSyncExternalStore} from 'react';
import {AccessibilityInfo} from 'react-native';

import {useServices} from 'hooks/useRuntime';

export function useIsOnline(): boolean {
  const {connectivity} = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}

export function useIsForeground(): boolean {
  const {lifecycle} = useServices();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
}

/** Tells screen readers when the connection is lost. Call it once. */
export function useOfflineAnnouncement(): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) {
      AccessibilityInfo.announceForAccessibility('You’re offline. Weather and alerts may be out of date.');
    }
  }, [isOnline]);
}
