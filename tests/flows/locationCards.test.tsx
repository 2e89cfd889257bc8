import {screen} from '@testing-library/react-native';

import {getCard, getHomeTitle, monitorLocation, openLocations} from 'tests/support/locationActions';
import {advanceClock, advanceTimers, createDevice, renderApp, renderScenario, resumeApp} from 'tests/support/renderApp';
import {listRequestUrls} from 'tests/support/requestLog';
import {openTab, pressControl, pullToRefresh} from 'tests/support/userActions';

const OPEN_SETTINGS_CALL = {name: 'openSettings'};

describe('content', () => {
  test('a card reads as its temperatures, the local time, the sky and the alert status', async () => {
    const device = await createDevice();
    device.providers.setObservation({tempF: 0, text: 'Light Snow'});
    await renderApp(device);

    await openTab('Locations');

    expect(getCard('Fairbanks, AK')).toHaveAccessibleName(
      'Fairbanks, AK, 0 degrees, High 74 degrees, Low 53 degrees, 10:41 AM, Light Snow, No active alerts',
    );
  });

  test('a card shows the high and low of today', async () => {
    await openLocations();

    expect(getCard('Denver, CO')).toHaveTextContent(/H 74° L 53°/);
  });

  test('the alert marker names the top alert and counts the others', async () => {
    await openLocations('severe-storms');

    expect(getCard('Tulsa, OK')).toHaveAccessibleName(/Severe Thunderstorm Warning \+3 more$/);
  });

  test('a failed alert check does not read as no alerts', async () => {
    await openLocations('alerts-failure');
    await advanceTimers(2000);

    expect(getCard('Denver, CO')).toHaveAccessibleName(/Alerts unavailable$/);
  });

  test('an alert that cannot be checked again may be out of date', async () => {
    await openLocations('offline');

    expect(getCard('Tulsa, OK')).toHaveAccessibleName(/Warning \+3 more, May be out of date$/);
  });

  test('a pending alert check does not read as no alerts', async () => {
    await openLocations('loading');

    expect(getCard('Denver, CO')).toHaveAccessibleName('Denver, CO, 12:41 PM, Loading…, Checking alerts…');
  });

  test.each(['offline', 'outage'])('in the scenario %s, a card gives the age of its weather', async scenario => {
    await openLocations(scenario);
    await advanceTimers(5000);

    expect(getCard('Denver, CO')).toHaveAccessibleName(/Updated 25 minutes ago/);
  });

  test('offline, the list says why it is not current', async () => {
    await openLocations('offline');

    expect(screen.getByText('Offline — showing the last known weather')).toBeOnTheScreen();
  });

  test('a tap opens the location on Home', async () => {
    await openLocations();

    await pressControl(/^Denver, CO, /);

    expect(getHomeTitle('Denver, CO')).toBeOnTheScreen();
  });

  test('with location denied, the current location links to the system settings', async () => {
    const device = await openLocations('permission-revoked');

    await pressControl('Allow location in Settings');

    expect(device.system.calls.getState()).toContainEqual(OPEN_SETTINGS_CALL);
  });

  test('monitoring without the notification permission says so and links to the system settings', async () => {
    const device = await openLocations();
    device.notifications.promptResult = 'denied';

    await monitorLocation('Denver, CO');
    await pressControl('Open Settings');

    expect(screen.getByText(/^Alerts cannot be delivered/)).toBeOnTheScreen();
    expect(device.system.calls.getState()).toContainEqual(OPEN_SETTINGS_CALL);
  });
});

describe('refresh', () => {
  test('a pull reloads weather that is still fresh', async () => {
    const device = await openLocations();
    device.providers.setObservation({tempF: 33});

    await pullToRefresh('locations-scroll-view');

    expect(getCard('Fairbanks, AK')).toHaveAccessibleName(/33 degrees/);
  });

  test('stale cards reload when the tab regains the focus', async () => {
    const device = await openLocations();
    await openTab('Home');
    device.providers.setObservation({tempF: 33});
    await advanceClock(device, 11 * 60_000);

    await openTab('Locations');

    expect(getCard('Fairbanks, AK')).toHaveAccessibleName(/33 degrees/);
  });

  test('stale cards reload when the app returns to the foreground', async () => {
    const device = await openLocations();
    device.providers.setObservation({tempF: 33});

    await resumeApp(device, () => device.clock.advanceTime(11 * 60_000));

    expect(getCard('Fairbanks, AK')).toHaveAccessibleName(/33 degrees/);
  });

  test.each([
    ['Locations', 4],
    ['Home', 1],
  ])('with %s in focus, the alerts of %i locations are polled each minute', async (tabName, expectedCount) => {
    const device = await openLocations();
    await openTab(tabName);
    device.providers.requests.length = 0;

    await advanceClock(device, 60_000);
    await advanceTimers(60_000);

    expect(listRequestUrls(device, 'pointAlerts')).toHaveLength(expectedCount);
  });

  test('11 cards load three locations at a time', async () => {
    const device = await renderScenario('location-limit');
    device.providers.requests.length = 0;
    device.providers.setLatency(500);

    await openTab('Locations');
    expect(listRequestUrls(device, 'pointAlerts')).toHaveLength(3);

    await advanceTimers(5000);
    expect(listRequestUrls(device, 'pointAlerts')).toHaveLength(10);
  });

  test('a queued card shows its stored weather', async () => {
    const device = await renderScenario('outage');
    device.providers.setLatency(Infinity);

    await openTab('Locations');

    expect(getCard('Fairbanks, AK')).toHaveAccessibleName(/^Fairbanks, AK, \d+ degrees/);
  });
});
