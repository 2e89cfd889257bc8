import {useStore} from 'zustand';

import {useRuntime} from 'hooks/useRuntime';
import {isChannelBlocked, requestNotificationPermission} from 'notifications/permissions';
import {getProcessState} from 'notifications/processState';
import type {NotificationPermissions} from 'services/notificationScheduler';

/** `predicate` receives null until the permissions have been read. */
function usePermissionFlag(predicate: (permissions: NotificationPermissions | null) => boolean): boolean {
  return useStore(getProcessState(useRuntime()).permissions, predicate);
}

/** True when the notification permission or the Android channel `channelId` is off. */
export function useIsChannelBlocked(channelId: string): boolean {
  return usePermissionFlag(permissions => isChannelBlocked(permissions, channelId));
}

export function useCanScheduleExactAlarms(): boolean {
  return usePermissionFlag(permissions => permissions?.canScheduleExactAlarms ?? true);
}

/** Returns the action that can unblock notifications: the prompt, or the system settings once it has been answered. */
export function useUnblockNotificationsAction(): {label: string; onPress: () => void} {
  const runtime = useRuntime();
  return usePermissionFlag(permissions => permissions?.status === 'undetermined')
    ? {label: 'Allow', onPress: () => void requestNotificationPermission(runtime)}
    : {label: 'Open Settings', onPress: runtime.services.system.openSettings};
}
