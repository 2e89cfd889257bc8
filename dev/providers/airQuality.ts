import {getPosition} from 'suncalc';

import {CITIES} from 'dev/providers/geography/cities';
import {findCounty} from 'dev/providers/geography/counties';
import {findNearest} from 'dev/providers/geography/geometry';
import {getOffice} from 'dev/providers/geography/offices';
import {createJsonResponse, type FakeRequest, type FakeResponse, getListParameter, HttpError} from 'dev/providers/http';
import {floorToStep, roundToStep} from 'dev/providers/math';
import {getModelHour, getModelHours, type ModelHour} from 'dev/providers/model/hourlyModel';
import {getWeatherModel, type Simulation} from 'dev/providers/simulation';
import {type Coordinates, coordinatesSchema} from 'types/location';
import {DAY_MS, SECOND_MS} from 'utils/time';

type VariableGetter = (hour: ModelHour, point: Coordinates) => number;

const DEFAULT_FORECAST_DAY_COUNT = 5;

/** The EPA scale for PM2.5 in µg/m³: each segment starts at `pm25` and `aqi`. */
const PM25_SEGMENTS = [
  {pm25: 55.4, aqi: 150, slope: 50 / 70},
  {pm25: 35.4, aqi: 100, slope: 50 / 20},
  {pm25: 9, aqi: 50, slope: 50 / 26.4},
];

function getPm25Aqi({pm25}: ModelHour): number {
  const segment = PM25_SEGMENTS.find(start => pm25 >= start.pm25) ?? {pm25: 0, aqi: 0, slope: 50 / 9};
  return Math.round(segment.aqi + (pm25 - segment.pm25) * segment.slope);
}

function getUvIndex({time, skyCoverPct}: ModelHour, {lat, lon}: Coordinates): number {
  const altitudeRad = (getPosition(new Date(time), lat, lon).altitude * Math.PI) / 180;
  const clearSkyIndex = 11 * Math.max(0, Math.sin(altitudeRad)) ** 2.4;
  return roundToStep(clearSkyIndex * (1 - 0.7 * (skyCoverPct / 100) ** 2), 0.05);
}

const SUB_INDICES: Record<string, VariableGetter> = {
  us_aqi_pm2_5: getPm25Aqi,
  us_aqi_pm10: ({pm25}) => Math.round(4 + pm25),
  us_aqi_ozone: ({tempF}) => Math.round(Math.max(14, (tempF - 30) * 0.9)),
  us_aqi_nitrogen_dioxide: ({isDaytime}) => (isDaytime ? 6 : 11),
  us_aqi_sulphur_dioxide: () => 1,
  us_aqi_carbon_monoxide: ({pm25}) => Math.round(1 + pm25 / 10),
};

const VARIABLES: Record<string, VariableGetter> = {
  ...SUB_INDICES,
  us_aqi: (hour, point) => Math.max(...Object.values(SUB_INDICES).map(getSubIndex => getSubIndex(hour, point))),
  pm2_5: ({pm25}) => roundToStep(pm25, 0.1),
  uv_index: getUvIndex,
};
const NON_AQI_UNITS: Record<string, string> = {pm2_5: 'μg/m³', uv_index: ''};

function mapVariables(names: string[], getEntry: (getValue: VariableGetter, name: string) => unknown): object {
  const entries = names.map((name): [string, unknown] => {
    const getValue = VARIABLES[name];
    if (!getValue) {
      throw new HttpError(400, `Unknown variable "${name}"`);
    }
    return [name, getEntry(getValue, name)];
  });
  return Object.fromEntries(entries);
}

function getUnits(names: string[]): object {
  return mapVariables(names, (_, name) => NON_AQI_UNITS[name] ?? 'USAQI');
}

function parseCoordinates(query: URLSearchParams): Coordinates {
  const [lat, lon] = ['latitude', 'longitude'].map(name => Number.parseFloat(query.get(name) ?? ''));
  const {data} = coordinatesSchema.safeParse({lat, lon});
  if (!data) {
    throw new HttpError(400, 'Parameter "latitude" or "longitude" is missing or out of range');
  }
  return data;
}

export function serveAirQuality({query, now}: FakeRequest, simulation: Simulation): FakeResponse {
  const point = parseCoordinates(query);
  const city = findCounty(point)?.referenceCity ?? findNearest(CITIES, point);
  const model = getWeatherModel(simulation, getOffice(city.officeId));
  const currentHour = getModelHour(model, now);
  const dayCount = Number(query.get('forecast_days') ?? DEFAULT_FORECAST_DAY_COUNT);
  const hours = getModelHours(model, floorToStep(now, DAY_MS), dayCount * 24);

  const timeFormat = query.get('timeformat') ?? 'iso8601';
  const formatTime = ({time}: ModelHour): number | string =>
    timeFormat === 'unixtime' ? time / SECOND_MS : new Date(time).toISOString().slice(0, 16);
  const currentNames = getListParameter(query, 'current');
  const hourlyNames = getListParameter(query, 'hourly');
  return createJsonResponse({
    latitude: point.lat,
    longitude: point.lon,
    utc_offset_seconds: 0,
    timezone: 'GMT',
    timezone_abbreviation: 'GMT',
    current_units: currentNames && {time: timeFormat, interval: 'seconds', ...getUnits(currentNames)},
    current: currentNames && {
      time: formatTime(currentHour),
      interval: 3600,
      ...mapVariables(currentNames, getValue => getValue(currentHour, point)),
    },
    hourly_units: hourlyNames && {time: timeFormat, ...getUnits(hourlyNames)},
    hourly: hourlyNames && {
      time: hours.map(formatTime),
      ...mapVariables(hourlyNames, getValue => hours.map(hour => getValue(hour, point))),
    },
  });
}
