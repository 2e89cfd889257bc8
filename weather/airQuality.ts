import type {AirQuality, Pollutant} from 'types/airQuality';
import {HOUR_MS, toEpochMs} from 'utils/time';
import {locateOnScale, type Scale, type ScaleLocation} from 'weather/scale';
import {getHourWindow, getStartOfHour, isInWindow} from 'weather/timeWindow';

interface CategoryText {
  label: string;
  guidance: string;
}

export type ExposureCategory = CategoryText & ScaleLocation;

export interface AirQualityReading extends Omit<AirQuality, 'hourly'> {
  /** True when the values come from the hourly forecast, which has no `pm25` or `mainPollutant`. */
  isForecast: boolean;
}

/** A reading's `time` is the start of its hour, so it can be an hour old when it arrives. */
const MAX_READING_AGE_MS = 2 * HOUR_MS;
export const AIR_QUALITY_FORECAST_MS = 48 * HOUR_MS;

const AQI_SCALE: Scale<CategoryText> = [
  {min: 0, max: 50, label: 'Good', guidance: 'The air poses little or no risk. No need to change your plans.'},
  {
    min: 51,
    max: 100,
    label: 'Moderate',
    guidance: 'Fine for most people. If polluted air bothers you easily, go lighter on long or hard outdoor exercise.',
  },
  {
    min: 101,
    max: 150,
    label: 'Unhealthy for sensitive groups',
    guidance:
      'Children, older adults and anyone who is pregnant or has a heart or lung condition should keep outdoor activity short and light.',
  },
  {
    min: 151,
    max: 200,
    label: 'Unhealthy',
    guidance:
      'Everyone should cut back on hard outdoor activity. Children, older adults and anyone who is pregnant or has a heart or lung condition should move it indoors.',
  },
  {
    min: 201,
    max: 300,
    label: 'Very unhealthy',
    guidance:
      'Everyone should skip long or hard outdoor activity. Children, older adults and anyone who is pregnant or has a heart or lung condition should stay indoors.',
  },
  {
    min: 301,
    max: 500,
    label: 'Hazardous',
    guidance: 'The air is dangerous for everyone. Stay indoors, take it easy and run an air filter if you have one.',
  },
];

const UV_SCALE: Scale<CategoryText> = [
  {min: 0, max: 2, label: 'Low', guidance: 'Most people need no sun protection.'},
  {min: 3, max: 5, label: 'Moderate', guidance: 'Wear sunscreen and a hat if you will be out for a while.'},
  {min: 6, max: 7, label: 'High', guidance: 'Wear sunscreen, a hat and sunglasses, and find shade around midday.'},
  {
    min: 8,
    max: 10,
    label: 'Very high',
    guidance: 'Skin burns quickly. Cover up, wear sunscreen and keep to the shade.',
  },
  {min: 11, max: 15, label: 'Extreme', guidance: 'Skin can burn in minutes. Cover up and stay out of the midday sun.'},
];

export const POLLUTANT_NAMES: Record<Pollutant, string> = {
  pm2_5: 'Fine particles (PM2.5)',
  pm10: 'Coarse particles (PM10)',
  ozone: 'Ozone',
  nitrogen_dioxide: 'Nitrogen dioxide',
  sulphur_dioxide: 'Sulfur dioxide',
  carbon_monoxide: 'Carbon monoxide',
};

/** Returns one of the 6 EPA categories. */
export function getAqiCategory(usAqi: number): ExposureCategory {
  return locateOnScale(usAqi, AQI_SCALE);
}

/** Returns one of 5 categories, for `uvIndex` rounded to an integer. */
export function getUvCategory(uvIndex: number): ExposureCategory {
  return locateOnScale(uvIndex, UV_SCALE);
}

/** Returns the stored reading while it is recent, else the forecast for the hour of `now`, else null. */
export function getAirQualityReading({hourly, ...reading}: AirQuality, now: number): AirQualityReading | null {
  if (now - toEpochMs(reading.time) < MAX_READING_AGE_MS) {
    return {...reading, isForecast: false};
  }
  const currentHour = hourly.find(hour => isInWindow(now, getHourWindow(hour.time)));
  return currentHour ? {...currentHour, pm25: null, mainPollutant: null, isForecast: true} : null;
}

/** Returns the forecast for the 48 hours that begin with the hour of `now`. */
export function getAirQualityHours({hourly}: AirQuality, now: number): AirQuality['hourly'] {
  const startMs = getStartOfHour(now);
  return hourly.filter(hour => isInWindow(toEpochMs(hour.time), {startMs, endMs: startMs + AIR_QUALITY_FORECAST_MS}));
}
