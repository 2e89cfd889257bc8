import type {Clock, Unsubscribe} from 'services/deviceServices';
import type {WeeklyTrigger} from 'services/notificationScheduler';
import {addLocalDays} from 'utils/time';
import {getWallClock} from 'utils/wallClock';

/**
 * Calls `listener` whenever `clock` passes `trigger`. As on Android, the trigger stays in the time zone in which it
 * was started. It shares no date arithmetic with the app's scheduling, so that tests can compare the two.
 */
export function startWeeklyTrigger(clock: Clock, trigger: WeeklyTrigger, listener: () => void): Unsubscribe {
  const timeZone = clock.getTimeZone();

  function hasPassed(date: string): boolean {
    const {localDate, hour, minute} = getWallClock(clock.getTime(), timeZone);
    return localDate === date ? hour * 60 + minute >= trigger.hour * 60 + trigger.minute : localDate > date;
  }

  let nextDate = getWallClock(clock.getTime(), timeZone).localDate;
  while (new Date(nextDate).getUTCDay() !== trigger.weekday || hasPassed(nextDate)) {
    nextDate = addLocalDays(nextDate, 1);
  }
  return clock.subscribe(() => {
    while (hasPassed(nextDate)) {
      nextDate = addLocalDays(nextDate, 7);
      listener();
    }
  });
}
