import {getProcessState} from 'notifications/processState';
import {tryOperation} from 'notifications/tryOperation';
import type {Runtime} from 'runtime';
import type {NotificationPermissions} from 'services/notificationScheduler';

/** Null `permissions` block nothing, so that a failed read suppresses no warning. */
export function isChannelBlocked(permissions: NotificationPermissions | null, channelId: string): boolean {
  return (
    permissions !== null && (permissions.status !== 'granted' || permissions.disabledChannelIds.includes(channelId))
  );
}

/** Reads the permissions from the system and publishes them to the screens. After a failure, returns the last value. */
export async function refreshPermissions(runtime: Runtime): Promise<NotificationPermissions | null> {
  const store = getProcessState(runtime).permissions;
  await tryOperation('getPermissions', async () => {
    const permissions = await runtime.services.notifications.getPermissions();
    if (JSON.stringify(permissions) !== JSON.stringify(store.getState())) {
      store.setState(permissions, true);
    }
  });
  return store.getState();
}

/** Shows the system's prompt unless the user has already decided. */
export async function requestNotificationPermission(runtime: Runtime): Promise<NotificationPermissions | null> {
  if ((await refreshPermissions(runtime))?.status === 'undetermined') {
    await tryOperation('requestPermission', runtime.services.notifications.requestPermission);
  }
  return refreshPermissions(runtime);
}

export async function requestExactAlarms(runtime: Runtime): Promise<void> {
  await tryOperation('requestExactAlarms', runtime.services.notifications.requestExactAlarms);
  await refreshPermissions(runtime);
}
