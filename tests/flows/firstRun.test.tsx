import {screen} from '@testing-library/react-native';

import {queryDayRows} from 'tests/support/homeQueries';
import {advanceTimers, closeApp, createDevice, renderApp, renderScenario, resumeApp} from 'tests/support/renderApp';
import {pressControl} from 'tests/support/userActions';

async function grantLocationAt(coordinates) {
  const device = await createDevice('first-run');
  device.position.coordinates = coordinates;
  await renderApp(device);
  await pressControl('Use my location');
  return device;
}

test('the first run shows no prompt and sends no request by itself', async () => {
  const device = await renderScenario('first-run');

  expect(device.position.permission).toBe('undetermined');
  expect(device.providers.requests).toEqual([]);
});

test('the splash screen is hidden once the first screen is ready', async () => {
  const device = await renderScenario('first-run');

  expect(device.system.calls.getState()).toEqual([{name: 'hideSplashScreen'}]);
});

test('the first run is not repeated after a restart', async () => {
  const device = await grantLocationAt({lat: 39.74, lon: -104.99});
  await closeApp();

  await renderApp(device);

  expect(screen.getByText('Near Denver, CO')).toBeOnTheScreen();
});

test('a position outside the US is "Not covered", without a toast', async () => {
  await grantLocationAt({lat: 43.6532, lon: -79.3832});

  expect(screen.getByText('Not covered: US locations only')).toBeOnTheScreen();
  expect(screen.queryByText(/could not be refreshed/)).toBeNull();
});

test('no position within 10 s offers a search', async () => {
  await grantLocationAt('noSignal');

  await advanceTimers(10_000);

  expect(screen.getByText('Can’t find your position')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Search a city'})).toBeOnTheScreen();
});

test('"Try again" reads the position again', async () => {
  const device = await grantLocationAt('disabled');
  device.position.coordinates = {lat: 39.74, lon: -104.99};

  await pressControl('Try again');

  expect(queryDayRows()).toHaveLength(7);
});

test('a denied permission links to the system settings', async () => {
  const device = await renderScenario('permission-revoked');

  await pressControl('Allow location in Settings');

  expect(device.system.calls.getState()).toContainEqual({name: 'openSettings'});
});

test('a permission granted in the system settings takes effect on return', async () => {
  const device = await renderScenario('permission-revoked');

  await resumeApp(device, () => (device.position.permission = 'granted'));

  expect(queryDayRows()).toHaveLength(7);
});
