import {setTimeout as sleep} from 'node:timers/promises';
import type {Client} from 'pg';

import type {FakeFeed} from 'dev/relay/fakeFeed';
import {ALL_JOBS} from 'relay/delivery/queue';
import {SECOND_MS} from 'utils/time';

const CHECK_INTERVAL_MS = 25;
const DEFAULT_TIMEOUT_MS = 45 * SECOND_MS;

const PENDING_WORK_QUERY = `
  select from relay_state
  where fan_out_started_at is not null
    or exists (select from subscription_changes)
    or exists (select from ${ALL_JOBS})`;

export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`The condition is still false after ${timeoutMs} ms: ${condition.toString()}`);
    }
    await sleep(CHECK_INTERVAL_MS);
  }
}

/**
 * Resolves when the fan-out of the feed's current response has been marked as started. The first request fetches it.
 * The mark can be queued behind the saving of the second poll, but not of the third, which precedes the fourth request.
 */
export async function waitUntilFeedIsApplied(feed: FakeFeed, timeoutMs?: number): Promise<void> {
  const expectedRequestCount = feed.requests.length + 4;
  await waitUntil(() => feed.requests.length >= expectedRequestCount, timeoutMs);
}

/** Resolves when the relay has sent every push that the current feed and subscriptions call for. */
export async function waitUntilRelayIsIdle(feed: FakeFeed, client: Client, timeoutMs?: number): Promise<void> {
  await waitUntilFeedIsApplied(feed, timeoutMs);
  await waitUntil(async () => (await client.query(PENDING_WORK_QUERY)).rowCount === 0, timeoutMs);
}
