import {pollRelay} from 'dev/notifications/issueAlerts';
import {runEarlierLaunch} from 'dev/scenarios/setUp';
import {updateAlertDelivery} from 'notifications/alerts/delivery';
import {addDeliveryListeners} from 'notifications/alerts/listeners';
import {readRecording} from 'tests/recordings/readRecording';
import {createCountyZones} from 'tests/support/alerts';
import {createLocation} from 'tests/support/models';
import {createMonitoringDevice, getDeliveries, runBackgroundProcess} from 'tests/support/notifications';
import {createStubClient} from 'tests/support/stubClient';
import {parsePushData} from 'weather/alerts/notification/pushData';

jest.useFakeTimers();

const COUNTIES = ['CAC069', 'CAC047', 'FLC011', 'FLC099', 'FLC093'];
const EXPECTED_EVENTS = [
  'KMTR.TO.W.0004',
  'KHNX.TO.W.0005',
  'KMFL.TO.W.0002',
  'KMFL.TO.W.0003',
  'KMFL.TO.W.0003 observed',
  'KMFL.TO.W.0004',
  'KMLB.TO.W.0005',
  'KMLB.TO.W.0006',
];

const recording = readRecording('nws/alerts/history-tornado-warnings-2026-11.json');
const sentTimes = recording.features
  .map(({properties}) => properties.sent)
  .sort((first, second) => Date.parse(first) - Date.parse(second));

/** Without coordinates, the location needs no point lookup. */
function createCountyLocation(county) {
  const zones = createCountyZones(county);
  return createLocation({id: county, monitorAlerts: true, coordinates: null, area: {...createLocation().area, zones}});
}

/** The device's weather service lists every message that has been sent by the time on its clock. */
async function createReplayDevice(hasRelay) {
  const device = await createMonitoringDevice({locationIds: [], hasRelay});
  await runEarlierLaunch(device, ({storage}) => storage.locations.update(() => COUNTIES.map(createCountyLocation)));
  const isSent = ({properties}) => Date.parse(properties.sent) <= device.clock.getTime();
  device.httpClient = createStubClient(() => ({
    body: {...recording, features: recording.features.filter(isSent)},
  })).client;
  return device;
}

/** Calls `handleMessage` at each `sent` time. The user dismisses each notification, so only the records remain. */
async function replayMessages(device, handleMessage) {
  for (const [index, sentTime] of sentTimes.entries()) {
    device.clock.setTime(sentTime);
    await handleMessage(index);
    device.notifications.dismissAll();
  }
  const records = getDeliveries(device).map(({data}) => parsePushData(data));
  return records.map(({eventKey, isTornadoObserved}) => (isTornadoObserved ? `${eventKey} observed` : eventKey));
}

test('21 tornado messages give 8 notifications through a new background process each', async () => {
  const device = await createReplayDevice(false);

  const events = await replayMessages(device, () => runBackgroundProcess(device));

  expect(sentTimes).toHaveLength(21);
  expect(events).toEqual(EXPECTED_EVENTS);
});

test('21 tornado messages give 8 notifications in the open app when the relay fails at every second one', async () => {
  const device = await createReplayDevice(true);
  const runtime = await runBackgroundProcess(device);
  addDeliveryListeners(runtime);

  const events = await replayMessages(device, async index => {
    device.relay.status = index % 2 === 0 ? 'healthy' : 'unhealthy';
    await pollRelay(device);
    await updateAlertDelivery(runtime);
  });

  expect(events).toEqual(EXPECTED_EVENTS);
  expect(new Set(getDeliveries(device).map(({origin}) => origin))).toEqual(new Set(['foregroundPush', 'local']));
});
