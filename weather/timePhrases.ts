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

/** In the evening, the hours up to 06:00 belong to tonight. */
function isTomorrow(time: number, {now, todayEndMs}: TimeReference): boolean {
  const isEvening = now >= todayEndMs - 6 * HOUR_MS;
  return time > todayEndMs + (isEvening ? 6 * HOUR_MS : 0);
}

/** `4 PM`, `midnight` or `9 AM tomorrow`. */
export function describeHour(time: number, reference: TimeReference): string {
  return `${getHourName(time, reference)}${isTomorrow(time, reference) ? ' tomorrow' : ''}`;
}

/** `until 5 AM` or `until at least 9 AM tomorrow`. */
export function describeEnd(endMs: number, isEndKnown: boolean, reference: TimeReference): string {
  if (endMs >= reference.tomorrowEndMs) {
    return 'through tomorrow';
  }
  return `${isEndKnown ? 'until' : 'until at least'} ${describeHour(endMs, reference)}`;
}

/** `from 4 PM to 9 PM`, `from 4 PM today to 9 AM tomorrow` or `tomorrow from 4 PM to 9 PM`. */
export function describeWindow({startMs, endMs}: TimeWindow, isEndKnown: boolean, reference: TimeReference): string {
  const start = getHourName(startMs, reference);
  if (!isEndKnown) {
    return `starting at ${describeHour(startMs, reference)}`;
  }
  if (!isTomorrow(endMs, reference)) {
    return `from ${start} to ${getHourName(endMs, reference)}`;
  }
  if (startMs > reference.todayEndMs) {
    return `tomorrow from ${start} to ${getHourName(endMs, reference)}`;
  }
  return `from ${start}${startMs < reference.todayEndMs ? ' today' : ''} to ${describeHour(endMs, reference)}`;
}
