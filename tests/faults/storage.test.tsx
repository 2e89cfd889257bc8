import {screen} from '@testing-library/react-native';

import {queryDayRows} from 'tests/support/homeQueries';
import {createDevice, renderApp, renderScenario, resumeApp} from 'tests/support/renderApp';
import {chooseLocation} from 'tests/support/userActions';

test('the weather loads when nothing can be stored', async () => {
  const device = await createDevice('overcast');
  device.keyValueStore.isFull = true;

  await renderApp(device);

  expect(queryDayRows()).toHaveLength(7);
});

test('a failed save is shown', async () => {
  const device = await renderScenario('fair');
  device.keyValueStore.isFull = true;

  await chooseLocation('Tulsa, OK');

  expect(screen.getByText(/^Changes could not be saved/)).toBeOnTheScreen();
});

test('a change whose save failed is stored once there is room', async () => {
  const device = await renderScenario('fair');
  device.keyValueStore.isFull = true;
  await chooseLocation('Tulsa, OK');

  await resumeApp(device, () => (device.keyValueStore.isFull = false));

  expect(JSON.parse(device.keyValueStore.entries.get('settings')).data.selectedLocationId).toBe('tulsa');
});

test('unreadable settings do not hide the saved locations behind the first run', async () => {
  const device = await createDevice('fair');
  device.keyValueStore.entries.set('settings', '{"version":1,');

  await renderApp(device);

  expect(queryDayRows()).toHaveLength(7);
});

test('a failed read is explained', async () => {
  const device = await createDevice('fair');
  device.keyValueStore.getItem = () => Promise.reject(new Error('I/O error'));

  await renderApp(device);

  expect(screen.getByText(/^Your saved data could not be opened/)).toBeOnTheScreen();
});
