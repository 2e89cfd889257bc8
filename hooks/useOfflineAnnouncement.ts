import {useAnnouncement} from 'hooks/useAnnouncement';
import {useIsOnline} from 'hooks/useDeviceState';

/** Tells screen readers when the connection is lost. Call it once. */
export function useOfflineAnnouncement(): void {
  const isOnline = useIsOnline();
  useAnnouncement(isOnline ? undefined : 'You’re offline. Weather and alerts may be out of date.');
}
