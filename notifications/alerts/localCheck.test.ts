import {issueAlerts} from 'dev/notifications/issueAlerts';
import {redFlagWarning, tornadoEmergency, tornadoWarning, windAdvisory} from 'dev/providers/alerts/templates';
import {updateAlertDelivery} from 'notifications/alerts/delivery';
import {runBackgroundTask} from 'notifications/backgroundTask';
import {updateLocation} from 'storage/locations';
import {
  createMonitoringDevice,
  getDeliveredTitles,
  getDeliveries,
  runBackgroundProcess,
  startProcess,
} from 'tests/support/notifications';
import {settleWithFakeTimers} from 'tests/support/stubClient';

jest.useFakeTimers();

const UNRESOLVED_POINT = {area: null, grid: null, pointCheckedAt: null};

async function createLocalDevice(templates, locationIds) {
  const device = await createMonitoringDevice({hasRelay: false, locationIds});
  await issueAlerts(device, templates);
  return device;
}

test('an alert notifies once across separate processes', async () => {
  const device = await createLocalDevice([tornadoWarning]);

  await runBackgroundProcess(device);
  device.notifications.dismissAll();
  await runBackgroundProcess(device);

  expect(getDeliveredTitles(device)).toEqual(['Tornado Warning']);
});

test('a warning is displayed before an advisory', async () => {
  const device = await createLocalDevice([windAdvisory, tornadoWarning]);

  await runBackgroundProcess(device);

  expect(getDeliveredTitles(device)).toEqual(['Tornado Warning', 'Wind Advisory']);
});

test.each([
  ['a warning', 'warnings', true, tornadoWarning],
  ['an advisory', 'advisories', false, windAdvisory],
])('%s is displayed in channel "%s" with isTimeSensitive %s', async (_name, channelId, isTimeSensitive, template) => {
  const device = await createLocalDevice([template]);

  await runBackgroundProcess(device);

  expect(getDeliveries(device)).toMatchObject([{channelId, isTimeSensitive}]);
});

test('an escalation of a notified warning notifies again', async () => {
  const device = await createLocalDevice([tornadoWarning]);
  await runBackgroundProcess(device);

  await issueAlerts(device, [tornadoEmergency]);
  await runBackgroundProcess(device);

  expect(getDeliveredTitles(device)).toEqual(['Tornado Warning', 'Tornado Emergency']);
});

test('an alert for the fire zone alone notifies', async () => {
  const device = await createLocalDevice([redFlagWarning]);

  await runBackgroundProcess(device);

  expect(getDeliveredTitles(device)).toEqual(['Red Flag Warning']);
});

test('one request covers every monitored location and no other', async () => {
  const device = await createLocalDevice([tornadoWarning], ['tulsa', 'denver']);

  await runBackgroundProcess(device);

  expect(device.providers.requests.map(({endpoint}) => endpoint)).toEqual(['zoneAlerts']);
  expect(
    getDeliveries(device)
      .map(({body}) => body.split('\n')[1])
      .sort(),
  ).toEqual(['Denver, CO', 'Tulsa, OK']);
});

test('the screens and the background task of one process notify once between them', async () => {
  const device = await createLocalDevice([tornadoWarning]);
  const runtime = await startProcess(device);

  await Promise.all([updateAlertDelivery(runtime), runBackgroundTask(runtime)]);

  expect(getDeliveredTitles(device)).toEqual(['Tornado Warning']);
});

test.each([
  ['the permission', {status: 'denied'}],
  ['the warning channel', {disabledChannelIds: ['warnings']}],
])('a warning that was checked while %s was off notifies once that is on again', async (_description, restriction) => {
  const device = await createLocalDevice([tornadoWarning]);
  const {permissions} = device.notifications;
  device.notifications.permissions = {...permissions, ...restriction};
  await runBackgroundProcess(device);

  device.notifications.permissions = permissions;
  await runBackgroundProcess(device);

  expect(getDeliveredTitles(device)).toEqual(['Tornado Warning']);
});

test('a failed display blocks no other alert, and the next check repeats only that one', async () => {
  const device = await createLocalDevice([tornadoWarning, windAdvisory]);
  jest.spyOn(device.notifications, 'display').mockRejectedValueOnce(new Error('Display failed'));

  await runBackgroundProcess(device);
  await runBackgroundProcess(device);

  expect(getDeliveredTitles(device)).toEqual(['Wind Advisory', 'Tornado Warning']);
});

test.each(['getPermissions', 'getDisplayed'])('a warning notifies when %s fails', async methodName => {
  const device = await createLocalDevice([tornadoWarning]);
  jest.spyOn(device.notifications, methodName).mockRejectedValue(new Error('Native call failed'));

  await runBackgroundProcess(device);

  expect(getDeliveredTitles(device)).toEqual(['Tornado Warning']);
});

test('a warning notifies when the storage is full', async () => {
  const device = await createLocalDevice([tornadoWarning]);
  device.keyValueStore.isFull = true;

  await runBackgroundProcess(device);

  expect(getDeliveredTitles(device)).toEqual(['Tornado Warning']);
});

test('a failed request does not count as a check', async () => {
  const device = await createLocalDevice([]);
  await runBackgroundProcess(device);
  device.clock.setTime('2026-05-19T14:00:00-05:00');
  device.providers.setFault('zoneAlerts', 'timeout');

  const {storage} = await runBackgroundProcess(device);

  expect(storage.monitoring.getState().checkedAt).toBe(Date.parse('2026-05-19T13:41:00-05:00'));
});

test('a monitored location without zones is looked up and checked in one run', async () => {
  const device = await createLocalDevice([tornadoWarning]);
  const runtime = await startProcess(device);
  updateLocation(runtime.storage.locations, 'tulsa', UNRESOLVED_POINT);

  await runBackgroundTask(runtime);

  expect(getDeliveredTitles(device)).toEqual(['Tornado Warning']);
});

test('a point lookup that never answers does not delay the other locations', async () => {
  const device = await createLocalDevice([tornadoWarning], ['tulsa', 'denver']);
  const runtime = await startProcess(device);
  updateLocation(runtime.storage.locations, 'denver', UNRESOLVED_POINT);
  device.providers.setLatency(Infinity, 'points');

  void updateAlertDelivery(runtime);
  await jest.advanceTimersByTimeAsync(0);

  expect(getDeliveredTitles(device)).toEqual(['Tornado Warning']);
});

test('a location whose monitoring is turned off during the request is not notified', async () => {
  const device = await createLocalDevice([tornadoWarning]);
  const runtime = await startProcess(device);
  device.providers.setLatency(1000);
  const update = updateAlertDelivery(runtime);
  await jest.advanceTimersByTimeAsync(500);

  updateLocation(runtime.storage.locations, 'tulsa', {monitorAlerts: false});
  await settleWithFakeTimers(update);

  expect(getDeliveries(device)).toEqual([]);
});
