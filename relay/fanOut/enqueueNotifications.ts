import type {Database} from 'relay/database/connection';
import {type DeviceGroup, findDeviceGroups, saveRecords} from 'relay/database/notificationRecords';
import type {SubscriptionId} from 'relay/database/subscriptions';
import {enqueuePushJobs, type QueueEntry} from 'relay/delivery/queue';
import {MAX_BATCH_SIZE} from 'relay/gorush/request';
import type {Platform} from 'relay/pushToken';
import type {AlertCategory} from 'types/alert';
import type {AlertIndex, AlertNotification} from 'weather/alerts/notification/alertIndex';
import {type NotificationPlan, planNotifications} from 'weather/alerts/notification/plan';

/** A chunk is queried in batches, so that PostgreSQL works on one batch while this process plans another. */
const QUERY_BATCH_SIZE = 500;

type GroupPlan = DeviceGroup & NotificationPlan;

/** The devices that receive an identical push. */
interface PushGroup extends AlertNotification {
  platform: Platform;
  subscriptionIds: SubscriptionId[];
}

function groupByPush(plans: readonly GroupPlan[]): PushGroup[] {
  const groupsByKey = new Map<string, PushGroup>();
  for (const {platform, subscriptionIds, notifications} of plans) {
    for (const {alert, record} of notifications) {
      const key = [platform, alert.id, ...record.zoneKeys].join(' ');
      const group = groupsByKey.get(key) ?? {alert, record, platform, subscriptionIds: []};
      group.subscriptionIds.push(...subscriptionIds);
      groupsByKey.set(key, group);
    }
  }
  return [...groupsByKey.values()];
}

function splitIds(ids: readonly SubscriptionId[], batchSize: number): SubscriptionId[][] {
  const batchCount = Math.ceil(ids.length / batchSize);
  return Array.from({length: batchCount}, (_value, index) => ids.slice(index * batchSize, (index + 1) * batchSize));
}

function splitIntoJobs({alert, record, platform, subscriptionIds}: PushGroup): QueueEntry[] {
  return splitIds(subscriptionIds, MAX_BATCH_SIZE).map(batchIds => {
    const job = {platform, subscriptionIds: batchIds, plannedAlertId: alert.id, record, failureCount: 0};
    return {job, alert, delayMs: 0};
  });
}

/**
 * Records and queues every notification that is due to the subscriptions `ids`. `database` must be one transaction.
 * A second call with the same alerts changes nothing.
 */
export async function enqueueNotifications(
  database: Database,
  ids: readonly SubscriptionId[],
  alertIndex: AlertIndex,
  onlyCategory?: AlertCategory,
): Promise<void> {
  async function planAndRecordBatch(batchIds: readonly SubscriptionId[]): Promise<GroupPlan[]> {
    const groups = await findDeviceGroups(database, batchIds);
    const now = Date.now();
    const plans = groups.map(group => ({
      ...group,
      ...planNotifications({alertIndex, monitoredZones: group.zones, records: group.records, now, onlyCategory}),
    }));
    const changedGroups = plans.filter(({hasRecordChanges}) => hasRecordChanges);
    await saveRecords(database, changedGroups);
    return plans;
  }

  // An id in two batches would be notified twice, because every batch is read before the first one is written.
  const batches = splitIds([...new Set(ids)], QUERY_BATCH_SIZE);
  const plans = await Promise.all(batches.map(planAndRecordBatch));
  await enqueuePushJobs(database, groupByPush(plans.flat()).flatMap(splitIntoJobs));
}
