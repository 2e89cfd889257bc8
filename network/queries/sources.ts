import {fetchPointAlerts, fetchZoneAlerts} from 'network/nws/alerts';
import {fetchDiscussion} from 'network/nws/discussion';
import {fetchForecast} from 'network/nws/forecast';
import {fetchGridForecast} from 'network/nws/gridForecast';
import {fetchHourlyForecast} from 'network/nws/hourlyForecast';
import {fetchUsableObservation} from 'network/nws/observation';
import {fetchStations} from 'network/nws/stations';
import {fetchAirQuality} from 'network/openMeteo/airQuality';
import type {DeviceServices} from 'services/deviceServices';
import type {Coordinates, GridCell, SavedLocation} from 'types/location';
import type {Observation, Station} from 'types/observation';
import type {SourceData, SourceName} from 'types/snapshot';
import {DAY_MS, MINUTE_MS, SECOND_MS} from 'utils/time';
import {isObservationUsable} from 'weather/observation';

export const WEATHER_MAX_AGE_MS = 10 * MINUTE_MS;
/** The service caches alert responses for this long. */
const ALERTS_MAX_AGE_MS = 30 * SECOND_MS;

export interface SourceContext extends Pick<DeviceServices, 'httpClient' | 'clock'> {
  signal: AbortSignal;
  requestGridCell: <Result>(request: (grid: GridCell) => Promise<Result>) => Promise<Result>;
  readStoredSource: <Name extends SourceName>(name: Name) => SourceData<Name> | undefined;
  /** Returns another source of the same location, from the cache when it is fresh. */
  loadSource: <Name extends SourceName>(name: Name) => Promise<SourceData<Name>>;
}

interface SourceRequest<Data> {
  /** Everything that the request depends on. It is part of the query key. */
  input: unknown;
  send: (context: SourceContext) => Promise<Data>;
}

interface Source<Data> {
  maxAgeMs: number;
  /** Returns null while `location` lacks the input of the request. */
  createRequest: (location: SavedLocation) => SourceRequest<Data> | null;
}

function defineSource<Input, Data>(
  getInput: (location: SavedLocation) => Input | null,
  send: (context: SourceContext, input: Input) => Promise<Data>,
  maxAgeMs = WEATHER_MAX_AGE_MS,
): Source<Data> {
  return {
    maxAgeMs,
    createRequest: location => {
      const input = getInput(location);
      return input === null ? null : {input, send: context => send(context, input)};
    },
  };
}

function getCoordinates(location: SavedLocation): Coordinates | null {
  return location.coordinates;
}

function moveStationFirst(stations: Station[], stationId: string | null): Station[] {
  return [...stations.filter(({id}) => id === stationId), ...stations.filter(({id}) => id !== stationId)];
}

/** Stations can report null values for a cycle. The previous observation then stands for as long as it is usable. */
async function loadObservation(context: SourceContext, stationId: string | null): Promise<Observation | null> {
  const {httpClient, clock, signal, loadSource, readStoredSource} = context;
  const stations = moveStationFirst(await loadSource('stations'), stationId);
  const observation =
    (await fetchUsableObservation(httpClient, stations, clock.getTime(), signal)) ?? readStoredSource('observation');
  return observation && isObservationUsable(observation, clock.getTime()) ? observation : null;
}

export const SOURCES: {[Name in SourceName]: Source<SourceData<Name>>} = {
  pointAlerts: defineSource(
    getCoordinates,
    ({httpClient, signal}, coordinates) => fetchPointAlerts(httpClient, coordinates, signal),
    ALERTS_MAX_AGE_MS,
  ),
  zoneAlerts: defineSource(
    location => location.area?.zones ?? null,
    ({httpClient, signal}, zones) => fetchZoneAlerts(httpClient, [zones], signal),
    ALERTS_MAX_AGE_MS,
  ),
  forecast: defineSource(getCoordinates, ({httpClient, signal, requestGridCell}) =>
    requestGridCell(grid => fetchForecast(httpClient, grid, 'us', signal)),
  ),
  metricForecast: defineSource(getCoordinates, ({httpClient, signal, requestGridCell}) =>
    requestGridCell(grid => fetchForecast(httpClient, grid, 'si', signal)),
  ),
  hourly: defineSource(getCoordinates, ({httpClient, signal, requestGridCell}) =>
    requestGridCell(grid => fetchHourlyForecast(httpClient, grid, signal)),
  ),
  stations: defineSource(
    getCoordinates,
    ({httpClient, signal, requestGridCell}, coordinates) =>
      requestGridCell(grid => fetchStations(httpClient, grid, coordinates, signal)),
    DAY_MS,
  ),
  observation: defineSource(
    ({coordinates, stationId}) => coordinates && {coordinates, stationId},
    (context, {stationId}) => loadObservation(context, stationId),
  ),
  airQuality: defineSource(getCoordinates, ({httpClient, signal}, coordinates) =>
    fetchAirQuality(httpClient, coordinates, signal),
  ),
  gridForecast: defineSource(getCoordinates, async ({httpClient, signal, requestGridCell, loadSource}) => {
    // This is the largest response. It waits so that it takes neither bandwidth nor parse time from the forecast.
    await Promise.allSettled([loadSource('forecast')]);
    return requestGridCell(grid => fetchGridForecast(httpClient, grid, signal));
  }),
  discussion: defineSource(
    location => location.area?.officeId ?? null,
    ({httpClient, signal}, officeId) => fetchDiscussion(httpClient, officeId, signal),
  ),
};
