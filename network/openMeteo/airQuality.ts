import type {AxiosInstance} from 'axios';
import {z} from 'zod';

import {type AirQuality, type Pollutant, pollutantSchema} from 'types/airQuality';
import type {Coordinates} from 'types/location';
import {roundCoordinates} from 'utils/coordinates';
import {SECOND_MS} from 'utils/time';
import {AIR_QUALITY_FORECAST_MS} from 'weather/airQuality';

const AIR_QUALITY_URL = 'https://air-quality-api.open-meteo.com/v1/air-quality';
/** The provider logs coordinates. One decimal is still finer than its model grid. */
const COORDINATE_DECIMAL_COUNT = 1;

const SUB_INDEX_VARIABLES = pollutantSchema.options.map(pollutant => `us_aqi_${pollutant}`);
const FIXED_PARAMS = {
  current: ['us_aqi', 'pm2_5', 'uv_index', ...SUB_INDEX_VARIABLES].join(','),
  hourly: 'us_aqi,uv_index',
  // The series starts at 00:00 UTC, so three days always contain the next 48 h.
  forecast_days: 3,
  // The default format has no UTC offset, and JavaScript would parse it in the phone's time zone.
  timeformat: 'unixtime',
};

const epochMsSchema = z.uint32().transform(epochSeconds => epochSeconds * SECOND_MS);
const aqiSchema = z.int().nonnegative();
const optionalValueSchema = z.number().nonnegative().nullable().catch(null);

const responseSchema = z.object({
  current: z.object({
    time: epochMsSchema,
    us_aqi: aqiSchema,
    pm2_5: optionalValueSchema,
    uv_index: optionalValueSchema,
    us_aqi_pm2_5: optionalValueSchema,
    us_aqi_pm10: optionalValueSchema,
    us_aqi_ozone: optionalValueSchema,
    us_aqi_nitrogen_dioxide: optionalValueSchema,
    us_aqi_sulphur_dioxide: optionalValueSchema,
    us_aqi_carbon_monoxide: optionalValueSchema,
  }),
  /** Parallel arrays. */
  hourly: z.object({
    time: z.array(epochMsSchema),
    us_aqi: z.array(aqiSchema.nullable().catch(null)),
    uv_index: z.array(optionalValueSchema).catch([]),
  }),
});
type AirQualityResponse = z.infer<typeof responseSchema>;

function getMainPollutant({current}: AirQualityResponse): Pollutant | null {
  const getSubIndex = (pollutant: Pollutant): number => current[`us_aqi_${pollutant}`] ?? 0;
  const pollutants = pollutantSchema.options.filter(pollutant => getSubIndex(pollutant) > 0);
  return pollutants.sort((first, second) => getSubIndex(second) - getSubIndex(first))[0] ?? null;
}

function getForecastHours({current, hourly}: AirQualityResponse): AirQuality['hourly'] {
  return hourly.time.flatMap((time, index) => {
    const usAqi = hourly.us_aqi[index] ?? null;
    if (usAqi === null || time < current.time || time >= current.time + AIR_QUALITY_FORECAST_MS) {
      return [];
    }
    return [{time: new Date(time).toISOString(), usAqi, uvIndex: hourly.uv_index[index] ?? null}];
  });
}

/** Returns the modeled air quality for the current hour and the next 48 h. Throws when the current AQI is null. */
export async function fetchAirQuality(
  client: AxiosInstance,
  coordinates: Coordinates,
  signal?: AbortSignal,
): Promise<AirQuality> {
  const {lat, lon} = roundCoordinates(coordinates, COORDINATE_DECIMAL_COUNT);
  const params = {latitude: lat, longitude: lon, ...FIXED_PARAMS};
  const {data} = await client.get<unknown>(AIR_QUALITY_URL, {params, signal});
  const response = responseSchema.parse(data);
  return {
    time: new Date(response.current.time).toISOString(),
    usAqi: response.current.us_aqi,
    pm25: response.current.pm2_5,
    uvIndex: response.current.uv_index,
    mainPollutant: getMainPollutant(response),
    hourly: getForecastHours(response),
  };
}
