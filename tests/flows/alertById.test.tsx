import {screen} from '@testing-library/react-native';

import {tornadoEmergency, tornadoWarning, windAdvisory} from 'dev/providers/alerts/templates';
import {tapTulsaAlertNotification} from 'dev/scenarios/alertScenarios';
import {
  NO_ALERTS_TEXT,
  openAlertDetail,
  pollAlerts,
  renderWithAlerts,
  setAlertListFault,
} from 'tests/support/alertFlows';
import {advanceTimers, changeDevice, flushUpdates, renderScenario} from 'tests/support/renderApp';
import {chooseLocation, pressControl} from 'tests/support/userActions';

/** Starts the app and lets the HTTP client exhaust its retries. */
async function renderFailingScenario(scenarioName) {
  const device = await renderScenario(scenarioName);
  await advanceTimers(1000);
  await flushUpdates();
  return device;
}

function tapNotification(device) {
  return changeDevice(() => tapTulsaAlertNotification(device));
}

describe('a notification that starts the app', () => {
  test('opens its alert although the location was deleted', async () => {
    await renderScenario('alert-by-id');

    expect(screen.getByText(/^Tornado Warning issued .* by NWS Tulsa OK$/)).toBeOnTheScreen();
  });

  test('is not marked as ended by the list of another area', async () => {
    const device = await renderScenario('alert-by-id');

    await pollAlerts(device, []);

    expect(screen.getByText('33 min left')).toBeOnTheScreen();
    expect(screen.getByText('Updates to this alert won’t appear here.')).toBeOnTheScreen();
  });

  test('says that its alert has ended', async () => {
    await renderScenario('alert-ended');

    expect(screen.getByText('This alert has ended.')).toBeOnTheScreen();
  });

  test('shows a skeleton and a Back button until the alert arrives', async () => {
    await renderScenario('alert-loading');

    expect(screen.getByLabelText('Loading the alert')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Back'})).toBeOnTheScreen();
  });

  test('loads its alert with Retry after a failure', async () => {
    const device = await renderFailingScenario('alert-failure');
    expect(screen.getByRole('heading', {name: 'Can’t load this alert'})).toBeOnTheScreen();
    device.providers.setFault('alertById', null);

    await pressControl('Retry');

    expect(screen.getByRole('heading', {name: 'Tornado Warning'})).toBeOnTheScreen();
  });

  test('loads its alert on reconnection', async () => {
    const device = await renderFailingScenario('alert-offline');
    expect(screen.getByRole('heading', {name: 'You’re offline'})).toBeOnTheScreen();
    setAlertListFault(device, 'timeout');

    await changeDevice(() => device.setOnline(true));

    expect(screen.getByRole('heading', {name: 'Tornado Warning'})).toBeOnTheScreen();
  });

  test('leads to the current alerts when the service does not have its alert', async () => {
    await renderScenario('alert-not-found');
    expect(screen.getByRole('heading', {name: 'Alert not found'})).toBeOnTheScreen();

    await pressControl('See current alerts');

    expect(screen.getByText(NO_ALERTS_TEXT)).toBeOnTheScreen();
  });
});

describe('a notification that is tapped in the running app', () => {
  test('replaces the alert that is open', async () => {
    const device = await renderWithAlerts([windAdvisory]);
    await openAlertDetail('Wind Advisory');
    device.providers.setAlerts([windAdvisory, tornadoWarning]);

    await tapNotification(device);

    expect(screen.getByRole('heading', {name: 'Tornado Warning'})).toBeOnTheScreen();
  });

  test('shows an escalation although the list still has the earlier message', async () => {
    const device = await renderWithAlerts([tornadoWarning]);
    device.providers.setAlerts([tornadoEmergency]);

    await changeDevice(async () => {
      await tapTulsaAlertNotification(device);
      setAlertListFault(device, 'timeout');
    });

    expect(screen.getByRole('heading', {name: 'Tornado Emergency'})).toBeOnTheScreen();
  });

  test('follows updates for a location that is not the selected one', async () => {
    const device = await renderWithAlerts([tornadoWarning]);
    await chooseLocation('Denver, CO');
    await tapNotification(device);

    await pollAlerts(device, [tornadoEmergency]);

    expect(screen.getByRole('heading', {name: 'Tornado Emergency'})).toBeOnTheScreen();
  });
});
