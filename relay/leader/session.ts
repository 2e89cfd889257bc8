import {Mutex} from 'async-mutex';
import {setTimeout as sleep} from 'node:timers/promises';
import {Client} from 'pg';

import {createClientConfig, type DatabaseOperation, runTransaction} from 'relay/database/connection';

/** Any number that no other program uses for an advisory lock in this database. */
const LEADER_LOCK_KEY = 4_217_001;
const LOCK_RETRY_INTERVAL_MS = 500;

/** PostgreSQL ends the session of a leader that freezes or loses its network for 10 s, which releases the lock. */
const SESSION_SETTINGS = `set idle_session_timeout = '10s'; set tcp_user_timeout = '10s'`;

/** The database connection that holds the leader lock. */
export interface LeaderSession {
  /** Resolves when this session has the lock. Rejects when `signal` is aborted first. */
  acquireLock: (signal: AbortSignal) => Promise<void>;
  /**
   * Transactions run one at a time, and only while the lock is held, so no two of them overlap in any instance.
   * The concurrent queries of one transaction are pipelined. A failed transaction aborts the session.
   */
  runExclusive: <Result>(operation: DatabaseOperation<Result>) => Promise<Result>;
  /** Closes the session because of `error`. The next leader resumes from what is in the database. */
  abort: (error: unknown) => void;
  /** Its reason is the first `error` that aborted the session. */
  abortSignal: AbortSignal;
}

async function tryLeaderLock(client: Client): Promise<boolean> {
  const {rowCount} = await client.query('select where pg_try_advisory_lock($1)', [LEADER_LOCK_KEY]);
  return rowCount === 1;
}

export function createLeaderSession(databaseUrl: string): LeaderSession {
  const client = new Client({...createClientConfig(databaseUrl), pipeline: true}).on('error', abort);
  const abortController = new AbortController();
  const mutex = new Mutex();

  function abort(error: unknown): void {
    abortController.abort(error);
    void client.end();
  }

  async function acquireLock(signal: AbortSignal): Promise<void> {
    await client.connect();
    await client.query(SESSION_SETTINGS);
    while (!(await tryLeaderLock(client))) {
      await sleep(LOCK_RETRY_INTERVAL_MS, undefined, {signal});
    }
  }

  async function runOrAbort<Result>(operation: DatabaseOperation<Result>): Promise<Result> {
    try {
      return await runTransaction(client, operation);
    } catch (error) {
      abort(error);
      throw error;
    }
  }

  return {
    acquireLock,
    runExclusive: operation => mutex.runExclusive(() => runOrAbort(operation)),
    abort,
    abortSignal: abortController.signal,
  };
}
