import {setTimeout as sleep} from 'node:timers/promises';

import {getLoggableMessage} from 'relay/errors';
import {runLeaderTasks} from 'relay/leader/runLeaderTasks';
import {createLeaderSession} from 'relay/leader/session';
import type {RelaySettings} from 'relay/settings';
import {logger} from 'utils/logger';

const RECONNECT_DELAY_MS = 1000;

/**
 * Waits for the leader lock and runs the leader's tasks, until `shutdownSignal` is aborted. Any failure releases the
 * lock and starts over, so recovery from an error and recovery from a crash are the same code.
 */
export async function runElection(settings: RelaySettings, shutdownSignal: AbortSignal): Promise<void> {
  do {
    const session = createLeaderSession(settings.databaseUrl);
    const signal = AbortSignal.any([shutdownSignal, session.abortSignal]);
    try {
      await session.acquireLock(signal);
      logger.info('This instance is the leader.');
      await runLeaderTasks(settings, session, signal);
    } catch (error) {
      session.abort(error);
    }
    if (!shutdownSignal.aborted) {
      logger.error(`The leader session failed: ${getLoggableMessage(session.abortSignal.reason)}`);
      await sleep(RECONNECT_DELAY_MS);
    }
  } while (!shutdownSignal.aborted);
}
