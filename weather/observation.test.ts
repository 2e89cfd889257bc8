import {createObservation} from 'tests/support/models';
import {isObservationUsable} from 'weather/observation';

const NOW = Date.parse('2026-05-19T14:00:00-06:00');

test.each([
  ['exactly 2 h old', true, {observedAt: '2026-05-19T18:00:00Z'}],
  ['older than 2 h', false, {observedAt: '2026-05-19T17:59:59Z'}],
  ["ahead of the phone's clock", true, {observedAt: '2026-05-19T20:05:00Z'}],
  ['at 0 °C', true, {tempC: 0}],
  ['without a temperature', false, {tempC: null}],
])('isObservationUsable of an observation %s is %s', (_description, expected, overrides) => {
  expect(isObservationUsable(createObservation(overrides), NOW)).toBe(expected);
});
