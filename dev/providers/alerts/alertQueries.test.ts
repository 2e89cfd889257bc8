import {tornadoEmergency, tornadoWarning, windAdvisory} from 'dev/providers/alerts/templates';
import {fetchAlertById, fetchPointAlerts, fetchZoneAlerts} from 'network/nws/alerts';
import {fetchPoint} from 'network/nws/points';
import {TULSA_COORDINATES} from 'tests/support/alerts';
import {DENVER_COORDINATES} from 'tests/support/models';
import {createProviderClient} from 'tests/support/providerClient';
import {DAY_MS, HOUR_MS, MINUTE_MS} from 'utils/time';
import {parseAlertCollection} from 'weather/alerts/parsing/alertResponse';

const BURLINGTON = {lat: 44.4759, lon: -73.2121};

function getEvents(alerts) {
  return alerts.map(({event}) => event);
}

async function fetchZoneOnlyEvents(client, coordinates) {
  const {area} = await fetchPoint(client, coordinates);
  const pointIds = (await fetchPointAlerts(client, coordinates)).map(({id}) => id);
  return getEvents((await fetchZoneAlerts(client, [area.zones])).filter(({id}) => !pointIds.includes(id)));
}

async function fetchAreaAlerts(client, params = {}) {
  return parseAlertCollection((await client.get('/alerts/active', {params})).data);
}

test.each([TULSA_COORDINATES, DENVER_COORDINATES, BURLINGTON])(
  'severeStorms has four unsorted alerts at %j',
  async coordinates => {
    const alerts = await fetchPointAlerts(createProviderClient('severeStorms').client, coordinates);
    expect(getEvents(alerts)).toEqual([
      'Wind Advisory',
      'Severe Thunderstorm Warning',
      'Hydrologic Outlook',
      'Tornado Watch',
    ]);
  },
);

test.each([
  ['severeStorms', 'Flash Flood Warning'],
  ['heatAndSmoke', 'Red Flag Warning'],
])('in %s only the zone query returns the %s', async (profileName, event) => {
  expect(await fetchZoneOnlyEvents(createProviderClient(profileName).client, DENVER_COORDINATES)).toEqual([event]);
});

test('a warning has its local times, VTEC and threats', async () => {
  const [, warning] = await fetchPointAlerts(createProviderClient('severeStorms').client, TULSA_COORDINATES);
  expect(warning).toMatchObject({
    headline: 'Severe Thunderstorm Warning issued May 19 at 1:32PM CDT until May 19 at 2:15PM CDT by NWS Tulsa OK',
    ends: '2026-05-19T14:15:00-05:00',
    vtec: {action: 'NEW', eventKey: 'KTSA.SV.W.0076'},
    threats: {windGustMph: 70, hailInches: 1.75},
  });
});

test('the zone, id and nationwide queries return the same alerts as the point query', async () => {
  const {client} = createProviderClient('severeStorms');
  const {area} = await fetchPoint(client, BURLINGTON);
  const alerts = await fetchPointAlerts(client, BURLINGTON);
  expect(await fetchZoneAlerts(client, [area.zones])).toEqual(expect.arrayContaining(alerts));
  expect(await Promise.all(alerts.map(({id}) => fetchAlertById(client, id)))).toEqual(alerts);
  expect(await fetchAreaAlerts(client)).toEqual(expect.arrayContaining(alerts));
});

test('the nationwide query filters by area and event', async () => {
  const {client} = createProviderClient('severeStorms');
  const alerts = await fetchAreaAlerts(client, {area: 'CO', event: 'Tornado Warning,Severe Thunderstorm Warning'});
  expect(alerts).toMatchObject([{event: 'Severe Thunderstorm Warning', areaDesc: 'Denver, CO'}]);
});

test('alerts do not change while they are in effect', async () => {
  const {client, device} = createProviderClient('severeStorms');
  const alerts = await fetchPointAlerts(client, TULSA_COORDINATES);
  device.now += 30 * MINUTE_MS;
  expect(await fetchPointAlerts(client, TULSA_COORDINATES)).toEqual(alerts);
});

test('an alert leaves the list when it ends', async () => {
  const {client, device} = createProviderClient('tornadoEmergency');
  device.now += HOUR_MS;
  expect(getEvents(await fetchPointAlerts(client, TULSA_COORDINATES))).toEqual(['Tornado Watch']);
});

describe('setAlerts', () => {
  test('issues its templates at the current time', async () => {
    const {client, device, providers} = createProviderClient();
    device.now += DAY_MS;
    providers.setAlerts([tornadoWarning]);
    expect(await fetchPointAlerts(client, TULSA_COORDINATES)).toMatchObject([{sent: '2026-05-20T13:32:00-05:00'}]);
  });

  test('keeps an alert that the previous call also had', async () => {
    const {client, device, providers} = createProviderClient();
    providers.setAlerts([windAdvisory]);
    const [advisory] = await fetchPointAlerts(client, TULSA_COORDINATES);
    device.now += HOUR_MS;
    providers.setAlerts([tornadoWarning, windAdvisory]);
    expect((await fetchPointAlerts(client, TULSA_COORDINATES))[1]).toEqual(advisory);
  });

  test('a tornado emergency is a new message of the same event as the tornado warning', async () => {
    const {client, providers} = createProviderClient();
    providers.setAlerts([tornadoWarning, tornadoEmergency]);
    const [warning, emergency] = await fetchPointAlerts(client, TULSA_COORDINATES);
    expect(emergency).toMatchObject({vtec: warning.vtec, threats: {damage: 'catastrophic', tornado: 'observed'}});
    expect(emergency.id).not.toBe(warning.id);
  });

  test('eventNumberOffset makes a separate event', async () => {
    const {client, providers} = createProviderClient();
    providers.setAlerts([tornadoWarning, {...tornadoWarning, eventNumberOffset: 500}]);
    const alerts = await fetchPointAlerts(client, TULSA_COORDINATES);
    expect(alerts.map(({vtec}) => vtec.eventKey)).toEqual(['KTSA.TO.W.0076', 'KTSA.TO.W.0576']);
  });

  test.each([
    [[], []],
    [null, ['Winter Storm Warning']],
  ])('after %j, winterStorm has the alerts %j', async (templates, expected) => {
    const {client, providers} = createProviderClient('winterStorm');
    providers.setAlerts([windAdvisory]);
    providers.setAlerts(templates);
    expect(getEvents(await fetchPointAlerts(client, TULSA_COORDINATES))).toEqual(expected);
  });
});
