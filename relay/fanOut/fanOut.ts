import {Mutex} from 'async-mutex';

import {markFanOutFinished, markFanOutStarted} from 'relay/database/relayState';
import {dequeueSubscriptionChanges, findZoneSubscriberIds} from 'relay/database/subscriptions';
import {enqueueNotifications} from 'relay/fanOut/enqueueNotifications';
import {planZoneScans, type ZoneScan} from 'relay/fanOut/zoneScans';
import type {LeaderSession} from 'relay/leader/session';
import type {AlertIndex} from 'weather/alerts/notification/alertIndex';

/** The devices of one transaction. A new warning waits for the chunk in progress. */
const CHUNK_SIZE = 4000;

export interface FanOut {
  /** Notifies the subscribers of each zone whose alerts have changed since the previous call. */
  checkChangedZones: () => Promise<void>;
  /** Notifies one chunk of the subscriptions that are new or have new zones. */
  checkChangedSubscriptions: () => Promise<void>;
}

/**
 * The scans exist only in memory. To a new leader every zone with an alert has changed, so it scans them all, and the
 * notification records exclude the devices that its predecessor reached.
 */
export function createFanOut(session: LeaderSession, getAlertIndex: () => AlertIndex): FanOut {
  const scanMutex = new Mutex();
  let previousIndex: AlertIndex = new Map();
  let pendingScans: ZoneScan[] = [];

  async function scanChunk(scan: ZoneScan): Promise<void> {
    const lastIdOfFullChunk = await session.runExclusive(async database => {
      const ids = await findZoneSubscriberIds(database, scan.zoneKey, scan.afterId, CHUNK_SIZE);
      await enqueueNotifications(database, ids, getAlertIndex(), scan.onlyCategory);
      return ids[CHUNK_SIZE - 1];
    });
    // If a poll has restarted the zone meanwhile, `pendingScans` has a new object for it, which neither branch affects.
    if (lastIdOfFullChunk === undefined) {
      pendingScans = pendingScans.filter(pendingScan => pendingScan !== scan);
    } else {
      scan.afterId = lastIdOfFullChunk;
    }
  }

  /** Takes the most urgent scan anew for each chunk, so that a warning preempts a scan in progress. */
  async function runPendingScans(): Promise<void> {
    await session.runExclusive(markFanOutStarted);
    while (pendingScans[0]) {
      await scanChunk(pendingScans[0]);
    }
    await session.runExclusive(markFanOutFinished);
  }

  async function checkChangedZones(): Promise<void> {
    const alertIndex = getAlertIndex();
    pendingScans = planZoneScans(pendingScans, previousIndex, alertIndex);
    previousIndex = alertIndex;
    await scanMutex.runExclusive(runPendingScans);
  }

  function checkChangedSubscriptions(): Promise<void> {
    return session.runExclusive(async database => {
      const ids = await dequeueSubscriptionChanges(database, CHUNK_SIZE);
      if (ids.length > 0) {
        await enqueueNotifications(database, ids, getAlertIndex());
      }
    });
  }

  return {checkChangedZones, checkChangedSubscriptions};
}
