import {setTimeout as sleep} from 'node:timers/promises';

import {createPool, type Database} from 'relay/database/connection';
import {deleteExpiredRows} from 'relay/database/prune';
import {startWorkers} from 'relay/delivery/workers';
import {getLoggableMessage} from 'relay/errors';
import {createFanOut, type FanOut} from 'relay/fanOut/fanOut';
import {createPoller, type Poller} from 'relay/feed/poller';
import type {LeaderSession} from 'relay/leader/session';
import type {RelaySettings} from 'relay/settings';
import {logger} from 'utils/logger';
import {HOUR_MS, SECOND_MS} from 'utils/time';

/** Each queue listens on one. The HTTP API has another pool, so no volume of requests can take these connections. */
const CONNECTION_COUNT = 7;

/** These checks also keep the leader's session from timing out. */
const SUBSCRIPTION_CHECK_INTERVAL_MS = 250;
const UNLOCK_INTERVAL_MS = 2 * SECOND_MS;
const PRUNE_INTERVAL_MS = HOUR_MS;

/** After downtime the stored alerts can have been cancelled, so nothing is sent before the first poll or this time. */
const MAX_WAIT_FOR_FIRST_POLL_MS = 2 * SECOND_MS;

/** Rejects when `task` does or when `signal` is aborted. */
async function repeatTask(task: () => Promise<void>, intervalMs: number, signal: AbortSignal): Promise<never> {
  for (;;) {
    await task();
    await sleep(intervalMs, undefined, {signal});
  }
}

/** A poll does not wait for the fan-out of the previous one. */
async function repeatPoll(poller: Poller, fanOut: FanOut, session: LeaderSession, signal: AbortSignal): Promise<never> {
  for (;;) {
    fanOut.checkChangedZones().catch(session.abort);
    await sleep(poller.getTimeUntilPollMs(), undefined, {signal});
    await poller.pollFeed();
  }
}

/** A failure must not interrupt the deliveries. */
async function pruneDatabase(database: Database): Promise<void> {
  try {
    await deleteExpiredRows(database);
  } catch (error) {
    logger.error(`Pruning failed: ${getLoggableMessage(error)}`);
  }
}

/** Polls, fans out and delivers. Rejects when a task fails or when `signal` is aborted. */
export async function runLeaderTasks(
  settings: RelaySettings,
  session: LeaderSession,
  signal: AbortSignal,
): Promise<void> {
  const poller = await createPoller(settings, session);
  const firstPoll = poller.getTimeUntilPollMs() === 0 ? poller.pollFeed() : Promise.resolve();
  await Promise.race([firstPoll, sleep(MAX_WAIT_FOR_FIRST_POLL_MS, undefined, {signal})]);

  const {getAlertIndex} = poller;
  const fanOut = createFanOut(session, getAlertIndex);
  const pool = createPool(settings.databaseUrl, CONNECTION_COUNT);
  const workers = startWorkers({settings, session, pool, getAlertIndex, workingPlatforms: new Set()});
  try {
    await Promise.all([
      // Covers the stored alerts while a slow first poll is still in progress.
      fanOut.checkChangedZones(),
      firstPoll.then(() => repeatPoll(poller, fanOut, session, signal)),
      repeatTask(fanOut.checkChangedSubscriptions, SUBSCRIPTION_CHECK_INTERVAL_MS, signal),
      repeatTask(() => session.runExclusive(workers.unlockAbandonedJobs), UNLOCK_INTERVAL_MS, signal),
      repeatTask(() => pruneDatabase(pool), PRUNE_INTERVAL_MS, signal),
    ]);
  } finally {
    await workers.stop();
    // Resolves only when every query has ended, which the next election must not wait for.
    void pool.end();
  }
}
