import {type FakeFeed, startFakeFeed} from 'dev/relay/fakeFeed';
import {type PushServerBehavior, startFakePushServer} from 'dev/relay/fakePushServer';
import {type RelayProcess, startRelayProcess} from 'dev/relay/relayProcess';
import {createTemporaryDatabase, type TemporaryDatabase} from 'dev/relay/temporaryDatabase';

/** All that a relay needs, on loopback. */
export interface FakeEnvironment {
  database: TemporaryDatabase;
  feed: FakeFeed;
  pushBehavior: PushServerBehavior;
  /** Starts an instance that uses this environment. */
  startRelay: typeof startRelayProcess;
  /** Kills the instances, closes the fakes and drops the database. */
  close: () => Promise<void>;
}

export async function startFakeEnvironment(): Promise<FakeEnvironment> {
  const database = await createTemporaryDatabase();
  const feed = await startFakeFeed();
  const pushBehavior: PushServerBehavior = {};
  const pushServer = await startFakePushServer(pushBehavior);
  const addresses = {DATABASE_URL: database.url, NWS_BASE_URL: feed.url, PUSH_SERVER_URL: pushServer.url};
  const relayStarts: Promise<RelayProcess>[] = [];

  function startRelay(settings: Record<string, string>, preloadPaths?: readonly string[]): Promise<RelayProcess> {
    const relayStart = startRelayProcess({...addresses, ...settings}, preloadPaths);
    relayStarts.push(relayStart);
    return relayStart;
  }

  async function close(): Promise<void> {
    await Promise.allSettled(relayStarts.map(async relayStart => (await relayStart).stop('SIGKILL')));
    feed.close();
    pushServer.close();
    await database.drop();
  }
  return {database, feed, pushBehavior, startRelay, close};
}
