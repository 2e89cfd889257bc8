import {z} from 'zod';

import type {Recipient, SubscriptionId} from 'relay/database/subscriptions';

/**
 * - `unregistered`: the token will never work again.
 * - `mismatched`: the token is invalid for the configured app or APNs environment.
 * - `throttled`: the FCM quota is exhausted.
 * - `batchRejected`: the whole request was refused, possibly because of one token.
 * - `transient`: any other failure.
 */
export type FailureKind = 'unregistered' | 'mismatched' | 'throttled' | 'batchRejected' | 'transient';

export interface PushFailure {
  subscriptionId: SubscriptionId;
  kind: FailureKind;
  /** Contains no token. */
  reason: string;
}

/** Gorush passes on the `reason` of APNs, and the `message` of FCM without its error code. */
const FAILURE_PATTERNS: [FailureKind, RegExp][] = [
  ['unregistered', /unregistered|^ExpiredToken$|^NotRegistered$|^Requested entity was not found/i],
  ['unregistered', /not a valid FCM registration token/],
  ['mismatched', /^(BadDeviceToken|DeviceTokenNotForTopic|SenderId mismatch)$/],
  ['throttled', /quota/i],
];

const MASK = '*'.repeat(10);

/** `logs` lists only failures. */
const responseSchema = z.object({
  counts: z.int(),
  logs: z.array(z.object({token: z.string(), error: z.string()})),
});

/** Returns `deviceToken` as Gorush reports it under its default `log.hide_token: true`. */
function maskToken(deviceToken: string): string {
  if (deviceToken.length < 2 * MASK.length) {
    return '*'.repeat(deviceToken.length);
  }
  const [prefix, suffix] = [deviceToken.slice(0, MASK.length), deviceToken.slice(-MASK.length)];
  return deviceToken.replaceAll(suffix, MASK).replaceAll(prefix, MASK);
}

function createTokenFailure({subscriptionId, deviceToken}: Recipient, error: string): PushFailure {
  // An APNs transport error quotes the request's URL, which ends in the token.
  const reason = error.replaceAll(deviceToken, '[token]');
  const [kind = 'transient'] = FAILURE_PATTERNS.find(([, pattern]) => pattern.test(error)) ?? [];
  return {subscriptionId, kind, reason};
}

export function createBatchFailures(
  recipients: readonly Recipient[],
  kind: FailureKind,
  reason: string,
): PushFailure[] {
  return recipients.map(({subscriptionId}) => ({subscriptionId, kind, reason}));
}

/** Returns at most one failure for each of `recipients`. Throws a ZodError when `body` is no Gorush response. */
export function parsePushResponse(body: unknown, recipients: readonly Recipient[]): PushFailure[] {
  const {counts, logs} = responseSchema.parse(body);
  if (counts < recipients.length) {
    return createBatchFailures(recipients, 'transient', 'The platform is disabled on the push server');
  }
  if (logs.length === 0) {
    return [];
  }
  const errorsByToken = new Map(logs.map(({token, error}) => [token, error]));
  const failures = recipients.flatMap(recipient => {
    const error = errorsByToken.get(recipient.deviceToken) ?? errorsByToken.get(maskToken(recipient.deviceToken));
    return error === undefined ? [] : [createTokenFailure(recipient, error)];
  });
  // When the FCM client refuses a batch, the only log entry has an empty token.
  return failures.length === 0
    ? createBatchFailures(recipients, 'batchRejected', 'The push server reported a failure that names no token')
    : failures;
}
