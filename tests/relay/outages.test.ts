import {waitUntil} from 'dev/relay/waitUntil';
import {TULSA_ZONES} from 'tests/support/alerts';
import {createTornadoWarning} from 'tests/support/relay/features';
import {setUpSharedRelay, UNAVAILABLE_RESPONSE} from 'tests/support/relay/harness';

const harness = setUpSharedRelay();

function waitForNewLogText(text) {
  const offset = harness.relay.getLog().length;
  return waitUntil(() => harness.relay.getLog().includes(text, offset));
}

beforeEach(() => harness.insertDevices('ios:a', 1));

test('a warning that is issued during an outage of NWS is delivered afterwards', async () => {
  harness.environment.feed.setResponse(UNAVAILABLE_RESPONSE);
  await waitForNewLogText('The poll failed: Request failed with status code 503');

  await harness.deliverAlerts(createTornadoWarning());

  expect(harness.listPushes()).toEqual(['ios:a1 tornado']);
});

test('both endpoints answer 503 during a database outage', async () => {
  harness.databaseProxy.startOutage();

  expect((await harness.putSubscription({token: 'ios:a2', zones: [TULSA_ZONES]})).status).toBe(503);
  expect(await harness.getHealth()).toMatchObject({status: 503, problems: ['databaseUnavailable']});
});

test('a warning that is issued during a database outage is delivered afterwards', async () => {
  harness.databaseProxy.startOutage();
  harness.setAlerts(createTornadoWarning());
  await waitForNewLogText('The leader session failed');

  harness.databaseProxy.endOutage();
  await harness.waitUntilIdle();

  expect(harness.listPushes()).toEqual(['ios:a1 tornado']);
});

test('a push whose failure cannot be stored is sent after the database outage', async () => {
  const interceptRequest = jest.fn().mockImplementationOnce(() => {
    harness.databaseProxy.startOutage();
    return UNAVAILABLE_RESPONSE;
  });
  harness.setPushBehavior({interceptRequest});
  harness.setAlerts(createTornadoWarning());
  await waitForNewLogText('The leader session failed');

  harness.databaseProxy.endOutage();
  await harness.waitUntilIdle();

  expect(harness.listPushes()).toEqual(['ios:a1 tornado']);
});

test('a notification that cannot be queued is not recorded as delivered', async () => {
  await harness.query('alter function warning_queue.add_jobs rename to disabled_add_jobs');
  harness.setAlerts(createTornadoWarning());
  await waitForNewLogText('The leader session failed');

  await harness.query('alter function warning_queue.disabled_add_jobs rename to add_jobs');
  await harness.waitUntilIdle();

  expect(harness.listPushes()).toEqual(['ios:a1 tornado']);
});
