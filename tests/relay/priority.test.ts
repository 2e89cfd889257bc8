import {waitUntil} from 'dev/relay/waitUntil';
import {CREEK_ZONES} from 'tests/support/alerts';
import {createTornadoWarning, createWindAdvisory} from 'tests/support/relay/features';
import {createDeferred, setUpSharedRelay} from 'tests/support/relay/harness';

const harness = setUpSharedRelay();

test('every push of a warning precedes the advisory from the same poll', async () => {
  await harness.insertDevices('ios:a', 4500);

  await harness.deliverAlerts(createWindAdvisory(), createTornadoWarning());

  expect(harness.pushes.findIndex(({alertId}) => alertId === 'wind')).toBe(4500);
});

test('a warning is delivered while the push server holds the requests of a large advisory', async () => {
  await harness.insertDevices('ios:a', 11_000);
  await harness.insertDevices('ios:creek', 1, CREEK_ZONES);
  const advisoryResponse = createDeferred();
  const interceptRequest = ({title}) => (title === 'Wind Advisory' ? advisoryResponse.promise : undefined);
  harness.setPushBehavior({interceptRequest});
  const advisory = createWindAdvisory();
  harness.setAlerts(advisory);
  await waitUntil(async () => (await harness.getQueueDepth()) === 22);

  harness.setAlerts(advisory, createTornadoWarning({zones: ['county/OKC037']}));
  await waitUntil(() => harness.pushes.length > 0);

  expect(harness.listPushes()).toEqual(['ios:creek1 tornado']);
  expect(harness.relay.getLog()).not.toContain('No complete response');
  advisoryResponse.resolve();
});
