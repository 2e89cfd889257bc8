import {screen} from '@testing-library/react-native';

import {createHttpClient} from 'network/httpClient';
import {runBackgroundTask} from 'notifications/backgroundTask';
import {createRelayGateway} from 'services/relayGateway';
import {RETRY_DURATION_MS} from 'tests/support/faults';
import {monitorLocation, submitQuery} from 'tests/support/locationActions';
import {advanceTimers, changeDevice, closeApp, createDevice, renderApp} from 'tests/support/renderApp';
import {openTab, pressControl, pullToRefresh} from 'tests/support/userActions';
import {logger} from 'utils/logger';

const POSITION = {lat: 36.137_319, lon: -95.973_718};
/** Either coordinate, rounded or truncated to 3 or more decimals. */
const COORDINATES_PATTERN = /36\.137|95\.97[34]/;

/** Each visit starts from Home after a restart. */
const FEATURE_VISITS = [
  () => pressControl(/^Wednesday, /),
  () => pressControl(/^Station: /),
  () => pressControl(/^Air quality, /),
  () => pressControl(/^Forecast discussion/),
  async () => {
    await pressControl('Settings');
    await pressControl('Celsius', 'radio');
  },
  async () => {
    await openTab('Alerts');
    await pressControl(/Severe Thunderstorm Warning/);
    await pressControl(/Share/);
  },
  async () => {
    await openTab('Radar');
    await advanceTimers(1000);
  },
  async () => {
    await openTab('Locations');
    await monitorLocation('Current location');
    await pressControl('Add location');
    await submitQuery('400 Broad St');
  },
  async () => {
    await openTab('Briefing');
    await pressControl('Add a briefing');
    await pressControl('Save');
  },
];

function connectRelay(device) {
  const relayRequests = [];
  const adapter = async config => {
    relayRequests.push({url: config.url, headers: config.headers, body: config.data});
    return {config, status: config.method === 'put' ? 204 : 200, headers: {}, data: ''};
  };
  const pushSource = {getToken: async () => 'ios:token', onToken: () => () => {}, onPush: () => () => {}};
  device.pushGateway = createRelayGateway({
    httpClient: createHttpClient({adapter}),
    relayUrl: 'https://relay.test',
    pushSource,
  });
  return relayRequests;
}

/** Uses every feature, then makes requests fail so that they are logged. Returns everything that left memory. */
async function visitEveryFeature() {
  const device = await createDevice('first-run');
  device.providers.setWeather('severeStorms');
  device.position.coordinates = POSITION;
  const relayRequests = connectRelay(device);
  const setItem = jest.spyOn(device.keyValueStore, 'setItem');
  const scheduleWeekly = jest.spyOn(device.notifications, 'scheduleWeekly');
  const writeImage = jest.spyOn(device.imageFiles, 'writeImage');

  let runtime = await renderApp(device);
  await pressControl('Use my location');
  for (const visitFeature of FEATURE_VISITS) {
    await visitFeature();
    await closeApp();
    runtime = await renderApp(device);
  }
  await changeDevice(() => runBackgroundTask(runtime));
  ['forecast', 'pointAlerts', 'airQuality'].forEach(endpoint => device.providers.setFault(endpoint, '500'));
  await pullToRefresh();
  await advanceTimers(RETRY_DURATION_MS);
  await screen.unmount();

  const outputs = {
    'stored value': setItem.mock.calls,
    'log line': Object.values(logger).flatMap(method => method.mock.calls),
    'image file': writeImage.mock.results.map(result => result.value),
    'relay request': relayRequests,
    'scheduled notification': scheduleWeekly.mock.calls,
    'shared text': device.system.calls.getState().filter(call => call.name === 'shareText'),
  };
  return {outputs, requests: device.providers.requests, grid: runtime.storage.locations.getState()[0].grid};
}

let result;
beforeAll(async () => {
  result = await visitEveryFeature();
}, 180_000);

describe.each(['stored value', 'log line', 'image file', 'relay request', 'scheduled notification', 'shared text'])(
  'no %s',
  kind => {
    test('contains the coordinates', () => {
      expect(result.outputs[kind]).not.toHaveLength(0);
      expect(JSON.stringify(result.outputs[kind])).not.toMatch(COORDINATES_PATTERN);
    });

    test('contains the grid cell or a station distance', () => {
      const {gridX, gridY} = result.grid;

      expect(JSON.stringify(result.outputs[kind])).not.toMatch(
        new RegExp(`\\b${gridX},${gridY}\\b|gridX|istanceKm\\W+\\d`),
      );
    });
  },
);

test('besides the relay, only the weather, radar, air quality and address providers are contacted', () => {
  const hosts = new Set(result.requests.map(request => request.url.split('/')[2]));

  expect([...hosts].sort()).toEqual([
    'air-quality-api.open-meteo.com',
    'api.weather.gov',
    'geocoding.geo.census.gov',
    'opengeo.ncep.noaa.gov',
  ]);
});

test('only the point lookup and the point alert request contain the coordinates', () => {
  const endpoints = result.requests
    .filter(request => COORDINATES_PATTERN.test(request.url))
    .map(request => request.endpoint);

  expect([...new Set(endpoints)].sort()).toEqual(['pointAlerts', 'points']);
});
