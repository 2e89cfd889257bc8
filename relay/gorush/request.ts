import type {Recipient} from 'relay/database/subscriptions';
import type {Platform} from 'relay/pushToken';
import {clampValue} from 'utils/math';
import {DAY_MS, SECOND_MS} from 'utils/time';
import type {AlertNotificationContent} from 'weather/alerts/notification/content';

/** The limit of Gorush for an Android entry. */
export const MAX_BATCH_SIZE = 500;

/** FCM rejects a longer time to live. */
const MAX_TIME_TO_LIVE_MS = 28 * DAY_MS;

const PLATFORM_CODES: Record<Platform, number> = {ios: 1, android: 2};

export interface PushBatch {
  platform: Platform;
  recipients: readonly Recipient[];
  content: AlertNotificationContent;
}

function createIosFields(content: AlertNotificationContent, appId: string): object {
  return {
    topic: appId,
    push_type: 'alert',
    collapse_id: content.collapseId,
    expiration: Math.ceil(content.deliveryDeadline / SECOND_MS),
    interruption_level: content.isTimeSensitive ? 'time-sensitive' : 'active',
    // On iOS, expo-notifications reads a push's data from the payload's `body` key only.
    data: {body: content.data},
  };
}

/** Has no `topic`, which on Android would broadcast to an FCM topic. */
function createAndroidFields(content: AlertNotificationContent, now: number): object {
  const timeToLiveMs = clampValue(content.deliveryDeadline - now, 0, MAX_TIME_TO_LIVE_MS);
  return {
    android: {
      priority: 'high',
      ttl: `${Math.ceil(timeToLiveMs / SECOND_MS)}s`,
      notification: {channel_id: content.channelId, tag: content.collapseId},
    },
    // In the foreground, expo-notifications takes the notification's identifier from `data.tag`.
    data: {...content.data, tag: content.collapseId},
  };
}

/** Returns the body of `POST /api/push`. It has one entry, so that the response's `counts` refers to one platform. */
export function createPushRequest({platform, recipients, content}: PushBatch, appId: string, now: number): object {
  const notification = {
    platform: PLATFORM_CODES[platform],
    tokens: recipients.map(({deviceToken}) => deviceToken),
    title: content.title,
    message: content.body,
    priority: 'high',
    sound: 'default',
    ...(platform === 'ios' ? createIosFields(content, appId) : createAndroidFields(content, now)),
  };
  return {notifications: [notification]};
}
