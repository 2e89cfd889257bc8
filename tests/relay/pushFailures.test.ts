import {createTornadoWarning} from 'tests/support/relay/features';
import {setUpSharedRelay} from 'tests/support/relay/harness';

const harness = setUpSharedRelay({PUSH_SERVER_TOKEN: 'secret'});

test('the relay authenticates with PUSH_SERVER_TOKEN', async () => {
  await harness.insertDevices('ios:a', 1);
  harness.setPushBehavior({bearerToken: 'secret'});

  await harness.deliverAlerts(createTornadoWarning());

  expect(harness.listPushes()).toEqual(['ios:a1 tornado']);
});

test('a warning is delivered once after an outage of the push server', async () => {
  await harness.insertDevices('ios:a', 2);
  await harness.failDelivery(createTornadoWarning());

  harness.setPushBehavior();
  await harness.waitUntilIdle();

  expect(harness.listPushes()).toEqual(['ios:a1 tornado', 'ios:a2 tornado']);
});

test.each([
  ['a closed connection', () => Promise.reject(new Error('Closed'))],
  ['a 200 that is no Gorush response', () => ({status: 200, body: '<html></html>'})],
])('%s is retried', async (_description, createResponse) => {
  await harness.insertDevices('ios:a', 1);
  harness.setPushBehavior({interceptRequest: jest.fn().mockImplementationOnce(createResponse)});

  await harness.deliverAlerts(createTornadoWarning());

  expect(harness.listPushes()).toEqual(['ios:a1 tornado']);
});

test('only the failed token of a batch is sent again', async () => {
  await harness.insertDevices('ios:a', 3);
  harness.setPushBehavior({getTokenError: jest.fn().mockReturnValueOnce('ServiceUnavailable')});

  await harness.deliverAlerts(createTornadoWarning());

  expect(harness.listPushes()).toEqual(['ios:a1 tornado', 'ios:a2 tornado', 'ios:a3 tornado']);
});

test.each([
  ['Unregistered', ['ios:a2']],
  ['BadDeviceToken', ['ios:a1', 'ios:a2']],
])('the error %s for ios:a1 is not retried and leaves the tokens %j', async (error, expectedTokens) => {
  await harness.insertDevices('ios:a', 2);
  harness.setPushBehavior({getTokenError: token => (token === 'a1' ? error : undefined)});

  await harness.deliverAlerts(createTornadoWarning());

  expect(await harness.getStoredTokens()).toEqual(expectedTokens);
});

test('a push for a disabled platform is delivered when the platform is enabled', async () => {
  await harness.insertDevices('ios:a', 1);
  harness.setPushBehavior({disabledPlatform: 'ios', onPush: () => harness.setPushBehavior()});

  await harness.deliverAlerts(createTornadoWarning());

  expect(harness.relay.getLog()).toContain('1 of 1 ios pushes failed: The platform is disabled on the push server');
  expect(harness.listPushes()).toEqual(['ios:a1 tornado']);
});

test('tokens that make the push server reject their batch block no other device', async () => {
  await harness.insertDevices('android:b', 500);
  const hasPoisonToken = tokens => tokens.includes('b7') || tokens.includes('b400');
  harness.setPushBehavior({
    interceptRequest: ({tokens}) =>
      hasPoisonToken(tokens) && tokens.length > 1 ? {status: 400, body: '{}'} : undefined,
    getTokenError: token => (hasPoisonToken([token]) ? 'SenderId mismatch' : undefined),
  });

  await harness.deliverAlerts(createTornadoWarning());

  expect([harness.pushes.length, new Set(harness.listPushes()).size]).toEqual([498, 498]);
});
