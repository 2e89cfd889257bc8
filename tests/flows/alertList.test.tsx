import {screen} from '@testing-library/react-native';

import {flashFloodWarning, redFlagWarning, tornadoWarning} from 'dev/providers/alerts/templates';
import {
  createDeviceWithAlerts,
  getAlertRowTitles,
  NO_ALERTS_TEXT,
  renderWithAlerts,
  setAlertListFault,
} from 'tests/support/alertFlows';
import {advanceClock, closeApp, renderApp, renderScenario, resumeApp} from 'tests/support/renderApp';
import {openTab, pressControl, pullToRefresh} from 'tests/support/userActions';

const BELL_LABEL = 'Monitor alerts for Tulsa, OK';

describe('after a successful check', () => {
  test('a row reads as its category, event, area and end time', async () => {
    await renderWithAlerts([tornadoWarning]);

    await openTab('Alerts');

    expect(
      screen.getByRole('button', {name: 'Warning: Tornado Warning, Tulsa, OK, Until 2:15 PM, 34 minutes left'}),
    ).toBeOnTheScreen();
  });

  test('an empty list says so, with the time of the check', async () => {
    await renderWithAlerts([]);

    await openTab('Alerts');

    expect(screen.getByText(NO_ALERTS_TEXT)).toBeOnTheScreen();
    expect(screen.getByText('checked just now')).toBeOnTheScreen();
  });

  test('a warning whose polygon misses the location is listed as elsewhere in the county', async () => {
    await renderWithAlerts([flashFloodWarning]);

    await openTab('Alerts');

    expect(screen.getByRole('heading', {name: 'Elsewhere in the county'})).toBeOnTheScreen();
    expect(getAlertRowTitles()).toEqual(['Warning: Flash Flood Warning']);
  });

  test('the subtitle changes the location', async () => {
    await renderWithAlerts([]);
    await openTab('Alerts');

    await pressControl('Tulsa, OK, change location');
    await pressControl('Denver, CO', 'radio');

    expect(screen.getByRole('switch', {name: 'Monitor alerts for Denver, CO'})).toBeOnTheScreen();
  });

  test('pull to refresh checks again at once', async () => {
    const device = await renderWithAlerts([]);
    await openTab('Alerts');
    device.providers.setAlerts([tornadoWarning]);

    await pullToRefresh('alert-list');

    expect(getAlertRowTitles()).toEqual(['Warning: Tornado Warning']);
  });

  test('an alert leaves the list at its end time without a new response', async () => {
    const device = await renderWithAlerts([tornadoWarning]);
    await openTab('Alerts');
    device.providers.setLatency(Infinity);

    await advanceClock(device, 34 * 60_000);

    expect(getAlertRowTitles()).toEqual([]);
  });
});

describe('without a complete check', () => {
  test.each(['pointAlerts', 'zoneAlerts'])('a failure of %s shows Alerts unavailable', async endpoint => {
    const device = await createDeviceWithAlerts([]);
    device.providers.setFault(endpoint, 'timeout');
    await renderApp(device);

    await openTab('Alerts');

    expect(screen.getByRole('heading', {name: 'Alerts unavailable'})).toBeOnTheScreen();
    expect(screen.queryByText(NO_ALERTS_TEXT)).not.toBeOnTheScreen();
  });

  test('Retry loads the alerts', async () => {
    const device = await createDeviceWithAlerts([tornadoWarning]);
    setAlertListFault(device, 'timeout');
    await renderApp(device);
    await openTab('Alerts');
    setAlertListFault(device, null);

    await pressControl('Retry');

    expect(getAlertRowTitles()).toEqual(['Warning: Tornado Warning']);
  });

  test('the list is loading until the zone response, which alone has fire alerts, arrives', async () => {
    const device = await createDeviceWithAlerts([redFlagWarning]);
    device.providers.setLatency(Infinity, 'zoneAlerts');
    await renderApp(device);

    await openTab('Alerts');

    expect(screen.getByLabelText('Loading alerts')).toBeOnTheScreen();
  });

  test('an empty result from 5 min ago is not shown as current', async () => {
    const device = await renderWithAlerts([]);
    await openTab('Alerts');
    device.providers.setLatency(Infinity);

    await resumeApp(device, () => device.clock.advanceTime(5 * 60_000));

    expect(screen.getByText('checking…')).toBeOnTheScreen();
    expect(screen.queryByText(NO_ALERTS_TEXT)).not.toBeOnTheScreen();
  });

  test('offline, the list gives the day and time of the last check', async () => {
    await renderScenario('offline-old-cache');

    await openTab('Alerts');

    expect(screen.getByText(/^You’re offline.* Last checked 1:41 PM Tuesday\.$/)).toBeOnTheScreen();
  });

  test('offline, an expired warning that has not ended is listed as last known', async () => {
    await renderScenario('alerts-last-known');

    await openTab('Alerts');

    expect(screen.getByRole('heading', {name: 'Last known'})).toBeOnTheScreen();
    expect(getAlertRowTitles()).toEqual(['Warning: Extreme Cold Warning']);
  });

  test('without a position, the list says that it shows the last known area', async () => {
    const device = await renderScenario('overcast');
    await closeApp();
    device.position.coordinates = 'disabled';
    await renderApp(device);

    await openTab('Alerts');

    expect(screen.getByText('Can’t find your position. Showing your last known area.')).toBeOnTheScreen();
  });

  test.each([
    ['permission-revoked', 'Choose a location'],
    ['outside-coverage', 'Not covered: US locations only'],
  ])('the scenario %s shows "%s"', async (scenario, expectedHeading) => {
    await renderScenario(scenario);

    await openTab('Alerts');

    expect(screen.getByRole('heading', {name: expectedHeading})).toBeOnTheScreen();
  });
});

describe('monitoring', () => {
  test('Monitor alerts turns the bell on', async () => {
    await renderWithAlerts([]);
    await openTab('Alerts');

    await pressControl('Monitor alerts');

    expect(screen.getByRole('switch', {name: BELL_LABEL})).toBeChecked();
  });

  test('turning the bell off is confirmed in words', async () => {
    await renderWithAlerts([]);
    await openTab('Alerts');
    await pressControl(BELL_LABEL, 'switch');

    await pressControl(BELL_LABEL, 'switch');

    expect(screen.getByText('Monitoring is off for Tulsa, OK.', {includeHiddenElements: true})).toBeOnTheScreen();
  });

  test('a refused notification permission shows that alerts cannot be delivered', async () => {
    const device = await renderWithAlerts([]);
    device.notifications.promptResult = 'denied';
    await openTab('Alerts');

    await pressControl('Monitor alerts');

    expect(screen.getByText(/Alerts cannot be delivered/)).toBeOnTheScreen();
  });
});
