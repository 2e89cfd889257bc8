import {z} from 'zod';

import type {Database} from 'relay/database/connection';
import {ALL_JOBS, getQueueDepth} from 'relay/delivery/queue';
import {getLoggableMessage} from 'relay/errors';
import type {RelaySettings} from 'relay/settings';
import {logger} from 'utils/logger';

/** Every phone asks for the report, so the database is queried at most this often. */
const CACHE_DURATION_MS = 250;

/** A job with `last_error` has thrown, and the queue has postponed its `run_at`. */
const STATUS_QUERY = `
  select
    last_successful_poll_at as "lastSuccessfulPollAt",
    coalesce(last_successful_poll_at + $1 * interval '1 ms' < cutoff, true) as "isPollingStalled",
    coalesce(fan_out_started_at < cutoff, false)
      or exists (select from subscription_changes where created_at < cutoff)
      or exists (
        select from ${ALL_JOBS}
        where run_at < cutoff
          or (last_error is not null and created_at < cutoff)
          or flags ?| array(select platform from failing_platforms where first_failure_at < cutoff)
      ) as "isDeliveryStalled"
  from relay_state, (select now() - $2 * interval '1 ms' as cutoff) as stall`;

const statusSchema = z.object({
  lastSuccessfulPollAt: z.date().nullable(),
  isPollingStalled: z.boolean(),
  isDeliveryStalled: z.boolean(),
});

interface HealthReport {
  /** Empty when the relay is healthy. */
  problems: string[];
  lastSuccessfulPollAt: Date | null;
  /** The jobs that are waiting, being sent or to be retried. Null when the database does not answer. */
  queueDepth: number | null;
}

async function checkHealth(database: Database, {pollIntervalMs, stallTimeoutMs}: RelaySettings): Promise<HealthReport> {
  try {
    const {rows} = await database.query(STATUS_QUERY, [pollIntervalMs, stallTimeoutMs]);
    const {lastSuccessfulPollAt, isPollingStalled, isDeliveryStalled} = statusSchema.parse(rows[0]);
    const problems = [
      ...(isPollingStalled ? ['pollingStalled'] : []),
      ...(isDeliveryStalled ? ['deliveryStalled'] : []),
    ];
    return {problems, lastSuccessfulPollAt, queueDepth: await getQueueDepth(database)};
  } catch (error) {
    logger.error(`The health check failed: ${getLoggableMessage(error)}`);
    return {problems: ['databaseUnavailable'], lastSuccessfulPollAt: null, queueDepth: null};
  }
}

/** The report comes from the database alone, so every instance gives the same one. */
export function createHealthCheck(database: Database, settings: RelaySettings): () => Promise<HealthReport> {
  let cachedReport: Promise<HealthReport> | null = null;
  const clearCache = (): void => {
    cachedReport = null;
  };
  return () => {
    cachedReport ??= checkHealth(database, settings).finally(() => setTimeout(clearCache, CACHE_DURATION_MS));
    return cachedReport;
  };
}
