import {updateAlertDelivery} from 'notifications/alerts/delivery';
import {getMonitoredZones} from 'notifications/alerts/monitoredZones';
import {handleForegroundPush} from 'notifications/alerts/pushes';
import type {Runtime} from 'runtime';
import type {Unsubscribe} from 'services/deviceServices';
import type {SavedLocation} from 'types/location';

/** Includes the count, because a newly monitored location may have no zones yet. */
function getMonitoringKey(locations: SavedLocation[]): string {
  return JSON.stringify([locations.filter(location => location.monitorAlerts).length, getMonitoredZones(locations)]);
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
