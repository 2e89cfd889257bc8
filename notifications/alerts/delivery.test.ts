import {issueAlerts, pollRelay} from 'dev/notifications/issueAlerts';
import {tornadoWarning} from 'dev/providers/alerts/templates';
import {updateAlertDelivery} from 'notifications/alerts/delivery';
import {addDeliveryListeners} from 'notifications/alerts/listeners';
import {handleForegroundPush} from 'notifications/alerts/pushes';
import {handleNotificationTap} from 'notifications/taps';
import {createMonitoringDevice, getDeliveries, runBackgroundProcess} from 'tests/support/notifications';

jest.useFakeTimers();

function getOrigins(device) {
  return getDeliveries(device).map(({origin}) => origin);
}

function getMode({storage}) {
  return storage.monitoring.getState().mode;
}

async function createSubscribedDevice() {
  const device = await createMonitoringDevice();
  await runBackgroundProcess(device);
  return device;
}

test('with a working relay the phone requests no alerts', async () => {
  const device = await createMonitoringDevice();

  const runtime = await runBackgroundProcess(device);

  expect(getMode(runtime)).toBe('relay');
  expect(device.providers.requests).toEqual([]);
});

test.each(['unhealthy', 'unreachable'])('the background task checks alerts once the relay is %s', async status => {
  const device = await createSubscribedDevice();
  device.relay.status = status;
  await issueAlerts(device, [tornadoWarning]);

  const runtime = await runBackgroundProcess(device);

  expect(getMode(runtime)).toBe('local');
  expect(getOrigins(device)).toEqual(['local']);
});

test('the phone checks alerts after a token request has been pending for 10 s', async () => {
  const device = await createMonitoringDevice();
  device.relay.token = null;
  await issueAlerts(device, [tornadoWarning]);

  await Promise.all([runBackgroundProcess(device), jest.advanceTimersByTimeAsync(10_000)]);

  expect(getOrigins(device)).toEqual(['local']);
});

test('the return to the relay includes one check, which finds a warning that was lost offline', async () => {
  const device = await createSubscribedDevice();
  device.setOnline(false);
  await Promise.all([runBackgroundProcess(device), jest.advanceTimersByTimeAsync(1000)]);
  await issueAlerts(device, [tornadoWarning]);

  device.setOnline(true);
  const runtime = await runBackgroundProcess(device);

  expect(getMode(runtime)).toBe('relay');
  expect(getOrigins(device)).toEqual(['local']);
});

test('local mode continues while its last check fails', async () => {
  const device = await createSubscribedDevice();
  device.relay.status = 'unhealthy';
  await runBackgroundProcess(device);

  device.relay.status = 'healthy';
  device.providers.setFault('zoneAlerts', 'timeout');

  expect(getMode(await runBackgroundProcess(device))).toBe('local');
});

test('a warning that was pushed while the permission was off notifies once that is on again', async () => {
  const device = await createSubscribedDevice();
  device.notifications.permissions.status = 'denied';
  const runtime = await runBackgroundProcess(device);
  addDeliveryListeners(runtime);
  await issueAlerts(device, [tornadoWarning]);

  device.notifications.permissions.status = 'granted';
  await updateAlertDelivery(runtime);

  expect(getOrigins(device)).toEqual(['local']);
});

test('a foreground push is suppressed after a local check has notified its alert', async () => {
  const device = await createSubscribedDevice();
  device.relay.status = 'unhealthy';
  await issueAlerts(device, [tornadoWarning]);
  addDeliveryListeners(await runBackgroundProcess(device));

  device.relay.status = 'healthy';
  await pollRelay(device);

  expect(getOrigins(device)).toEqual(['local']);
});

test('a push that arrives while a local check displays the same alert is suppressed', async () => {
  const device = await createMonitoringDevice({hasRelay: false});
  const runtime = await runBackgroundProcess(device);
  await issueAlerts(device, [tornadoWarning]);
  let pushResult;
  jest.spyOn(device.notifications, 'display').mockImplementationOnce(async ({data}) => {
    pushResult = handleForegroundPush(runtime, data);
    await jest.advanceTimersByTimeAsync(100);
  });

  await updateAlertDelivery(runtime);

  expect(await pushResult).toBe(false);
});

test('a push with unreadable data is displayed', async () => {
  const runtime = await runBackgroundProcess(await createMonitoringDevice());

  expect(await handleForegroundPush(runtime, {alertRecord: '{'})).toBe(true);
});

describe('a local check does not repeat a background push', () => {
  async function createPushedDevice() {
    const device = await createSubscribedDevice();
    await issueAlerts(device, [tornadoWarning]);
    return device;
  }

  async function checkLocally(device) {
    device.relay.status = 'unhealthy';
    await runBackgroundProcess(device);
    return getOrigins(device);
  }

  test.each([
    ['with its data', true],
    ['with only its collapse id', false],
  ])('that the system still lists %s', async (_description, keepsPushData) => {
    const device = await createPushedDevice();
    device.notifications.keepsPushData = keepsPushData;

    expect(await checkLocally(device)).toEqual(['backgroundPush']);
  });

  test('that was dismissed after the app had found it listed', async () => {
    const device = await createPushedDevice();
    await runBackgroundProcess(device);
    device.notifications.dismissAll();

    expect(await checkLocally(device)).toEqual(['backgroundPush']);
  });

  test('that was tapped', async () => {
    const device = await createPushedDevice();
    device.notifications.dismissAll();
    const runtime = await runBackgroundProcess(device);
    handleNotificationTap(runtime, getDeliveries(device)[0].data);
    await runtime.storage.flush();

    expect(await checkLocally(device)).toEqual(['backgroundPush']);
  });
});
