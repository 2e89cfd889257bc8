import {toWallClockMs} from 'dev/providers/localTime';
import {findMaxBy, floorToStep, getCyclicItem, getModulo, interpolateValue, roundToStep} from 'dev/providers/math';
import type {Phenomenon} from 'dev/providers/model/phenomena';
import type {DayRow, WeatherEvent, WeatherProfile} from 'dev/providers/model/weatherProfile';
import {DAY_MS, HOUR_MS} from 'utils/time';

/** Everything that the weather of an hour depends on, apart from that hour's time. */
export interface WeatherModel {
  profile: WeatherProfile;
  startTime: number;
  timeZone: string;
}

export interface ModelHour {
  time: number;
  localHour: number;
  /** From 06:00 to 18:00, as in NWS forecasts. */
  isDaytime: boolean;
  tempF: number;
  dewpointF: number;
  skyCoverPct: number;
  windMph: number;
  gustMph: number;
  windDirectionDeg: number;
  pm25: number;
  phenomenon: Phenomenon | null;
  precipPct: number;
  liquidIn: number;
  snowIn: number;
  iceIn: number;
}

interface EventState {
  phenomenon: Phenomenon | null;
  chancePct: number;
  liquidIn: number;
  coolingF: number;
}

const NO_EVENT: EventState = {phenomenon: null, chancePct: 0, liquidIn: 0, coolingF: 0};
export const DAY_START_HOUR = 6;
export const NIGHT_START_HOUR = 18;
const PEAK_WIND_HOUR = 14;
const LOW_HOUR = 5;
const HIGH_HOUR = 15;
const INITIAL_BLEND_HOURS = 6;
const COOLING_RECOVERY_HOURS = 5;
/** A forecast does not mention precipitation below this probability. */
const MIN_MENTIONED_CHANCE_PCT = 15;
const GUST_FACTOR = 1.7;
const SNOW_TO_LIQUID_RATIO = 12;
const ICE_TO_LIQUID_RATIO = 0.7;

// A "profile hour" counts wall-clock hours from the midnight that begins the profile's first day.

function getDiurnalTempF(days: DayRow[], profileHour: number): number {
  const dayIndex = Math.floor((profileHour - LOW_HOUR) / 24);
  const hour = profileHour - dayIndex * 24;
  const [, previousLowF] = getCyclicItem(days, dayIndex - 1);
  const [highF, lowF] = getCyclicItem(days, dayIndex);
  return hour <= HIGH_HOUR
    ? interpolateValue(previousLowF, highF, (hour - LOW_HOUR) / (HIGH_HOUR - LOW_HOUR))
    : interpolateValue(highF, lowF, (hour - HIGH_HOUR) / (24 + LOW_HOUR - HIGH_HOUR));
}

function interpolateNoonValues(days: DayRow[], profileHour: number): DayRow {
  const position = (profileHour - 12) / 24;
  const nextRow = getCyclicItem(days, Math.floor(position) + 1);
  return getCyclicItem(days, Math.floor(position)).map((value, columnIndex) =>
    interpolateValue(value, getCyclicItem(nextRow, columnIndex), getModulo(position, 1)),
  ) as DayRow;
}

/** The probability peaks in the middle of the event, and is a quarter of the peak in the hour before and after it. */
function getEventState(
  {phenomenon, hours, peakChancePct, amountIn = 0}: WeatherEvent,
  elapsedHours: number,
): EventState {
  const durationHours = hours[1] - hours[0];
  const getArc = (lengthHours: number): number =>
    elapsedHours < 0 || elapsedHours >= lengthHours ? 0 : Math.sin((Math.PI * (elapsedHours + 0.5)) / lengthHours);
  const isActive = elapsedHours >= 0 && elapsedHours < durationHours;
  const adjacentShare = elapsedHours === -1 || elapsedHours === durationHours ? 0.25 : 0;
  return {
    phenomenon,
    chancePct: roundToStep(peakChancePct * (isActive ? 0.7 + 0.3 * getArc(durationHours) : adjacentShare), 5),
    liquidIn: isActive ? amountIn / durationHours : 0,
    coolingF: (((phenomenon.coolingF ?? 0) * peakChancePct) / 100) * getArc(durationHours + COOLING_RECOVERY_HOURS),
  };
}

function findDominantEvent({days, events}: WeatherProfile, profileHour: number, startHour: number): EventState {
  const states = events.map(event => {
    const eventStartHour = (event.dayIndex === undefined ? startHour : event.dayIndex * 24) + event.hours[0];
    // The range begins at -1, the hour before the event.
    return getEventState(event, getModulo(profileHour - eventStartHour + 1, days.length * 24) - 1);
  });
  return findMaxBy([NO_EVENT, ...states], ({chancePct, coolingF}) => chancePct + coolingF);
}

/** Returns the weather of the hour that contains `time`. */
export function getModelHour({profile, startTime, timeZone}: WeatherModel, time: number): ModelHour {
  const startWallClockMs = toWallClockMs(startTime, timeZone);
  const firstMidnightMs = floorToStep(startWallClockMs, DAY_MS);
  const startHour = Math.floor((startWallClockMs - firstMidnightMs) / HOUR_MS);
  const profileHour = Math.floor((toWallClockMs(time, timeZone) - firstMidnightMs) / HOUR_MS);
  const localHour = getModulo(profileHour, 24);

  const [, , dewpointF, skyCoverPct, noonWindMph, windDirectionDeg, pm25] = interpolateNoonValues(
    profile.days,
    profileHour,
  );
  const {phenomenon, chancePct, liquidIn, coolingF} = findDominantEvent(profile, profileHour, startHour);
  const blendFraction = Math.min(Math.abs(profileHour - startHour) / INITIAL_BLEND_HOURS, 1);
  const blendInitialValue = (initialValue: number | undefined, value: number): number =>
    interpolateValue(initialValue ?? value, value, blendFraction);
  const tempF = Math.round(
    blendInitialValue(profile.initialValues?.tempF, getDiurnalTempF(profile.days, profileHour) - coolingF),
  );
  const diurnalWindFactor = 0.8 + 0.2 * Math.cos((Math.PI * (localHour - PEAK_WIND_HOUR)) / 12);
  const windMph = blendInitialValue(profile.initialValues?.windMph, noonWindMph * diurnalWindFactor);
  const saturation = phenomenon?.isDry ? 0 : chancePct / 100;
  // Rises from 0% at a sky cover of 25% to 10% under an overcast sky.
  const backgroundPrecipPct = Math.max(0, Math.round((skyCoverPct - 25) / 7.5));

  return {
    time: floorToStep(time, HOUR_MS),
    localHour,
    isDaytime: localHour >= DAY_START_HOUR && localHour < NIGHT_START_HOUR,
    tempF,
    dewpointF: Math.min(tempF - (saturation < 0.9 ? 2 : 0), Math.round(dewpointF + 3 * saturation)),
    skyCoverPct: Math.round(interpolateValue(skyCoverPct, 100, saturation)),
    windMph: Math.round(windMph),
    gustMph: Math.round(windMph * GUST_FACTOR),
    windDirectionDeg: roundToStep(windDirectionDeg, 10),
    pm25,
    phenomenon: chancePct >= MIN_MENTIONED_CHANCE_PCT ? phenomenon : null,
    precipPct: Math.max(phenomenon?.precipitation ? chancePct : 0, backgroundPrecipPct),
    liquidIn,
    snowIn: phenomenon?.precipitation === 'snow' ? liquidIn * SNOW_TO_LIQUID_RATIO : 0,
    iceIn: phenomenon?.precipitation === 'ice' ? liquidIn * ICE_TO_LIQUID_RATIO : 0,
  };
}

/** Returns `hourCount` consecutive hours, from the one that contains `time`. */
export function getModelHours(model: WeatherModel, time: number, hourCount: number): ModelHour[] {
  return Array.from({length: hourCount}, (_, index) => getModelHour(model, time + index * HOUR_MS));
}
