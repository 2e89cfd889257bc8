import {z} from 'zod';

import {
  isAlreadyNotified,
  limitRecords,
  mergeRecord,
  type NotificationRecord,
  notificationRecordSchema,
  removeExpiredRecords,
} from 'weather/alerts/notification/records';

/** `alertRecord` is a NotificationRecord as JSON, because FCM accepts only strings as data values. */
const pushDataSchema = z.object({alertRecord: z.string()});
export type AlertPushData = z.infer<typeof pushDataSchema>;

interface PushResult {
  /** True when the device has already been notified, by a push or by its own check. */
  isDuplicate: boolean;
  /** Replaces the device's records. */
  records: NotificationRecord[];
}

export function createPushData(record: NotificationRecord): AlertPushData {
  return {alertRecord: JSON.stringify(record)};
}

/** Returns null when `data` is not the data of an alert notification. */
export function parsePushData(data: unknown): NotificationRecord | null {
  try {
    return notificationRecordSchema.parse(JSON.parse(pushDataSchema.parse(data).alertRecord));
  } catch {
    return null;
  }
}

/** Records a push that has just arrived or that the system has already displayed. */
export function recordPush(
  records: readonly NotificationRecord[],
  pushRecord: NotificationRecord,
  now: number,
): PushResult {
  const unexpiredRecords = removeExpiredRecords(records, now);
  return {
    isDuplicate: isAlreadyNotified(unexpiredRecords, pushRecord),
    records: limitRecords(mergeRecord(unexpiredRecords, pushRecord), [pushRecord]),
  };
}
