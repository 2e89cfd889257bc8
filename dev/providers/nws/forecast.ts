import {parseGridpoint} from 'dev/providers/geography/offices';
import type {FakeRequest, FakeResponse} from 'dev/providers/http';
import {formatLocalTimestamp, formatUtcTimestamp} from 'dev/providers/localTime';
import {floorToStep, getCyclicItem} from 'dev/providers/math';
import {getModelHours, type ModelHour} from 'dev/providers/model/hourlyModel';
import {getHumidityPct, toCelsius} from 'dev/providers/model/units';
import {getPeriodCondition} from 'dev/providers/nws/conditions';
import {createNarrative, formatWindDirection, formatWindSpeed} from 'dev/providers/nws/narrative';
import {getPeriods, type Period} from 'dev/providers/nws/periods';
import {parseUnitSystem, type UnitSystem} from 'dev/providers/nws/unitSystems';
import {createGeoJsonResponse, createQuantity, getIconUrl} from 'dev/providers/nws/wireFormat';
import {getWeatherModel, type Simulation} from 'dev/providers/simulation';
import {HOUR_MS} from 'utils/time';

const HOURLY_PERIOD_COUNT = 156;

interface PeriodFormat {
  timeZone: string;
  units: UnitSystem;
  iconSize: 'small' | 'medium';
}

function serializePeriod(period: Period, index: number, {timeZone, units, iconSize}: PeriodFormat): object {
  const {name, isDaytime, tempF, precipPct, hours} = period;
  const {text, iconPath} = getPeriodCondition(hours);
  return {
    number: index + 1,
    name,
    startTime: formatLocalTimestamp(getCyclicItem(hours, 0).time, timeZone),
    endTime: formatLocalTimestamp(getCyclicItem(hours, -1).time + HOUR_MS, timeZone),
    isDaytime,
    temperature: units.convertTemp(tempF),
    temperatureUnit: units.temperatureUnit,
    temperatureTrend: null,
    probabilityOfPrecipitation: createQuantity('percent', precipPct),
    windSpeed: formatWindSpeed(hours, units),
    windDirection: formatWindDirection(hours),
    icon: getIconUrl(iconPath, isDaytime, iconSize),
    shortForecast: text,
  };
}

function serializeHour(hour: ModelHour, index: number, format: PeriodFormat): object {
  const {isDaytime, tempF, dewpointF, precipPct} = hour;
  return {
    ...serializePeriod({name: '', isDaytime, tempF, precipPct, hours: [hour]}, index, format),
    dewpoint: createQuantity('degC', toCelsius(dewpointF)),
    relativeHumidity: createQuantity('percent', Math.round(getHumidityPct(tempF, dewpointF))),
    detailedForecast: '',
  };
}

function createForecastResponse(periods: object[], units: UnitSystem, now: number): FakeResponse {
  const properties = {
    units: units.name,
    generatedAt: formatUtcTimestamp(now),
    updateTime: formatUtcTimestamp(floorToStep(now, HOUR_MS)),
    periods,
  };
  return createGeoJsonResponse({type: 'Feature', geometry: null, properties});
}

export function serveForecast({pathParams, query, now}: FakeRequest, simulation: Simulation): FakeResponse {
  const model = getWeatherModel(simulation, parseGridpoint(pathParams).office);
  const units = parseUnitSystem(query);
  const periods = getPeriods(model, now).map((period, index) => ({
    ...serializePeriod(period, index, {timeZone: model.timeZone, units, iconSize: 'medium'}),
    detailedForecast: createNarrative(period, units),
  }));
  return createForecastResponse(periods, units, now);
}

export function serveHourlyForecast({pathParams, query, now}: FakeRequest, simulation: Simulation): FakeResponse {
  const model = getWeatherModel(simulation, parseGridpoint(pathParams).office);
  const units = parseUnitSystem(query);
  const periods = getModelHours(model, now, HOURLY_PERIOD_COUNT).map((hour, index) =>
    serializeHour(hour, index, {timeZone: model.timeZone, units, iconSize: 'small'}),
  );
  return createForecastResponse(periods, units, now);
}
