import {ALERT_SOURCES, refreshWeather} from 'network/queries/refresh';
import {updateAlertDelivery} from 'notifications/alerts/delivery';
import {getMonitoredZones} from 'notifications/alerts/monitoredZones';
import {handleForegroundPush} from 'notifications/alerts/pushes';
import type {Runtime} from 'runtime';
import type {Unsubscribe} from 'services/deviceServices';
import type {SavedLocation} from 'types/location';
import type {NotificationRecord} from 'weather/alerts/notification/records';
import {hasAnyZoneKey} from 'weather/alerts/warnedArea';

/** Includes the count, because a newly monitored location may have no zones yet. */
function getMonitoringKey(locations: SavedLocation[]): string {
  return JSON.stringify([locations.filter(location => location.monitorAlerts).length, getMonitoredZones(locations)]);
}

/** An open screen must not wait for its next poll to list an alert that has just been notified. */
function refreshNotifiedLocations(
  runtime: Runtime,
  records: NotificationRecord[],
  previousRecords: NotificationRecord[],
): void {
  const previousIds = new Set(previousRecords.map(record => record.alertId));
  const zoneKeys = records.filter(record => !previousIds.has(record.alertId)).flatMap(record => record.zoneKeys);
  for (const {id, area} of runtime.storage.locations.getState()) {
    if (area && hasAnyZoneKey(area.zones, zoneKeys) && runtime.services.lifecycle.isForeground()) {
      void refreshWeather(runtime, id, {sources: ALERT_SOURCES, isForced: true});
    }
  }
}

/** Handles foreground pushes, and updates alert delivery after a change of the monitored zones or the token. */
export function addDeliveryListeners(runtime: Runtime): Unsubscribe {
  const {services, storage} = runtime;
  const unsubscribers = [
    storage.locations.subscribe((locations, previousLocations) => {
      if (getMonitoringKey(locations) !== getMonitoringKey(previousLocations)) {
        void updateAlertDelivery(runtime);
      }
    }),
    storage.notifiedAlerts.subscribe((records, previousRecords) =>
      refreshNotifiedLocations(runtime, records, previousRecords),
    ),
    services.pushGateway?.onAlert(data => handleForegroundPush(runtime, data)),
    services.pushGateway?.onToken(token => {
      // Each update requests the token, which calls this listener again.
      if (token !== storage.settings.getState().pushToken) {
        void updateAlertDelivery(runtime);
      }
    }),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe?.());
}
