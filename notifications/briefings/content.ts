import type {Briefing} from 'types/briefing';
import type {ForecastPeriod, GridForecast} from 'types/forecast';
import type {SavedLocation} from 'types/location';
import type {Units} from 'types/settings';
import type {Snapshot} from 'types/snapshot';
import {joinParts} from 'utils/text';
import {getLocalDate, HOUR_MS} from 'utils/time';
import {formatLocalDate} from 'utils/timeFormat';
import {type ForecastDay, groupForecastDays} from 'weather/forecastDays';
import {describeAmount, formatPercent, formatTemperature} from 'weather/format';
import {getPrecipitationKind, type PrecipitationKind} from 'weather/precipitation';
import {getMainAmount} from 'weather/precipitationAmounts';
import {intersectWindows, parseWindow} from 'weather/timeWindow';

const MISSING_FORECAST_TEXT = "Open the app for today's forecast";
const FREEZING_POINT_F = 32;
const MAX_UNLABELLED_AGE_MS = 36 * HOUR_MS;

export interface BriefingInput {
  period: Briefing['period'];
  location: SavedLocation;
  /** The location's time zone, or the phone's while that is unknown. */
  timeZone: string;
  forecast: Snapshot<ForecastPeriod[]> | undefined;
  grid: GridForecast | undefined;
  tempUnit: Units['tempUnit'];
}

export interface BriefingContent {
  /** `Denver, CO · Tue, May 19`. */
  title: string;
  /** `Today: Sunny, high 78°, 10% rain`. */
  body: string;
  /** Null when the forecast does not cover the date. */
  forecastPeriod: ForecastPeriod | null;
}

/** The service names no precipitation when its probability is low. The temperature then decides. */
function getDisplayedKind(period: ForecastPeriod): PrecipitationKind {
  const kind = getPrecipitationKind(period) ?? (period.tempF <= FREEZING_POINT_F ? 'snow' : 'rain');
  return kind === 'thunderstorms' ? 'rain' : kind;
}

/** `10% rain` or `90% snow (6 in)`, and null for a dry period. */
function formatPrecipitation(period: ForecastPeriod, day: ForecastDay, {grid, tempUnit}: BriefingInput): string | null {
  if (period.precipPct === null || period.precipPct === 0) {
    return null;
  }
  const kind = getDisplayedKind(period);
  const remainingWindow = intersectWindows(parseWindow(period), day.amountWindow);
  const amount = remainingWindow && getMainAmount(grid, remainingWindow);
  return joinParts(
    [formatPercent(period.precipPct), kind, amount && `(${describeAmount(amount, tempUnit, kind)})`],
    ' ',
  );
}

function formatBody(period: ForecastPeriod, day: ForecastDay, input: BriefingInput): string {
  const temperature = formatTemperature(period.tempF, input.tempUnit);
  const summary = period.isDaytime
    ? `Today: ${period.shortText}, high ${temperature}`
    : `Tonight: ${period.shortText}, low ${temperature}`;
  return joinParts([summary, formatPrecipitation(period, day, input)], ', ');
}

/** `as of Tue` for an old forecast, which is delivered when the app has had no chance to refresh it. */
function formatForecastAge({forecast, timeZone}: BriefingInput, deliveryTime: number): string | null {
  return forecast && deliveryTime - forecast.fetchedAt > MAX_UNLABELLED_AGE_MS
    ? `as of ${formatLocalDate(getLocalDate(forecast.fetchedAt, timeZone), 'EEE')}`
    : null;
}

/** Returns the text for the location's date at `deliveryTime`. Once the day period has ended, Today becomes Tonight. */
export function createBriefingContent(input: BriefingInput, deliveryTime: number): BriefingContent {
  const {period, location, timeZone, forecast} = input;
  const localDate = getLocalDate(deliveryTime, timeZone);
  // The stored forecast is for the area where the app was last open, which the user may have left.
  const name = location.isCurrent && location.area?.nearestTown ? `Near ${location.area.nearestTown}` : location.name;
  const title = `${name} · ${formatLocalDate(localDate, 'EEE, MMM d')}`;

  const day = groupForecastDays(forecast?.data ?? [], deliveryTime, timeZone).find(
    candidate => candidate.localDate === localDate,
  );
  const forecastPeriod = period === 'today' && day?.dayPeriod ? day.dayPeriod : day?.nightPeriod;
  if (!day || !forecastPeriod) {
    return {title, body: MISSING_FORECAST_TEXT, forecastPeriod: null};
  }
  const body = joinParts([formatBody(forecastPeriod, day, input), formatForecastAge(input, deliveryTime)]);
  return {title, body, forecastPeriod};
}
