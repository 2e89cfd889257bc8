import {
  addPushTokenListener,
  type DevicePushToken,
  getDevicePushTokenAsync,
  type NotificationRequest,
  setNotificationHandler,
} from 'expo-notifications';

import type {PushHandler} from 'services/pushGateway';
import type {PushSource} from 'services/relayGateway';

function formatToken({type, data}: DevicePushToken): string {
  return `${type}:${String(data)}`;
}

function isPush(request: NotificationRequest): boolean {
  const trigger = request.trigger ?? {};
  return 'type' in trigger && trigger.type === 'push';
}

/** The library asks about every notification that arrives in the foreground. Only a push can be suppressed. */
function setPushHandler(handler: PushHandler | null): void {
  setNotificationHandler({
    handleNotification: async ({request}) => {
      const isDisplayed = handler && isPush(request) ? await handler(request.content.data) : true;
      return {
        shouldShowBanner: isDisplayed,
        shouldShowList: isDisplayed,
        shouldPlaySound: isDisplayed,
        shouldSetBadge: false,
      };
    },
  });
}

export const nativePushSource: PushSource = {
  getToken: async () => formatToken(await getDevicePushTokenAsync()),
  onToken: listener => {
    const subscription = addPushTokenListener(token => listener(formatToken(token)));
    return () => subscription.remove();
  },
  onPush: handler => {
    setPushHandler(handler);
    return () => setPushHandler(null);
  },
};
