import {createFakeDevice} from 'dev/device/fakeDevice';
import {findEndpoint} from 'dev/providers/routes';
import {runEarlierLaunch} from 'dev/scenarios/setUp';
import {refreshWeather} from 'network/queries/refresh';
import {createSavedLocation} from 'storage/locations';
import {updateSettings} from 'storage/settings';
import {readRecording} from 'tests/recordings/readRecording';
import {filterByPoint, filterByZoneCodes} from 'tests/recordings/recordedAlertQueries';
import {getResponseBody, listResponses} from 'tests/recordings/recordedResponses';
import {createStubClient} from 'tests/support/stubClient';

/**
 * The arguments of `createRecordedDevice`. `setPath` is the directory or bundle that has the responses, and `time` is
 * when they were recorded. `alertsPath` is a statewide or nationwide alert list. To test alerts elsewhere, add
 * `coordinates` and `zones` (`{forecastZone, county, fireZone}`), which replace those of the recorded point.
 */
export const RECORDED_PLACES = {
  leavenworth: {name: 'Leavenworth, WA', setPath: 'nws/leavenworth-wa-2026-10-25', time: '2026-10-25T14:55:00Z'},
  phoenix: {
    name: 'Phoenix, AZ',
    setPath: 'nws/bundles-2026-10-09/phoenix-az.json',
    time: '2026-10-09T02:39:04Z',
  },
  utqiagvik: {
    name: 'Utqiagvik, AK',
    setPath: 'nws/bundles-2026-10-09/utqiagvik-ak.json',
    time: '2026-10-09T02:39:05Z',
  },
  cedarRapids: {
    name: 'Cedar Rapids, IA',
    setPath: 'nws/cedar-rapids-ia-2024-05',
    alertsPath: 'nws/cedar-rapids-ia-2024-05/alerts-active-iowa.json',
    time: '2024-05-21T19:34:13Z',
  },
};

/** Returns undefined when the set has no such response. A file is read again to resolve its tokens against `time`. */
function readBody({setPath, time}, endpoint, namePart = '') {
  const response = listResponses(endpoint).find(({name}) => name.startsWith(setPath) && name.includes(namePart));
  return response?.name.endsWith('.json') ? readRecording(response.name, Date.parse(time)) : response?.body;
}

/** A bundle's own alert list is a `?point=` response already, and was trimmed of its zones. */
function createAlertHandlers({setPath, alertsPath, time, coordinates, zones}) {
  const bundleFeatures = setPath.endsWith('.json') ? readRecording(setPath).responses.alerts.body.features : [];
  const features = alertsPath ? readRecording(alertsPath, Date.parse(time)).features : bundleFeatures;
  return {
    pointAlerts: () => ({features: alertsPath ? filterByPoint(features, coordinates, zones) : features}),
    zoneAlerts: url => ({features: filterByZoneCodes(features, url.searchParams.get('zone').split(','))}),
    alertById: url => features.find(({properties}) => url.pathname.endsWith(`/${properties.id}`)),
  };
}

function readRecordedPosition({setPath}) {
  const {geometry, properties} = getResponseBody('point', setPath);
  const [lon, lat] = geometry.coordinates;
  const zoneUrls = [properties.forecastZone, properties.county, properties.fireWeatherZone];
  const [forecastZone, county, fireZone] = zoneUrls.map(url => url.split('/').at(-1));
  return {coordinates: {lat, lon}, zones: {forecastZone, county, fireZone}};
}

/** Token offsets were truncated toward zero, so a past hour resolves 1 s late. */
function serializeWithWholeHours(body) {
  return JSON.stringify(body).replaceAll(':00:01+00:00', ':00:00+00:00');
}

/** Returns a function for each endpoint, from the request URL to the response body. */
function createHandlers(place) {
  const {zones} = place;
  return {
    points: () => ({properties: {...readBody(place, 'point').properties, ...zones, fireWeatherZone: zones.fireZone}}),
    forecast: url => (url.searchParams.has('units') ? undefined : readBody(place, 'forecast')),
    hourly: () => readBody(place, 'hourly'),
    gridForecast: () => readBody(place, 'grid'),
    stations: () => readBody(place, 'stations'),
    observation: url => {
      const body = readBody(place, 'observation', url.pathname.split('/')[2]);
      return body?.features?.[0] ?? body;
    },
    discussion: () => readBody(place, 'discussion'),
    airQuality: () => readBody(place, 'airQuality'),
    ...createAlertHandlers(place),
  };
}

/**
 * Returns a fake device with one saved location, whose real HTTP client receives the recorded responses of
 * `recordedPlace`. A request without a recording receives a 404. The phone's time zone differs from every place's.
 */
export async function createRecordedDevice(recordedPlace) {
  const place = {...readRecordedPosition(recordedPlace), ...recordedPlace};
  const handlers = createHandlers(place);
  const {client} = createStubClient(href => {
    const url = new URL(href);
    const body = handlers[findEndpoint(url)]?.(url);
    return body ? {body: serializeWithWholeHours(body)} : {status: 404};
  });

  const device = {...createFakeDevice(() => 0), httpClient: client};
  device.clock.setTimeZone('America/New_York');
  device.clock.setTime(place.time);
  await runEarlierLaunch(device, runtime => {
    const location = createSavedLocation(place, device.clock.getTime());
    runtime.storage.locations.update(locations => [...locations, location]);
    updateSettings(runtime.storage.settings, {hasCompletedFirstRun: true, selectedLocationId: location.id});
    return refreshWeather(runtime, location.id, {sources: []});
  });
  return device;
}
