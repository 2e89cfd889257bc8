import {isChannelBlocked, refreshPermissions} from 'notifications/permissions';
import {getProcessState} from 'notifications/processState';
import {tryOperation} from 'notifications/tryOperation';
import type {Runtime} from 'runtime';
import {ALERT_CHANNEL_IDS} from 'weather/alerts/notification/content';
import {parsePushData, recordPush} from 'weather/alerts/notification/pushData';
import type {NotificationRecord} from 'weather/alerts/notification/records';

export function isAlertNotified({storage, services}: Runtime, record: NotificationRecord): boolean {
  return recordPush(storage.notifiedAlerts.getState(), record, services.clock.getTime()).isDuplicate;
}

export function markAlertNotified({storage, services}: Runtime, record: NotificationRecord): void {
  storage.notifiedAlerts.update(records => recordPush(records, record, services.clock.getTime()).records);
}

/** Records a push that arrives in the foreground. Resolves to false when the device has already been notified. */
export async function handleForegroundPush(runtime: Runtime, data: unknown): Promise<boolean> {
  const record = parsePushData(data);
  if (!record) {
    return true;
  }
  // Android also passes on a push that it will not display.
  const isBlocked = isChannelBlocked(await refreshPermissions(runtime), ALERT_CHANNEL_IDS.warning);
  return getProcessState(runtime).recordMutex.runExclusive(() => {
    const isDuplicate = isAlertNotified(runtime, record);
    if (!isBlocked) {
      markAlertNotified(runtime, record);
    }
    return !isDuplicate;
  });
}

/** Records the pushes that arrived in the background. Resolves to the ids of all displayed notifications. */
export async function recordDisplayedPushes(runtime: Runtime): Promise<Set<string>> {
  const displayedIds = new Set<string>();
  await tryOperation('getDisplayed', async () => {
    for (const {id, data} of await runtime.services.notifications.getDisplayed()) {
      displayedIds.add(id);
      const record = parsePushData(data);
      if (record) {
        markAlertNotified(runtime, record);
      }
    }
  });
  return displayedIds;
}
