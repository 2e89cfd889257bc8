import {type ClientBase, type ClientConfig, Pool} from 'pg';

import {getLoggableMessage} from 'relay/errors';
import {logger} from 'utils/logger';
import {SECOND_MS} from 'utils/time';

export const CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;

/** A pool, or the client of a transaction. */
export type Database = Pool | ClientBase;
export type DatabaseOperation<Result> = (database: Database) => Promise<Result>;

/** Without the timeouts, a server that stops answering would block its caller until TCP gives up. */
export function createClientConfig(databaseUrl: string): ClientConfig {
  return {
    connectionString: databaseUrl,
    application_name: 'fairvane-relay',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: 10 * SECOND_MS,
    query_timeout: 12 * SECOND_MS,
    idle_in_transaction_session_timeout: 10 * SECOND_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND_MS,
  };
}

export function createPool(databaseUrl: string, maxConnectionCount: number): Pool {
  return (
    new Pool({...createClientConfig(databaseUrl), max: maxConnectionCount})
      .on('error', error => logger.warn(`An idle database connection failed: ${getLoggableMessage(error)}`))
      // The error of a client in use also rejects its query. An event with no listener would end the process.
      .on('connect', client => client.on('error', () => undefined))
  );
}

/** After a rejection the caller must close `client`, which rolls the transaction back. */
export async function runTransaction<Result>(
  client: ClientBase,
  operation: DatabaseOperation<Result>,
): Promise<Result> {
  await client.query('begin');
  const result = await operation(client);
  await client.query('commit');
  return result;
}

export async function runPooledTransaction(pool: Pool, operation: DatabaseOperation<void>): Promise<void> {
  const client = await pool.connect();
  try {
    await runTransaction(client, operation);
    client.release();
  } catch (error) {
    client.release(true);
    throw error;
  }
}
