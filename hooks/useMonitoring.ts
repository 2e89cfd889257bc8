import {useStore} from 'zustand';

import {useLocations} from 'hooks/useLocations';
import {useIsChannelBlocked} from 'hooks/useNotificationPermissions';
import {useHasPositionPermission} from 'hooks/usePosition';
import {useRuntime} from 'hooks/useRuntime';
import {getMonitoredZones} from 'notifications/alerts/monitoredZones';
import {requestNotificationPermission} from 'notifications/permissions';
import {updateLocation} from 'storage/locations';
import {updateSettings} from 'storage/settings';
import type {SavedLocation} from 'types/location';
import {ALERT_CHANNEL_IDS} from 'weather/alerts/notification/content';

interface Monitoring {
  isMonitored: boolean;
  /** Turning monitoring on requests the notification permission. */
  setMonitored: (value: boolean) => void;
  /** True when monitoring is on, but the permission or the warning channel is off. */
  isBlocked: boolean;
}

export function useMonitoring(location: SavedLocation): Monitoring {
  const runtime = useRuntime();
  const areWarningsBlocked = useIsChannelBlocked(ALERT_CHANNEL_IDS.warning);

  function setMonitored(value: boolean): void {
    updateLocation(runtime.storage.locations, location.id, {monitorAlerts: value});
    if (value) {
      updateSettings(runtime.storage.settings, {hasDismissedMonitoringOffer: true});
      void requestNotificationPermission(runtime);
    }
  }

  return {isMonitored: location.monitorAlerts, setMonitored, isBlocked: location.monitorAlerts && areWarningsBlocked};
}

/** `unresolved`: the zones of no monitored location are known. `starting`: the first sync or check has not ended. */
export type MonitoringStatus = 'off' | 'blocked' | 'unresolved' | 'starting' | 'relay' | 'local';

export function useMonitoringStatus(): MonitoringStatus {
  const monitoredLocations = useLocations().filter(location => location.monitorAlerts);
  const areWarningsBlocked = useIsChannelBlocked(ALERT_CHANNEL_IDS.warning);
  const mode = useStore(useRuntime().storage.monitoring, state => state.mode);
  if (monitoredLocations.length === 0) {
    return 'off';
  }
  if (areWarningsBlocked) {
    return 'blocked';
  }
  return getMonitoredZones(monitoredLocations).length > 0 ? (mode ?? 'starting') : 'unresolved';
}

/** True when the current location is monitored, but cannot be followed without the location permission. */
export function useIsCurrentLocationPaused(): boolean {
  const hasPermission = useHasPositionPermission();
  return useLocations().some(({isCurrent, monitorAlerts}) => isCurrent && monitorAlerts && !hasPermission);
}

/** Returns the epoch milliseconds of the last successful check, or null before the first. */
export function useMonitoringCheckTime(): number | null {
  return useStore(useRuntime().storage.monitoring, state => state.checkedAt);
}
