import {screen} from '@testing-library/react-native';

import {updateSettings} from 'storage/settings';
import {getChartReadout} from 'tests/support/chartActions';
import {
  advanceClock,
  advanceTimers,
  changeDevice,
  createDevice,
  flushUpdates,
  renderApp,
  renderScenario,
  resumeApp,
} from 'tests/support/renderApp';
import {pressControl} from 'tests/support/userActions';
import {DAY_MS, HOUR_MS} from 'utils/time';

const US_TEXT_NOTE = 'In °F and mph until the metric text loads.';

async function openDay(scenarioName, dayName) {
  const device = await renderScenario(scenarioName);
  await pressControl(new RegExp(`^${dayName}, `));
  return device;
}

test('the screen names its location', async () => {
  await openDay('severe-storms', 'Today');

  expect(screen.getByRole('heading', {name: 'Tulsa, OK'})).toBeOnTheScreen();
});

describe('the day switcher', () => {
  test('shows the narrative and the chart of another day', async () => {
    await openDay('severe-storms', 'Today');

    await pressControl('Wednesday, May 20', 'tab');

    expect(screen.getByRole('heading', {name: 'Wednesday Night, Low 58 degrees'})).toBeOnTheScreen();
    expect(getChartReadout('Temperature')).toBe('Wed 2 PM · 76°');
  });

  test('lists Overnight apart from the day that it leads into', async () => {
    await openDay('overnight', 'Overnight');

    expect(screen.getByRole('tab', {name: 'Overnight into Wednesday'})).toBeSelected();
    expect(screen.getByRole('tab', {name: 'Wednesday, May 20'})).not.toBeSelected();
  });

  test('moves to the first day when the selected one ends', async () => {
    const device = await openDay('last-night-hour', 'Overnight');

    await advanceClock(device, HOUR_MS);

    expect(screen.getByRole('tab', {name: 'Wednesday, May 20'})).toBeSelected();
  });
});

describe('after a change to °C', () => {
  async function changeUnitWithLatency() {
    const device = await createDevice('severe-storms');
    const {storage} = await renderApp(device);
    await pressControl(/^Today, /);
    device.providers.setLatency(2000, 'forecast');
    await changeDevice(() => updateSettings(storage.settings, {tempUnit: 'C'}));
  }

  test('the numbers convert at once', async () => {
    await changeUnitWithLatency();

    expect(screen.getByRole('heading', {name: 'This Afternoon, High 31 degrees'})).toBeOnTheScreen();
    expect(getChartReadout('Temperature')).toBe('Now · 30°');
    expect(screen.getByLabelText('Rain, 22 millimeters')).toBeOnTheScreen();
  });

  test('the cached narrative stays, with its units named, until the metric one arrives', async () => {
    await changeUnitWithLatency();
    expect(screen.getByText(/with a high near 88\./)).toBeOnTheScreen();
    expect(screen.getAllByText(US_TEXT_NOTE)).toHaveLength(2);

    await advanceTimers(2000);
    await flushUpdates();

    expect(screen.getByText(/with a high near 31\./)).toBeOnTheScreen();
    expect(screen.queryByText(US_TEXT_NOTE)).not.toBeOnTheScreen();
  });
});

test('the metric narrative is not requested for °F', async () => {
  const {providers} = await openDay('severe-storms', 'Today');

  expect(providers.requests.filter(({url}) => url.includes('units=si'))).toEqual([]);
});

describe('the expected amounts', () => {
  test('name their kind and their window', async () => {
    await openDay('winter-night', 'Tonight');

    expect(screen.getByLabelText('Snow, 5 inches')).toBeOnTheScreen();
    expect(screen.getByText('From 9 PM Wednesday to 6 AM Thursday')).toBeOnTheScreen();
  });

  test('say so when a day is dry', async () => {
    await openDay('severe-storms', 'Thursday');

    expect(screen.getByText('No measurable precipitation')).toBeOnTheScreen();
  });

  test('load with Retry after a failure', async () => {
    const {providers} = await openDay('amounts-failure', 'Wednesday');
    await advanceTimers(1000);
    providers.setFault('gridForecast', null);

    await pressControl('Retry expected amounts');

    expect(screen.getByText('From 6 AM Wednesday to 6 AM Thursday')).toBeOnTheScreen();
  });
});

test('offline, the cached day has the offline bar', async () => {
  await openDay('offline', 'Wednesday');

  expect(screen.getByText('Offline — updated 1:41 PM')).toBeOnTheScreen();
  expect(getChartReadout('Temperature')).toBe('Wed 2 PM · 76°');
});

test('offline, a cached forecast that has ended is not shown', async () => {
  const device = await openDay('offline', 'Wednesday');

  await advanceClock(device, 8 * DAY_MS);

  expect(screen.getByText('The forecast loads as soon as you’re back online.')).toBeOnTheScreen();
});

test('revoking the location permission removes the forecast of the current location', async () => {
  const device = await openDay('overcast', 'Today');

  await resumeApp(device, () => (device.position.permission = 'denied'));

  expect(screen.getByRole('button', {name: 'Allow location in Settings'})).toBeOnTheScreen();
  expect(screen.queryByText('This Afternoon')).not.toBeOnTheScreen();
});
