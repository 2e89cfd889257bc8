import {parseGridpoint} from 'dev/providers/geography/offices';
import type {FakeRequest, FakeResponse} from 'dev/providers/http';
import {formatUtcTimestamp} from 'dev/providers/localTime';
import {floorToStep, getCyclicItem, getSum, groupConsecutive, roundToStep} from 'dev/providers/math';
import {getModelHours, type ModelHour} from 'dev/providers/model/hourlyModel';
import {KM_PER_MILE, MM_PER_INCH, toCelsius} from 'dev/providers/model/units';
import {createGeoJsonResponse} from 'dev/providers/nws/wireFormat';
import {getWeatherModel, type Simulation} from 'dev/providers/simulation';
import {HOUR_MS} from 'utils/time';

type ValueGetter = (hour: ModelHour) => number;

const PAST_HOUR_COUNT = 7;
const FUTURE_HOUR_COUNT = 7 * 24 + 1;
const AMOUNT_INTERVAL_MS = 6 * HOUR_MS;

/** `2026-05-19T12:00:00+00:00/P1DT6H`. */
function formatValidTime(hours: ModelHour[]): string {
  const dayCount = Math.floor(hours.length / 24);
  const hourCount = hours.length % 24;
  const duration = `P${dayCount > 0 ? `${dayCount}D` : ''}${hourCount > 0 ? `T${hourCount}H` : ''}`;
  return `${formatUtcTimestamp(getCyclicItem(hours, 0).time)}/${duration}`;
}

/** Consecutive hours with the same value form one interval. */
function createValueLayer(hours: ModelHour[], unit: string, getValue: ValueGetter): object {
  const values = groupConsecutive(hours, getValue).map(interval => ({
    validTime: formatValidTime(interval),
    value: roundToStep(getValue(getCyclicItem(interval, 0)), 0.001),
  }));
  return {uom: `wmoUnit:${unit}`, values};
}

/** Totals over intervals that end at 00, 06, 12 and 18 UTC, so the first and the last can be shorter. */
function createAmountLayer(hours: ModelHour[], getAmountIn: ValueGetter): object {
  const values = groupConsecutive(hours, ({time}) => floorToStep(time, AMOUNT_INTERVAL_MS)).map(interval => ({
    validTime: formatValidTime(interval),
    value: roundToStep(getSum(interval.map(getAmountIn)) * MM_PER_INCH, 0.001),
  }));
  return {uom: 'wmoUnit:mm', values};
}

export function serveGridForecast({pathParams, now}: FakeRequest, simulation: Simulation): FakeResponse {
  const model = getWeatherModel(simulation, parseGridpoint(pathParams).office);
  const hours = getModelHours(model, now - PAST_HOUR_COUNT * HOUR_MS, PAST_HOUR_COUNT + FUTURE_HOUR_COUNT);
  const hasIce = hours.some(hour => hour.iceIn > 0);
  const properties = {
    updateTime: formatUtcTimestamp(floorToStep(now, HOUR_MS)),
    validTimes: formatValidTime(hours),
    temperature: createValueLayer(hours, 'degC', hour => toCelsius(hour.tempF)),
    dewpoint: createValueLayer(hours, 'degC', hour => toCelsius(hour.dewpointF)),
    skyCover: createValueLayer(hours, 'percent', hour => hour.skyCoverPct),
    windSpeed: createValueLayer(hours, 'km_h-1', hour => hour.windMph * KM_PER_MILE),
    windGust: createValueLayer(hours, 'km_h-1', hour => hour.gustMph * KM_PER_MILE),
    probabilityOfPrecipitation: createValueLayer(hours, 'percent', hour => hour.precipPct),
    quantitativePrecipitation: createAmountLayer(hours, hour => hour.liquidIn),
    snowfallAmount: createAmountLayer(hours, hour => hour.snowIn),
    // NWS sends a layer that the office does not produce with no unit and no values.
    iceAccumulation: hasIce ? createAmountLayer(hours, hour => hour.iceIn) : {values: []},
  };
  return createGeoJsonResponse({type: 'Feature', geometry: null, properties});
}
