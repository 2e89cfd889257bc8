import {fromZonedTime} from 'date-fns-tz/fromZonedTime';

import {getWallClock} from 'utils/wallClock';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;

/** An ISO 8601 timestamp with an offset, or epoch milliseconds. */
export type Instant = string | number;

export function toEpochMs(instant: Instant): number {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

/** A `time` far in the future, after the clock was set back, is not fresh. */
export function isFresh(time: number, now: number, maxAgeMs: number): boolean {
  return Math.abs(now - time) < maxAgeMs;
}

/** Returns the calendar date of `instant` in `timeZone` as `yyyy-MM-dd`. */
export function getLocalDate(instant: Instant, timeZone: string): string {
  return getWallClock(toEpochMs(instant), timeZone).localDate;
}

/** Returns the epoch milliseconds at which `localDate` (`yyyy-MM-dd`) begins in `timeZone`. */
export function getStartOfLocalDate(localDate: string, timeZone: string): number {
  return fromZonedTime(`${localDate}T00:00:00`, timeZone).getTime();
}

/** Returns the calendar date that lies `dayCount` days after `localDate` (`yyyy-MM-dd`). */
export function addLocalDays(localDate: string, dayCount: number): string {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
