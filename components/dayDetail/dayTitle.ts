import {addLocalDays} from 'utils/time';
import {formatLocalDate} from 'utils/timeFormat';
import type {ForecastDay} from 'weather/forecastDays';

/** `Tuesday, May 19` or `Overnight into Wednesday`. The date of Overnight has already passed. */
export function formatDayTitle({isOvernight, localDate}: ForecastDay): string {
  return isOvernight
    ? `Overnight into ${formatLocalDate(addLocalDays(localDate, 1), 'EEEE')}`
    : formatLocalDate(localDate, 'EEEE, MMMM d');
}
