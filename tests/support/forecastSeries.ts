import {fromZonedTime} from 'date-fns-tz';

import {createHourlyPoint, createPeriod} from 'tests/support/models';
import {addLocalDays, HOUR_MS} from 'utils/time';

const ORIGIN = Date.parse('2026-05-19T00:00:00-06:00');

/** Returns the time `hour` hours after the midnight that begins Tuesday, May 19, 2026 in Denver. */
export function getTimeAtHour(hour) {
  return ORIGIN + hour * HOUR_MS;
}

export function getTimestampAtHour(hour) {
  return new Date(getTimeAtHour(hour)).toISOString();
}

export function createWindow(startHour, endHour) {
  return {startMs: getTimeAtHour(startHour), endMs: getTimeAtHour(endHour)};
}

/** Creates the hours from 0 to `hourCount`. Each range is `[startHour, endHour, overrides]`. */
export function createHours(hourCount, ranges = []) {
  return Array.from({length: hourCount}, (_, hour) => {
    const overrides = ranges.find(([startHour, endHour]) => startHour <= hour && hour < endHour)?.[2];
    return createHourlyPoint({startTime: getTimestampAtHour(hour), ...overrides});
  });
}

/** Each of `layers` is a list of `[startHour, endHour, value]`. */
export function createGrid(layers) {
  const grid = {precipitationMm: [], snowMm: [], iceMm: [], windGustKmh: []};
  for (const [name, intervals] of Object.entries(layers)) {
    grid[name] = intervals.map(([start, end, value]) => ({
      startTime: getTimestampAtHour(start),
      endTime: getTimestampAtHour(end),
      value,
    }));
  }
  return grid;
}

/** Creates a day and a night period for each of `dayCount` dates. `overrides` is indexed by period. */
export function createPeriods({
  dayCount = 7,
  firstDate = '2026-05-19',
  timeZone = 'America/Denver',
  overrides = [],
} = {}) {
  const getBoundary = index => {
    const localDate = addLocalDays(firstDate, Math.floor(index / 2));
    return fromZonedTime(`${localDate}T${index % 2 === 0 ? '06' : '18'}:00:00`, timeZone).toISOString();
  };
  return Array.from({length: dayCount * 2}, (_, index) =>
    createPeriod({
      number: index + 1,
      startTime: getBoundary(index),
      endTime: getBoundary(index + 1),
      isDaytime: index % 2 === 0,
      ...overrides[index],
    }),
  );
}
