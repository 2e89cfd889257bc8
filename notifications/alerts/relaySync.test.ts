import {updateAlertDelivery} from 'notifications/alerts/delivery';
import {addDeliveryListeners} from 'notifications/alerts/listeners';
import {updateLocation} from 'storage/locations';
import {
  createMonitoringDevice,
  getSubscribedCounties,
  runBackgroundProcess,
  startProcess,
} from 'tests/support/notifications';
import {logger} from 'utils/logger';
import {HOUR_MS} from 'utils/time';

jest.useFakeTimers();

async function startSyncedProcess() {
  const device = await createMonitoringDevice();
  const runtime = await runBackgroundProcess(device);
  addDeliveryListeners(runtime);
  return {device, runtime};
}

async function setMonitored(runtime, locationId, monitorAlerts) {
  updateLocation(runtime.storage.locations, locationId, {monitorAlerts});
  await jest.advanceTimersByTimeAsync(0);
}

test.each([
  ['a location is monitored', [], 'granted'],
  ['the permission is granted', ['tulsa'], 'undetermined'],
])('the gateway is not used before %s', async (_description, locationIds, status) => {
  const device = await createMonitoringDevice({locationIds});
  device.notifications.permissions.status = status;
  const spies = ['register', 'syncMonitored', 'checkHealth'].map(name => jest.spyOn(device.relay, name));

  await updateAlertDelivery(await startProcess(device), {isForced: true});

  expect(spies.map(spy => spy.mock.calls.length)).toEqual([0, 0, 0]);
});

test('monitoring another location adds its zones to the subscription', async () => {
  const {device, runtime} = await startSyncedProcess();

  await setMonitored(runtime, 'denver', true);

  expect(getSubscribedCounties(device)).toEqual({'ios:sample-token': ['COC031', 'OKC143']});
});

test('turning off the last location deletes the subscription and the stored token', async () => {
  const {device, runtime} = await startSyncedProcess();

  await setMonitored(runtime, 'tulsa', false);

  expect(getSubscribedCounties(device)).toEqual({});
  expect(runtime.storage.settings.getState().pushToken).toBeNull();
});

test('a failed deletion is repeated until it succeeds, and not after that', async () => {
  const {device, runtime} = await startSyncedProcess();
  device.relay.status = 'unreachable';
  await setMonitored(runtime, 'tulsa', false);

  device.relay.status = 'healthy';
  await runBackgroundProcess(device);
  await runBackgroundProcess(device);

  expect(device.relay.syncRequests.map(({zones}) => zones.length)).toEqual([1, 0, 0]);
  expect(getSubscribedCounties(device)).toEqual({});
});

test('a failed deletion does not remove a later subscription of the same token', async () => {
  const {device, runtime} = await startSyncedProcess();
  device.relay.status = 'unreachable';
  await setMonitored(runtime, 'tulsa', false);

  device.relay.status = 'healthy';
  await setMonitored(runtime, 'denver', true);

  expect(getSubscribedCounties(device)).toEqual({'ios:sample-token': ['COC031']});
});

test('a new token replaces the subscription of the old one', async () => {
  const {device} = await startSyncedProcess();

  device.relay.changeToken('ios:new-token');
  await jest.advanceTimersByTimeAsync(0);

  expect(getSubscribedCounties(device)).toEqual({'ios:new-token': ['OKC143']});
});

test('the background task subscribes a token that changed while the app was closed', async () => {
  const device = await createMonitoringDevice();
  await runBackgroundProcess(device);

  device.relay.token = 'ios:new-token';
  await runBackgroundProcess(device);

  expect(getSubscribedCounties(device)).toEqual({'ios:new-token': ['OKC143']});
});

test('the token event that follows each token request starts no further sync', async () => {
  const {device, runtime} = await startSyncedProcess();
  device.relay.status = 'unreachable';

  await updateAlertDelivery(runtime, {isForced: true});
  await jest.advanceTimersByTimeAsync(0);

  expect(device.relay.syncRequests).toHaveLength(2);
});

test.each([
  [23, 1],
  [24, 2],
])('after %i h the background task has sent an unchanged subscription %i times', async (hourCount, expectedCount) => {
  const {device} = await startSyncedProcess();

  device.clock.advanceTime(hourCount * HOUR_MS);
  await runBackgroundProcess(device);

  expect(device.relay.syncRequests).toHaveLength(expectedCount);
});

test('after a lost response the earlier zones are sent again', async () => {
  const {device, runtime} = await startSyncedProcess();
  const {syncMonitored} = device.relay;
  jest.spyOn(device.relay, 'syncMonitored').mockImplementationOnce(async (token, zones) => {
    await syncMonitored(token, zones);
    throw new Error('Response lost');
  });

  await setMonitored(runtime, 'denver', true);
  await setMonitored(runtime, 'denver', false);

  expect(getSubscribedCounties(device)).toEqual({'ios:sample-token': ['OKC143']});
});

test('a failure is logged without the token', async () => {
  const device = await createMonitoringDevice();
  jest.spyOn(device.relay, 'syncMonitored').mockRejectedValue(new Error('Refused ios:sample-token'));
  logger.warn.mockClear();

  await runBackgroundProcess(device);

  expect(logger.warn.mock.calls).toEqual([['Notification operation "subscribe" failed: Error']]);
});
