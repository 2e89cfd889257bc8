import {issueAlerts} from 'dev/notifications/issueAlerts';
import {setUpBriefings} from 'dev/notifications/setUpNotifications';
import {tornadoWarning} from 'dev/providers/alerts/templates';
import {updatePosition} from 'network/queries/position';
import {addDeliveryListeners} from 'notifications/alerts/listeners';
import {manageBackgroundTask} from 'notifications/backgroundTask';
import {updateLocation} from 'storage/locations';
import {
  createDraft,
  createMonitoringDevice,
  getDeliveredTitles,
  getSubscribedCounties,
  runBackgroundProcess,
  startProcess,
} from 'tests/support/notifications';

jest.useFakeTimers();

async function isTaskEnabled(device) {
  await jest.advanceTimersByTimeAsync(0);
  return device.notifications.isBackgroundTaskEnabled;
}

test.each([
  ['a monitored location', true, ['tulsa'], []],
  ['an enabled briefing', true, [], [createDraft()]],
  ['only a disabled briefing', false, [], [createDraft({enabled: false})]],
])('with %s the registration of the task is %s', async (_description, expectedValue, locationIds, drafts) => {
  const device = await createMonitoringDevice({locationIds});
  await setUpBriefings(device, drafts);
  device.notifications.isBackgroundTaskEnabled = !expectedValue;

  manageBackgroundTask(await startProcess(device));

  expect(await isTaskEnabled(device)).toBe(expectedValue);
});

test.each([
  ['healthy', false],
  ['unreachable', true],
])('after monitoring ends while the relay is %s, the registration of the task is %s', async (status, expectedValue) => {
  const device = await createMonitoringDevice();
  const runtime = await runBackgroundProcess(device);
  addDeliveryListeners(runtime);
  manageBackgroundTask(runtime);
  device.relay.status = status;

  updateLocation(runtime.storage.locations, 'tulsa', {monitorAlerts: false});

  expect(await isTaskEnabled(device)).toBe(expectedValue);
});

test('the current location is checked by its stored zones, without reading the position', async () => {
  const device = await createMonitoringDevice({locationIds: ['current'], hasRelay: false});
  await updatePosition(await startProcess(device));
  await jest.advanceTimersByTimeAsync(0);
  await issueAlerts(device, [tornadoWarning]);
  const getPosition = jest.spyOn(device.position, 'getPosition');

  await runBackgroundProcess(device);

  expect(getDeliveredTitles(device)).toEqual(['Tornado Warning']);
  expect(getPosition).not.toHaveBeenCalled();
});

describe('a process that cannot read the locations', () => {
  let device;

  beforeAll(async () => {
    device = await createMonitoringDevice();
    await setUpBriefings(device, [createDraft()]);
    await runBackgroundProcess(device);
    const getItem = key =>
      key === 'locations' ? Promise.reject(new Error('Read failed')) : device.keyValueStore.getItem(key);
    manageBackgroundTask(await runBackgroundProcess({...device, keyValueStore: {...device.keyValueStore, getItem}}));
  });

  test('keeps the subscription', () => {
    expect(getSubscribedCounties(device)).toEqual({'ios:sample-token': ['OKC143']});
  });

  test('keeps the briefings and their triggers', async () => {
    expect((await startProcess(device)).storage.briefings.getState()).toHaveLength(1);
    expect(await device.notifications.getScheduledIds()).toHaveLength(7);
  });

  test('keeps the task registered', async () => {
    expect(await isTaskEnabled(device)).toBe(true);
  });
});
