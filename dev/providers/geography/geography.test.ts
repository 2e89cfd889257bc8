import {CITIES} from 'dev/providers/geography/cities';
import {fetchAddressMatches} from 'network/census/geocoder';
import {NotCoveredError} from 'network/errors';
import {fetchPointAlerts} from 'network/nws/alerts';
import {fetchPoint} from 'network/nws/points';
import {fetchStations} from 'network/nws/stations';
import {TULSA_COORDINATES} from 'tests/support/alerts';
import {DENVER_COORDINATES} from 'tests/support/models';
import {createProviderClient} from 'tests/support/providerClient';

const {client} = createProviderClient();

test('Denver has its real zones and office', async () => {
  expect((await fetchPoint(client, DENVER_COORDINATES)).area).toEqual({
    zones: {forecastZone: 'COZ040', county: 'COC031', fireZone: 'COZ240'},
    officeId: 'BOU',
    timeZone: 'America/Denver',
    nearestTown: 'Denver, CO',
  });
});

test('a point far from any city of the table has its real county', async () => {
  expect((await fetchPoint(client, {lat: 44.4759, lon: -73.2121})).area.zones.county).toBe('VTC007');
});

test('each city of the table lies in the county that the table names', async () => {
  const points = await Promise.all(CITIES.map(city => fetchPoint(client, city)));
  expect(points.map(({area}) => area.zones.county)).toEqual(CITIES.map(city => city.countyCode));
});

test('points 3 km apart have different grid cells', async () => {
  const {grid} = await fetchPoint(client, {...TULSA_COORDINATES, lat: TULSA_COORDINATES.lat + 0.027});
  expect(grid).not.toEqual((await fetchPoint(client, TULSA_COORDINATES)).grid);
});

describe.each([
  ['Toronto', 43.6532, -79.3832],
  ['Vancouver', 49.2827, -123.1207],
  ['London', 51.5072, -0.1276],
  ['Mexico City', 19.4326, -99.1332],
])('%s', (_, lat, lon) => {
  test('is not covered by the point lookup', async () => {
    await expect(fetchPoint(client, {lat, lon})).rejects.toThrow(NotCoveredError);
  });

  test('gets status 400 from the alert query', async () => {
    await expect(fetchPointAlerts(client, {lat, lon})).rejects.toMatchObject({response: {status: 400}});
  });
});

test('American Samoa has no grid', async () => {
  expect((await fetchPoint(client, {lat: -14.2781, lon: -170.7025})).grid).toBeNull();
});

test.each([
  ['Tulsa International Airport', TULSA_COORDINATES],
  ['Denver International Airport', DENVER_COORDINATES],
])('%s is the nearest station of its city', async (name, coordinates) => {
  const {grid} = await fetchPoint(client, coordinates);
  expect((await fetchStations(client, grid, coordinates))[0].name).toBe(name);
});

test.each([
  ['120 pine st., seattle wa', ['120 Pine St, Seattle, WA']],
  ['9 Washington Ave', ['9 Washington Ave, Tulsa, OK', '9 Washington Ave, Denver, CO']],
  ['Denver', []],
  ['80202', []],
])('the geocoder answers %p with %j', async (query, expected) => {
  expect((await fetchAddressMatches(client, query)).map(({name}) => name)).toEqual(expected);
});
