import type {SubscriptionId} from 'relay/database/subscriptions';
import type {FailureKind, PushFailure} from 'relay/gorush/response';
import {MINUTE_MS, SECOND_MS} from 'utils/time';

const FIRST_DELAY_MS = 500;
const MAX_WARNING_DELAY_MS = 10 * SECOND_MS;
const MAX_OTHER_DELAY_MS = MINUTE_MS;
/** The minimum that FCM asks for. */
const THROTTLED_DELAY_MS = MINUTE_MS;

/** When every token of a batch of this size is mismatched, the push server's configuration is at fault. */
const MIN_MISCONFIGURED_BATCH_SIZE = 10;

/** Keeps a push server that rejects every request from splitting a fan-out into one job for each device. */
const MAX_QUEUE_DEPTH_FOR_SPLIT = 500;

interface FailedAttempt {
  failures: readonly PushFailure[];
  recipientCount: number;
  /** The failed attempts before this one. */
  failureCount: number;
  isWarning: boolean;
  queueDepth: number;
  /** Whether the platform has accepted any push from this leader. */
  hasPlatformWorked: boolean;
}

interface Retry {
  subscriptionIds: SubscriptionId[];
  delayMs: number;
}

export function getFailedIds(failures: readonly PushFailure[], kind: FailureKind): SubscriptionId[] {
  return failures.filter(failure => failure.kind === kind).map(({subscriptionId}) => subscriptionId);
}

function getBackoffMs({failureCount, isWarning}: FailedAttempt): number {
  return Math.min(FIRST_DELAY_MS * 2 ** failureCount, isWarning ? MAX_WARNING_DELAY_MS : MAX_OTHER_DELAY_MS);
}

/** Bisects a rejected batch without a delay, which isolates a token that makes the push server refuse the others. */
function planRejectedRetries(attempt: FailedAttempt): Retry[] {
  const ids = getFailedIds(attempt.failures, 'batchRejected');
  if (ids.length < 2 || attempt.queueDepth > MAX_QUEUE_DEPTH_FOR_SPLIT) {
    return [{subscriptionIds: ids, delayMs: getBackoffMs(attempt)}];
  }
  const middleIndex = Math.ceil(ids.length / 2);
  return [ids.slice(0, middleIndex), ids.slice(middleIndex)].map(subscriptionIds => ({subscriptionIds, delayMs: 0}));
}

/** Until a platform has accepted a push, a smaller mismatched batch is the only evidence of its configuration. */
function getMisconfiguredIds({failures, recipientCount, hasPlatformWorked}: FailedAttempt): SubscriptionId[] {
  const ids = getFailedIds(failures, 'mismatched');
  const isConclusive = recipientCount >= MIN_MISCONFIGURED_BATCH_SIZE || !hasPlatformWorked;
  return ids.length === recipientCount && isConclusive ? ids : [];
}

/** Sets no limit on the attempts: a job is dropped when its alert ends. */
export function planRetries(attempt: FailedAttempt): Retry[] {
  const retries = [
    {subscriptionIds: getFailedIds(attempt.failures, 'transient'), delayMs: getBackoffMs(attempt)},
    {subscriptionIds: getMisconfiguredIds(attempt), delayMs: getBackoffMs(attempt)},
    {subscriptionIds: getFailedIds(attempt.failures, 'throttled'), delayMs: THROTTLED_DELAY_MS},
    ...planRejectedRetries(attempt),
  ];
  return retries.filter(({subscriptionIds}) => subscriptionIds.length > 0);
}
