import {fromZonedTime} from 'date-fns-tz/fromZonedTime';

import {addLocalDays, DAYS_PER_WEEK, getLocalDate} from 'utils/time';

interface ZonedTimeOfDay {
  /** `HH:mm`. */
  time: string;
  timeZone: string;
}

function getInstant(localDate: string, {time, timeZone}: ZonedTimeOfDay): number {
  return fromZonedTime(`${localDate}T${time}:00`, timeZone).getTime();
}

function getNextDate(zonedTime: ZonedTimeOfDay, after: number): string {
  const localDate = getLocalDate(after, zonedTime.timeZone);
  return getInstant(localDate, zonedTime) > after ? localDate : addLocalDays(localDate, 1);
}

/** Returns the first occurrence of `zonedTime` that is later than `after`. Both instants are epoch milliseconds. */
export function getNextDailyTime(zonedTime: ZonedTimeOfDay, after: number): number {
  return getInstant(getNextDate(zonedTime, after), zonedTime);
}

/** As `getNextDailyTime`, but on `weekday`, where 0 is Sunday. */
export function getNextWeeklyTime(zonedTime: ZonedTimeOfDay, weekday: number, after: number): number {
  const nextDate = getNextDate(zonedTime, after);
  const dayCount = (weekday - new Date(nextDate).getUTCDay() + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return getInstant(addLocalDays(nextDate, dayCount), zonedTime);
}
