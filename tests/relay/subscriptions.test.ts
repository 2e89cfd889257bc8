import {CREEK_ZONES, TULSA_ZONES} from 'tests/support/alerts';
import {createTornadoWarning} from 'tests/support/relay/features';
import {setUpSharedRelay} from 'tests/support/relay/harness';

const harness = setUpSharedRelay();
const VALID_BODY = {token: 'ios:a1', zones: [TULSA_ZONES]};

test('a subscription is answered with 204 and no body', async () => {
  const response = await harness.putSubscription(VALID_BODY);

  expect([response.status, await response.text()]).toEqual([204, '']);
});

test('a second request replaces the zones of the token', async () => {
  await harness.subscribeDevice('ios:a1', [TULSA_ZONES]);
  await harness.subscribeDevice('ios:a1', [CREEK_ZONES]);

  await harness.deliverAlerts(
    createTornadoWarning({id: 'tulsa'}),
    createTornadoWarning({id: 'creek', eventKey: 'KTSA.TO.W.0043', zones: ['county/OKC037']}),
  );

  expect(harness.listPushes()).toEqual(['ios:a1 creek']);
});

test('concurrent requests for one token leave the zones of one request', async () => {
  const bodies = [TULSA_ZONES, CREEK_ZONES, TULSA_ZONES, CREEK_ZONES].map(zones => ({token: 'ios:a1', zones: [zones]}));

  const responses = await Promise.all(bodies.map(body => harness.putSubscription(body)));

  expect(responses.map(({status}) => status)).toEqual([204, 204, 204, 204]);
  expect(await harness.query('table subscription_zones')).toHaveLength(5);
});

test('an empty zone list deletes the token, its zones and its records', async () => {
  await harness.subscribeDevice('ios:a1');
  await harness.deliverAlerts(createTornadoWarning());

  await harness.subscribeDevice('ios:a1', []);

  expect(await harness.getStoredTokens()).toEqual([]);
  expect(await harness.query('table subscription_zones')).toEqual([]);
  expect(await harness.query('table notification_records')).toEqual([]);
});

test('deleting an unknown token is answered like deleting a known one', async () => {
  expect((await harness.putSubscription({token: 'ios:unknown', zones: []})).status).toBe(204);
});

test('repeating a request renews the subscription', async () => {
  await harness.subscribeDevice('ios:a1');
  await harness.query(`update subscriptions set last_seen_on = current_date - 300`);

  await harness.subscribeDevice('ios:a1');

  expect(await harness.query('select from subscriptions where last_seen_on >= current_date - 1')).toHaveLength(1);
});

test('an Android token of 1024 characters is stored unchanged', async () => {
  const token = `android:${'aB3_-:xY'.repeat(128)}`;

  await harness.subscribeDevice(token);

  expect(await harness.getStoredTokens()).toEqual([token]);
});

test.each([
  ['an invalid field', {...VALID_BODY, zones: [{...TULSA_ZONES, county: 'Tulsa'}]}, 400, 'zones[0].county: '],
  ['a NUL character in the token', {...VALID_BODY, token: 'ios:a\u0000'}, 400, 'token: '],
  ['malformed JSON', '{"token": "ios:a1', 400, 'not valid JSON'],
  ['more than 8 KB', JSON.stringify(VALID_BODY).padEnd(8193), 413, 'body: Expected at most 8192 bytes'],
])('a body with %s is refused and stores nothing', async (_description, body, expectedStatus, expectedMessage) => {
  const response = await harness.putSubscription(body);

  expect(response.status).toBe(expectedStatus);
  expect((await response.json()).message).toContain(expectedMessage);
  expect(await harness.getStoredTokens()).toEqual([]);
});

test('a subscription cannot be read', async () => {
  await harness.subscribeDevice('ios:a1');

  expect((await fetch(`${harness.relay.url}/v1/subscription?token=ios:a1`)).status).toBe(404);
});
