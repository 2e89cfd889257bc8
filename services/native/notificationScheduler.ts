import {
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPresentedNotificationsAsync,
  type NotificationTriggerInput,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';

import type {Unsubscribe} from 'services/deviceServices';
import {setBackgroundTaskEnabled} from 'services/native/backgroundTask';
import {createChannels} from 'services/native/notificationChannels';
import {getNotificationPermissions} from 'services/native/notificationPermissions';
import type {LocalNotification, NotificationScheduler} from 'services/notificationScheduler';
import {logger} from 'utils/logger';

/** How Android identifies a push that Firebase displayed. The `tag` parameter that follows is its collapse id. */
const FOREIGN_IDENTIFIER_PREFIX = 'expo-notifications://foreign_notifications?';

function getNotificationId(identifier: string): string {
  if (!identifier.startsWith(FOREIGN_IDENTIFIER_PREFIX)) {
    return identifier;
  }
  return new URLSearchParams(identifier.slice(FOREIGN_IDENTIFIER_PREFIX.length)).get('tag') ?? identifier;
}

/** Both platforms store a response before they emit it. Consuming the stored one reports a launch tap exactly once. */
function addTapListener(listener: (data: unknown) => void): Unsubscribe {
  function consumeResponse(): void {
    const response = getLastNotificationResponse();
    if (response) {
      clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
  }
  const subscription = addNotificationResponseReceivedListener(consumeResponse);
  consumeResponse();
  return () => subscription.remove();
}

export function createNativeNotificationScheduler(): NotificationScheduler {
  // A notification whose channel is missing still appears, in the library's fallback channel.
  const channelCreation = createChannels().catch(() => logger.warn('Creating the notification channels failed.'));

  async function submitRequest(notification: LocalNotification, trigger: NotificationTriggerInput): Promise<void> {
    const {id, title, body, data, isTimeSensitive} = notification;
    await channelCreation;
    await scheduleNotificationAsync({
      identifier: id,
      content: {title, body, data, sound: true, interruptionLevel: isTimeSensitive ? 'timeSensitive' : 'active'},
      trigger,
    });
  }

  return {
    getPermissions: getNotificationPermissions,
    requestPermission: () => requestPermissionsAsync({ios: {allowAlert: true, allowSound: true}}),
    requestExactAlarms: requestExactAlarmPermissionsAsync,
    display: notification => submitRequest(notification, {channelId: notification.channelId}),
    getDisplayed: async () =>
      (await getPresentedNotificationsAsync()).map(({request}) => ({
        id: getNotificationId(request.identifier),
        data: request.content.data,
      })),
    scheduleWeekly: (notification, {weekday, hour, minute}) =>
      submitRequest(notification, {
        type: SchedulableTriggerInputTypes.WEEKLY,
        channelId: notification.channelId,
        // The library's Sunday is 1.
        weekday: weekday + 1,
        hour,
        minute,
      }),
    getScheduledIds: async () => (await getAllScheduledNotificationsAsync()).map(({identifier}) => identifier),
    cancelScheduled: cancelScheduledNotificationAsync,
    onTap: addTapListener,
    setBackgroundTaskEnabled,
  };
}
