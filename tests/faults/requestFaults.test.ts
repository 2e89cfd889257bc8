import {fetchAddressMatches} from 'network/census/geocoder';
import {fetchAlertById, fetchPointAlerts, fetchPolygonWarnings} from 'network/nws/alerts';
import {TULSA_COORDINATES} from 'tests/support/alerts';
import {FAILURES} from 'tests/support/faults';
import {createProviderClient} from 'tests/support/providerClient';
import {settleWithFakeTimers} from 'tests/support/stubClient';

/** The endpoints that have no snapshot. The radar's are tested with its loader. */
const REQUESTS = {
  geocoder: client => fetchAddressMatches(client, '400 Broad St'),
  areaAlerts: client => fetchPolygonWarnings(client),
  alertById: async client => fetchAlertById(client, (await fetchPointAlerts(client, TULSA_COORDINATES))[0].id),
};

jest.useFakeTimers();

function sendWithFault(endpoint, fault) {
  const {client, providers} = createProviderClient();
  providers.setWeather('severeStorms');
  providers.setFault(endpoint, fault);
  return settleWithFakeTimers(REQUESTS[endpoint](client));
}

describe.each(Object.keys(REQUESTS))('a fault of %s', endpoint => {
  test.each(FAILURES)('%s rejects instead of giving an empty result', async fault => {
    expect((await sendWithFault(endpoint, fault)).status).toBe('rejected');
  });
});

test.each([
  ['geocoder', 'rejected'],
  ['areaAlerts', 'fulfilled'],
  ['alertById', 'fulfilled'],
])('a request to %s with null values is %s', async (endpoint, expected) => {
  expect((await sendWithFault(endpoint, 'nulls')).status).toBe(expected);
});
