import {toWallClockMs} from 'dev/providers/localTime';
import {getCyclicItem, groupConsecutive} from 'dev/providers/math';
import {
  DAY_START_HOUR,
  getModelHours,
  type ModelHour,
  NIGHT_START_HOUR,
  type WeatherModel,
} from 'dev/providers/model/hourlyModel';

/** A day or a night. The first period begins at the current hour. */
export interface Period {
  name: string;
  isDaytime: boolean;
  /** The high of a day or the low of a night. */
  tempF: number;
  precipPct: number;
  hours: ModelHour[];
}

const PERIOD_COUNT = 14;
/** Fourteen periods, and the hour that the end of daylight saving time adds. */
const MAX_HOUR_COUNT = PERIOD_COUNT * 12 + 1;
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/** Returns the names of the first periods. After "Overnight", the coming day already has its weekday name. */
function getLeadingNames(localHour: number): string[] {
  if (localHour < DAY_START_HOUR) {
    return ['Overnight'];
  }
  if (localHour < NIGHT_START_HOUR) {
    return [localHour < 12 ? 'Today' : 'This Afternoon', 'Tonight'];
  }
  return ['Tonight'];
}

function createPeriod(hours: ModelHour[], leadingName: string | undefined, timeZone: string): Period {
  const {time, isDaytime} = getCyclicItem(hours, 0);
  const weekday = getCyclicItem(WEEKDAYS, new Date(toWallClockMs(time, timeZone)).getUTCDay());
  const tempsF = hours.map(hour => hour.tempF);
  return {
    name: leadingName ?? (isDaytime ? weekday : `${weekday} Night`),
    isDaytime,
    tempF: isDaytime ? Math.max(...tempsF) : Math.min(...tempsF),
    precipPct: Math.max(...hours.map(hour => hour.precipPct)),
    hours,
  };
}

export function getPeriods(model: WeatherModel, now: number): Period[] {
  const hours = getModelHours(model, now, MAX_HOUR_COUNT);
  const leadingNames = getLeadingNames(getCyclicItem(hours, 0).localHour);
  return groupConsecutive(hours, hour => hour.isDaytime)
    .slice(0, PERIOD_COUNT)
    .map((periodHours, index) => createPeriod(periodHours, leadingNames[index], model.timeZone));
}
