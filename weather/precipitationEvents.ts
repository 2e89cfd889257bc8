import type {HourlyPoint} from 'types/forecast';
import {HOUR_MS, toEpochMs} from 'utils/time';
import {getCurrentHour} from 'weather/hourly';
import {CHANCE_PCT, getPrecipitationKind, type PrecipitationKind} from 'weather/precipitation';
import {getHourWindow, isInWindow, type TimeWindow} from 'weather/timeWindow';

/** Nearly consecutive hours of precipitation. */
export interface PrecipitationEvent {
  window: TimeWindow;
  /** False when the forecast has no probability for the hour after `window`, so the event may continue. */
  isEndKnown: boolean;
  /** The probability that every hour reaches, pauses excepted. */
  minPct: number;
  meanPct: number;
  /** In order of first occurrence. Empty when the kind is unknown. */
  kinds: PrecipitationKind[];
}

interface HourGroup {
  window: TimeWindow;
  hours: HourlyPoint[];
}

/** A pause up to this long does not end an event. */
const MAX_PAUSE_MS = 2 * HOUR_MS;
/** Precipitation that the forecast does not name is rain from this temperature upward. */
const MIN_RAIN_TEMP_F = 45;

/** An hour that names precipitation but has no probability counts as a chance. */
function getEffectivePct(hour: HourlyPoint): number {
  return hour.precipPct ?? (getPrecipitationKind(hour) ? CHANCE_PCT : 0);
}

function listKinds(hours: HourlyPoint[]): PrecipitationKind[] {
  const kinds = [...new Set(hours.flatMap(hour => getPrecipitationKind(hour) ?? []))];
  return kinds.length === 0 && hours.every(hour => hour.tempF >= MIN_RAIN_TEMP_F) ? ['rain'] : kinds;
}

function groupAdjacentHours(hours: HourlyPoint[]): HourGroup[] {
  const groups: HourGroup[] = [];
  for (const hour of hours) {
    const window = getHourWindow(hour.startTime);
    const lastGroup = groups.at(-1);
    if (lastGroup && window.startMs - lastGroup.window.endMs <= MAX_PAUSE_MS) {
      lastGroup.hours.push(hour);
      lastGroup.window.endMs = window.endMs;
    } else {
      groups.push({window, hours: [hour]});
    }
  }
  return groups;
}

/** Groups the hours in `searchWindow` whose probability is at least `minPct` into events, in chronological order. */
export function findEvents(hourly: HourlyPoint[], minPct: number, searchWindow: TimeWindow): PrecipitationEvent[] {
  const matchingHours = hourly.filter(
    hour => getEffectivePct(hour) >= minPct && isInWindow(toEpochMs(hour.startTime), searchWindow),
  );
  return groupAdjacentHours(matchingHours).map(({window, hours}) => ({
    window,
    isEndKnown: typeof getCurrentHour(hourly, window.endMs)?.precipPct === 'number',
    minPct,
    meanPct: hours.reduce((total, hour) => total + getEffectivePct(hour), 0) / hours.length,
    kinds: listKinds(hours),
  }));
}
