import fc from 'fast-check';

import {
  describeAmount,
  formatAmount,
  formatDistance,
  formatPercent,
  formatPressure,
  formatTemperature,
  formatVisibility,
  formatWind,
  formatWindSpeed,
  joinMeasurement,
} from 'weather/format';
import {convertCToF} from 'weather/units';

test.each([
  [84.4, 'F', '84°'],
  [0, 'F', '0°'],
  [-0.4, 'F', '0°'],
  [31.5, 'C', '0°'],
  [-40, 'C', '-40°'],
  [120, 'C', '49°'],
  [null, 'F', '—'],
  [null, 'C', '—'],
])('%s °F in °%s is displayed as %s', (tempF, unit, expected) => {
  expect(formatTemperature(tempF, unit)).toBe(expected);
});

test('a whole °C is unchanged by a round trip through °F', () => {
  fc.assert(
    fc.property(fc.integer({min: -60, max: 60}), tempC => {
      expect(formatTemperature(convertCToF(tempC), 'C')).toBe(`${tempC}°`);
    }),
    {seed: 1},
  );
});

test.each([
  [58.7, '59%'],
  [0, '0%'],
  [null, '—'],
])('the percentage %s is displayed as %s', (valuePct, expected) => {
  expect(formatPercent(valuePct)).toBe(expected);
});

test('a measurement keeps its value and unit apart', () => {
  expect(formatWindSpeed(16, 'kmh')).toEqual({value: '26', unit: 'km/h'});
});

test.each([formatWindSpeed, formatPressure, formatDistance, formatVisibility])(
  '%p gives a dash and no unit for null',
  format => {
    expect(format(null)).toEqual({value: '—', unit: ''});
  },
);

test.each([
  [16, 200, 'SSW 16 mph'],
  [8, 0, 'N 8 mph'],
  [5, null, '5 mph'],
  [0, 0, 'Calm'],
  [null, 200, '—'],
])('a wind of %s mph from %s° is displayed as %s', (windMph, windDirDeg, expected) => {
  expect(joinMeasurement(formatWind({windMph, windDirDeg}, 'mph'))).toBe(expected);
});

test.each([
  [102_570, 'inHg', '30.29 inHg'],
  [101_590, 'inHg', '30.00 inHg'],
  [101_325, 'hPa', '1013 hPa'],
])('%d Pa in %s is displayed as %s', (pressurePa, unit, expected) => {
  expect(joinMeasurement(formatPressure(pressurePa, unit))).toBe(expected);
});

test.each([
  [10, 'mph', '6 mi'],
  [10, 'kmh', '10 km'],
  [2.4, 'mph', '1.5 mi'],
  [0.02, 'mph', '0.1 mi'],
])('a distance of %d km with the wind unit %s is displayed as %s', (distanceKm, unit, expected) => {
  expect(joinMeasurement(formatDistance(distanceKm, unit))).toBe(expected);
});

test.each([
  [16.09, 'mph', '10 mi'],
  [16.09, 'kmh', '16 km'],
  [0.4, 'mph', '0.25 mi'],
  [0, 'mph', '0 mi'],
])('a visibility of %d km with the wind unit %s is displayed as %s', (visibilityKm, unit, expected) => {
  expect(joinMeasurement(formatVisibility(visibilityKm, unit))).toBe(expected);
});

test.each([
  [21.59, 'rain', 'F', '0.85 in'],
  [21.59, 'rain', 'C', '22 mm'],
  [0.254, 'rain', 'C', '0.3 mm'],
  [2.54, 'ice', 'F', '0.10 in'],
  [150, 'snow', 'F', '6 in'],
  [150, 'snow', 'C', '15 cm'],
  [7.62, 'snow', 'F', '0.3 in'],
])('%d mm of %s with °%s is displayed as %s', (depthMm, kind, unit, expected) => {
  expect(formatAmount({kind, depthMm}, unit)).toBe(expected);
});

test.each([
  ['snow', 'snow', '1 in'],
  ['rain', 'thunderstorms', '1.00 in'],
  ['snow', 'rain and snow', '1 in of snow'],
  ['ice', 'freezing rain', '1.00 in of ice'],
  ['rain', null, '1.00 in of rain'],
])('an amount of %s beside text that names %s is described as "%s"', (kind, namedKind, expected) => {
  expect(describeAmount({kind, depthMm: 25.4}, 'F', namedKind)).toBe(expected);
});
