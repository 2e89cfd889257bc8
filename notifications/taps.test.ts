import {issueAlerts} from 'dev/notifications/issueAlerts';
import {tornadoWarning} from 'dev/providers/alerts/templates';
import {handleNotificationTap} from 'notifications/taps';
import {findLocation} from 'storage/locations';
import {createMonitoringDevice, getDeliveries, runBackgroundProcess} from 'tests/support/notifications';

jest.useFakeTimers();

async function notifyDenver() {
  const device = await createMonitoringDevice({locationIds: ['denver'], hasRelay: false});
  await issueAlerts(device, [tornadoWarning]);
  const runtime = await runBackgroundProcess(device);
  return {runtime, locations: runtime.storage.locations, data: getDeliveries(device)[0].data};
}

test('an alert opens for the monitored one of two locations in its zones', async () => {
  const {runtime, locations, data} = await notifyDenver();
  locations.update(records => [{...findLocation(locations, 'denver'), id: 'office', monitorAlerts: false}, ...records]);

  expect(handleNotificationTap(runtime, data)).toMatchObject({screen: 'AlertDetail', locationId: 'denver'});
});

test('an alert still opens after its location has been deleted', async () => {
  const {runtime, locations, data} = await notifyDenver();
  locations.update(records => records.filter(({id}) => id !== 'denver'));

  expect(handleNotificationTap(runtime, data)).toMatchObject({screen: 'AlertDetail', locationId: 'current'});
});

test.each([undefined, {}, {alertRecord: '[]'}])('the data %j opens no screen', async data => {
  const {runtime} = await notifyDenver();

  expect(handleNotificationTap(runtime, data)).toBeNull();
});
