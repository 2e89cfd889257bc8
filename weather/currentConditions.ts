import type {ConditionCode} from 'types/condition';
import type {HourlyPoint} from 'types/forecast';
import type {Observation} from 'types/observation';
import {getFeelsLikeF} from 'weather/feelsLike';
import {getCurrentHour} from 'weather/hourly';
import {isObservationUsable} from 'weather/observation';
import {convertCToF, convertKmhToMph} from 'weather/units';

export interface CurrentConditions {
  tempF: number;
  feelsLikeF: number;
  /** Empty when neither source describes the sky. */
  text: string;
  condition: ConditionCode | null;
  /** True when no observation is usable and the values are the current hour's forecast. */
  isForecast: boolean;
}

/** An observation with its readings also in the units that the rules and formatters take. */
interface ConvertedObservation extends Observation {
  tempF: number | null;
  dewpointF: number | null;
  windMph: number | null;
  windGustMph: number | null;
}

export function convertObservation(observation: Observation): ConvertedObservation {
  const {tempC, dewpointC, windKmh, windGustKmh} = observation;
  return {
    ...observation,
    tempF: tempC === null ? null : convertCToF(tempC),
    dewpointF: dewpointC === null ? null : convertCToF(dewpointC),
    windMph: windKmh === null ? null : convertKmhToMph(windKmh),
    windGustMph: windGustKmh === null ? null : convertKmhToMph(windGustKmh),
  };
}

/** `hour` supplies what the station omits, so that a failed wind sensor does not hide the wind chill. */
function getObservedConditions(observation: Observation, hour: HourlyPoint | null): CurrentConditions | null {
  const {tempF, humidityPct, windMph, text, condition} = convertObservation(observation);
  if (tempF === null) {
    return null;
  }
  return {
    tempF,
    feelsLikeF: getFeelsLikeF({
      tempF,
      humidityPct: humidityPct ?? hour?.humidityPct ?? null,
      windMph: windMph ?? hour?.windMph ?? null,
    }),
    text: text === '' ? (hour?.shortText ?? '') : text,
    condition: condition ?? hour?.condition ?? null,
    isForecast: false,
  };
}

function getForecastConditions(hour: HourlyPoint): CurrentConditions {
  const {tempF, shortText, condition} = hour;
  return {tempF, feelsLikeF: getFeelsLikeF(hour), text: shortText, condition, isForecast: true};
}

/** Returns the observation while it is usable, else the forecast for the hour of `now`, else null. */
export function getCurrentConditions(
  observation: Observation | null | undefined,
  hourly: HourlyPoint[] | null | undefined,
  now: number,
): CurrentConditions | null {
  const hour = getCurrentHour(hourly ?? [], now);
  if (observation && isObservationUsable(observation, now)) {
    return getObservedConditions(observation, hour);
  }
  return hour && getForecastConditions(hour);
}

/** Puts `conditions` into the hour of `now`, so that the hour labelled "Now" agrees with the header. */
export function applyCurrentConditions(
  hours: HourlyPoint[],
  conditions: CurrentConditions | null,
  now: number,
): HourlyPoint[] {
  const currentHour = getCurrentHour(hours, now);
  return hours.map(hour =>
    conditions && hour === currentHour
      ? {...hour, tempF: conditions.tempF, condition: conditions.condition, shortText: conditions.text}
      : hour,
  );
}
