import {type ChartPoint, type ChartSeries, findHighestPoint, findLowestPoint} from 'components/charts/chartSeries';
import {joinParts} from 'utils/text';
import {getLocalDate, HOUR_MS} from 'utils/time';
import {formatHour, formatLocalDate, type TimeFormat} from 'utils/timeFormat';

/** `Wed 5 PM`, because a chart can span days, or `Sun 1 AM again` when daylight saving time ends. */
function formatChartHour(time: number, format: TimeFormat): string {
  const weekday = formatLocalDate(getLocalDate(time, format.timeZone), 'EEE');
  const hour = formatHour(time, format);
  return joinParts([weekday, hour, hour === formatHour(time - HOUR_MS, format) && 'again'], ' ');
}

/** `Wed 5 PM · 80°` or `Now · 80°`. `now` is the start of the current hour. */
export function describePoint({time, text}: ChartPoint, now: number, format: TimeFormat): string {
  return joinParts([time === now ? 'Now' : formatChartHour(time, format), text]);
}

export function describeSeries(series: ChartSeries, now: number, format: TimeFormat): string {
  const highest = describePoint(findHighestPoint(series), now, format);
  const lowest = describePoint(findLowestPoint(series), now, format);
  return `${series.name} by hour. Highest: ${highest}. Lowest: ${lowest}.`;
}
