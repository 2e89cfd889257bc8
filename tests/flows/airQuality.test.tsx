import {screen} from '@testing-library/react-native';

import {readChartHours} from 'tests/support/chartActions';
import {advanceClock, advanceTimers, changeDevice, renderScenario} from 'tests/support/renderApp';
import {pressControl, pullToRefresh} from 'tests/support/userActions';
import {DAY_MS, HOUR_MS} from 'utils/time';

let device;

beforeEach(async () => {
  device = await renderScenario('heat-and-smoke');
  await pressControl(/^Air quality, /);
});

test('the reading has its category, guidance and main pollutant', () => {
  expect(screen.getByLabelText('US AQI 166, Unhealthy')).toBeOnTheScreen();
  expect(screen.getByText(/^Everyone should cut back on hard outdoor activity\./)).toBeOnTheScreen();
  expect(screen.getByLabelText('Main pollutant, Fine particles (PM2.5)')).toBeOnTheScreen();
});

test('the reading is labelled an estimate and credits its source', () => {
  expect(screen.getByText('Estimate for 3 PM')).toBeOnTheScreen();
  expect(screen.getByRole('link', {name: /estimated by Open-Meteo and CAMS/})).toBeOnTheScreen();
});

test('the chart has the 48 hours from now', async () => {
  const hours = await readChartHours('US AQI');

  expect(hours).toHaveLength(48);
  expect(hours[0]).toBe('Now, 166, Unhealthy');
});

test('the UV index has its category and guidance', () => {
  expect(screen.getByLabelText('UV index 7, High')).toBeOnTheScreen();
  expect(screen.getByText(/^Wear sunscreen, a hat and sunglasses/)).toBeOnTheScreen();
});

test('a failed refresh keeps the reading and says when it was updated', async () => {
  device.providers.setFault('airQuality', 'timeout');

  await pullToRefresh('source-scroll-view');

  expect(screen.getByText('Can’t refresh — updated 3:30 PM')).toBeOnTheScreen();
  expect(screen.getByLabelText('US AQI 166, Unhealthy')).toBeOnTheScreen();
});

test('offline, the forecast for the current hour replaces a stale estimate', async () => {
  await changeDevice(() => device.setOnline(false));

  await advanceClock(device, 5 * HOUR_MS);

  expect(screen.getByText('Offline — updated 3:30 PM')).toBeOnTheScreen();
  expect(screen.getByText('Forecast for 8 PM')).toBeOnTheScreen();
  expect(screen.getByLabelText('PM2.5, not available')).toBeOnTheScreen();
});

test('once the cached forecast has ended, a failure fills the screen until Retry succeeds', async () => {
  device.providers.setFault('airQuality', '503');
  await advanceClock(device, 3 * DAY_MS);
  await advanceTimers(1000);
  expect(screen.getByText('Can’t load the air quality')).toBeOnTheScreen();
  device.providers.setFault('airQuality', null);

  await pressControl('Retry');

  expect(screen.getByText('Estimate for 3 PM')).toBeOnTheScreen();
});
