import type {FakeDevice} from 'dev/device/fakeDevice';
import {runEarlierLaunch} from 'dev/scenarios/setUp';
import {saveBriefing} from 'storage/briefings';
import {updateLocation} from 'storage/locations';
import {updateSettings} from 'storage/settings';
import type {BriefingDraft} from 'types/briefing';

/** Turns monitoring on in the stored locations and grants the permission. The next launch syncs the relay. */
export async function setUpMonitoring(device: FakeDevice, locationIds: string[]): Promise<void> {
  device.notifications.permissions.status = 'granted';
  await runEarlierLaunch(device, ({storage}) => {
    locationIds.forEach(id => updateLocation(storage.locations, id, {monitorAlerts: true}));
    updateSettings(storage.settings, {hasDismissedMonitoringOffer: true});
  });
}

/** Stores briefings with the ids `briefing-0` onward and grants the permission. The next launch schedules them. */
export async function setUpBriefings(device: FakeDevice, drafts: BriefingDraft[]): Promise<void> {
  device.notifications.permissions.status = 'granted';
  await runEarlierLaunch(device, ({storage}) =>
    drafts.forEach((draft, index) => saveBriefing(storage.briefings, `briefing-${index}`, draft)),
  );
}
