import {formatInTimeZone} from 'date-fns-tz';

import {floorToStep} from 'dev/providers/math';
import {DAY_MS, HOUR_MS} from 'utils/time';

const formatCache = new Map<string, string>();
const offsetCache = new Map<string, Map<number, string>>();

function getOrCreate<Key, Value>(cache: Map<Key, Value>, key: Key, createValue: () => Value): Value {
  const value = cache.get(key) ?? createValue();
  cache.set(key, value);
  return value;
}

/** `formatInTimeZone` with a cache, because each call goes through `Intl`. */
export function formatLocalTime(time: number, timeZone: string, pattern: string): string {
  return getOrCreate(formatCache, `${time} ${timeZone} ${pattern}`, () => formatInTimeZone(time, timeZone, pattern));
}

/** Returns an offset such as `-05:00`. It is looked up once per UTC date, unless it changes on that date. */
function getUtcOffset(time: number, timeZone: string): string {
  const offsetsByDay = getOrCreate(offsetCache, timeZone, () => new Map<number, string>());
  const getOffsetOfDay = (dayNumber: number): string =>
    getOrCreate(offsetsByDay, dayNumber, () => formatInTimeZone(dayNumber * DAY_MS, timeZone, 'xxx'));
  const dayNumber = Math.floor(time / DAY_MS);
  const offset = getOffsetOfDay(dayNumber);
  return offset === getOffsetOfDay(dayNumber + 1)
    ? offset
    : formatLocalTime(floorToStep(time, HOUR_MS), timeZone, 'xxx');
}

/** Shifts `time` so that its UTC fields are the wall clock of `timeZone`. Every US offset is a whole hour. */
export function toWallClockMs(time: number, timeZone: string): number {
  return time + Number.parseInt(getUtcOffset(time, timeZone), 10) * HOUR_MS;
}

/** `2026-05-19T13:00:00-05:00`. */
export function formatLocalTimestamp(time: number, timeZone: string): string {
  return new Date(toWallClockMs(time, timeZone)).toISOString().slice(0, 19) + getUtcOffset(time, timeZone);
}

/** `2026-05-19T18:00:00+00:00`. */
export function formatUtcTimestamp(time: number): string {
  return `${new Date(time).toISOString().slice(0, 19)}+00:00`;
}
