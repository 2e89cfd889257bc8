import {AndroidImportance, getNotificationChannelsAsync, setNotificationChannelAsync} from 'expo-notifications';
import {Platform} from 'react-native';

import {NOTIFICATION_CHANNELS} from 'services/notificationChannels';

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

export async function getDisabledChannelIds(): Promise<string[]> {
  const channels = Platform.OS === 'android' ? await getNotificationChannelsAsync() : [];
  return channels.filter(({importance}) => importance === AndroidImportance.NONE).map(({id}) => id);
}
