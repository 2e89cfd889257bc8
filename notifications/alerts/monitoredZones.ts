import type {SavedLocation, ZoneCodes} from 'types/location';

/**
 * Returns the distinct zones of the monitored locations whose point lookup has answered. They are sorted, so that
 * reordering the locations changes nothing.
 */
export function getMonitoredZones(locations: readonly SavedLocation[]): ZoneCodes[] {
  const zonesByKey = new Map<string, ZoneCodes>();
  for (const {monitorAlerts, area} of locations) {
    if (monitorAlerts && area) {
      const {forecastZone, county, fireZone} = area.zones;
      zonesByKey.set([forecastZone, county, fireZone].join(), area.zones);
    }
  }
  return [...zonesByKey].sort(([first], [second]) => first.localeCompare(second)).map(([, zones]) => zones);
}
