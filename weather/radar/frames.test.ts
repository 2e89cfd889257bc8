import fc from 'fast-check';

import {MINUTE_MS} from 'utils/time';
import {findFrameIndex, isLoopOutdated, selectFrameTimes} from 'weather/radar/frames';

/** Selects from a list with a time every 2 min for 2 h. All values are minutes. */
function selectMinutes(newestMinute, nowMinute) {
  const listedTimes = Array.from({length: 60}, (_, index) => (newestMinute - 2 * index) * MINUTE_MS);
  return selectFrameTimes(listedTimes, nowMinute * MINUTE_MS).map(time => time / MINUTE_MS);
}

test('the loop has a frame near each 5-minute mark of the last hour, newest first', () => {
  expect(selectMinutes(200, 203)).toEqual([200, 196, 190, 186, 180, 176, 170, 166, 160, 156, 150, 146]);
});

test('the newest time is selected even when another is nearer to its mark', () => {
  expect(selectMinutes(202, 204).slice(0, 2)).toEqual([202, 196]);
});

test('a refresh after 10 min selects only two new frames', () => {
  const previousMinutes = selectMinutes(200, 203);

  expect(selectMinutes(210, 213).filter(minute => !previousMinutes.includes(minute))).toEqual([210, 206]);
});

test('a list that ended an hour ago gives no frames', () => {
  expect(selectMinutes(200, 260)).toEqual([]);
});

test('only listed times within an hour of the newest are selected, whatever the clock says', () => {
  const listedTimes = fc.uniqueArray(fc.nat(120 * MINUTE_MS), {minLength: 1, maxLength: 60});
  const property = fc.property(listedTimes, fc.nat(300 * MINUTE_MS), (times, now) => {
    const recentTimes = times.filter(time => Math.max(...times) - time < 60 * MINUTE_MS);

    expect(recentTimes).toEqual(expect.arrayContaining(selectFrameTimes(times, now)));
  });
  fc.assert(property, {seed: 1});
});

test.each([
  [20, false],
  [21, true],
])('a newest frame of %d min is outdated: %s', (ageMinutes, expected) => {
  expect(isLoopOutdated(0, ageMinutes * MINUTE_MS)).toBe(expected);
});

test.each([
  ['a loaded time selects its frame', 20, 1],
  ['no time selects the newest frame', null, 2],
  ['a discarded time selects the newest frame', 5, 2],
])('%s', (_, selectedTime, expectedIndex) => {
  expect(findFrameIndex([{time: 10}, {time: 20}, {time: 30}], selectedTime)).toBe(expectedIndex);
});
