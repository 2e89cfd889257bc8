import {getExactAlarmPermissionsAsync, getPermissionsAsync, PermissionStatus} from 'expo-notifications';

import {getDisabledChannelIds} from 'services/native/notificationChannels';
import {toPermissionStatus} from 'services/native/permissionStatus';
import type {NotificationPermissions} from 'services/notificationScheduler';

export async function getNotificationPermissions(): Promise<NotificationPermissions> {
  const [permission, exactAlarms, disabledChannelIds] = await Promise.all([
    getPermissionsAsync(),
    getExactAlarmPermissionsAsync(),
    getDisabledChannelIds(),
  ]);
  // From Android 13, `granted` reflects only the runtime permission. `status` also covers the app's main switch.
  const isTurnedOff = permission.granted && permission.status === PermissionStatus.DENIED;
  return {
    status: isTurnedOff ? 'denied' : toPermissionStatus(permission),
    disabledChannelIds,
    canScheduleExactAlarms: exactAlarms.granted,
  };
}
