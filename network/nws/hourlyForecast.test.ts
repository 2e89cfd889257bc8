import {fetchHourlyForecast} from 'network/nws/hourlyForecast';
import {DENVER_GRID} from 'tests/support/models';
import {createForecastBody, createQuantity} from 'tests/support/responseBodies';
import {createConstantClient} from 'tests/support/stubClient';

async function fetchHour(overrides) {
  const [hour] = await fetchHourlyForecast(createConstantClient(createForecastBody(overrides)), DENVER_GRID);
  return hour;
}

test('an hour is converted to the model', async () => {
  expect(await fetchHour({})).toEqual({
    startTime: '2026-05-19T06:00:00-06:00',
    isDaytime: true,
    tempF: 78,
    precipPct: 10,
    shortText: 'Sunny',
    condition: 'few',
    humidityPct: 40,
    windMph: 5,
    windDirDeg: 180,
  });
});

test.each([
  ['0 mph', 0],
  ['10 to 20 mph', 20],
  ['16 km/h', 9.942],
  [createQuantity(16, 'km_h-1'), 9.942],
  ['15 kt', null],
  ['', null],
  [null, null],
  [undefined, null],
])('windSpeed %j gives windMph %s', async (windSpeed, expected) => {
  expect((await fetchHour({windSpeed})).windMph).toBe(expected);
});

test.each([
  ['N', 0],
  ['ENE', 67.5],
  ['NNW', 337.5],
  ['', null],
  [null, null],
])('windDirection %j gives windDirDeg %s', async (windDirection, expected) => {
  expect((await fetchHour({windDirection})).windDirDeg).toBe(expected);
});

test('a missing humidity is null', async () => {
  expect((await fetchHour({relativeHumidity: undefined})).humidityPct).toBeNull();
});
