import fc from 'fast-check';

import {planRetries} from 'relay/delivery/retries';

/** The subscription ids are the indexes of `kinds`. */
function planForKinds(kinds, overrides = {}) {
  const failures = kinds.map((kind, index) => ({subscriptionId: String(index), kind, reason: ''}));
  return planRetries({
    failures,
    recipientCount: 500,
    failureCount: 0,
    isWarning: true,
    queueDepth: 1,
    hasPlatformWorked: true,
    ...overrides,
  });
}

test.each([
  [0, true, 500],
  [3, true, 4000],
  [5000, true, 10_000],
  [5000, false, 60_000],
])('after %i earlier failures with isWarning %s, the delay is %i ms', (failureCount, isWarning, delayMs) => {
  expect(planForKinds(['transient'], {failureCount, isWarning})).toEqual([{subscriptionIds: ['0'], delayMs}]);
});

test('an exhausted quota delays only its own tokens by a minute', () => {
  expect(planForKinds(['transient', 'throttled']).map(({delayMs}) => delayMs)).toEqual([500, 60_000]);
});

test.each([
  [10, 10, 1],
  [10, 11, 0],
  [9, 9, 0],
])('%i mismatched tokens of %i give %i retries', (mismatchCount, recipientCount, expectedCount) => {
  expect(planForKinds(Array(mismatchCount).fill('mismatched'), {recipientCount})).toHaveLength(expectedCount);
});

test('one mismatched token is retried while its platform has accepted no push', () => {
  expect(planForKinds(['mismatched'], {recipientCount: 1, hasPlatformWorked: false})).toHaveLength(1);
});

test('a rejected batch is halved and retried at once', () => {
  expect(planForKinds(Array(3).fill('batchRejected'))).toEqual([
    {subscriptionIds: ['0', '1'], delayMs: 0},
    {subscriptionIds: ['2'], delayMs: 0},
  ]);
});

test('a rejected batch of one token is retried with backoff', () => {
  expect(planForKinds(['batchRejected'])).toEqual([{subscriptionIds: ['0'], delayMs: 500}]);
});

test('a rejected batch is not split while the queue has over 500 jobs', () => {
  const retries = planForKinds(['batchRejected', 'batchRejected'], {queueDepth: 501});

  expect(retries).toEqual([{subscriptionIds: ['0', '1'], delayMs: 500}]);
});

test('each retryable failure is in exactly one retry', () => {
  const kindsArbitrary = fc.array(fc.constantFrom('transient', 'throttled', 'batchRejected'));
  const property = fc.property(kindsArbitrary, fc.nat(1000), (kinds, queueDepth) => {
    const retriedIds = planForKinds(kinds, {queueDepth}).flatMap(({subscriptionIds}) => subscriptionIds);
    expect(retriedIds.sort()).toEqual(Object.keys(kinds).sort());
  });

  fc.assert(property, {seed: 1});
});
