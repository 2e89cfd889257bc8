import {refreshWeather} from 'network/queries/refresh';
import {checkAlerts} from 'notifications/alerts/localCheck';
import {getMonitoredZones} from 'notifications/alerts/monitoredZones';
import {recordDisplayedPushes} from 'notifications/alerts/pushes';
import {deleteObsoleteSubscriptions, replacePushToken, syncRelay} from 'notifications/alerts/relaySync';
import {isChannelBlocked, refreshPermissions} from 'notifications/permissions';
import {getProcessState} from 'notifications/processState';
import {tryOperation} from 'notifications/tryOperation';
import type {Runtime} from 'runtime';
import {updateMonitoringState} from 'storage/monitoring';
import type {ZoneCodes} from 'types/location';
import {ALERT_CHANNEL_IDS} from 'weather/alerts/notification/content';

/** Leaves the alerts of `zones` to the relay when it works, and otherwise checks them on the phone. */
async function deliverAlerts(runtime: Runtime, zones: ZoneCodes[], isForced: boolean): Promise<void> {
  const {monitoring, settings} = runtime.storage;
  const permissions = await refreshPermissions(runtime);
  // The first subscription waits for the permission, because the relay pushes the alerts in force only once.
  if (permissions && permissions.status !== 'granted' && settings.getState().pushToken === null) {
    return;
  }
  await recordDisplayedPushes(runtime);
  const isRelayWorking = await syncRelay(runtime, {zones, isForced});
  const canReceivePushes = isRelayWorking && !isChannelBlocked(permissions, ALERT_CHANNEL_IDS.warning);
  if (!canReceivePushes) {
    updateMonitoringState(monitoring, {mode: 'local'});
  }
  // Local mode ends only after one more check, which covers the pushes that were lost since the previous one.
  if (monitoring.getState().mode === 'local') {
    const hasSucceeded = await tryOperation('checkAlerts', () => checkAlerts(runtime));
    if (!hasSucceeded) {
      return;
    }
  }
  const mode = canReceivePushes ? 'relay' : 'local';
  updateMonitoringState(monitoring, {mode, checkedAt: runtime.services.clock.getTime()});
}

function applyMonitoredZones(runtime: Runtime, isForced: boolean): Promise<void> {
  const {locations, monitoring, hasReadFailure} = runtime.storage;
  return getProcessState(runtime).deliveryMutex.runExclusive(async () => {
    const zones = getMonitoredZones(locations.getState());
    if (zones.length > 0) {
      await deliverAlerts(runtime, zones, isForced);
    } else if (!hasReadFailure) {
      replacePushToken(runtime, null);
      updateMonitoringState(monitoring, {mode: null, checkedAt: null});
    }
    await deleteObsoleteSubscriptions(runtime);
  });
}

/** Looks up the zones that are missing or a day old. Resolves to whether the monitored zones changed. */
async function refreshMonitoredZones(runtime: Runtime): Promise<boolean> {
  const {locations} = runtime.storage;
  const previousZones = getMonitoredZones(locations.getState());
  const monitoredLocations = locations.getState().filter(location => location.monitorAlerts);
  await Promise.all(monitoredLocations.map(({id}) => refreshWeather(runtime, id, {sources: []})));
  return JSON.stringify(getMonitoredZones(locations.getState())) !== JSON.stringify(previousZones);
}

/**
 * Brings the relay subscription and the alert notifications up to date. `isForced` also sends an unchanged
 * subscription. A slow point lookup does not delay the zones that are already known. Never rejects.
 */
export async function updateAlertDelivery(runtime: Runtime, {isForced = false} = {}): Promise<void> {
  const [haveZonesChanged] = await Promise.all([
    refreshMonitoredZones(runtime),
    applyMonitoredZones(runtime, isForced),
  ]);
  if (haveZonesChanged) {
    await applyMonitoredZones(runtime, false);
  }
}
