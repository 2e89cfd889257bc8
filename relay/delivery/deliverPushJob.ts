import type {Pool} from 'pg';

import type {Database} from 'relay/database/connection';
import {markPlatformFailing, markPlatformWorking} from 'relay/database/failingPlatforms';
import {findDeviceGroups, saveRecords} from 'relay/database/notificationRecords';
import {addSubscriptionChanges, deleteSubscriptions, findRecipients} from 'relay/database/subscriptions';
import {enqueuePushJobs, getQueueDepth, type PushJob} from 'relay/delivery/queue';
import {getFailedIds, planRetries} from 'relay/delivery/retries';
import type {PushFailure} from 'relay/gorush/response';
import {sendPushBatch} from 'relay/gorush/sendPushBatch';
import type {LeaderSession} from 'relay/leader/session';
import type {RelaySettings} from 'relay/settings';
import {logger} from 'utils/logger';
import type {AlertIndex, AlertNotification} from 'weather/alerts/notification/alertIndex';
import {createNotificationContent, getCollapseId} from 'weather/alerts/notification/content';
import {findCurrentNotification} from 'weather/alerts/notification/plan';

const MAX_LOGGED_REASON_COUNT = 3;

export interface DeliveryContext {
  settings: RelaySettings;
  session: LeaderSession;
  pool: Pool;
  getAlertIndex: () => AlertIndex;
  /** The platforms that have accepted a push from this leader. */
  workingPlatforms: Set<PushJob['platform']>;
}

interface Attempt {
  job: PushJob;
  notification: AlertNotification;
  recipientCount: number;
  failures: PushFailure[];
}

/** Deletes the records of a push that is not sent, so that it notifies if its alert is extended or is listed again. */
async function revertRecords(database: Database, job: PushJob): Promise<void> {
  const unsentAlertIds = [job.plannedAlertId, job.record.alertId];
  const groups = await findDeviceGroups(database, job.subscriptionIds);
  await saveRecords(
    database,
    groups.map(group => ({...group, records: group.records.filter(({alertId}) => !unsentAlertIds.includes(alertId))})),
  );
  await addSubscriptionChanges(database, job.subscriptionIds);
}

async function enqueueRetries({pool, workingPlatforms}: DeliveryContext, attempt: Attempt): Promise<void> {
  const {job, recipientCount, failures} = attempt;
  const {alert, record} = attempt.notification;
  const {failureCount} = job;
  const queueDepth = await getQueueDepth(pool);
  const isWarning = alert.category === 'warning';
  const hasPlatformWorked = workingPlatforms.has(job.platform);
  const entries = planRetries({failures, recipientCount, failureCount, isWarning, queueDepth, hasPlatformWorked}).map(
    ({subscriptionIds, delayMs}) => ({
      job: {...job, subscriptionIds, record, failureCount: failureCount + 1},
      alert,
      delayMs,
    }),
  );
  await enqueuePushJobs(pool, entries);
  // A failed retry does not mark the platform, because one token can fail for as long as its alert lasts.
  if (entries.length > 0 && failures.length === recipientCount && failureCount === 0) {
    await markPlatformFailing(pool, job.platform);
  }
}

function logFailures({job, recipientCount, failures}: Attempt): void {
  const reasons = [...new Set(failures.map(({reason}) => reason))].slice(0, MAX_LOGGED_REASON_COUNT);
  logger.warn(`${failures.length} of ${recipientCount} ${job.platform} pushes failed: ${reasons.join('; ')}`);
}

async function handleFailures(context: DeliveryContext, attempt: Attempt): Promise<void> {
  logFailures(attempt);
  await enqueueRetries(context, attempt);
  const unregisteredIds = getFailedIds(attempt.failures, 'unregistered');
  if (unregisteredIds.length > 0) {
    await context.session.runExclusive(database => deleteSubscriptions(database, unregisteredIds));
  }
}

/** Sends the latest text of the job's alert, and queues a new job for the devices that need another attempt. */
export async function deliverPushJob(context: DeliveryContext, job: PushJob): Promise<void> {
  const {settings, session, pool, getAlertIndex} = context;
  const recipients = await findRecipients(pool, job.subscriptionIds);
  if (recipients.length === 0) {
    return;
  }
  const notification = findCurrentNotification(getAlertIndex(), job.record);
  if (!notification) {
    await session.runExclusive(database => revertRecords(database, job));
    return;
  }
  // An attempt that seemed to fail can have been displayed. Its collapse id makes a later attempt replace it.
  const collapseId = getCollapseId(job.plannedAlertId);
  const content = {...createNotificationContent(notification, Date.now()), collapseId};
  const failures = await sendPushBatch(settings, {platform: job.platform, recipients, content});
  if (failures.length < recipients.length) {
    context.workingPlatforms.add(job.platform);
    await markPlatformWorking(pool, job.platform);
  }
  if (failures.length > 0) {
    await handleFailures(context, {job, notification, recipientCount: recipients.length, failures});
  }
}
