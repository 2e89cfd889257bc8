import {screen} from '@testing-library/react-native';

import {queryDayRows} from 'tests/support/homeQueries';
import {advanceClock, closeApp, createDevice, renderApp, renderScenario} from 'tests/support/renderApp';
import {DAY_MS, HOUR_MS, MINUTE_MS} from 'utils/time';

async function renderDenverAt(timestamp) {
  const device = await createDevice('fair');
  device.clock.setTime(timestamp);
  await renderApp(device);
  return device;
}

async function reopenAfter(durationMs, changeDevice) {
  const device = await renderScenario('severe-storms');
  await closeApp();
  device.clock.advanceTime(durationMs);
  changeDevice(device);
  await renderApp(device);
}

function listHourLabels() {
  return screen.getAllByText(/^(Now|\d+ [AP]M)$/).map(label => label.props.children);
}

test('at midnight Tonight becomes Overnight and the next day becomes Today', async () => {
  const device = await renderDenverAt('2026-05-19T23:59:00-06:00');

  await advanceClock(device, MINUTE_MS);

  expect(queryDayRows()[0]).toHaveAccessibleName(/^Overnight/);
  expect(queryDayRows()[1]).toHaveAccessibleName(/^Today/);
});

test.each([
  ['spring', '2026-03-08T00:30:00-07:00', ['Now', '3 AM', '4 AM']],
  ['autumn', '2026-11-01T00:30:00-06:00', ['Now', '1 AM', '2 AM']],
])('the hourly strip follows the %s DST change', async (_, timestamp, expected) => {
  const device = await renderDenverAt(timestamp);

  await advanceClock(device, HOUR_MS);

  expect(listHourLabels().slice(0, 3)).toEqual(expected);
});

test('an observation older than 2 h gives way to the forecast, labelled as one', async () => {
  await reopenAfter(3 * HOUR_MS, device => device.setOnline(false));

  expect(screen.getByText(/^Forecast: /)).toBeOnTheScreen();
});

test('the offline bar names the day of an earlier update', async () => {
  await reopenAfter(2 * DAY_MS, device => device.setOnline(false));

  expect(screen.getByText('Offline — updated 1:41 PM Tuesday')).toBeOnTheScreen();
});

test('an old cache is labelled while a slow refresh is under way', async () => {
  await reopenAfter(DAY_MS, device => device.providers.setLatency(Infinity));

  expect(screen.getByText('Refreshing — updated 1:41 PM Tuesday')).toBeOnTheScreen();
});

test('a week-old cache shows no temperature and no alert', async () => {
  await reopenAfter(7 * DAY_MS, device => device.setOnline(false));

  expect(screen.getByText('No recent weather saved')).toBeOnTheScreen();
  expect(screen.queryAllByText(/°|Warning|Watch/)).toEqual([]);
});
