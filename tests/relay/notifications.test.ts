import {waitUntil} from 'dev/relay/waitUntil';
import {CREEK_ZONES, TULSA_ZONES} from 'tests/support/alerts';
import {createTornadoUpdate, createTornadoWarning, createWindAdvisory} from 'tests/support/relay/features';
import {setUpSharedRelay} from 'tests/support/relay/harness';

const harness = setUpSharedRelay({NWS_CONTACT: 'ops@example.org'});
const BOTH_COUNTIES = ['county/OKC143', 'county/OKC037'];

test('the poll asks for the national feed and identifies the relay', async () => {
  await waitUntil(() => harness.environment.feed.requests.length > 0);

  expect(harness.environment.feed.requests[0]).toMatchObject({
    url: '/alerts/active?status=actual',
    userAgent: 'FairvaneRelay (app.fairvane, ops@example.org)',
  });
});

test.each([
  ['county/OKC143', ['ios:a1 tornado']],
  ['forecast/OKZ060', ['ios:a1 tornado']],
  ['fire/OKZ260', ['ios:a1 tornado']],
  ['fire/OKZ060', []],
  ['county/OKC037', []],
])('an alert for %s gives a device in Tulsa the pushes %j', async (zone, expectedPushes) => {
  await harness.subscribeDevice('ios:a1');

  await harness.deliverAlerts(createTornadoWarning({zones: [zone]}));

  expect(harness.listPushes()).toEqual(expectedPushes);
});

test.each([
  ['county', '040143'],
  ['state', '040000'],
])('a civil emergency that has only the SAME code of the %s is delivered', async (_area, sameCode) => {
  await harness.subscribeDevice('ios:a1');
  const properties = {id: 'civil', event: 'Civil Emergency Message', geocode: {SAME: [sameCode]}};

  await harness.deliverAlerts(createTornadoWarning({...properties, zones: [], parameters: {VTEC: []}}));

  expect(harness.listPushes()).toEqual(['ios:a1 civil']);
});

test('two locations under one alert give one push', async () => {
  await harness.subscribeDevice('ios:a1', [TULSA_ZONES, CREEK_ZONES]);

  await harness.deliverAlerts(createTornadoWarning({zones: BOTH_COUNTIES}));

  expect(harness.listPushes()).toEqual(['ios:a1 tornado']);
});

test('each device of a zone with several chunks gets one push', async () => {
  await harness.insertDevices('android:b', 4001);

  await harness.deliverAlerts(createTornadoWarning());

  expect([harness.pushes.length, new Set(harness.listPushes()).size]).toEqual([4001, 4001]);
});

describe('after a warning has been delivered', () => {
  beforeEach(async () => {
    await harness.insertDevices('ios:a', 1);
    await harness.deliverAlerts(createTornadoWarning());
  });

  test('listing its id again sends nothing', async () => {
    await harness.deliverAlerts();
    await harness.deliverAlerts(createTornadoWarning());

    expect(harness.listPushes()).toEqual(['ios:a1 tornado']);
  });

  test('a device that subscribes gets it too', async () => {
    await harness.subscribeDevice('android:b1');
    await harness.waitUntilIdle();

    expect(harness.listPushes()).toEqual(['android:b1 tornado', 'ios:a1 tornado']);
  });

  test('a device with 501 unchecked subscription changes gets it once', async () => {
    await harness.insertDevices('android:b', 1);

    await harness.query(
      'insert into subscription_changes (subscription_id) select id from subscriptions, generate_series(1, 501)',
    );
    await harness.waitUntilIdle();

    expect(harness.listPushes()).toEqual(['android:b1 tornado', 'ios:a1 tornado']);
  });

  test('a device that adds a location does not get it again', async () => {
    await harness.subscribeDevice('ios:a1', [TULSA_ZONES, CREEK_ZONES]);
    await harness.waitUntilIdle();

    expect(harness.listPushes()).toEqual(['ios:a1 tornado']);
  });

  test('an update goes only to the devices that it newly covers', async () => {
    await harness.insertDevices('ios:creek', 1, CREEK_ZONES);

    await harness.deliverAlerts(createTornadoUpdate({action: 'EXA', zones: BOTH_COUNTIES}));

    expect(harness.listPushes()).toEqual(['ios:a1 tornado', 'ios:creek1 update']);
  });

  test('an observed tornado notifies again', async () => {
    await harness.deliverAlerts(createTornadoUpdate({parameters: {tornadoDetection: ['OBSERVED']}}));

    expect(harness.listPushes()).toEqual(['ios:a1 tornado', 'ios:a1 update']);
  });

  test('an extension keeps the records until 48 h after the new end', async () => {
    await harness.deliverAlerts(createTornadoUpdate({action: 'EXT', ends: '2099-01-01T00:00:00Z'}));

    expect(await harness.query('select expires_at from notification_records')).toEqual([
      {expires_at: new Date('2099-01-03T00:00:00Z')},
    ]);
  });
});

test('malformed features block no other alert', async () => {
  await harness.insertDevices('ios:a', 1);

  await harness.deliverAlerts(null, {properties: {id: 7}}, createWindAdvisory({event: ''}), createTornadoWarning());

  expect(harness.listPushes()).toEqual(['ios:a1 tornado']);
});

test.each([
  ['a NUL character', {id: 'a\u0000b', areaDesc: '\u0000'}],
  ['a lone surrogate', {id: 'a\ud800', areaDesc: '\ud800'}],
  ['quotes and a line break', {id: `'"\\\n{},`}],
  ['an end in the year 9999', {ends: '9999-12-31T23:59:59Z'}],
])('an alert with %s is delivered once, and so is the next alert', async (_description, properties) => {
  await harness.insertDevices('android:b', 1);
  await harness.deliverAlerts(createWindAdvisory(properties));

  await harness.deliverAlerts(createWindAdvisory(properties), createTornadoWarning());

  expect(harness.pushes.map(({title}) => title)).toEqual(['Wind Advisory', 'Tornado Warning']);
});
