import {screen} from '@testing-library/react-native';

import {advanceTimers, changeDevice, closeApp, createDevice, renderApp, renderScenario} from 'tests/support/renderApp';
import {pressControl} from 'tests/support/userActions';

const NEAREST_STATION = 'Tulsa International Airport';

async function openStations(scenarioName) {
  const device = await renderScenario(scenarioName);
  await pressControl(/^Station: /);
  return device;
}

function chooseStation(name) {
  return pressControl(new RegExp(`^${name}, `), 'radio');
}

function getStationInUse() {
  return /^In use now: ([^,]+)/.exec(screen.getByLabelText(/^In use now: /).props['aria-label'])[1];
}

test('Automatic is the default and uses the nearest station', async () => {
  await openStations('severe-storms');

  expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName(/^Automatic/);
  expect(getStationInUse()).toBe(NEAREST_STATION);
});

test.each([
  ['severe-storms', '21 mi · 86° · 11 min ago'],
  ['metric-units', '34 km · 30° · 11 min ago'],
  ['stale-stations', '21 mi · No recent report'],
  ['offline', '21 mi'],
])('in the scenario %s, a station reads %j', async (scenarioName, expected) => {
  await openStations(scenarioName);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a chosen station replaces a fresh observation at once', async () => {
  await openStations('severe-storms');

  await chooseStation('North Ridge');

  expect(getStationInUse()).toBe('North Ridge');
});

test('Home uses the chosen station after a restart and a refresh', async () => {
  const device = await openStations('severe-storms');
  await chooseStation('North Ridge');
  await closeApp();
  device.clock.advanceTime(30 * 60_000);

  await renderApp(device);

  expect(screen.getByRole('button', {name: 'Station: North Ridge, 21 miles, 11 minutes ago'})).toBeOnTheScreen();
});

test('Automatic returns to the nearest station', async () => {
  await openStations('severe-storms');
  await chooseStation('North Ridge');

  await chooseStation('Automatic');

  expect(getStationInUse()).toBe(NEAREST_STATION);
});

test('the late response to an earlier choice is not stored', async () => {
  const device = await openStations('severe-storms');
  device.providers.setLatency(3000, 'observation');
  await chooseStation('Creek Regional Airport');
  device.providers.setLatency(0, 'observation');
  await chooseStation('North Ridge');

  await advanceTimers(3000);
  await closeApp();
  await renderApp(device);

  expect(screen.getByRole('button', {name: /^Station: North Ridge/})).toBeOnTheScreen();
});

test('a station chosen offline takes over after a reconnection', async () => {
  const device = await openStations('severe-storms');
  await changeDevice(() => device.setOnline(false));
  await chooseStation('North Ridge');
  await advanceTimers(2000);
  expect(screen.getByText(/North Ridge takes over as soon as you’re back online\.$/)).toBeOnTheScreen();

  await changeDevice(() => device.setOnline(true));

  expect(getStationInUse()).toBe('North Ridge');
});

test.each([
  ['every station', Infinity],
  ['only that station', 1],
])('a station chosen while %s fails takes over after Retry', async (_, failureCount) => {
  const {providers} = await openStations('severe-storms');
  providers.setFault('observation', 'timeout', failureCount);
  await chooseStation('North Ridge');
  expect(screen.getByText(/North Ridge takes over as soon as its report loads\.$/)).toBeOnTheScreen();
  providers.setFault('observation', null);

  await pressControl('Retry');

  expect(getStationInUse()).toBe('North Ridge');
});

test.each([
  ['station-not-reporting', 'North Ridge has no recent report.'],
  ['station-unlisted', 'The station you chose, KRVS, is no longer listed.'],
])('in the scenario %s, the screen says %j and names the substitute', async (scenarioName, expected) => {
  await openStations(scenarioName);

  expect(screen.getByText(`${expected} Showing ${NEAREST_STATION} instead.`)).toBeOnTheScreen();
});

test('the current location lists stations, offers no choice and says why', async () => {
  await openStations('overcast');

  expect(screen.getByText('North Ridge')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  expect(screen.getByText(/^Your current location moves with you/)).toBeOnTheScreen();
});

test('a location without a station in range says so', async () => {
  await openStations('no-stations');

  expect(screen.getByText('No stations nearby')).toBeOnTheScreen();
});

test('offline after a restart, the current location has no station list', async () => {
  const device = await createDevice('overcast');
  await renderApp(device);
  await closeApp();
  device.setOnline(false);
  await renderApp(device);

  await pressControl(/^Station: /);

  expect(screen.getByText('The station list loads as soon as you’re back online.')).toBeOnTheScreen();
});
