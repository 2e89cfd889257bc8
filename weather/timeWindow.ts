import {getLocalDate, HOUR_MS, type Instant, toEpochMs} from 'utils/time';
import {formatHour, formatLocalDate, type TimeFormat} from 'utils/timeFormat';

/** A half-open interval in epoch milliseconds. */
export interface TimeWindow {
  startMs: number;
  endMs: number;
}

export function parseWindow({startTime, endTime}: {startTime: string; endTime: string}): TimeWindow {
  return {startMs: toEpochMs(startTime), endMs: toEpochMs(endTime)};
}

/** Returns the hour that begins at `start`. */
export function getHourWindow(start: Instant): TimeWindow {
  const startMs = toEpochMs(start);
  return {startMs, endMs: startMs + HOUR_MS};
}

/** Needs no time zone, because every US zone is a whole number of hours from UTC. */
export function getStartOfHour(time: number): number {
  return Math.floor(time / HOUR_MS) * HOUR_MS;
}

export function getDurationMs({startMs, endMs}: TimeWindow): number {
  return endMs - startMs;
}

export function isInWindow(time: number, {startMs, endMs}: TimeWindow): boolean {
  return startMs <= time && time < endMs;
}

/** Returns the part common to all `windows`, or null when there is none. */
export function intersectWindows(...windows: TimeWindow[]): TimeWindow | null {
  const startMs = Math.max(...windows.map(window => window.startMs));
  const endMs = Math.min(...windows.map(window => window.endMs));
  return startMs < endMs ? {startMs, endMs} : null;
}

/** `6 AM Tuesday to 6 AM Wednesday` or `6 AM to 6 PM Tuesday`. */
export function formatWindow({startMs, endMs}: TimeWindow, format: TimeFormat): string {
  const startDate = getLocalDate(startMs, format.timeZone);
  const endDate = getLocalDate(endMs, format.timeZone);
  const startWeekday = startDate === endDate ? '' : ` ${formatLocalDate(startDate, 'EEEE')}`;
  const endWeekday = formatLocalDate(endDate, 'EEEE');
  return `${formatHour(startMs, format)}${startWeekday} to ${formatHour(endMs, format)} ${endWeekday}`;
}
