import {runMigrations} from 'graphile-worker';
import path from 'node:path';

import {CONNECTION_TIMEOUT_MS} from 'relay/database/connection';
import {queueLogger, QUEUES} from 'relay/delivery/queue';
import {logger} from 'utils/logger';

/** Updates the relay's tables and those of the job queues. Several instances can run it at once. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  // The package is an ES module, and tsx runs this file as CommonJS.
  const {runner} = await import('node-pg-migrate');
  const migrations = await runner({
    databaseUrl: {connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS},
    dir: path.join(__dirname, 'migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    // The library's own log has whole error objects.
    log: () => undefined,
  });
  migrations.forEach(({name}) => logger.info(`Applied migration ${name}.`));
  for (const schema of QUEUES) {
    await runMigrations({connectionString: databaseUrl, schema, logger: queueLogger});
  }
}
