import {getAlertAppearance} from 'components/alerts/alertAppearance';
import {createWarning} from 'tests/support/alerts';

test.each([
  ['Severe Thunderstorm Warning', 'thunderstorm'],
  ['Flash Flood Warning', 'water'],
  ['Red Flag Warning', 'flame'],
  ['Winter Storm Warning', 'snow'],
  ['Extreme Heat Warning', 'thermometer'],
  ['Tornado Warning', 'warning'],
])('a %s has the icon "%s"', (event, expectedIcon) => {
  expect(getAlertAppearance({...createWarning(), event}).icon).toBe(expectedIcon);
});

test('a watch keeps the icon of its category', () => {
  expect(getAlertAppearance({...createWarning(), event: 'Flood Watch', category: 'watch'}).icon).toBe('eye');
});
