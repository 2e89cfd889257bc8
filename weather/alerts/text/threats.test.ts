import {createWarning} from 'tests/support/alerts';
import {formatThreats} from 'weather/alerts/text/threats';

const STORM = createWarning({threats: {windGustMph: 70, hailInches: 1.75, tornado: 'possible'}});

test.each([
  ['F', 'mph', ['Tornado possible', 'Wind 70 mph', 'Hail 1.75 in']],
  ['C', 'mph', ['Tornado possible', 'Wind 70 mph', 'Hail 4.4 cm']],
  ['F', 'kmh', ['Tornado possible', 'Wind 113 km/h', 'Hail 1.75 in']],
])('with %s and %s the threats are %j', (tempUnit, windUnit, expected) => {
  expect(formatThreats(STORM, {tempUnit, windUnit})).toEqual(expected);
});

test('an alert that states no threat has no labels', () => {
  expect(formatThreats(createWarning(), {tempUnit: 'F', windUnit: 'mph'})).toEqual([]);
});
