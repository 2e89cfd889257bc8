import {
  AndroidImportance,
  getExactAlarmPermissionsAsync,
  getNotificationChannelsAsync,
  getPermissionsAsync,
  PermissionStatus,
  setNotificationChannelAsync,
} from 'expo-notifications';
import {Platform} from 'react-native';

import {toPermissionStatus} from 'services/native/permissionStatus';
import {NOTIFICATION_CHANNELS} from 'services/notificationChannels';
import type {NotificationPermissions} from 'services/notificationScheduler';

const IMPORTANCES = {high: AndroidImportance.HIGH, default: AndroidImportance.DEFAULT, low: AndroidImportance.LOW};

/** Android keeps the user's changes to a channel that already exists. */
export async function createChannels(): Promise<void> {
  if (Platform.OS === 'android') {
    await Promise.all(
      NOTIFICATION_CHANNELS.map(({id, name, importance}) =>
        setNotificationChannelAsync(id, {
          name,
          importance: IMPORTANCES[importance],
          enableVibrate: importance !== 'low',
        }),
      ),
    );
  }
}

async function getDisabledChannelIds(): Promise<string[]> {
  const channels = Platform.OS === 'android' ? await getNotificationChannelsAsync() : [];
  return channels.filter(({importance}) => importance === AndroidImportance.NONE).map(({id}) => id);
}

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
