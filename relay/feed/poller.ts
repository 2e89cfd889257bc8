import {isDeepStrictEqual} from 'node:util';

import {loadLastPoll, savePoll} from 'relay/database/relayState';
import {getLoggableMessage} from 'relay/errors';
import {applyFeed, type FeedResult} from 'relay/feed/applyFeed';
import {fetchFeed} from 'relay/feed/fetchFeed';
import type {LeaderSession} from 'relay/leader/session';
import type {RelaySettings} from 'relay/settings';
import type {Alert} from 'types/alert';
import {logger} from 'utils/logger';
import {SECOND_MS} from 'utils/time';
import {type AlertIndex, createAlertIndex} from 'weather/alerts/notification/alertIndex';

export interface Poller {
  /** Zero when a poll is due. */
  getTimeUntilPollMs: () => number;
  /** A failed request keeps the known alerts. Rejects only when the database fails. */
  pollFeed: () => Promise<void>;
  /** Returns the known alerts that can notify at this moment. */
  getAlertIndex: () => AlertIndex;
}

/** Alerts end on whole seconds, so an index is valid until the next one. */
function createIndexCache(alerts: readonly Alert[]): () => AlertIndex {
  let cache: {second: number; alertIndex: AlertIndex} | undefined;
  return () => {
    const now = Date.now();
    const second = Math.floor(now / SECOND_MS);
    if (cache?.second !== second) {
      cache = {second, alertIndex: createAlertIndex(alerts, now)};
    }
    return cache.alertIndex;
  };
}

/** Continues with the previous leader's schedule and alerts. */
export async function createPoller(settings: RelaySettings, session: LeaderSession): Promise<Poller> {
  let {startedAt, alerts} = await session.runExclusive(loadLastPoll);
  let getCachedIndex = createIndexCache(alerts);

  async function requestAlerts(): Promise<FeedResult> {
    try {
      return applyFeed(alerts, await fetchFeed(settings), Date.now());
    } catch (error) {
      return {alerts, fault: getLoggableMessage(error)};
    }
  }

  async function pollFeed(): Promise<void> {
    startedAt = Date.now();
    const result = await requestAlerts();
    if (result.fault !== null) {
      logger.warn(`The poll failed: ${result.fault}`);
    }
    const changedAlerts = isDeepStrictEqual(result.alerts, alerts) ? null : result.alerts;
    const isSuccessful = result.fault === null;
    await session.runExclusive(database => savePoll(database, {startedAt, isSuccessful, changedAlerts}));
    if (changedAlerts) {
      alerts = changedAlerts;
      getCachedIndex = createIndexCache(alerts);
    }
  }

  function getTimeUntilPollMs(): number {
    // Negative after the clock has been set back.
    const elapsedMs = Math.max(Date.now() - startedAt, 0);
    return Math.max(settings.pollIntervalMs - elapsedMs, 0);
  }

  return {getTimeUntilPollMs, pollFeed, getAlertIndex: () => getCachedIndex()};
}
