import {isChannelBlocked, requestNotificationPermission} from 'notifications/permissions';
import {tryOperation} from 'notifications/tryOperation';
import type {Runtime} from 'runtime';
import type {LocalNotification} from 'services/notificationScheduler';
import {ALERT_CHANNEL_IDS} from 'weather/alerts/notification/content';

const TEST_NOTIFICATION: LocalNotification = {
  id: 'test',
  title: 'This is only a test',
  body: 'Weather warnings from Fairvane will look and sound like this.',
  data: {},
  channelId: ALERT_CHANNEL_IDS.warning,
  isTimeSensitive: true,
};

/** Displays a notification with the channel and priority of a warning. Resolves to whether it was displayed. */
export async function displayTestNotification(runtime: Runtime): Promise<boolean> {
  if (isChannelBlocked(await requestNotificationPermission(runtime), TEST_NOTIFICATION.channelId)) {
    return false;
  }
  return tryOperation('display', () => runtime.services.notifications.display(TEST_NOTIFICATION));
}
