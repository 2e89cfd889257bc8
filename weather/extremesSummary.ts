import type {HourlyPoint} from 'types/forecast';
import {HOUR_MS, toEpochMs} from 'utils/time';
import {getFeelsLikeF} from 'weather/feelsLike';
import {formatTemperature, formatWindSpeed, joinMeasurement} from 'weather/format';
import {getGustMph} from 'weather/hourly';
import type {SummaryContext} from 'weather/summaryContext';
import {describeHour} from 'weather/timePhrases';
import {getStartOfHour, isInWindow} from 'weather/timeWindow';

interface Extreme {
  hour: HourlyPoint;
  value: number;
}

const HOT_F = 95;
const VERY_COLD_F = 10;
const WINDY_SPEED_MPH = 25;
const WINDY_GUST_MPH = 35;

/** Ties go to the earliest hour. The current hour is skipped, because its forecast can contradict the observation. */
function findExtreme(
  {hours, horizonMs, reference}: SummaryContext,
  selectValue: (...values: number[]) => number,
  getValue: (hour: HourlyPoint) => number,
): Extreme | undefined {
  const searchWindow = {startMs: getStartOfHour(reference.now) + HOUR_MS, endMs: horizonMs};
  const candidates = hours
    .filter(hour => isInWindow(toEpochMs(hour.startTime), searchWindow))
    .map(hour => ({hour, value: getValue(hour)}));
  const extremeValue = selectValue(...candidates.map(({value}) => value));
  return candidates.find(({value}) => value === extremeValue);
}

function describeTime({hour}: Extreme, {reference}: SummaryContext): string {
  return `at ${describeHour(toEpochMs(hour.startTime), reference)}`;
}

function describeTemperature(extreme: Extreme, context: SummaryContext): string {
  const temperature = formatTemperature(extreme.value, context.units.tempUnit);
  const isAirTemperature = temperature === formatTemperature(extreme.hour.tempF, context.units.tempUnit);
  return `${isAirTemperature ? 'near' : 'feeling like'} ${temperature} ${describeTime(extreme, context)}`;
}

function describeSpeed(extreme: Extreme, context: SummaryContext): string {
  return `${joinMeasurement(formatWindSpeed(extreme.value, context.units.windUnit))} ${describeTime(extreme, context)}`;
}

function describeHeat(context: SummaryContext): string | null {
  // In desert air the heat index is below the air temperature.
  const hottest = findExtreme(context, Math.max, hour => Math.max(hour.tempF, getFeelsLikeF(hour)));
  return hottest && hottest.value >= HOT_F ? `hot, ${describeTemperature(hottest, context)}` : null;
}

function describeCold(context: SummaryContext): string | null {
  const coldest = findExtreme(context, Math.min, getFeelsLikeF);
  return coldest && coldest.value <= VERY_COLD_F ? `very cold, ${describeTemperature(coldest, context)}` : null;
}

function describeWind(context: SummaryContext): string | null {
  const gust = findExtreme(context, Math.max, hour => getGustMph(context.grid, hour) ?? 0);
  if (gust && gust.value >= WINDY_GUST_MPH) {
    return `windy, with gusts near ${describeSpeed(gust, context)}`;
  }
  const wind = findExtreme(context, Math.max, hour => hour.windMph ?? 0);
  return wind && wind.value >= WINDY_SPEED_MPH ? `windy, near ${describeSpeed(wind, context)}` : null;
}

/** Returns one phrase each for notable heat, cold and wind, in lower case and without a period. */
export function describeExtremes(context: SummaryContext): string[] {
  return [describeHeat(context), describeCold(context), describeWind(context)].filter(phrase => phrase !== null);
}
