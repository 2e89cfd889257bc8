import type {FakeDevice} from 'dev/device/fakeDevice';
import type {AlertTemplate} from 'dev/providers/alerts/alertTemplate';
import {fetchZoneAlerts} from 'network/nws/alerts';

/** One poll of the fake relay: it pushes the alerts in force for the subscribed zones that it has not sent yet. */
export async function pollRelay({relay, httpClient, connectivity}: FakeDevice): Promise<void> {
  if (connectivity.isOnline()) {
    await relay.emitAlerts(await fetchZoneAlerts(httpClient, [...relay.subscriptions.values()].flat()));
  }
}

/** Makes `templates` the alerts in force everywhere, for the phone's own requests and for the relay. */
export async function issueAlerts(device: FakeDevice, templates: AlertTemplate[]): Promise<void> {
  device.providers.setAlerts(templates);
  await pollRelay(device);
}
