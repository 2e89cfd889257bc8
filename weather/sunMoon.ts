import {getMoonIllumination, getMoonTimes, getPosition, getTimes} from 'suncalc';

import type {Daylight} from 'types/condition';
import type {Coordinates} from 'types/location';
import {addLocalDays, DAY_MS, getLocalDate, getStartOfLocalDate, MINUTE_MS} from 'utils/time';
import {getDurationMs, isInWindow, type TimeWindow} from 'weather/timeWindow';

interface SunEvents {
  /** Null in polar day and polar night. The first date of a polar day has only a sunrise, the last only a sunset. */
  sunrise: string | null;
  /** The sunset that follows `sunrise`. In an Alaskan summer it can be after midnight. */
  sunset: string | null;
  dayLengthMs: number;
  polarState: 'day' | 'night' | null;
  /** From sunrise to sunset, with solar midnight in place of a missing event. Null in polar night. */
  daylightWindow: TimeWindow | null;
}

interface MoonEvents {
  /** Null when the event does not occur on the date, which happens about once a month. */
  moonrise: string | null;
  moonset: string | null;
}

/** Times are ISO timestamps, rounded to the minute. */
export interface SunMoon extends SunEvents, MoonEvents {
  phaseName: string;
  /** At local noon: 0 is new, 0.25 first quarter, 0.5 full and 0.75 last quarter. */
  phaseFraction: number;
  /** At local noon. */
  illuminationPct: number;
}

const TWILIGHT_ALTITUDE_DEG = 6;
/** The geometric altitude of sunrise, -0.833°, plus the 0.484° of refraction that `getPosition` adds to it. */
const SUNRISE_ALTITUDE_DEG = -0.349;

const LUNAR_QUARTERS = [
  {startFraction: 0, principalName: 'New Moon', intermediateName: 'Waxing Crescent'},
  {startFraction: 0.25, principalName: 'First Quarter', intermediateName: 'Waxing Gibbous'},
  {startFraction: 0.5, principalName: 'Full Moon', intermediateName: 'Waning Gibbous'},
  {startFraction: 0.75, principalName: 'Last Quarter', intermediateName: 'Waning Crescent'},
] as const;

function roundToMinute(time: number): number {
  return Math.round(time / MINUTE_MS) * MINUTE_MS;
}

function formatTimestamp(date: Date | null | undefined): string | null {
  return date ? new Date(roundToMinute(date.getTime())).toISOString() : null;
}

function getSunEvents({lat, lon}: Coordinates, noon: Date): SunEvents {
  // Without a UTC offset, suncalc searches the solar day around `noon`. With one it searches the calendar date, and
  // pairs an Alaskan sunrise with the previous evening's sunset.
  const {sunrise, sunset, solarNoon, alwaysUp, alwaysDown} = getTimes(noon, lat, lon);
  if (alwaysDown) {
    return {sunrise: null, sunset: null, dayLengthMs: 0, polarState: 'night', daylightWindow: null};
  }
  const daylightWindow = {
    startMs: roundToMinute(sunrise?.getTime() ?? solarNoon.getTime() - DAY_MS / 2),
    endMs: roundToMinute(sunset?.getTime() ?? solarNoon.getTime() + DAY_MS / 2),
  };
  return {
    sunrise: formatTimestamp(sunrise),
    sunset: formatTimestamp(sunset),
    dayLengthMs: getDurationMs(daylightWindow),
    polarState: alwaysUp ? 'day' : null,
    daylightWindow,
  };
}

/** Returns the UTC offset, modulo 24 h, of the zone in which `midnight` is 00:00. */
function getUtcOffsetMinutes(midnight: number): number {
  return -(midnight % DAY_MS) / MINUTE_MS;
}

function getMoonEvents({lat, lon}: Coordinates, noon: Date, dateWindow: TimeWindow): MoonEvents {
  // suncalc searches 24 h at a fixed UTC offset. A date with a DST change has a different offset at each midnight.
  const utcOffsetsMinutes = new Set([dateWindow.startMs, dateWindow.endMs].map(getUtcOffsetMinutes));
  const results = [...utcOffsetsMinutes].map(utcOffset => getMoonTimes(noon, lat, lon, utcOffset));
  const isOnDate = (date: Date | undefined): boolean => date !== undefined && isInWindow(date.getTime(), dateWindow);
  return {
    moonrise: formatTimestamp(results.map(result => result.rise).find(isOnDate)),
    moonset: formatTimestamp(results.map(result => result.set).find(isOnDate)),
  };
}

function getLunarQuarter(time: number): (typeof LUNAR_QUARTERS)[number] {
  const {phase} = getMoonIllumination(new Date(time));
  return LUNAR_QUARTERS.findLast(quarter => phase >= quarter.startFraction) ?? LUNAR_QUARTERS[0];
}

/** A principal phase is an instant. As on a calendar, it names the one date on which it occurs. */
function getPhaseName(dateWindow: TimeWindow): string {
  const quarter = getLunarQuarter(dateWindow.endMs);
  return quarter === getLunarQuarter(dateWindow.startMs) ? quarter.intermediateName : quarter.principalName;
}

/** The result is the same for every `now` on one calendar date in `timeZone`. */
export function getSunMoon(coordinates: Coordinates, now: number, timeZone: string): SunMoon {
  const localDate = getLocalDate(now, timeZone);
  const dateWindow = {
    startMs: getStartOfLocalDate(localDate, timeZone),
    endMs: getStartOfLocalDate(addLocalDays(localDate, 1), timeZone),
  };
  const noon = new Date(dateWindow.endMs - DAY_MS / 2);
  const {phase, fraction} = getMoonIllumination(noon);
  return {
    ...getSunEvents(coordinates, noon),
    ...getMoonEvents(coordinates, noon, dateWindow),
    phaseName: getPhaseName(dateWindow),
    phaseFraction: phase,
    illuminationPct: Math.round(fraction * 100),
  };
}

/** Returns 0 at sunrise, 1 at sunset, and null while the sun is down. */
export function getSunProgress({daylightWindow, dayLengthMs}: SunMoon, now: number): number | null {
  if (!daylightWindow) {
    return null;
  }
  // The modulo continues the previous date's progress where the sun is still up after midnight.
  const progress = ((now - daylightWindow.startMs + DAY_MS) % DAY_MS) / dayLengthMs;
  return progress <= 1 ? progress : null;
}

function getSunAltitudeDeg({lat, lon}: Coordinates, time: number): number {
  return getPosition(new Date(time), lat, lon).altitude;
}

export function isSunUp(coordinates: Coordinates, time: number): boolean {
  return getSunAltitudeDeg(coordinates, time) > SUNRISE_ALTITUDE_DEG;
}

/** Returns `twilight` while the sun is within 6° of the horizon, above or below. */
export function getDaylight(coordinates: Coordinates, time: number): Daylight {
  const altitudeDeg = getSunAltitudeDeg(coordinates, time);
  if (Math.abs(altitudeDeg) <= TWILIGHT_ALTITUDE_DEG) {
    return 'twilight';
  }
  return altitudeDeg > 0 ? 'day' : 'night';
}
