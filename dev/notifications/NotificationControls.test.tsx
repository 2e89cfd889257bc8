import {render} from '@testing-library/react-native';

import {NotificationControls} from 'dev/notifications/NotificationControls';
import {createMonitoringDevice, getDeliveredTitles, runBackgroundProcess} from 'tests/support/notifications';
import {pressControl} from 'tests/support/userActions';

async function renderControls(hasRelay = true) {
  const device = await createMonitoringDevice({hasRelay});
  await runBackgroundProcess(device);
  await render(<NotificationControls device={device} />);
  return device;
}

test('each emitted warning is pushed', async () => {
  const device = await renderControls();

  await pressControl('Emit a new tornado warning');
  await pressControl('Emit a new tornado warning');

  expect(getDeliveredTitles(device)).toEqual(['Tornado Warning', 'Tornado Warning']);
});

test('a replayed warning is not pushed again', async () => {
  const device = await renderControls();

  await pressControl('Emit a new tornado warning');
  await pressControl('Replay the alerts in force');

  expect(getDeliveredTitles(device)).toEqual(['Tornado Warning']);
});

test('a warning that the background task delivers is listed and can be tapped', async () => {
  const device = await renderControls(false);
  const tapListener = jest.fn();
  device.notifications.onTap(tapListener);

  await pressControl('Emit a new tornado warning');
  await pressControl('Run the background task');
  await pressControl(/^Tornado Warning \(1:41 PM\)/);

  expect(tapListener).toHaveBeenCalledTimes(1);
});
