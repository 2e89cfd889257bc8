import {ZodError} from 'zod';

import {fetchAddressMatches} from 'network/census/geocoder';
import {createConstantClient, createStubClient} from 'tests/support/stubClient';

function createMatch(street = '1437 BANNOCK ST') {
  return {
    matchedAddress: `${street}, DENVER, CO, 80202`,
    coordinates: {x: -104.990251, y: 39.739236},
    addressComponents: {city: 'DENVER', state: 'CO', zip: '80202'},
  };
}

async function lookUpAddress(query, addressMatches, signal) {
  const {client, requests} = createStubClient(() => ({body: {result: {addressMatches}}}));
  return {places: await fetchAddressMatches(client, query, signal), requests};
}

test('a match becomes a place with coordinates of 4 decimals', async () => {
  const {places} = await lookUpAddress('1437 bannock denver', [createMatch()]);
  expect(places).toEqual([
    {
      key: '1437 BANNOCK ST, DENVER, CO, 80202',
      title: '1437 Bannock St',
      subtitle: 'Denver, Colorado 80202',
      matchedLength: 12,
      name: '1437 Bannock St, Denver, CO',
      coordinates: {lat: 39.7392, lon: -104.9903},
    },
  ]);
});

test.each([
  ['20 W 24TH ST', '20 W 24th St'],
  ['20 MCKINLEY AVE NW', '20 McKinley Ave NW'],
  ["20 O'FARRELL ST", "20 O'Farrell St"],
  ["20 KING'S WAY", "20 King's Way"],
  ['20 US HWY 6', '20 US Hwy 6'],
  ['20 CLL PEÑA', '20 Cll Peña'],
  ['20 WILKES-BARRE BLVD', '20 Wilkes-Barre Blvd'],
])('%s is shown as %s', async (street, title) => {
  expect((await lookUpAddress('20', [createMatch(street)])).places).toMatchObject([{title}]);
});

test('the query is sent as one normalized, escaped parameter', async () => {
  const {requests} = await lookUpAddress(' １  O’Hare #2 &format=x\n', []);
  expect(requests.map(request => request.url)).toEqual([
    'https://geocoding.geo.census.gov/geocoder/locations/onelineaddress' +
      "?address=1+O'Hare+%232+%26format%3Dx&benchmark=Public_AR_Current&format=json",
  ]);
});

test.each([
  ['a blank query', ' '],
  ['an emoji', '🌧️'],
  ['a query of 101 characters', 'a'.repeat(101)],
])('%s is not sent', async (_description, query) => {
  expect(await lookUpAddress(query, [createMatch()])).toEqual({places: [], requests: []});
});

test('a repeated address is listed once', async () => {
  expect((await lookUpAddress('1437', [createMatch(), createMatch()])).places).toHaveLength(1);
});

test('an invalid match is skipped', async () => {
  expect((await lookUpAddress('1437', [{coordinates: null}, createMatch()])).places).toHaveLength(1);
});

test('an HTML page is a failure, not an empty result', async () => {
  await expect(fetchAddressMatches(createConstantClient('<html></html>'), '1 Main St')).rejects.toThrow(ZodError);
});

test('an aborted signal cancels the request', async () => {
  await expect(lookUpAddress('1 Main St', [], AbortSignal.abort())).rejects.toMatchObject({code: 'ERR_CANCELED'});
});
