import {screen} from '@testing-library/react-native';

import {issueAlerts} from 'dev/notifications/issueAlerts';
import {setUpMonitoring} from 'dev/notifications/setUpNotifications';
import {flashFloodWarning, tornadoWarning} from 'dev/providers/alerts/templates';
import {runBackgroundTask} from 'notifications/backgroundTask';
import {NO_ALERTS_TEXT, openAlertDetail, setAlertListFault} from 'tests/support/alertFlows';
import {queryDayRows} from 'tests/support/homeQueries';
import {getSubscribedCounties} from 'tests/support/notifications';
import {
  advanceClock,
  advanceTimers,
  changeDevice,
  closeApp,
  createDevice,
  renderApp,
  resumeApp,
} from 'tests/support/renderApp';
import {chooseLocation, openTab} from 'tests/support/userActions';
import {DAY_MS, HOUR_MS, MINUTE_MS} from 'utils/time';

const TULSA = {lat: 36.154, lon: -95.9928};
const DENVER = {lat: 39.74, lon: -104.99};

/** In Osage County, 7 km from Tulsa. */
const ACROSS_THE_COUNTY_LINE = {lat: 36.2, lon: -96.05};

/** The polygon of `flashFloodWarning` lies in Tulsa's county and excludes Tulsa. */
async function renderMonitoredInTulsa(alertTemplates = []) {
  const device = await createDevice('overcast');
  device.position.coordinates = TULSA;
  device.providers.setAlerts(alertTemplates);
  await setUpMonitoring(device, ['current']);
  return {device, runtime: await renderApp(device)};
}

test('a move while the app stays open is followed within a minute', async () => {
  const {device} = await renderMonitoredInTulsa();
  device.position.coordinates = DENVER;

  await advanceClock(device, MINUTE_MS);

  expect(screen.getByText('Near Denver, CO')).toBeOnTheScreen();
  expect(getSubscribedCounties(device)).toEqual({'ios:sample-token': ['COC031']});
});

test.each([
  ['a move whose point lookup fails', {coordinates: DENVER}, {'ios:sample-token': ['OKC143']}],
  ['a lapsed one-time permission', {permission: 'undetermined'}, {'ios:sample-token': ['OKC143']}],
  ['a refused permission', {permission: 'denied'}, {}],
])('after %s (%j) the subscriptions are %j', async (_, positionChanges, expected) => {
  const {device} = await renderMonitoredInTulsa();
  device.providers.setFault('points', 'timeout');

  await resumeApp(device, () => Object.assign(device.position, positionChanges));

  expect(getSubscribedCounties(device)).toEqual(expected);
});

describe.each([
  ['an approximate position', {errorKm: 3}],
  ['an old position while the next is awaited', {coordinates: 'noSignal'}],
  ['an old position after a failed read', {coordinates: 'disabled'}],
])('%s', (_, positionChanges) => {
  beforeEach(async () => {
    const {device} = await renderMonitoredInTulsa([flashFloodWarning]);
    Object.assign(device.position, positionChanges);
    await resumeApp(device, () => device.clock.advanceTime(HOUR_MS));
  });

  test("counts the county's polygon warning as active", async () => {
    await openTab('Alerts');

    expect(screen.queryByText(NO_ALERTS_TEXT)).toBeNull();
    expect(screen.queryByText('Elsewhere in the county')).toBeNull();
  });

  test('is not called outside the warned area', async () => {
    await openAlertDetail('Flash Flood Warning');

    expect(screen.getByText('Can’t tell whether you are inside the warned area')).toBeOnTheScreen();
  });
});

test('a warning that arrives for the new position outlasts the point lookup that reveals the move', async () => {
  const {device} = await renderMonitoredInTulsa();
  await closeApp();
  device.clock.advanceTime(DAY_MS);
  device.position.coordinates = DENVER;
  device.providers.setAlerts([tornadoWarning]);
  device.providers.setLatency(1000, 'points');
  await renderApp(device);
  setAlertListFault(device, 'timeout');

  await advanceTimers(2000);

  expect(screen.getByText('Near Denver, CO')).toBeOnTheScreen();
  expect(screen.getByText('Tornado Warning')).toBeOnTheScreen();
});

test('the position is followed while another location is on screen', async () => {
  const device = await createDevice('fair');
  await renderApp(device);
  device.position.coordinates = TULSA;
  await advanceClock(device, MINUTE_MS);

  await chooseLocation(/^Current location/);

  expect(screen.getByText('Near Tulsa, OK')).toBeOnTheScreen();
});

test('a coarse position within its own error does not move the monitored county', async () => {
  const {device} = await renderMonitoredInTulsa();
  Object.assign(device.position, {coordinates: ACROSS_THE_COUNTY_LINE, errorKm: 10});

  await advanceClock(device, MINUTE_MS);

  expect(getSubscribedCounties(device)).toEqual({'ios:sample-token': ['OKC143']});
});

test('a warning whose polygon still contains the device survives a county line and a failed check', async () => {
  const {device} = await renderMonitoredInTulsa([tornadoWarning]);
  device.position.coordinates = ACROSS_THE_COUNTY_LINE;
  setAlertListFault(device, 'timeout');

  await advanceClock(device, MINUTE_MS);

  expect(getSubscribedCounties(device)).toEqual({'ios:sample-token': ['OKC113']});
  expect(screen.getByText('Tornado Warning')).toBeOnTheScreen();
});

test('a spurious "not covered" answer is corrected by the next poll', async () => {
  const {device} = await renderMonitoredInTulsa([tornadoWarning]);
  await closeApp();
  device.providers.setFault('points', '404', 1);
  await renderApp(device);

  await advanceClock(device, MINUTE_MS);

  expect(screen.getByText('Tornado Warning')).toBeOnTheScreen();
  expect(queryDayRows()).toHaveLength(7);
});

test('a pushed warning appears on Home before the next poll', async () => {
  const {device} = await renderMonitoredInTulsa();

  await changeDevice(() => issueAlerts(device, [tornadoWarning]));

  expect(screen.getByText('Tornado Warning')).toBeOnTheScreen();
});

test('the background task does not send the position that is still in memory', async () => {
  const {device, runtime} = await renderMonitoredInTulsa();
  await changeDevice(() => device.setForeground(false));
  await advanceClock(device, DAY_MS);
  device.providers.requests.length = 0;

  await changeDevice(() => runBackgroundTask(runtime));

  expect(device.providers.requests.filter(request => request.url.includes('36.154'))).toEqual([]);
});

test('a failure to read the permission does not prevent the launch', async () => {
  const device = await createDevice('fair');
  device.position.getPermission = () => Promise.reject(new Error('Injected failure'));

  await renderApp(device);

  expect(screen.getByLabelText(/^70 degrees/)).toBeOnTheScreen();
});
