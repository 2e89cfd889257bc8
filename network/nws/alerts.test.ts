import {ZodError} from 'zod';

import {fetchAlertById, fetchPointAlerts, fetchZoneAlerts} from 'network/nws/alerts';
import {createAlertFeature, getIds, TULSA_COORDINATES, TULSA_ZONES} from 'tests/support/alerts';
import {createConstantClient, createStubClient} from 'tests/support/stubClient';

const COLLECTION = {features: [createAlertFeature()]};

async function getRequestUrls(fetchData, argument, body = COLLECTION) {
  const {client, requests} = createStubClient(() => ({body}));
  await fetchData(client, argument);
  return requests.map(({url}) => url);
}

describe.each([
  ['fetchPointAlerts', fetchPointAlerts, TULSA_COORDINATES],
  ['fetchZoneAlerts', fetchZoneAlerts, [TULSA_ZONES]],
])('%s', (_name, fetchAlerts, argument) => {
  test('returns the alerts of the response', async () => {
    expect(getIds(await fetchAlerts(createConstantClient(COLLECTION), argument))).toEqual(['urn:oid:test.1']);
  });

  test.each(['', '<html></html>', '{"features": ['])('rejects the body %j', async body => {
    await expect(fetchAlerts(createConstantClient(body), argument)).rejects.toThrow(ZodError);
  });

  test('rejects a 404', async () => {
    await expect(fetchAlerts(createConstantClient({}, 404), argument)).rejects.toMatchObject({status: 404});
  });

  test('rejects when the signal is aborted', async () => {
    const request = fetchAlerts(createConstantClient(COLLECTION), argument, AbortSignal.abort());
    await expect(request).rejects.toMatchObject({code: 'ERR_CANCELED'});
  });
});

test('fetchPointAlerts sends at most 4 decimals and no trailing zeros', async () => {
  expect(await getRequestUrls(fetchPointAlerts, {lat: 36.15, lon: -95.992775})).toEqual([
    'https://api.weather.gov/alerts/active?status=actual&point=36.15,-95.9928',
  ]);
});

test('fetchZoneAlerts sends the distinct codes of all locations in one request', async () => {
  const zones = [TULSA_ZONES, TULSA_ZONES, {forecastZone: 'ASZ001', county: null, fireZone: null}];
  expect(await getRequestUrls(fetchZoneAlerts, zones)).toEqual([
    'https://api.weather.gov/alerts/active?status=actual&zone=ASZ001,OKC143,OKZ060,OKZ260',
  ]);
});

test('fetchZoneAlerts sends no request for no locations', async () => {
  expect(await getRequestUrls(fetchZoneAlerts, [])).toEqual([]);
});

describe('fetchAlertById', () => {
  test.each([
    ['urn:oid:test.1', 'https://api.weather.gov/alerts/urn:oid:test.1'],
    ['a/b?c', 'https://api.weather.gov/alerts/a%2Fb%3Fc'],
  ])('requests %s as one path segment', async (alertId, expected) => {
    expect(await getRequestUrls(fetchAlertById, alertId, createAlertFeature())).toEqual([expected]);
  });

  test('returns the alert', async () => {
    expect(await fetchAlertById(createConstantClient(createAlertFeature()), 'a')).toMatchObject({id: 'urn:oid:test.1'});
  });

  test('returns null for a 404', async () => {
    expect(await fetchAlertById(createConstantClient({}, 404), 'a')).toBeNull();
  });

  test('returns null for a test message', async () => {
    expect(await fetchAlertById(createConstantClient(createAlertFeature({status: 'Test'})), 'a')).toBeNull();
  });

  test('rejects an invalid body', async () => {
    await expect(fetchAlertById(createConstantClient('<html></html>'), 'a')).rejects.toThrow(ZodError);
  });
});
