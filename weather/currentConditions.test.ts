import {createHours, getTimeAtHour} from 'tests/support/forecastSeries';
import {createObservation} from 'tests/support/models';
import {convertObservation, getCurrentConditions} from 'weather/currentConditions';

const NOW = getTimeAtHour(13.75);
const hourly = createHours(24, [[13, 14, {tempF: 20, windMph: 15, shortText: 'Light Snow', condition: 'snow'}]]);

test('a usable observation takes precedence over the forecast', () => {
  expect(getCurrentConditions(createObservation(), hourly, NOW)).toEqual({
    tempF: 68,
    feelsLikeF: 68,
    text: 'Clear',
    condition: 'skc',
    isForecast: false,
  });
});

test('an observation of 0 °C is 32 °F', () => {
  expect(getCurrentConditions(createObservation({tempC: 0}), undefined, NOW).tempF).toBe(32);
});

test.each([
  [{tempC: -6.7, windKmh: 24.1}, 6],
  [{tempC: 32.2, humidityPct: 50}, 95],
])('the observation %j feels like %d °F', (readings, expected) => {
  expect(getCurrentConditions(createObservation(readings), undefined, NOW).feelsLikeF).toBeCloseTo(expected, 0);
});

test.each([
  ['is missing', null],
  ['has no temperature', createObservation({tempC: null})],
  ['is over 2 h old', createObservation({observedAt: '2026-05-19T11:30:00-06:00'})],
])("the current hour's forecast applies when the observation %s", (_case, observation) => {
  expect(getCurrentConditions(observation, hourly, NOW)).toEqual({
    tempF: 20,
    feelsLikeF: expect.closeTo(6, 0),
    text: 'Light Snow',
    condition: 'snow',
    isForecast: true,
  });
});

test('the forecast describes the sky when the station does not', () => {
  const conditions = getCurrentConditions(createObservation({text: '', condition: null}), hourly, NOW);
  expect(conditions).toMatchObject({tempF: 68, text: 'Light Snow', condition: 'snow', isForecast: false});
});

test('the wind chill uses the forecast wind when the station reports none', () => {
  const observation = createObservation({tempC: -6.7, windKmh: null});
  expect(getCurrentConditions(observation, hourly, NOW).feelsLikeF).toBeCloseTo(6, 0);
});

test('an observed calm is not replaced by the forecast wind', () => {
  const observation = createObservation({tempC: -5, windKmh: 0});
  expect(getCurrentConditions(observation, hourly, NOW).feelsLikeF).toBe(23);
});

test('there are no conditions once the observation and the forecast are both out of date', () => {
  expect(getCurrentConditions(createObservation(), hourly, getTimeAtHour(24))).toBeNull();
});

test('conversion keeps a missing reading null', () => {
  const observation = createObservation({tempC: null, dewpointC: null, windKmh: null, windGustKmh: null});
  expect(convertObservation(observation)).toMatchObject({
    tempF: null,
    dewpointF: null,
    windMph: null,
    windGustMph: null,
  });
});

test('conversion treats zero as a value', () => {
  const observation = createObservation({dewpointC: 0, windKmh: 0, windGustKmh: 0});
  expect(convertObservation(observation)).toMatchObject({dewpointF: 32, windMph: 0, windGustMph: 0});
});
