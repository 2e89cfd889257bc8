import {runTaskList, type Task, type WorkerEvents, type WorkerPool} from 'graphile-worker';
import {EventEmitter} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';

import type {DatabaseOperation} from 'relay/database/connection';
import {type DeliveryContext, deliverPushJob} from 'relay/delivery/deliverPushJob';
import {
  hasDueWarningJobs,
  OTHER_ALERT_QUEUE,
  PUSH_TASK,
  pushJobSchema,
  queueLogger,
  unlockAbandonedJobs,
  WARNING_QUEUE,
} from 'relay/delivery/queue';
import {logger} from 'utils/logger';
import {SECOND_MS} from 'utils/time';
import {rejectAfterTimeout} from 'utils/timeout';

const WARNING_WORKER_COUNT = 16;
const OTHER_ALERT_WORKER_COUNT = 4;

/** A new job wakes a worker at once. Polling finds the retries that have become due. */
const QUEUE_POLL_INTERVAL_MS = 500;

const WARNING_CHECK_INTERVAL_MS = 50;
/** Keeps warnings that time out on one platform from blocking the other alerts indefinitely. */
const MAX_WAIT_FOR_WARNINGS_MS = 10 * SECOND_MS;

const STOP_TIMEOUT_MS = 5 * SECOND_MS;

interface Workers {
  /** Unlocks the jobs that any other workers hold. */
  unlockAbandonedJobs: DatabaseOperation<void>;
  /** Waits up to 5 s for the jobs in progress. The next leader resends those that take longer. */
  stop: () => Promise<void>;
}

/** Leaves the push server's capacity to the warnings. */
async function waitForWarningJobs({pool}: DeliveryContext): Promise<void> {
  const deadline = Date.now() + MAX_WAIT_FOR_WARNINGS_MS;
  while (Date.now() < deadline && (await hasDueWarningJobs(pool))) {
    await sleep(WARNING_CHECK_INTERVAL_MS);
  }
}

export function startWorkers(context: DeliveryContext): Workers {
  // Either failure can leave a job locked with no worker on it, and only a new leader session unlocks such a job.
  const events: WorkerEvents = new EventEmitter();
  events.on('worker:getJob:error', ({error}) => context.session.abort(error));
  events.on('pool:fatalError', ({error}) => context.session.abort(error));
  // The queue stops its workers when another instance applies a breaking migration.
  events.on('pool:gracefulShutdown', ({message}) => context.session.abort(new Error(message)));

  function startWorkerPool(schema: string, concurrency: number, task: Task): WorkerPool {
    const options = {
      schema,
      concurrency,
      events,
      logger: queueLogger,
      pollInterval: QUEUE_POLL_INTERVAL_MS,
      noHandleSignals: true,
      // With batching, a failure to release a job is a `pool:fatalError`. Without it, it is an unhandled rejection.
      preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    };
    const workerPool = runTaskList(options, {[PUSH_TASK]: task}, context.pool);
    workerPool.promise.catch(context.session.abort);
    return workerPool;
  }

  const deliverPayload = (payload: unknown): Promise<void> => deliverPushJob(context, pushJobSchema.parse(payload));
  const workerPools = [
    startWorkerPool(WARNING_QUEUE, WARNING_WORKER_COUNT, deliverPayload),
    startWorkerPool(OTHER_ALERT_QUEUE, OTHER_ALERT_WORKER_COUNT, async payload => {
      await waitForWarningJobs(context);
      await deliverPayload(payload);
    }),
  ];

  async function stop(): Promise<void> {
    events.removeAllListeners();
    const shutdowns = Promise.allSettled(workerPools.map(async workerPool => workerPool.gracefulShutdown()));
    await rejectAfterTimeout(shutdowns, STOP_TIMEOUT_MS).catch(() =>
      logger.warn('Stopped with push requests in progress. They will be sent again.'),
    );
  }

  const poolIds = workerPools.map(({id}) => id);
  return {unlockAbandonedJobs: database => unlockAbandonedJobs(database, poolIds), stop};
}
