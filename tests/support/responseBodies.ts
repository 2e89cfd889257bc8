/** Factories for provider response bodies. Each returns a small, valid value with `overrides` applied. */
import {DENVER_GRID} from 'tests/support/models';

export function createQuantity(value, unit, overrides = {}) {
  return {unitCode: `wmoUnit:${unit}`, value, ...overrides};
}

export function createPointBody(overrides = {}) {
  return {
    properties: {
      type: 'land',
      cwa: 'BOU',
      ...DENVER_GRID,
      forecastZone: 'https://api.weather.gov/zones/forecast/COZ040',
      county: 'https://api.weather.gov/zones/county/COC031',
      fireWeatherZone: 'https://api.weather.gov/zones/fire/COZ240',
      timeZone: 'America/Denver',
      relativeLocation: {properties: {city: 'Denver', state: 'CO'}},
      ...overrides,
    },
  };
}

/** A 12-hour or hourly forecast with one period for each element of `periodOverrides`. */
export function createForecastBody(...periodOverrides) {
  const periods = periodOverrides.map((overrides, index) => ({
    number: index + 1,
    name: 'Today',
    startTime: '2026-05-19T06:00:00-06:00',
    endTime: '2026-05-19T18:00:00-06:00',
    isDaytime: true,
    temperature: 78,
    temperatureUnit: 'F',
    probabilityOfPrecipitation: createQuantity(10, 'percent'),
    relativeHumidity: createQuantity(40, 'percent'),
    windSpeed: '5 mph',
    windDirection: 'S',
    icon: 'https://api.weather.gov/icons/land/day/few?size=medium',
    shortForecast: 'Sunny',
    detailedForecast: 'Sunny, with a high near 78.',
    ...overrides,
  }));
  return {properties: {periods}};
}

/** `values` maps each `validTime` to its value. */
export function createGridLayer(unit, values) {
  return {uom: `wmoUnit:${unit}`, values: Object.entries(values).map(([validTime, value]) => ({validTime, value}))};
}

export function createGridBody(overrides = {}) {
  const validTime = '2026-05-19T12:00:00+00:00/PT6H';
  return {
    properties: {
      quantitativePrecipitation: createGridLayer('mm', {[validTime]: 2.54}),
      snowfallAmount: createGridLayer('mm', {[validTime]: 25.4}),
      iceAccumulation: createGridLayer('mm', {[validTime]: 0}),
      windGust: createGridLayer('km_h-1', {[validTime]: 37.04}),
      ...overrides,
    },
  };
}

export function createStationFeature(id, {lat, lon}, name = `${id} Airport`) {
  return {geometry: {type: 'Point', coordinates: [lon, lat]}, properties: {stationIdentifier: id, name}};
}

export function createObservationBody(overrides = {}) {
  return {
    properties: {
      timestamp: '2026-05-19T19:30:00+00:00',
      textDescription: 'Clear',
      icon: 'https://api.weather.gov/icons/land/day/skc?size=medium',
      temperature: createQuantity(20, 'degC'),
      dewpoint: createQuantity(5, 'degC'),
      relativeHumidity: createQuantity(37, 'percent'),
      windSpeed: createQuantity(10, 'km_h-1'),
      windGust: createQuantity(30, 'km_h-1'),
      windDirection: createQuantity(180, 'degree_(angle)'),
      barometricPressure: createQuantity(101_320, 'Pa'),
      seaLevelPressure: createQuantity(101_100, 'Pa'),
      visibility: createQuantity(16_090, 'm'),
      ...overrides,
    },
  };
}

export function createDiscussionBody(overrides = {}) {
  return {issuanceTime: '2026-05-19T17:00:00+00:00', productText: '\n.SYNOPSIS...\nDry and mild.\n', ...overrides};
}

/** 2026-05-19T19:00:00Z. */
export const AIR_QUALITY_EPOCH_SECONDS = 1_779_217_200;

export function createAirQualityBody({current = {}, hourly = {}} = {}) {
  const time = AIR_QUALITY_EPOCH_SECONDS;
  return {
    current: {time, us_aqi: 42, pm2_5: 6.1, uv_index: 7.5, us_aqi_pm2_5: 30, us_aqi_ozone: 42, ...current},
    hourly: {time: [time, time + 3600], us_aqi: [42, 45], uv_index: [7.5, 6], ...hourly},
  };
}
