import type {FakeDevice} from 'dev/device/fakeDevice';
import {defineScenario, runEarlierLaunch} from 'dev/scenarios/setUp';
import {updateLocation} from 'storage/locations';
import {updateSettings} from 'storage/settings';

/** The id of North Ridge, a station near Tulsa. */
const REMOTE_STATION_ID = 'TSAR1';

function chooseTulsaStation(device: FakeDevice, stationId: string): Promise<void> {
  return runEarlierLaunch(device, ({storage}) => updateLocation(storage.locations, 'tulsa', {stationId}));
}

/** Makes the observation request of one station answer 404, as it does for a station that has stopped reporting. */
function removeObservations({httpClient}: FakeDevice, stationId: string): void {
  httpClient.interceptors.request.use(config => ({...config, url: config.url?.replace(`/${stationId}/`, '/NONE/')}));
}

function removeStations({httpClient}: FakeDevice): void {
  httpClient.interceptors.response.use(response =>
    response.config.url?.endsWith('/stations') ? {...response, data: {features: []}} : response,
  );
}

export const DETAIL_SCENARIOS = {
  'metric-units': defineScenario('°C, km/h and hPa', {weather: 'severeStorms'}, device =>
    runEarlierLaunch(device, ({storage}) =>
      updateSettings(storage.settings, {tempUnit: 'C', windUnit: 'kmh', pressureUnit: 'hPa'}),
    ),
  ),
  'last-night-hour': defineScenario('One hour of Overnight remains', {time: '2026-05-20T05:20:00-05:00'}),
  'dst-start': defineScenario('Tomorrow has 23 hours', {time: '2026-03-07T09:00:00-06:00'}),
  'dst-end': defineScenario('Tomorrow has 25 hours', {time: '2026-10-31T09:00:00-05:00'}),
  'details-loading': defineScenario('No hours, amounts, stations or discussion arrive', {}, ({providers}) => {
    for (const endpoint of ['hourly', 'gridForecast', 'stations', 'discussion'] as const) {
      providers.setLatency(Infinity, endpoint);
    }
  }),
  'no-discussion': defineScenario('The office has no discussion', {}, ({providers}) =>
    providers.setFault('discussion', '404'),
  ),
  'no-stations': defineScenario('No station is in range', {}, removeStations),
  'station-not-reporting': defineScenario('The chosen station has no report', {}, device => {
    removeObservations(device, REMOTE_STATION_ID);
    return chooseTulsaStation(device, REMOTE_STATION_ID);
  }),
  'station-unlisted': defineScenario('The chosen station has left the list', {}, device =>
    chooseTulsaStation(device, 'KRVS'),
  ),
};
