import {screen} from '@testing-library/react-native';

import {advanceClock, createDevice, renderApp} from 'tests/support/renderApp';
import {openTab, pressControl} from 'tests/support/userActions';

export const NO_ALERTS_TEXT = 'No active alerts for this location';

const ROW_LABEL_PATTERN = /^(Emergency|Warning|Watch|Advisory|Outlook|Other alert): [^,]+/;

/** Returns a device that shows Tulsa at 1:41 PM, where the alerts of `templates` were sent at 1:32 PM. */
export async function createDeviceWithAlerts(templates) {
  const device = await createDevice('severe-storms');
  device.providers.setAlerts(templates);
  return device;
}

export async function renderWithAlerts(templates) {
  const device = await createDeviceWithAlerts(templates);
  await renderApp(device);
  return device;
}

/** Replaces the alerts of the fake service and advances the clock to the next poll. */
export async function pollAlerts(device, templates) {
  device.providers.setAlerts(templates);
  await advanceClock(device, 60_000);
}

/** With null, the alert lists answer again. */
export function setAlertListFault({providers}, fault) {
  providers.setFault('pointAlerts', fault);
  providers.setFault('zoneAlerts', fault);
}

/** Returns `Category: Title` for each row of the Alerts List. */
export function getAlertRowTitles() {
  return screen
    .queryAllByRole('button', {name: ROW_LABEL_PATTERN})
    .map(row => ROW_LABEL_PATTERN.exec(row.props.accessibilityLabel)[0]);
}

export async function openAlertDetail(title) {
  await openTab('Alerts');
  await pressControl(new RegExp(`: ${title},`));
}
