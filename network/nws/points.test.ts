import {ZodError} from 'zod';

import {NotCoveredError} from 'network/errors';
import {fetchPoint} from 'network/nws/points';
import {DENVER_COORDINATES} from 'tests/support/models';
import {createPointBody} from 'tests/support/responseBodies';
import {createConstantClient, createStubClient} from 'tests/support/stubClient';

function fetchPointWith(overrides) {
  return fetchPoint(createConstantClient(createPointBody(overrides)), DENVER_COORDINATES);
}

test('a point has its zone codes, time zone, office, town and grid cell', async () => {
  expect(await fetchPointWith({})).toEqual({
    area: {
      zones: {forecastZone: 'COZ040', county: 'COC031', fireZone: 'COZ240'},
      timeZone: 'America/Denver',
      officeId: 'BOU',
      nearestTown: 'Denver, CO',
    },
    grid: {gridId: 'BOU', gridX: 63, gridY: 62},
  });
});

test('the requested coordinates have at most 4 decimals and no trailing zeros', async () => {
  const {client, requests} = createStubClient(() => ({body: createPointBody()}));
  await fetchPoint(client, {lat: 39.739236, lon: -104.900001});
  expect(requests[0].url).toBe('https://api.weather.gov/points/39.7392,-104.9');
});

test('a 404 means that the point is not covered', async () => {
  await expect(fetchPoint(createConstantClient({}, 404), DENVER_COORDINATES)).rejects.toThrow(NotCoveredError);
});

test('another status stays an HTTP error', async () => {
  await expect(fetchPoint(createConstantClient({}, 400), DENVER_COORDINATES)).rejects.toMatchObject({status: 400});
});

test('a point with a null grid keeps its zones for alerts', async () => {
  const point = await fetchPointWith({gridId: null, gridX: null, gridY: null});
  expect(point).toMatchObject({grid: null, area: {zones: {forecastZone: 'COZ040'}}});
});

test('the grid cell of a marine point is discarded', async () => {
  expect((await fetchPointWith({type: 'marine'})).grid).toBeNull();
});

test('grid index 0 is a value', async () => {
  expect((await fetchPointWith({gridX: 0, gridY: 0})).grid).toEqual({gridId: 'BOU', gridX: 0, gridY: 0});
});

test('the county, fire zone and town can be missing', async () => {
  const {area} = await fetchPointWith({county: undefined, fireWeatherZone: undefined, relativeLocation: undefined});
  expect(area).toMatchObject({zones: {county: null, fireZone: null}, nearestTown: null});
});

test('the office comes from cwa, not from gridId', async () => {
  expect((await fetchPointWith({cwa: 'AFC', gridId: 'AER'})).area.officeId).toBe('AFC');
});

test.each(['America/Nowhere', '', null])('time zone %j is rejected', async timeZone => {
  await expect(fetchPointWith({timeZone})).rejects.toThrow(ZodError);
});
