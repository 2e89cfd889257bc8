import {createFakeDevice} from 'dev/device/fakeDevice';
import {setUpBriefings, setUpMonitoring} from 'dev/notifications/setUpNotifications';
import {setUpReturningUser} from 'dev/scenarios/setUp';
import {runBackgroundTask} from 'notifications/backgroundTask';
import {loadRuntime} from 'runtime';

/** Returns the runtime of a new process, which has only the device's storage. */
export function startProcess(device) {
  return loadRuntime({...device});
}

export async function runBackgroundProcess(device) {
  const runtime = await startProcess(device);
  await runBackgroundTask(runtime);
  return runtime;
}

/** Returns a device with a frozen clock that monitors Tulsa and has not synced yet. */
export async function createMonitoringDevice({locationIds = ['tulsa'], hasRelay = true} = {}) {
  const device = createFakeDevice(() => 0);
  await setUpReturningUser(device);
  await setUpMonitoring(device, locationIds);
  device.pushGateway = hasRelay ? device.relay : null;
  return device;
}

export function createDraft(overrides = {}) {
  return {locationId: 'tulsa', time: '07:00', period: 'today', enabled: true, ...overrides};
}

/** Returns a device with a frozen clock in America/Chicago whose briefings have not been scheduled yet. */
export async function createBriefingDevice(drafts = [createDraft()], deviceState = {}) {
  const device = createFakeDevice(() => 0);
  await setUpReturningUser(device, deviceState);
  await setUpBriefings(device, drafts);
  return device;
}

export function getDeliveries(device) {
  return device.notifications.delivered.getState();
}

export function getDeliveredTitles(device) {
  return getDeliveries(device).map(({title}) => title);
}

/** Returns the county codes that the fake relay holds, by token. */
export function getSubscribedCounties(device) {
  return Object.fromEntries(
    [...device.relay.subscriptions].map(([token, zones]) => [token, zones.map(({county}) => county)]),
  );
}
