import {z} from 'zod';

import type {Database} from 'relay/database/connection';
import {type Alert, alertSchema} from 'types/alert';

const lastPollSchema = z.object({
  startedAt: z.date().transform(date => date.getTime()),
  /** The next poll replaces alerts that another version of the relay stored in another format. */
  alerts: z.array(alertSchema).catch([]),
});

interface PollResult {
  startedAt: number;
  isSuccessful: boolean;
  /** Null keeps the stored alerts. */
  changedAlerts: readonly Alert[] | null;
}

export async function loadLastPoll(database: Database): Promise<z.infer<typeof lastPollSchema>> {
  const {rows} = await database.query('select last_poll_at as "startedAt", alerts::json from relay_state');
  return lastPollSchema.parse(rows[0]);
}

export async function savePoll(
  database: Database,
  {startedAt, isSuccessful, changedAlerts}: PollResult,
): Promise<void> {
  await database.query(
    `update relay_state set
       last_poll_at = $1,
       last_successful_poll_at = coalesce($2, last_successful_poll_at),
       alerts = coalesce($3, alerts)`,
    [new Date(startedAt), isSuccessful ? new Date(startedAt) : null, changedAlerts && JSON.stringify(changedAlerts)],
  );
}

/** Keeps the start time of a fan-out that an earlier leader did not finish. */
export async function markFanOutStarted(database: Database): Promise<void> {
  await database.query('update relay_state set fan_out_started_at = coalesce(fan_out_started_at, now())');
}

export async function markFanOutFinished(database: Database): Promise<void> {
  await database.query('update relay_state set fan_out_started_at = null');
}
