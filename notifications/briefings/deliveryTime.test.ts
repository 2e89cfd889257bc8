import fc from 'fast-check';

import {getNextDailyTime, getNextWeeklyTime} from 'notifications/briefings/deliveryTime';
import {HOUR_MS} from 'utils/time';
import {formatClockTime, formatTimeOfDay} from 'utils/timeFormat';
import {getWallClock} from 'utils/wallClock';

test.each([
  ['later on the same day', '07:00', '2026-05-19T06:59:59-05:00', '2026-05-19T07:00:00-05:00'],
  ['on the next day from the instant itself', '07:00', '2026-05-19T07:00:00-05:00', '2026-05-20T07:00:00-05:00'],
  ['after midnight', '00:00', '2026-12-31T23:59:00-06:00', '2027-01-01T00:00:00-06:00'],
  ['23 h later when DST starts', '07:00', '2026-03-07T07:00:00-06:00', '2026-03-08T07:00:00-05:00'],
  ['25 h later when DST ends', '07:00', '2026-10-31T07:00:00-05:00', '2026-11-01T07:00:00-06:00'],
])('the next delivery is %s', (_description, time, after, expectedTime) => {
  expect(getNextDailyTime({time, timeZone: 'America/Chicago'}, Date.parse(after))).toBe(Date.parse(expectedTime));
});

test('a weekly delivery lies within the next week, on its weekday and at its time of day', () => {
  const inputs = fc.record({
    timeZone: fc.constantFrom('America/New_York', 'America/Phoenix', 'America/Adak', 'Pacific/Guam', 'Asia/Kolkata'),
    // The hour from 2 AM does not exist on the day when DST starts.
    hour: fc.nat(23).filter(hour => hour !== 2),
    minute: fc.nat(59),
    weekday: fc.nat(6),
    after: fc.integer({min: Date.parse('2026-03-01'), max: Date.parse('2026-11-02')}),
  });
  fc.assert(
    fc.property(inputs, ({timeZone, hour, minute, weekday, after}) => {
      const time = formatTimeOfDay({hour, minute}, true);

      const deliveryTime = getNextWeeklyTime({time, timeZone}, weekday, after);

      expect(deliveryTime).toBeGreaterThan(after);
      expect(deliveryTime - after).toBeLessThanOrEqual(169 * HOUR_MS);
      expect(formatClockTime(deliveryTime, {timeZone, is24Hour: true})).toBe(time);
      expect(new Date(getWallClock(deliveryTime, timeZone).localDate).getUTCDay()).toBe(weekday);
    }),
    {seed: 5, numRuns: 500},
  );
});
