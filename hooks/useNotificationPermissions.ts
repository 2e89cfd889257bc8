import {useStore} from 'zustand';

import {useRuntime} from 'hooks/useRuntime';
import {isChannelBlocked, requestNotificationPermission} from 'notifications/permissions';
import {getProcessState} from 'notifications/processState';
import type {NotificationPermissions} from 'services/notificationScheduler';

/** Returns null until the permissions have been read. */
export function useNotificationPermissions(): NotificationPermissions | null {
  return useStore(getProcessState(useRuntime()).permissions);
}

/** True when the notification permission or the Android channel `channelId` is off. */
export function useIsChannelBlocked(channelId: string): boolean {
  return useStore(getProcessState(useRuntime()).permissions, permissions => isChannelBlocked(permissions, channelId));
}

/** Returns the action that can unblock notifications: the prompt, or the system settings once it has been answered. */
export function useUnblockNotificationsAction(): {label: string; onPress: () => void} {
  const runtime = useRuntime();
  return useNotificationPermissions()?.status === 'undetermined'
    ? {label: 'Allow notifications', onPress: () => void requestNotificationPermission(runtime)}
    : {label: 'Open system settings', onPress: runtime.services.system.openSettings};
}
