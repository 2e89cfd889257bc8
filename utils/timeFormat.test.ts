import {formatAge, formatDuration, formatHour, formatTimeWithDay} from 'utils/timeFormat';

const DENVER = {timeZone: 'America/Denver', is24Hour: false};
const NOW = Date.parse('2026-05-19T13:41:00-06:00');

test.each([
  ['2026-05-19T23:59:00-06:00', '11:59 PM'],
  ['2026-05-20T00:00:00-06:00', '12:00 AM Wednesday'],
  ['2026-05-18T20:47:00-06:00', '8:47 PM Monday'],
  ['2026-05-12T13:00:00-06:00', '1:00 PM May 12'],
])('formatTimeWithDay shows %s as "%s"', (instant, expected) => {
  expect(formatTimeWithDay(instant, NOW, DENVER)).toBe(expected);
});

test('formatHour follows the 24-hour setting', () => {
  expect(formatHour(NOW, {...DENVER, is24Hour: true})).toBe('13:00');
});

test.each([
  [34, '34 min'],
  [120, '2 h'],
  [852, '14 h 12 min'],
])('formatDuration shows %d minutes as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes * 60_000)).toBe(expected);
});

test.each([
  [-1, 'just now'],
  [12, '12 min ago'],
  [190, '3 h ago'],
  [7 * 24 * 60, '7 days ago'],
])('formatAge shows an age of %d minutes as "%s"', (minutes, expected) => {
  expect(formatAge(NOW - minutes * 60_000, NOW)).toBe(expected);
});
