import {migrateDatabase} from 'relay/database/migrate';
import {getLoggableMessage} from 'relay/errors';
import {createServer} from 'relay/http/server';
import {runElection} from 'relay/leader/runElection';
import {parseSettings} from 'relay/settings';
import {logger} from 'utils/logger';
import {SECOND_MS} from 'utils/time';
import {rejectAfterTimeout} from 'utils/timeout';

const SERVER_CLOSE_TIMEOUT_MS = 3 * SECOND_MS;

/** Replaces Node's own report, which prints every property of `error`. */
function exitWithError(error: unknown): never {
  logger.error(`The relay cannot continue: ${getLoggableMessage(error)}`);
  process.exit(1);
}

function createShutdownSignal(): AbortSignal {
  const controller = new AbortController();
  for (const signalName of ['SIGTERM', 'SIGINT']) {
    process.on(signalName, () => {
      logger.info(`Stopping on ${signalName}.`);
      controller.abort();
    });
  }
  return controller.signal;
}

async function runRelay(): Promise<void> {
  const settings = parseSettings(process.env);
  await migrateDatabase(settings.databaseUrl);

  const shutdownSignal = createShutdownSignal();
  const server = await createServer(settings);
  const url = await server.listen({host: settings.host, port: settings.port});
  logger.info(`Listening on ${url}`);
  await runElection(settings, shutdownSignal);

  await rejectAfterTimeout(server.close(), SERVER_CLOSE_TIMEOUT_MS).catch(() =>
    logger.warn('Stopped with HTTP requests in progress.'),
  );
  logger.info('The relay has stopped.');
}

process.on('uncaughtException', exitWithError);
// An unanswered request to NWS or to the push server would keep the process alive.
runRelay().then(() => process.exit(0), exitWithError);
