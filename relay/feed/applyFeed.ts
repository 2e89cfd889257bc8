import type {Feed} from 'relay/feed/fetchFeed';
import type {Alert} from 'types/alert';
import {MINUTE_MS, toEpochMs} from 'utils/time';
import {getTimeRange} from 'weather/alerts/validity';

/** `updated` is normally under a minute old. */
const MAX_FEED_AGE_MS = 15 * MINUTE_MS;

export interface FeedResult {
  alerts: Alert[];
  /** Why the poll does not count as successful. Null when it does. */
  fault: string | null;
}

function findFault({alerts, updated}: Feed, unendedAlerts: readonly Alert[], now: number): string | null {
  if (updated !== null && now - toEpochMs(updated) > MAX_FEED_AGE_MS) {
    return `The feed was last updated at ${updated}`;
  }
  return alerts.length === 0 && unendedAlerts.length > 0 ? 'The feed is empty while alerts are in force' : null;
}

/**
 * A feed replaces `knownAlerts`, because the service can cancel an alert by no longer listing it. An empty or stale
 * feed proves no cancellation, so it only adds alerts.
 */
export function applyFeed(knownAlerts: readonly Alert[], feed: Feed, now: number): FeedResult {
  const unendedAlerts = knownAlerts.filter(alert => getTimeRange(alert).endsAt > now);
  const fault = findFault(feed, unendedAlerts, now);
  if (fault === null) {
    return {alerts: feed.alerts, fault};
  }
  const listedIds = new Set(feed.alerts.map(({id}) => id));
  return {alerts: [...feed.alerts, ...unendedAlerts.filter(({id}) => !listedIds.has(id))], fault};
}
