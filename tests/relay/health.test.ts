import {waitUntil} from 'dev/relay/waitUntil';
import {createDistantAdvisory, createTornadoWarning} from 'tests/support/relay/features';
import {setUpSharedRelay, UNAVAILABLE_RESPONSE} from 'tests/support/relay/harness';
import {HOUR_MS} from 'utils/time';

const harness = setUpSharedRelay({STALL_TIMEOUT_SECONDS: '0.5'});

async function waitForReport(isExpected) {
  let report;
  await waitUntil(async () => isExpected((report = await harness.getHealth())));
  return report;
}

function waitForProblem(problem) {
  return waitForReport(({problems}) => problems.includes(problem));
}

beforeEach(() => waitForReport(({status, queueDepth}) => status === 200 && queueDepth === 0));

test('a healthy relay reports its last successful poll and its queue depth', async () => {
  expect(await waitForReport(({status}) => status === 200)).toEqual({
    status: 200,
    problems: [],
    lastSuccessfulPollAt: expect.stringMatching(/^\d{4}-.+Z$/),
    queueDepth: 0,
  });
});

test.each([
  ['503', feed => feed.setResponse(UNAVAILABLE_RESPONSE)],
  ['a 200 that is not JSON', feed => feed.setResponse({status: 200, body: ''})],
  ['a stale feed', feed => feed.setFeatures([createDistantAdvisory()], new Date(Date.now() - HOUR_MS))],
])('polling is stalled while NWS answers with %s', async (_description, changeFeed) => {
  changeFeed(harness.environment.feed);

  expect((await waitForProblem('pollingStalled')).status).toBe(503);
});

test('delivery is stalled while the push server fails', async () => {
  await harness.insertDevices('ios:a', 1);

  await harness.failDelivery(createTornadoWarning());

  expect((await waitForProblem('deliveryStalled')).status).toBe(503);
});

test('delivery is stalled while one platform is disabled and the other works', async () => {
  await harness.insertDevices('ios:a', 1);
  await harness.insertDevices('android:b', 1);
  harness.setPushBehavior({disabledPlatform: 'android'});

  harness.setAlerts(createTornadoWarning());

  expect((await waitForProblem('deliveryStalled')).status).toBe(503);
});

test('one token that keeps failing does not stall delivery', async () => {
  await harness.insertDevices('ios:a', 2);
  const onPush = jest.fn();
  harness.setPushBehavior({onPush, getTokenError: token => (token === 'a1' ? 'TooManyRequests' : undefined)});

  harness.setAlerts(createTornadoWarning());
  await waitUntil(() => onPush.mock.calls.length >= 3);

  expect((await waitForReport(({status}) => status === 200)).queueDepth).toBeGreaterThan(0);
});
