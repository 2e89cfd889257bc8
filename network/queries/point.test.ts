import {NoForecastError} from 'network/errors';
import {refreshWeather} from 'network/queries/refresh';
import {loadSource} from 'network/queries/sourceQuery';
import {findLocation} from 'storage/locations';
import {completeRefresh, createHeadlessRuntime} from 'tests/support/headlessRuntime';
import {listRequestedEndpoints} from 'tests/support/requestLog';
import {DAY_MS} from 'utils/time';

function getDenver(runtime) {
  return findLocation(runtime.storage.locations, 'denver');
}

test('a gridpoint 404 repeats the point lookup and then the request', async () => {
  const runtime = await createHeadlessRuntime();
  runtime.services.providers.setFault('forecast', '404', 1);

  await loadSource(runtime, getDenver(runtime), 'forecast');

  expect(listRequestedEndpoints(runtime.services)).toEqual(['forecast', 'points', 'forecast']);
});

test('a reassigned grid cell replaces the stored one', async () => {
  const runtime = await createHeadlessRuntime();
  const expectedGrid = getDenver(runtime).grid;
  runtime.storage.locations.update(locations =>
    locations.map(item => ({...item, grid: {gridId: 'BOU', gridX: 1, gridY: 1}})),
  );
  runtime.services.providers.setFault('forecast', '404', 1);

  await loadSource(runtime, getDenver(runtime), 'forecast');

  expect(getDenver(runtime).grid).toEqual(expectedGrid);
});

test('a second gridpoint 404 means that the point has no forecast', async () => {
  const runtime = await createHeadlessRuntime();
  runtime.services.providers.setFault('forecast', '404');

  await expect(loadSource(runtime, getDenver(runtime), 'forecast')).rejects.toThrow(NoForecastError);
});

test('the point lookup is repeated after a day', async () => {
  const runtime = await createHeadlessRuntime();
  runtime.services.clock.advanceTime(DAY_MS);

  await completeRefresh(runtime, 'denver');

  expect(getDenver(runtime).pointCheckedAt).toBe('2026-05-20T18:41:00.000Z');
});

test('the daily point lookup does not delay the forecast', async () => {
  const runtime = await createHeadlessRuntime();
  runtime.services.clock.advanceTime(DAY_MS);
  runtime.services.providers.setLatency(Infinity, 'points');

  refreshWeather(runtime, 'denver');
  await jest.advanceTimersByTimeAsync(1);

  expect(runtime.storage.snapshots.read('denver', 'forecast').data).toHaveLength(14);
});

test('a 404 from the daily point lookup leaves the zones of a saved location', async () => {
  const runtime = await createHeadlessRuntime();
  runtime.services.clock.advanceTime(DAY_MS);
  runtime.services.providers.setFault('points', '404');

  await completeRefresh(runtime, 'denver');

  expect(getDenver(runtime).area.zones).toEqual({forecastZone: 'COZ040', county: 'COC031', fireZone: 'COZ240'});
});
