import {screen} from '@testing-library/react-native';

import {issueAlerts} from 'dev/notifications/issueAlerts';
import {tornadoWarning} from 'dev/providers/alerts/templates';
import {
  createMonitoringDevice,
  getDeliveredTitles,
  getDeliveries,
  getSubscribedCounties,
} from 'tests/support/notifications';
import {advanceClock, changeDevice, closeApp, renderApp, renderScenario, resumeApp} from 'tests/support/renderApp';
import {pressControl} from 'tests/support/userActions';
import {MINUTE_MS} from 'utils/time';

const BLOCKED_MESSAGE = 'Alerts cannot be delivered while notifications are off.';

async function openAlertNotifications() {
  await pressControl('Settings');
  await pressControl(/^Alert notifications/);
}

describe('the offer on Home', () => {
  test('subscribes the location and disappears when it is accepted', async () => {
    const device = await renderScenario('fair');

    await pressControl('Notify me');

    expect(getSubscribedCounties(device)).toEqual({'ios:sample-token': ['COC031']});
    expect(screen.queryByText('Notify me')).toBeNull();
  });

  test('is hidden while there is no forecast', async () => {
    await renderScenario('offline-no-cache');

    expect(screen.queryByText('Notify me')).toBeNull();
  });

  test('stays dismissed after a restart', async () => {
    const device = await renderScenario('fair');

    await pressControl('No thanks');
    await closeApp();
    await renderApp(device);

    expect(screen.queryByText('Notify me')).toBeNull();
  });
});

describe('the subscription', () => {
  test('is sent once per open, and not by the minute', async () => {
    const device = await renderScenario('monitoring');

    await advanceClock(device, MINUTE_MS);
    await resumeApp(device);

    expect(device.relay.syncRequests).toHaveLength(2);
  });

  test('is retried at the next open after a failure', async () => {
    const device = await renderScenario('monitoring-relay-down');

    await resumeApp(device, () => Object.assign(device.relay, {status: 'healthy'}));

    expect(getSubscribedCounties(device)).toEqual({'ios:sample-token': ['OKC143']});
  });

  test('follows the current location to another county', async () => {
    const device = await createMonitoringDevice({locationIds: ['current']});
    await renderApp(device);

    await resumeApp(device, () => Object.assign(device.position, {coordinates: {lat: 39.7392, lon: -104.9847}}));

    expect(getSubscribedCounties(device)).toEqual({'ios:sample-token': ['COC031']});
  });
});

test('without a relay the open app notifies within a minute', async () => {
  const device = await renderScenario('monitoring-no-relay');
  await issueAlerts(device, [tornadoWarning]);

  await advanceClock(device, MINUTE_MS);

  expect(getDeliveredTitles(device)).toEqual(['Tornado Warning']);
});

describe('a tap on an alert opens Alert Detail', () => {
  test('in the running app, before the location’s list has the alert', async () => {
    const device = await renderScenario('monitoring');
    await changeDevice(() => issueAlerts(device, [tornadoWarning]));

    await changeDevice(() => device.notifications.tap(getDeliveries(device)[0]));

    expect(screen.getByText('What to do')).toBeOnTheScreen();
  });

  test('from a cold start', async () => {
    const device = await renderScenario('monitoring');
    await closeApp();
    await issueAlerts(device, [tornadoWarning]);

    device.notifications.tap(getDeliveries(device)[0]);
    await renderApp(device);

    expect(screen.getByText('What to do')).toBeOnTheScreen();
  });
});

describe('Home says that alerts cannot be delivered', () => {
  test.each([
    ['permission', {status: 'denied'}],
    ['warning channel', {disabledChannelIds: ['warnings']}],
  ])('when the user returns with the %s off', async (_description, restriction) => {
    const device = await renderScenario('monitoring');
    expect(screen.queryByText(BLOCKED_MESSAGE)).toBeNull();

    await resumeApp(device, () => Object.assign(device.notifications.permissions, restriction));

    expect(screen.getByText(BLOCKED_MESSAGE)).toBeOnTheScreen();
  });

  test('when the monitored current location has lost location access', async () => {
    await renderScenario('monitoring-no-position');

    expect(screen.getByText(/cannot follow your current location without location access/)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test.each([
    ['fair', 'No location is monitored'],
    ['monitoring', 'Alerts are pushed to this phone'],
    ['monitoring-no-relay', /^Fairvane checks every minute.*may delay checks by hours/],
    ['monitoring-relay-down', /^Instant alerts aren’t available right now/],
    ['monitoring-blocked', 'Alerts cannot be delivered'],
  ])('describes the mode of scenario "%s"', async (scenarioName, expectedText) => {
    await renderScenario(scenarioName);

    await openAlertNotifications();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('says that the app does not replace Wireless Emergency Alerts', async () => {
    await renderScenario('monitoring');

    await openAlertNotifications();

    expect(screen.getByText('Fairvane does not replace Wireless Emergency Alerts')).toBeOnTheScreen();
  });

  test('shows the age of the last successful check', async () => {
    const device = await renderScenario('monitoring-no-relay');
    device.providers.setFault('zoneAlerts', 'timeout');
    await advanceClock(device, 2 * MINUTE_MS);

    await pressControl('Settings');

    expect(screen.getByText('On · last checked 2 min ago')).toBeOnTheScreen();
  });

  test('sends a test notification as a warning', async () => {
    const device = await renderScenario('fair');
    await openAlertNotifications();

    await pressControl(/^Send a test notification/);

    expect(getDeliveries(device)).toMatchObject([
      {title: 'This is only a test', channelId: 'warnings', isTimeSensitive: true},
    ]);
  });

  test('says so when a test notification is blocked', async () => {
    await renderScenario('monitoring-blocked');
    await openAlertNotifications();

    await pressControl(/^Send a test notification/);

    expect(screen.getByText(/^The test could not be shown/)).toBeOnTheScreen();
  });
});
