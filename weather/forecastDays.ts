import type {ForecastPeriod} from 'types/forecast';
import {addLocalDays, getLocalDate, getStartOfLocalDate, HOUR_MS, toEpochMs} from 'utils/time';
import {formatLocalDate} from 'utils/timeFormat';
import {type DayOutlook, getDayOutlook} from 'weather/dayOutlook';
import {getStartOfHour, type TimeWindow} from 'weather/timeWindow';

interface DayLabels {
  /** `Overnight`, `Today`, `Tonight` or `Wednesday`. */
  name: string;
  /** The title of the day narrative: `Today`, `This Afternoon` or `Wednesday`. */
  dayTitle: string;
  /** The title of the night narrative: `Overnight`, `Tonight` or `Wednesday Night`. */
  nightTitle: string;
}

/** A day period and the night that follows it. At least one of the two is present. */
export interface ForecastDay extends DayLabels, DayOutlook {
  /** Unchanged while Today becomes Tonight and then Overnight, and across refreshes. */
  id: string;
  /** `yyyy-MM-dd`, unique in the list. A night belongs to the date of its evening, so Overnight has yesterday's. */
  localDate: string;
  isOvernight: boolean;
  dayPeriod: ForecastPeriod | null;
  nightPeriod: ForecastPeriod | null;
  highF: number | null;
  lowF: number | null;
  /** From the day's midnight to the end of its night. It overlaps the next day's. */
  chartWindow: TimeWindow;
  /** The unended hours of the two periods. It ends where the next day's begins. */
  amountWindow: TimeWindow;
}

interface PeriodGroup {
  localDate: string;
  periods: [ForecastPeriod, ...ForecastPeriod[]];
  window: TimeWindow;
}

/**
 * Returns the approximate noon of the date that `period` belongs to. A day ends at 18:00 and a night at 06:00, whereas
 * the first period starts at whatever hour the forecast was generated.
 */
function getNoonMs(period: ForecastPeriod): number {
  return toEpochMs(period.endTime) - (period.isDaytime ? 6 : 18) * HOUR_MS;
}

function groupPeriods(periods: ForecastPeriod[], timeZone: string): PeriodGroup[] {
  const groups: PeriodGroup[] = [];
  for (const period of periods) {
    const localDate = getLocalDate(getNoonMs(period), timeZone);
    const endMs = toEpochMs(period.endTime);
    const lastGroup = groups.at(-1);
    if (lastGroup?.localDate === localDate) {
      lastGroup.periods.push(period);
      lastGroup.window.endMs = endMs;
    } else {
      const startMs = lastGroup?.window.endMs ?? toEpochMs(period.startTime);
      groups.push({localDate, periods: [period], window: {startMs, endMs}});
    }
  }
  return groups;
}

function getDayLabels({localDate, periods: [firstPeriod]}: PeriodGroup, today: string, now: number): DayLabels {
  if (localDate === today) {
    return {
      name: firstPeriod.isDaytime ? 'Today' : 'Tonight',
      dayTitle: now < getNoonMs(firstPeriod) ? 'Today' : 'This Afternoon',
      nightTitle: 'Tonight',
    };
  }
  const weekday = formatLocalDate(localDate, 'EEEE');
  return localDate < today
    ? {name: 'Overnight', dayTitle: weekday, nightTitle: 'Overnight'}
    : {name: weekday, dayTitle: weekday, nightTitle: `${weekday} Night`};
}

/** Groups the unended `periods`, which are in chronological order. Period names are ignored: they age in the cache. */
export function groupForecastDays(periods: ForecastPeriod[], now: number, timeZone: string): ForecastDay[] {
  const today = getLocalDate(now, timeZone);
  const unendedPeriods = periods.filter(period => toEpochMs(period.endTime) > now);
  return groupPeriods(unendedPeriods, timeZone).map(group => {
    const {localDate, window} = group;
    const isOvernight = localDate < today;
    const dayPeriod = group.periods.find(period => period.isDaytime) ?? null;
    const nightPeriod = group.periods.find(period => !period.isDaytime) ?? null;
    return {
      ...getDayLabels(group, today, now),
      ...getDayOutlook(group.periods[0], group.periods[1]),
      id: localDate,
      localDate,
      isOvernight,
      dayPeriod,
      nightPeriod,
      highF: dayPeriod?.tempF ?? null,
      lowF: nightPeriod?.tempF ?? null,
      chartWindow: {
        startMs: getStartOfLocalDate(isOvernight ? today : localDate, timeZone),
        endMs: nightPeriod ? window.endMs : getStartOfLocalDate(addLocalDays(localDate, 1), timeZone),
      },
      amountWindow: {startMs: Math.max(window.startMs, getStartOfHour(now)), endMs: window.endMs},
    };
  });
}

/** Returns the scale that the range bars of all `days` share, or null when `days` is empty. */
export function getTemperatureRange(days: ForecastDay[]): {minF: number; maxF: number} | null {
  const tempsF = days.flatMap(day => [day.lowF, day.highF]).filter(tempF => tempF !== null);
  return tempsF.length > 0 ? {minF: Math.min(...tempsF), maxF: Math.max(...tempsF)} : null;
}
