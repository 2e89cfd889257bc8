import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {queryDayRows} from 'tests/support/homeQueries';
import {
  advanceClock,
  advanceTimers,
  changeDevice,
  closeApp,
  renderApp,
  renderScenario,
  resumeApp,
} from 'tests/support/renderApp';
import {chooseLocation, pullToRefresh} from 'tests/support/userActions';
import {MINUTE_MS} from 'utils/time';

const CACHED_HEADER = /^70 degrees/;
const REFRESHED_HEADER = /^55 degrees/;
const HEADERS_BY_AGE = [
  [9, CACHED_HEADER],
  [10, REFRESHED_HEADER],
];

async function renderBeforeWeatherChange() {
  const device = await renderScenario('fair');
  device.providers.setObservation({tempF: 55});
  return device;
}

test('pull to refresh reloads fresh weather', async () => {
  await renderBeforeWeatherChange();

  await pullToRefresh();

  expect(screen.getByLabelText(REFRESHED_HEADER)).toBeOnTheScreen();
});

test.each(HEADERS_BY_AGE)('returning after %d min shows %s', async (ageMinutes, expectedHeader) => {
  const device = await renderBeforeWeatherChange();

  await resumeApp(device, () => device.clock.advanceTime(ageMinutes * MINUTE_MS));

  expect(screen.getByLabelText(expectedHeader)).toBeOnTheScreen();
});

test.each(HEADERS_BY_AGE)('switching back after %d min shows %s', async (ageMinutes, expectedHeader) => {
  const device = await renderBeforeWeatherChange();
  await chooseLocation('Tulsa, OK');
  await advanceClock(device, ageMinutes * MINUTE_MS);

  await chooseLocation('Denver, CO');

  expect(screen.getByLabelText(expectedHeader)).toBeOnTheScreen();
});

test('an open Home refreshes after 10 min', async () => {
  const device = await renderBeforeWeatherChange();

  await advanceClock(device, 10 * MINUTE_MS);

  expect(screen.getByLabelText(REFRESHED_HEADER)).toBeOnTheScreen();
});

test('nothing is requested in the background', async () => {
  const device = await renderScenario('fair');
  await changeDevice(() => device.setForeground(false));
  device.providers.requests.length = 0;

  await advanceClock(device, 20 * MINUTE_MS);

  expect(device.providers.requests).toEqual([]);
});

test.each(['fair', 'overcast'])('a cached Home waits for no request and no position (%s)', async scenario => {
  const device = await renderScenario(scenario);
  await closeApp();
  device.providers.setLatency(Infinity);
  device.position.coordinates = 'noSignal';

  await renderApp(device);

  expect(queryDayRows()).toHaveLength(7);
});

test('the weather loads when the connection returns', async () => {
  const device = await renderScenario('offline-no-cache');
  await advanceTimers(5000);

  await changeDevice(() => device.setOnline(true));

  expect(queryDayRows()).toHaveLength(7);
});

test('going offline is announced to screen readers', async () => {
  const device = await renderScenario('fair');

  await changeDevice(() => device.setOnline(false));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'You’re offline. Weather and alerts may be out of date.',
  );
});
