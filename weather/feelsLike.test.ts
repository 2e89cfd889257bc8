import {getFeelsLikeF} from 'weather/feelsLike';

test.each([
  [20, 15, 6],
  [0, 20, -22],
  [50, 20, 44],
])('%d °F with a wind of %d mph has a wind chill of %d °F', (tempF, windMph, expected) => {
  expect(getFeelsLikeF({tempF, windMph, humidityPct: 50})).toBeCloseTo(expected, 0);
});

test.each([
  [90, 50, 95],
  [100, 55, 124],
  [80, 80, 84],
])('%d °F at %d%% humidity has a heat index of %d °F', (tempF, humidityPct, expected) => {
  expect(getFeelsLikeF({tempF, humidityPct, windMph: 10})).toBeCloseTo(expected, 0);
});

test('the low-humidity adjustment subtracts 2 °F at 95 °F and 5%', () => {
  expect(getFeelsLikeF({tempF: 95, humidityPct: 5, windMph: 0})).toBeCloseTo(88.2, 1);
});

test('the high-humidity adjustment adds 2.1 °F at 80 °F and 100%', () => {
  expect(getFeelsLikeF({tempF: 80, humidityPct: 100, windMph: 0})).toBeCloseTo(89.3, 1);
});

test('the low-humidity adjustment does not apply above 112 °F', () => {
  expect(getFeelsLikeF({tempF: 120, humidityPct: 5, windMph: 0})).toBeCloseTo(109.8, 1);
});

test.each([
  ['above 50 °F', {tempF: 51, windMph: 30, humidityPct: 50}],
  ['in a wind of 3 mph', {tempF: 20, windMph: 3, humidityPct: 50}],
  ['without a wind speed', {tempF: 20, windMph: null, humidityPct: 50}],
  ['below 80 °F', {tempF: 79, windMph: 5, humidityPct: 100}],
  ['when the simple heat index is below 80 °F', {tempF: 80, windMph: 5, humidityPct: 20}],
  ['without a humidity', {tempF: 95, windMph: 5, humidityPct: null}],
])('feels-like is the air temperature %s', (_case, input) => {
  expect(getFeelsLikeF(input)).toBe(input.tempF);
});
