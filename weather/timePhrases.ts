import {addLocalDays, getLocalDate, getStartOfLocalDate, HOUR_MS} from 'utils/time';
import {formatHour, type TimeFormat} from 'utils/timeFormat';
import type {TimeWindow} from 'weather/timeWindow';

/** What is needed to describe the hours from `now` to the end of tomorrow. */
export interface TimeReference {
  now: number;
  format: TimeFormat;
  todayEndMs: number;
  tomorrowEndMs: number;
}

const HOUR_NAMES: Record<string, string> = {'12 AM': 'midnight', '00:00': 'midnight', '12 PM': 'noon'};

export function createTimeReference(now: number, format: TimeFormat): TimeReference {
  const today = getLocalDate(now, format.timeZone);
  return {
    now,
    format,
    todayEndMs: getStartOfLocalDate(addLocalDays(today, 1), format.timeZone),
    tomorrowEndMs: getStartOfLocalDate(addLocalDays(today, 2), format.timeZone),
  };
}

function getHourName(time: number, {format}: TimeReference): string {
  const hour = formatHour(time, format);
  return HOUR_NAMES[hour] ?? hour;
}

/** From noon onward, the hours up to 06:00 count as tonight, and a window that ends in them needs no date. */
function isAfterTonight(time: number, {now, todayEndMs}: TimeReference): boolean {
  const isPastNoon = now >= todayEndMs - 12 * HOUR_MS;
  return time > todayEndMs + (isPastNoon ? 6 * HOUR_MS : 0);
}

/** Whether `window` covers all of tomorrow. */
export function isThroughTomorrow({startMs, endMs}: TimeWindow, reference: TimeReference): boolean {
  return startMs <= reference.todayEndMs && endMs >= reference.tomorrowEndMs;
}

/** `4 PM`, `midnight` or `9 AM tomorrow`. */
export function describeHour(time: number, reference: TimeReference): string {
  return `${getHourName(time, reference)}${time > reference.todayEndMs ? ' tomorrow' : ''}`;
}

/** `until 5 AM`, `until at least 9 AM tomorrow` or `through tomorrow`, for a window whose start the reader knows. */
export function describeEnd({startMs, endMs}: TimeWindow, isEndKnown: boolean, reference: TimeReference): string {
  const isStartTomorrow = isAfterTonight(startMs, reference);
  if (endMs >= reference.tomorrowEndMs) {
    return isStartTomorrow ? 'into the night' : 'through tomorrow';
  }
  const isDateNeeded = !isStartTomorrow && isAfterTonight(endMs, reference);
  const end = isDateNeeded ? describeHour(endMs, reference) : getHourName(endMs, reference);
  return `${isEndKnown ? 'until' : 'until at least'} ${end}`;
}

/** `from 4 PM to 9 PM`, `from 4 PM today to 9 AM tomorrow` or `tomorrow from 4 PM to 9 PM`. */
export function describeWindow({startMs, endMs}: TimeWindow, isEndKnown: boolean, reference: TimeReference): string {
  const start = getHourName(startMs, reference);
  if (isThroughTomorrow({startMs, endMs}, reference)) {
    return `from ${start} through tomorrow`;
  }
  if (!isEndKnown) {
    return `starting at ${describeHour(startMs, reference)}`;
  }
  const end = getHourName(endMs, reference);
  const isEndTomorrow = isAfterTonight(endMs, reference);
  if (startMs > reference.todayEndMs) {
    return `${isEndTomorrow ? 'tomorrow' : 'overnight'} from ${start} to ${end}`;
  }
  if (!isEndTomorrow) {
    return `from ${start} to ${end}`;
  }
  return `from ${start}${startMs < reference.todayEndMs ? ' today' : ''} to ${end} tomorrow`;
}
