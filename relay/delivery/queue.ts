import {Logger} from 'graphile-worker';
import {z} from 'zod';

import type {Database} from 'relay/database/connection';
import {getDeliveryPriority} from 'relay/delivery/priority';
import {getLoggableMessage} from 'relay/errors';
import {platformSchema} from 'relay/pushToken';
import type {Alert} from 'types/alert';
import {logger} from 'utils/logger';
import {notificationRecordSchema} from 'weather/alerts/notification/records';

/** Each queue is a graphile-worker schema with its own workers, so a warning never waits behind another category. */
export const WARNING_QUEUE = 'warning_queue';
export const OTHER_ALERT_QUEUE = 'other_alert_queue';
export const QUEUES = [WARNING_QUEUE, OTHER_ALERT_QUEUE];

/** A `from` item for the jobs of both queues. */
export const ALL_JOBS = `(table ${WARNING_QUEUE}.jobs union all table ${OTHER_ALERT_QUEUE}.jobs) as jobs`;

export const PUSH_TASK = 'push';

/** Counts crashes and unexpected errors. A push that the push server fails becomes a new job. */
const MAX_JOB_ATTEMPT_COUNT = 1000;

/** One notification for one batch of devices. Its text is created when it is sent, and it holds no token. */
export const pushJobSchema = z.object({
  platform: platformSchema,
  subscriptionIds: z.array(z.string()),
  /** The message that was planned. After an update, `record` has another id. */
  plannedAlertId: z.string(),
  record: notificationRecordSchema,
  failureCount: z.int(),
});
export type PushJob = z.infer<typeof pushJobSchema>;

export interface QueueEntry {
  job: PushJob;
  /** Determines the queue and the priority. */
  alert: Alert;
  delayMs: number;
}

/** Logs the queue's errors without its own text and metadata, which repeat the unfiltered error. */
export const queueLogger = new Logger(() => (_level, _message, metadata) => {
  if (metadata?.error !== undefined) {
    logger.error(`The job queue reported an error: ${getLoggableMessage(metadata.error)}`);
  }
});

function getQueue({category}: Alert): string {
  return category === 'warning' ? WARNING_QUEUE : OTHER_ALERT_QUEUE;
}

/** Uses the SQL API of graphile-worker, which joins the caller's transaction. A job's flag is its platform. */
async function addJobs(database: Database, queue: string, entries: readonly QueueEntry[]): Promise<void> {
  await database.query(
    `select from ${queue}.add_jobs(array(
       select ($1, payload, null, now() + delay_ms * interval '1 ms', $2, null, priority, array[platform])
         ::${queue}.job_spec
       from unnest($3::json[], $4::float8[], $5::smallint[], $6::text[])
         as entries (payload, delay_ms, priority, platform)
     ))`,
    [
      PUSH_TASK,
      MAX_JOB_ATTEMPT_COUNT,
      entries.map(({job}) => JSON.stringify(job)),
      entries.map(({delayMs}) => delayMs),
      entries.map(({alert}) => getDeliveryPriority(alert)),
      entries.map(({job}) => job.platform),
    ],
  );
}

export async function enqueuePushJobs(database: Database, entries: readonly QueueEntry[]): Promise<void> {
  for (const queue of QUEUES) {
    const queueEntries = entries.filter(({alert}) => getQueue(alert) === queue);
    if (queueEntries.length > 0) {
      await addJobs(database, queue, queueEntries);
    }
  }
}

export async function getQueueDepth(database: Database): Promise<number> {
  const {rows} = await database.query<{count: string}>(`select count(*) from ${ALL_JOBS}`);
  return Number(rows[0]?.count);
}

/** Includes the jobs that are being sent, but not those that wait for a retry. */
export async function hasDueWarningJobs(database: Database): Promise<boolean> {
  const {rowCount} = await database.query(`select from ${WARNING_QUEUE}.jobs where run_at <= now() limit 1`);
  return rowCount === 1;
}

/** Only the leader has workers, so any other lock is abandoned. graphile-worker would release it after 4 hours. */
export async function unlockAbandonedJobs(database: Database, activePoolIds: readonly string[]): Promise<void> {
  for (const queue of QUEUES) {
    await database.query(
      `select ${queue}.force_unlock_workers(array_agg(distinct locked_by))
       from ${queue}.jobs where locked_by <> all($1) having count(*) > 0`,
      [activePoolIds],
    );
  }
}
