import {updatePosition} from 'network/queries/position';
import {pollWeather, refreshWeather} from 'network/queries/refresh';
import {updateSettings} from 'storage/settings';
import {completeRefresh, createHeadlessRuntime} from 'tests/support/headlessRuntime';
import {listRequestedEndpoints} from 'tests/support/requestLog';
import {MINUTE_MS} from 'utils/time';

const ALERT_ENDPOINTS = ['pointAlerts', 'zoneAlerts'];
const ALL_ENDPOINTS = [
  'airQuality',
  'discussion',
  'forecast',
  'gridForecast',
  'hourly',
  'observation',
  ...ALERT_ENDPOINTS,
];

test.each([
  [0, []],
  [9, ALERT_ENDPOINTS],
  [10, ALL_ENDPOINTS],
])('a cache of %d min is refreshed from %j', async (ageMinutes, expected) => {
  const runtime = await createHeadlessRuntime({isCached: true});
  runtime.services.clock.advanceTime(ageMinutes * MINUTE_MS);

  await completeRefresh(runtime, 'denver');

  expect(listRequestedEndpoints(runtime.services).sort()).toEqual(expected);
});

test('a forced refresh requests fresh sources too', async () => {
  const runtime = await createHeadlessRuntime({isCached: true});

  await completeRefresh(runtime, 'denver', {isForced: true});

  expect(listRequestedEndpoints(runtime.services).sort()).toEqual(ALL_ENDPOINTS);
});

test('a cache from the future is refreshed after the clock is set back', async () => {
  const runtime = await createHeadlessRuntime({isCached: true});
  runtime.services.clock.advanceTime(-60 * MINUTE_MS);

  await completeRefresh(runtime, 'denver');

  expect(listRequestedEndpoints(runtime.services)).toContain('forecast');
});

test('with °C selected the metric narrative is requested', async () => {
  const runtime = await createHeadlessRuntime({isCached: true});
  updateSettings(runtime.storage.settings, {tempUnit: 'C'});

  await completeRefresh(runtime, 'denver');

  expect(runtime.services.providers.requests.map(request => request.url)).toEqual([
    expect.stringMatching(/\/forecast\?units=si$/),
  ]);
});

test('alerts and air quality do not wait for the point lookup', async () => {
  const runtime = await createHeadlessRuntime({placeIds: []});
  runtime.services.providers.setLatency(Infinity);
  await updatePosition(runtime);

  refreshWeather(runtime, 'current');
  await jest.advanceTimersByTimeAsync(1);

  expect(listRequestedEndpoints(runtime.services).sort()).toEqual(['airQuality', 'pointAlerts', 'points']);
});

test.each(['stations', 'gridForecast'])('the forecast does not wait for %s', async endpoint => {
  const runtime = await createHeadlessRuntime();
  runtime.services.providers.setLatency(Infinity, endpoint);

  refreshWeather(runtime, 'denver');
  await jest.advanceTimersByTimeAsync(1);

  expect(runtime.storage.snapshots.read('denver', 'forecast').data).toHaveLength(14);
});

test('a poll requests alerts but no weather source that lacks data', async () => {
  const runtime = await createHeadlessRuntime();

  await pollWeather(runtime, 'denver');

  expect(listRequestedEndpoints(runtime.services)).toEqual(ALERT_ENDPOINTS);
});

test('a point without a forecast is not a failed refresh', async () => {
  const runtime = await createHeadlessRuntime({placeIds: ['pagoPago']});

  expect(await completeRefresh(runtime, 'pagoPago')).toEqual({hasFailed: false});
});

test.each([
  [false, []],
  [true, ['forecast']],
])('with retriesFailures %s, a poll after a failed forecast refresh requests %j', async (retriesFailures, expected) => {
  const runtime = await createHeadlessRuntime({isCached: true});
  runtime.services.clock.advanceTime(10 * MINUTE_MS);
  runtime.services.providers.setFault('forecast', 'timeout');
  await completeRefresh(runtime, 'denver');
  runtime.services.providers.requests.length = 0;

  await pollWeather(runtime, 'denver', {retriesFailures});

  expect(listRequestedEndpoints(runtime.services)).toEqual(expected);
});
