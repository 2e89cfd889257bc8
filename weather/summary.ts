import type {GridForecast, HourlyPoint} from 'types/forecast';
import type {Units} from 'types/settings';
import {capitalizeFirstLetter} from 'utils/text';
import {HOUR_MS, toEpochMs} from 'utils/time';
import type {TimeFormat} from 'utils/timeFormat';
import {describeExtremes} from 'weather/extremesSummary';
import {getCurrentHour, getUnendedHours} from 'weather/hourly';
import {getPrecipitationKind} from 'weather/precipitation';
import {describePrecipitation} from 'weather/precipitationSummary';
import type {SummaryContext} from 'weather/summaryContext';
import {createTimeReference} from 'weather/timePhrases';
import {getStartOfHour} from 'weather/timeWindow';

interface SummaryInput {
  hourly: HourlyPoint[];
  /** Supplies amounts and gusts when it is present. */
  grid?: GridForecast | null;
  now: number;
  units: Units;
  timeFormat: TimeFormat;
}

const HORIZON_HOUR_COUNT = 24;
const MIN_DRY_HOUR_COUNT = 12;
/** From this probability up to a slight chance, the summary says "mostly dry". */
const MOSTLY_DRY_PCT = 10;

/** Returns the consecutive hours from now that have a probability. */
function getKnownHours({hours, reference}: SummaryContext): HourlyPoint[] {
  const knownHours: HourlyPoint[] = [];
  for (let index = 0; index < HORIZON_HOUR_COUNT; index++) {
    const hour = getCurrentHour(hours, reference.now + index * HOUR_MS);
    if (typeof hour?.precipPct !== 'number') {
      break;
    }
    knownHours.push(hour);
  }
  return knownHours;
}

function describeDryWeather(context: SummaryContext): string | null {
  const hours = getKnownHours(context);
  if (hours.length < MIN_DRY_HOUR_COUNT) {
    return null;
  }
  const isUncertain = hours.some(
    hour => (hour.precipPct ?? 0) >= MOSTLY_DRY_PCT || getPrecipitationKind(hour) !== null,
  );
  return `${isUncertain ? 'mostly' : 'staying'} dry for the next ${hours.length} hours`;
}

function formatSentence(phrase: string): string {
  return `${capitalizeFirstLetter(phrase)}.`;
}

/**
 * Summarizes the next 24 hours: precipitation, else notable heat, cold or wind, else that it stays dry. Returns null
 * when the forecast supports none of these.
 */
export function getSummary({hourly, grid, now, units, timeFormat}: SummaryInput): string | null {
  const reference = createTimeReference(now, timeFormat);
  const hours = getUnendedHours(hourly, now).filter(hour => toEpochMs(hour.startTime) < reference.tomorrowEndMs);
  const context = {hours, horizonMs: getStartOfHour(now) + HORIZON_HOUR_COUNT * HOUR_MS, grid, units, reference};

  const precipitation = describePrecipitation(context);
  if (precipitation) {
    return formatSentence(precipitation);
  }
  const extremes = describeExtremes(context);
  if (extremes.length > 0) {
    return extremes.map(formatSentence).join(' ');
  }
  const dryWeather = describeDryWeather(context);
  return dryWeather && formatSentence(dryWeather);
}
