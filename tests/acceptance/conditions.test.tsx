import {screen} from '@testing-library/react-native';

import {closeApp, createDevice, renderApp} from 'tests/support/renderApp';
import {pressControl} from 'tests/support/userActions';

test('check 1: granting location on a fresh install shows current conditions and seven days', async () => {
  const device = await createDevice('first-run');
  device.providers.setObservation({tempF: 71, text: 'Clear'});
  await renderApp(device);

  await pressControl('Use my location');

  expect(screen.getByLabelText(/^71 degrees, Clear, Feels like 71 degrees/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', {name: /high \d+ degrees/})).toHaveLength(7);
});

test('check 3: 20 °F with a 15 mph wind feels like 6°', async () => {
  const device = await createDevice();
  device.providers.setObservation({tempF: 20, windMph: 15});

  await renderApp(device);

  expect(screen.getByText('feels like 6°')).toBeOnTheScreen();
});

test('check 4: 90 °F at 50% humidity feels like 95°', async () => {
  const device = await createDevice();
  device.providers.setObservation({tempF: 90, humidityPct: 50});

  await renderApp(device);

  expect(screen.getByText('feels like 95°')).toBeOnTheScreen();
});

test.each([
  ['a saved location', 'fair', 'Offline — updated 12:41 PM'],
  ['the current location', 'overcast', 'Offline — updated 1:41 PM'],
])(
  'check 8: reopening offline shows the cached weather of %s with the offline bar',
  async (_, scenario, expectedBar) => {
    const device = await createDevice(scenario);
    device.providers.setObservation({tempF: 71});
    await renderApp(device);
    await closeApp();
    device.clock.advanceTime(30 * 60_000);
    device.setOnline(false);

    await renderApp(device);

    expect(screen.getByText(expectedBar)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^71 degrees/)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', {name: /high \d+ degrees/})).toHaveLength(7);
  },
);
