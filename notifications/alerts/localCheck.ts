import {fetchZoneAlerts} from 'network/nws/alerts';
import {getMonitoredZones} from 'notifications/alerts/monitoredZones';
import {isAlertNotified, markAlertNotified, recordDisplayedPushes} from 'notifications/alerts/pushes';
import {isChannelBlocked, refreshPermissions} from 'notifications/permissions';
import {getProcessState} from 'notifications/processState';
import {tryOperation} from 'notifications/tryOperation';
import type {Runtime} from 'runtime';
import {type AlertIndex, type AlertNotification, createAlertIndex} from 'weather/alerts/notification/alertIndex';
import {ALERT_CHANNEL_IDS, createNotificationContent} from 'weather/alerts/notification/content';
import {type NotificationPlan, planNotifications} from 'weather/alerts/notification/plan';

/** Reads the zones and records anew, because both can change during a request. */
function createPlan({storage, services}: Runtime, alertIndex: AlertIndex): NotificationPlan {
  return planNotifications({
    alertIndex,
    monitoredZones: getMonitoredZones(storage.locations.getState()),
    records: storage.notifiedAlerts.getState(),
    now: services.clock.getTime(),
  });
}

/** Displays first and records second: an interruption between the two repeats the alert instead of losing it. */
async function displayAlert(
  runtime: Runtime,
  notification: AlertNotification,
  displayedIds: Set<string>,
): Promise<void> {
  const {clock, notifications} = runtime.services;
  const content = createNotificationContent(notification, clock.getTime(), clock.is24Hour());
  await getProcessState(runtime).recordMutex.runExclusive(async () => {
    if (!displayedIds.has(content.collapseId) && !isAlertNotified(runtime, notification.record)) {
      // A later push of the same message has this id too, and replaces the notification.
      await notifications.display({...content, id: content.collapseId});
    }
    markAlertNotified(runtime, notification.record);
  });
}

/** Requests the alerts of all monitored zones and displays the new ones. Rejects when a request or a display fails. */
export async function checkAlerts(runtime: Runtime): Promise<void> {
  const {services, storage} = runtime;
  const alerts = await fetchZoneAlerts(services.httpClient, getMonitoredZones(storage.locations.getState()));
  const [permissions, displayedIds] = await Promise.all([refreshPermissions(runtime), recordDisplayedPushes(runtime)]);
  const displayableAlerts = alerts.filter(({category}) => !isChannelBlocked(permissions, ALERT_CHANNEL_IDS[category]));
  const alertIndex = createAlertIndex(displayableAlerts, services.clock.getTime());
  for (const notification of createPlan(runtime, alertIndex).notifications) {
    await tryOperation('display', () => displayAlert(runtime, notification, displayedIds));
  }

  // A plan's records also cover the updates that do not notify. They count each planned notification as displayed, so
  // they are stored only from a plan that has none left.
  const {notifications, records, hasRecordChanges} = createPlan(runtime, alertIndex);
  if (notifications.length > 0) {
    throw new Error(`${notifications.length} planned notifications were not displayed.`);
  }
  if (hasRecordChanges) {
    storage.notifiedAlerts.update(() => records);
  }
}
