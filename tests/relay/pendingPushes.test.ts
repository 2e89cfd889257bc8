/** What happens to a push whose alert or subscription changes between two attempts. */
import {waitUntil} from 'dev/relay/waitUntil';
import {
  createDistantAdvisory,
  createTornadoUpdate,
  createTornadoWarning,
  getTimestampIn,
} from 'tests/support/relay/features';
import {createDeferred, setUpSharedRelay, UNAVAILABLE_RESPONSE} from 'tests/support/relay/harness';
import {HOUR_MS, SECOND_MS} from 'utils/time';

const harness = setUpSharedRelay();

/** Holds the first attempt for `warning`, runs `applyChange`, fails the attempt and waits for the retry. */
async function retryAfterChange(applyChange, warning = createTornadoWarning()) {
  await harness.insertDevices('ios:a', 1);
  const response = createDeferred();
  const interceptRequest = jest.fn().mockReturnValueOnce(response.promise);
  harness.setPushBehavior({interceptRequest});
  harness.setAlerts(warning);
  await waitUntil(() => interceptRequest.mock.calls.length > 0);

  await applyChange();
  await harness.waitUntilFeedIsApplied();
  response.resolve(UNAVAILABLE_RESPONSE);
  await harness.waitUntilIdle();
  return {firstAttempt: interceptRequest.mock.calls[0][0]};
}

test('a routine update is sent instead, with the collapse id of the first attempt', async () => {
  const {firstAttempt} = await retryAfterChange(() => harness.setAlerts(createTornadoUpdate()));

  expect(harness.pushes).toMatchObject([{alertId: 'update', collapse_id: firstAttempt.collapse_id}]);
});

test('an escalation is not followed by the message that it replaced', async () => {
  await retryAfterChange(() => harness.setAlerts(createTornadoUpdate({parameters: {tornadoDetection: ['OBSERVED']}})));

  expect(harness.listPushes()).toEqual(['ios:a1 update']);
});

test.each([
  ['is cancelled', () => [createTornadoWarning(), createTornadoUpdate({action: 'CAN'})]],
  ['has ended', () => [createTornadoWarning({ends: getTimestampIn(-2 * SECOND_MS)})]],
  ['is no longer listed', () => []],
])('a warning that %s is not retried', async (_description, createFeatures) => {
  await retryAfterChange(() => harness.setAlerts(...createFeatures()));

  expect(harness.listPushes()).toEqual([]);
});

test('a cancellation for another county does not stop the retry', async () => {
  const warning = createTornadoWarning({zones: ['county/OKC143', 'county/OKC037']});
  const cancellation = createTornadoUpdate({action: 'CAN', zones: ['county/OKC037']});

  await retryAfterChange(() => harness.setAlerts(warning, cancellation), warning);

  expect(harness.listPushes()).toEqual(['ios:a1 tornado']);
});

test('an undelivered warning that was missing from the feed is delivered when it returns', async () => {
  await retryAfterChange(() => harness.setAlerts());

  await harness.deliverAlerts(createTornadoWarning());

  expect(harness.listPushes()).toEqual(['ios:a1 tornado']);
});

test.each([
  ['an empty feed', feed => feed.setFeatures([])],
  ['a stale feed', feed => feed.setFeatures([createDistantAdvisory()], new Date(Date.now() - HOUR_MS))],
  ['a failed poll', feed => feed.setResponse(UNAVAILABLE_RESPONSE)],
])('%s does not stop the retry', async (_description, changeFeed) => {
  await retryAfterChange(() => changeFeed(harness.environment.feed));

  expect(harness.listPushes()).toEqual(['ios:a1 tornado']);
});

test('a device that has unsubscribed gets no retry', async () => {
  await retryAfterChange(() => harness.subscribeDevice('ios:a1', []));

  expect(harness.listPushes()).toEqual([]);
});
