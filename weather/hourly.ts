import type {GridForecast, HourlyPoint} from 'types/forecast';
import {toEpochMs} from 'utils/time';
import {getHourWindow, isInWindow, parseWindow, type TimeWindow} from 'weather/timeWindow';
import {convertKmhToMph} from 'weather/units';

interface ChartHours {
  hours: HourlyPoint[];
  /** True when the hourly forecast ends before the window does. `hours` may then be empty. */
  isTruncated: boolean;
}

export function getUnendedHours(hourly: HourlyPoint[], now: number): HourlyPoint[] {
  return hourly.filter(hour => getHourWindow(hour.startTime).endMs > now);
}

export function getCurrentHour(hourly: HourlyPoint[], now: number): HourlyPoint | null {
  return hourly.find(hour => isInWindow(now, getHourWindow(hour.startTime))) ?? null;
}

/** Returns the unended hours that begin in `chartWindow`. */
export function getChartHours(hourly: HourlyPoint[], chartWindow: TimeWindow, now: number): ChartHours {
  const hours = getUnendedHours(hourly, now).filter(hour => isInWindow(toEpochMs(hour.startTime), chartWindow));
  const lastHour = hourly.at(-1);
  return {hours, isTruncated: !lastHour || getHourWindow(lastHour.startTime).endMs < chartWindow.endMs};
}

/** Returns null when `grid` is missing or has no value for `hour`. */
export function getGustMph(grid: GridForecast | null | undefined, hour: HourlyPoint): number | null {
  const startMs = toEpochMs(hour.startTime);
  const gust = grid?.windGustKmh.find(interval => isInWindow(startMs, parseWindow(interval)));
  return gust ? convertKmhToMph(gust.value) : null;
}
