import {format as formatDate} from 'date-fns/format';

import {DAY_MS, getLocalDate, HOUR_MS, type Instant, MINUTE_MS, toEpochMs} from 'utils/time';
import type {TimeOfDay} from 'utils/timeOfDay';
import {getWallClock} from 'utils/wallClock';

/** The location's time zone and the phone's 12- or 24-hour setting. */
export interface TimeFormat {
  /** An IANA name. Hermes throws on a UTC offset such as `-05:00`. */
  timeZone: string;
  is24Hour: boolean;
}

/** Beyond this distance from now, a weekday name no longer identifies one date. */
const WEEKDAY_RANGE_MS = 5 * DAY_MS;

/** `2:15 PM` or `14:15`. */
export function formatTimeOfDay({hour, minute}: TimeOfDay, is24Hour: boolean): string {
  const minuteText = String(minute).padStart(2, '0');
  if (is24Hour) {
    return `${String(hour).padStart(2, '0')}:${minuteText}`;
  }
  const clockHour = hour % 12 === 0 ? 12 : hour % 12;
  return `${clockHour}:${minuteText} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatClockTime(instant: Instant, {timeZone, is24Hour}: TimeFormat): string {
  return formatTimeOfDay(getWallClock(toEpochMs(instant), timeZone), is24Hour);
}

/** `2 PM` or `14:00`. */
export function formatHour(instant: Instant, format: TimeFormat): string {
  return formatClockTime(instant, format).replace(/:\d\d/, format.is24Hour ? ':00' : '');
}

/** `2:15 PM` on the date of `now`, else `2:15 PM Wednesday` or `2:15 PM Jan 3`. */
export function formatTimeWithDay(instant: Instant, now: number, format: TimeFormat): string {
  const time = toEpochMs(instant);
  const clockTime = formatClockTime(time, format);
  const localDate = getLocalDate(time, format.timeZone);
  if (localDate === getLocalDate(now, format.timeZone)) {
    return clockTime;
  }
  const dayPattern = Math.abs(time - now) < WEEKDAY_RANGE_MS ? 'EEEE' : 'MMM d';
  return `${clockTime} ${formatLocalDate(localDate, dayPattern)}`;
}

/** Formats `localDate` (`yyyy-MM-dd`) with a date-fns `pattern`. */
export function formatLocalDate(localDate: string, pattern: string): string {
  return formatDate(new Date(`${localDate}T12:00:00`), pattern);
}

/** `34 min`, `2 h` or `14 h 12 min`. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** `just now`, `12 min ago`, `3 h ago` or `2 days ago`. */
export function formatAge(instant: Instant, now: number): string {
  const ageMs = now - toEpochMs(instant);
  if (ageMs < MINUTE_MS) {
    return 'just now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  }
  return ageMs < 2 * DAY_MS ? `${Math.floor(ageMs / HOUR_MS)} h ago` : `${Math.floor(ageMs / DAY_MS)} days ago`;
}
