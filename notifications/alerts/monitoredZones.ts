import type {SavedLocation, ZoneCodes} from 'types/location';
import {getLastKnownZones} from 'weather/savedLocation';

/**
 * Returns the distinct zones of the monitored locations whose point lookup has answered. They are sorted, so that
 * reordering the locations changes nothing.
 */
export function getMonitoredZones(locations: readonly SavedLocation[]): ZoneCodes[] {
  const zonesByKey = new Map<string, ZoneCodes>();
  for (const location of locations) {
    const zones = getLastKnownZones(location);
    if (location.monitorAlerts && zones) {
      zonesByKey.set([zones.forecastZone, zones.county, zones.fireZone].join(), zones);
    }
  }
  return [...zonesByKey].sort(([first], [second]) => first.localeCompare(second)).map(([, zones]) => zones);
}
