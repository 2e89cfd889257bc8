import {ZodError} from 'zod';

import {fetchForecast} from 'network/nws/forecast';
import {createPeriod, DENVER_GRID} from 'tests/support/models';
import {createForecastBody, createQuantity} from 'tests/support/responseBodies';
import {createConstantClient, createStubClient} from 'tests/support/stubClient';

function fetchPeriods(...periodOverrides) {
  return fetchForecast(createConstantClient(createForecastBody(...periodOverrides)), DENVER_GRID, 'us');
}

test('a period is converted to the model', async () => {
  expect(await fetchPeriods({})).toEqual([createPeriod({precipPct: 10})]);
});

test('metric text is requested with units=si', async () => {
  const {client, requests} = createStubClient(() => ({body: createForecastBody({})}));
  await fetchForecast(client, DENVER_GRID, 'si');
  expect(requests[0].url).toBe('https://api.weather.gov/gridpoints/BOU/63,62/forecast?units=si');
});

test.each([
  [{temperature: 0, temperatureUnit: 'F'}, 0],
  [{temperature: 17, temperatureUnit: 'C'}, 62.6],
  [{temperature: createQuantity(25, 'degC'), temperatureUnit: undefined}, 77],
  [{temperature: createQuantity(25, 'degC'), temperatureUnit: 'C'}, 77],
])('%j is %d °F', async (overrides, expected) => {
  const [period] = await fetchPeriods(overrides);
  expect(period.tempF).toBe(expected);
});

test.each([
  [createQuantity(0, 'percent'), 0],
  [createQuantity(null, 'percent'), null],
  [undefined, null],
])('probabilityOfPrecipitation %j is %s', async (probabilityOfPrecipitation, expected) => {
  const [period] = await fetchPeriods({probabilityOfPrecipitation});
  expect(period.precipPct).toBe(expected);
});

test('a period without an icon has no condition', async () => {
  const [period] = await fetchPeriods({icon: undefined});
  expect(period.condition).toBeNull();
});

test.each([
  {temperature: null},
  {temperature: createQuantity(null, 'degC')},
  {temperatureUnit: 'K'},
  {temperatureUnit: null},
  {startTime: '2026-05-19T06:00:00'},
])('a period with %j is skipped', async overrides => {
  const periods = await fetchPeriods({}, overrides, {});
  expect(periods.map(period => period.number)).toEqual([1, 3]);
});

test('a forecast with zero periods is rejected', async () => {
  await expect(fetchPeriods()).rejects.toThrow(ZodError);
});

test('a 404 stays an HTTP error', async () => {
  await expect(fetchForecast(createConstantClient({}, 404), DENVER_GRID, 'us')).rejects.toMatchObject({status: 404});
});
