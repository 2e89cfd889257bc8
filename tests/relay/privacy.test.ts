import {waitUntil} from 'dev/relay/waitUntil';
import {TULSA_ZONES} from 'tests/support/alerts';
import {startDatabaseProxy} from 'tests/support/relay/databaseFaults';
import {createTornadoWarning} from 'tests/support/relay/features';
import {isolateTest, setUpSharedRelay} from 'tests/support/relay/harness';

const harness = setUpSharedRelay({PUSH_SERVER_TOKEN: 'secret-bearer'});

test('no failure logs a token or a client address', async () => {
  const headers = {'X-Forwarded-For': '192.0.2.77'};
  await harness.putSubscription({token: 'ios:secret-device', zones: [TULSA_ZONES]}, headers);
  await harness.putSubscription({token: 'ios:secret-device', zones: 'invalid'}, headers);
  await harness.putSubscription('{"token": secret-device', headers);
  await fetch(`${harness.relay.url}/secret-device`, {headers});
  harness.setPushBehavior({
    interceptRequest: jest.fn().mockReturnValueOnce({status: 500, body: '"secret-device"'}),
    getTokenError: jest.fn().mockReturnValueOnce('Post "https://api.push.apple.com/3/device/secret-device": EOF'),
  });
  await harness.deliverAlerts(createTornadoWarning());
  // PostgreSQL quotes the refused row in the error's detail.
  await harness.query('alter table subscriptions add check (false) not valid');
  await harness.putSubscription({token: 'ios:secret-device', zones: [TULSA_ZONES]}, headers);
  await harness.waitForLogText('A request failed');

  expect(harness.relay.getLog()).toMatch(/status code 500.+device\/\[token\].+violates check constraint/s);
  expect(harness.relay.getLog()).not.toMatch(/secret|192\.0\.2\.77/);
});

test('a failed start names its cause but not the database password', async () => {
  const proxy = await startDatabaseProxy(harness.environment.database);
  proxy.startOutage();
  const databaseUrl = Object.assign(new URL(proxy.url), {password: 'secret-password'}).href;

  const error = await harness.startRelay({DATABASE_URL: databaseUrl}).catch(startError => startError);

  expect(error.message).toMatch(/exited with code 1:.+The relay cannot continue: \w+/s);
  expect(error.message).not.toContain('secret');
});

test(
  'subscriptions unseen for a year and expired records are deleted',
  isolateTest(async harness => {
    await harness.startRelay();
    await harness.relay.stop('SIGTERM');
    await harness.insertDevices('ios:old', 5001);
    await harness.query('update subscriptions set last_seen_on = last_seen_on - 4');
    await harness.insertDevices('ios:recent', 1);
    await harness.query('update subscriptions set last_seen_on = last_seen_on - 363');
    await harness.query(`insert into notification_records values (1, 'yesterday', '[]'), (2, 'infinity', '[]')`);

    await harness.startRelay();
    await waitUntil(async () => (await harness.query('table notification_records')).length < 2);

    expect(await harness.getStoredTokens()).toEqual(['ios:recent1']);
    expect(await harness.query('select subscription_id from notification_records')).toEqual([{subscription_id: '2'}]);
  }),
);
