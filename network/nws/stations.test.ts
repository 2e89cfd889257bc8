import {fetchStations} from 'network/nws/stations';
import {DENVER_GRID} from 'tests/support/models';
import {createStationFeature} from 'tests/support/responseBodies';
import {createConstantClient} from 'tests/support/stubClient';

const ORIGIN = {lat: 40, lon: -105};

function fetchStationsFrom(features, coordinates = ORIGIN) {
  return fetchStations(createConstantClient({features}), DENVER_GRID, coordinates);
}

async function fetchStationIds(features, coordinates) {
  return (await fetchStationsFrom(features, coordinates)).map(station => station.id);
}

test('a station has its id, name and distance from the location', async () => {
  const stations = await fetchStationsFrom([createStationFeature('KEIK', {lat: 40.1, lon: -105}, 'Erie')]);
  expect(stations).toEqual([{id: 'KEIK', name: 'Erie', distanceKm: expect.closeTo(11.12)}]);
});

test('the list has the eight nearest stations, nearest first', async () => {
  const features = [9, 3, 8, 1, 7, 2, 6, 0, 5, 4].map(index =>
    createStationFeature(`S${index}`, {lat: 40 + index / 100, lon: -105}),
  );
  expect(await fetchStationIds(features)).toEqual(['S0', 'S1', 'S2', 'S3', 'S4', 'S5', 'S6', 'S7']);
});

test('a location on Guam does not get the station on Rota, 90 km away', async () => {
  const features = [
    createStationFeature('PGRO', {lat: 14.17, lon: 145.24}),
    createStationFeature('PGUM', {lat: 13.48, lon: 144.8}),
  ];
  expect(await fetchStationIds(features, {lat: 13.49, lon: 144.78})).toEqual(['PGUM']);
});

test('an empty list is valid', async () => {
  expect(await fetchStationIds([])).toEqual([]);
});

test('a station without a position is skipped', async () => {
  const features = [{...createStationFeature('KBJC', ORIGIN), geometry: null}, createStationFeature('KEIK', ORIGIN)];
  expect(await fetchStationIds(features)).toEqual(['KEIK']);
});

test.each([null, ' '])('a station with name %j is named by its id', async name => {
  const [station] = await fetchStationsFrom([createStationFeature('KEIK', ORIGIN, name)]);
  expect(station.name).toBe('KEIK');
});
