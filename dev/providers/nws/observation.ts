import {getOffice} from 'dev/providers/geography/offices';
import {type FakeRequest, type FakeResponse, HttpError} from 'dev/providers/http';
import {formatUtcTimestamp} from 'dev/providers/localTime';
import {floorToStep} from 'dev/providers/math';
import {getModelHour, type ModelHour} from 'dev/providers/model/hourlyModel';
import {getDewpointC, getHumidityPct, KM_PER_MILE, PA_PER_INHG, toCelsius} from 'dev/providers/model/units';
import {getSkyCategory} from 'dev/providers/nws/conditions';
import {MIN_REPORTED_GUST_MPH} from 'dev/providers/nws/narrative';
import {getStationUrl, STATIONS} from 'dev/providers/nws/stations';
import {createGeoJsonResponse, createPointFeature, createQuantity, getIconUrl} from 'dev/providers/nws/wireFormat';
import {getWeatherModel, type ObservationOverrides, type Simulation} from 'dev/providers/simulation';
import {MINUTE_MS} from 'utils/time';

const REPORT_INTERVAL_MS = 5 * MINUTE_MS;
const REPORT_DELAY_MS = 10 * MINUTE_MS;
/** Precipitation with a lower probability misses the station. */
const MIN_OBSERVED_PRECIP_PCT = 55;
const MAX_VISIBILITY_MI = 10;

function createReading(unit: string, value: number | null): object {
  return {...createQuantity(unit, value), qualityControl: value === null ? 'Z' : 'V'};
}

function createSkyReadings(hour: ModelHour, {text}: ObservationOverrides): object {
  const isObserved = !hour.phenomenon?.precipitation || hour.precipPct >= MIN_OBSERVED_PRECIP_PCT;
  const phenomenon = isObserved ? hour.phenomenon : null;
  const sky = getSkyCategory(hour.skyCoverPct);
  const visibility = createReading('m', (phenomenon?.visibilityMi ?? MAX_VISIBILITY_MI) * KM_PER_MILE * 1000);
  if (text !== undefined) {
    return {textDescription: text ?? '', icon: null, visibility};
  }
  return {
    // A station reports "Clear" by day too, never "Sunny".
    textDescription: phenomenon?.observationText ?? sky.nightText,
    icon: getIconUrl((phenomenon ?? sky).iconCode, hour.isDaytime, 'medium'),
    visibility,
  };
}

function createTemperatureReadings(hour: ModelHour, overrides: ObservationOverrides): object {
  const {tempF = hour.tempF, humidityPct = getHumidityPct(hour.tempF, hour.dewpointF)} = overrides;
  return {
    temperature: createReading('degC', tempF === null ? null : toCelsius(tempF)),
    dewpoint: createReading('degC', tempF === null || humidityPct === null ? null : getDewpointC(tempF, humidityPct)),
    relativeHumidity: createReading('percent', humidityPct),
  };
}

function createWindReadings(hour: ModelHour, overrides: ObservationOverrides): object {
  const {windMph = hour.windMph} = overrides;
  const hasGust = overrides.windMph === undefined && hour.gustMph >= MIN_REPORTED_GUST_MPH;
  const directionDeg = windMph === 0 ? 0 : hour.windDirectionDeg;
  return {
    windDirection: createReading('degree_(angle)', windMph === null ? null : directionDeg),
    windSpeed: createReading('km_h-1', windMph === null ? null : windMph * KM_PER_MILE),
    windGust: createReading('km_h-1', hasGust ? hour.gustMph * KM_PER_MILE : null),
  };
}

function getObservationTime(now: number, {ageMinutes}: ObservationOverrides): number {
  return ageMinutes === undefined
    ? floorToStep(now - REPORT_DELAY_MS, REPORT_INTERVAL_MS)
    : now - ageMinutes * MINUTE_MS;
}

export function serveObservation({pathParams: [stationId], now}: FakeRequest, simulation: Simulation): FakeResponse {
  const station = STATIONS.find(({id}) => id === stationId);
  if (!station) {
    throw new HttpError(404, `No station has the id ${String(stationId)}`);
  }
  const overrides = simulation.observationOverrides;
  const model = getWeatherModel(simulation, getOffice(station.officeId));
  const hour = getModelHour(model, now);
  return createGeoJsonResponse(
    createPointFeature(station, {
      station: getStationUrl(station),
      stationId: station.id,
      stationName: station.name,
      timestamp: formatUtcTimestamp(getObservationTime(now, overrides)),
      rawMessage: '',
      ...createSkyReadings(hour, overrides),
      ...createTemperatureReadings(hour, overrides),
      ...createWindReadings(hour, overrides),
      barometricPressure: createReading('Pa', Math.round(model.profile.pressureInHg * PA_PER_INHG)),
      seaLevelPressure: createReading('Pa', null),
    }),
  );
}
