import {createWindow} from 'tests/support/forecastSeries';
import {formatWindow, intersectWindows} from 'weather/timeWindow';

test('the intersection is the part common to all windows', () => {
  expect(intersectWindows(createWindow(0, 10), createWindow(4, 20), createWindow(2, 8))).toEqual(createWindow(4, 8));
});

test('adjacent windows do not intersect', () => {
  expect(intersectWindows(createWindow(0, 6), createWindow(6, 12))).toBeNull();
});

test.each([
  [6, 30, false, '6 AM Tuesday to 6 AM Wednesday'],
  [6, 18, false, '6 AM to 6 PM Tuesday'],
  [13, 30, true, '13:00 Tuesday to 06:00 Wednesday'],
])('hours %d to %d with is24Hour %s are "%s"', (startHour, endHour, is24Hour, expected) => {
  expect(formatWindow(createWindow(startHour, endHour), {timeZone: 'America/Denver', is24Hour})).toBe(expected);
});
