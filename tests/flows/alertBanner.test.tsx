import {screen} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';

import {flashFloodWarning, tornadoEmergency, tornadoWarning, tornadoWatch} from 'dev/providers/alerts/templates';
import {createDeviceWithAlerts, pollAlerts, renderWithAlerts, setAlertListFault} from 'tests/support/alertFlows';
import {advanceClock, advanceTimers, renderApp, renderScenario} from 'tests/support/renderApp';
import {pressControl} from 'tests/support/userActions';

describe('the banner', () => {
  test('shows a new warning with the poll at 60 s and not before', async () => {
    const device = await renderWithAlerts([]);
    device.providers.setAlerts([tornadoWarning]);

    await advanceClock(device, 59_000);
    expect(screen.queryByText('Tornado Warning')).not.toBeOnTheScreen();

    await advanceClock(device, 1000);
    expect(screen.getByRole('button', {name: 'Tornado Warning, Until 2:15 PM, 1 active alert'})).toBeOnTheScreen();
  });

  test('disappears when the poll finds the warning cancelled', async () => {
    const device = await renderWithAlerts([tornadoWarning]);

    await pollAlerts(device, []);

    expect(screen.queryByText('Tornado Warning')).not.toBeOnTheScreen();
  });

  test('names an emergency and says to act', async () => {
    await renderWithAlerts([tornadoEmergency]);

    expect(screen.getByRole('button', {name: /^Tornado Emergency/})).toHaveTextContent(/Life-threatening. Act now./);
  });

  test('says that alerts are unavailable after a failed poll, and when they were last checked', async () => {
    const device = await renderWithAlerts([]);
    setAlertListFault(device, 'timeout');

    await advanceClock(device, 60_000);

    expect(screen.getByText('Alerts unavailable Last checked 1:41 PM')).toBeOnTheScreen();
  });

  test('recovers from a failed check with Retry', async () => {
    const device = await createDeviceWithAlerts([tornadoWarning]);
    setAlertListFault(device, 'timeout');
    await renderApp(device);
    setAlertListFault(device, null);

    await pressControl('Retry alerts');

    expect(screen.getByText('Tornado Warning')).toBeOnTheScreen();
    expect(screen.queryByText(/^Alert.* unavailable/)).not.toBeOnTheScreen();
  });

  test('keeps cached alerts offline', async () => {
    await renderScenario('offline');

    expect(screen.getByText('Severe Thunderstorm Warning')).toBeOnTheScreen();
  });

  test('says offline that updates are unavailable, without a button', async () => {
    await renderScenario('offline');

    expect(screen.getByText('Alert updates unavailable')).toBeOnTheScreen();
    expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
  });

  test('says after 2 s that a check is still running', async () => {
    await renderScenario('loading');

    await advanceTimers(2000);

    expect(screen.getByText('Checking for alerts…')).toBeOnTheScreen();
  });

  test('opens the text of a last known alert', async () => {
    await renderScenario('alerts-last-known');

    await pressControl('Extreme Cold Warning, Last known, may still be in effect');

    expect(screen.getByText('Life-threatening cold, with wind chills down to 70 below zero.')).toBeOnTheScreen();
  });

  test('names a warning elsewhere in the county without counting it', async () => {
    await renderWithAlerts([flashFloodWarning, tornadoWatch]);

    expect(screen.getByRole('button', {name: 'Flash Flood Warning, Elsewhere in the county'})).toBeOnTheScreen();
    expect(screen.getByText('Until 10:00 PM · 1 active alert')).toBeOnTheScreen();
  });
});

describe('the Alerts tab', () => {
  test('tells screen readers the count', async () => {
    await renderWithAlerts([tornadoWarning, tornadoWatch]);

    expect(screen.getByTestId('tab-Alerts')).toHaveAccessibleName(
      Platform.select({ios: 'Alerts, 2 active alerts, tab, 3 of 5', android: 'Alerts, 2 active alerts'}),
    );
  });

  test('tells screen readers when alerts cannot be checked', async () => {
    await renderScenario('offline-no-cache');

    expect(screen.getByTestId('tab-Alerts')).toHaveAccessibleName(/^Alerts, unavailable/);
  });
});

test('a new warning is announced once, also on a screen that covers the tabs', async () => {
  const device = await renderWithAlerts([]);
  await pressControl('Settings');
  AccessibilityInfo.announceForAccessibility.mockClear();

  await pollAlerts(device, [tornadoWarning]);
  await pollAlerts(device, [tornadoWarning]);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Tornado Warning for Tulsa, OK. Tornado indicated by radar. Until 2:15 PM.'],
  ]);
});
