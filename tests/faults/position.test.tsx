import {screen} from '@testing-library/react-native';

import {RETRY_DURATION_MS} from 'tests/support/faults';
import {queryDayRows} from 'tests/support/homeQueries';
import {advanceTimers, closeApp, createDevice, renderApp, renderScenario, resumeApp} from 'tests/support/renderApp';
import {chooseLocation} from 'tests/support/userActions';

const DENVER = {lat: 39.74, lon: -104.99};
const FAIRBANKS = {lat: 64.84, lon: -147.72};
const FAIRBANKS_HEADER = /^20 degrees, Light Snow/;

async function renderInFairbanks() {
  const device = await createDevice('overcast');
  device.providers.setWeather('mixed');
  device.position.coordinates = FAIRBANKS;
  await renderApp(device);
  expect(screen.getByLabelText(FAIRBANKS_HEADER)).toBeOnTheScreen();
  return device;
}

test('a move to another state loads the new area whatever the age of the cache', async () => {
  const device = await renderInFairbanks();

  await resumeApp(device, () => (device.position.coordinates = DENVER));

  expect(screen.getByText('Near Denver, CO')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^70 degrees/)).toBeOnTheScreen();
});

test("the old area's weather is gone before the new area's arrives", async () => {
  const device = await renderInFairbanks();
  device.providers.setLatency(Infinity);

  await resumeApp(device, () => (device.position.coordinates = DENVER));

  expect(screen.queryAllByText(/Fairbanks|°|Winter Storm/)).toEqual([]);
});

test("after a move while the app was closed, the old area's forecast is not shown under the new name", async () => {
  const device = await renderInFairbanks();
  await closeApp();
  device.position.coordinates = DENVER;
  device.providers.setFault('forecast', 'timeout');

  await renderApp(device);

  expect(screen.getByText('Near Denver, CO')).toBeOnTheScreen();
  expect(queryDayRows()).toEqual([]);
});

test('an area that the point lookup cannot confirm is labelled as last known', async () => {
  const device = await renderInFairbanks();
  await closeApp();
  device.position.coordinates = DENVER;
  device.providers.setFault('points', '503');

  await renderApp(device);
  await advanceTimers(RETRY_DURATION_MS);

  expect(screen.getByText('Last near Fairbanks, AK')).toBeOnTheScreen();
});

test('a move out of the country replaces the weather with "Not covered"', async () => {
  const device = await renderInFairbanks();
  await closeApp();
  device.position.coordinates = {lat: 43.6532, lon: -79.3832};

  await renderApp(device);

  expect(screen.getByText('Not covered: US locations only')).toBeOnTheScreen();
});

test('without a position Home shows the last known area and says so', async () => {
  const device = await renderInFairbanks();
  await closeApp();
  device.position.coordinates = 'disabled';

  await renderApp(device);

  expect(screen.getByLabelText(FAIRBANKS_HEADER)).toBeOnTheScreen();
  expect(screen.getByText('Can’t find your position — updated 10:41 AM')).toBeOnTheScreen();
});

test('Home skips the current location after the permission is revoked in the background', async () => {
  const device = await renderScenario('fair');
  await chooseLocation(/Current location/);

  await resumeApp(device, () => (device.position.permission = 'denied'));

  expect(screen.getByRole('button', {name: 'Denver, CO, change location'})).toBeOnTheScreen();
});

test('revoking the permission deletes what was stored about the current area', async () => {
  const device = await renderInFairbanks();

  await resumeApp(device, () => (device.position.permission = 'denied'));

  expect(JSON.stringify([...device.keyValueStore.entries])).not.toMatch(/Fairbanks|snapshot\/current/);
});
