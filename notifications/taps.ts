import {z} from 'zod';

import {markAlertNotified} from 'notifications/alerts/pushes';
import type {Runtime} from 'runtime';
import {CURRENT_LOCATION_ID, type SavedLocation} from 'types/location';
import {parsePushData} from 'weather/alerts/notification/pushData';
import {hasAnyZoneKey} from 'weather/alerts/warnedArea';

const briefingDataSchema = z.object({briefingLocationId: z.string()});

type TapTarget = {screen: 'AlertDetail'; locationId: string; alertId: string} | {screen: 'Home'; locationId: string};

/** Prefers a monitored location. Without a match it returns the one location that always exists. */
function findAlertLocationId(locations: SavedLocation[], zoneKeys: string[]): string {
  const coveredLocations = locations.filter(({area}) => area !== null && hasAnyZoneKey(area.zones, zoneKeys));
  const location = coveredLocations.find(({monitorAlerts}) => monitorAlerts) ?? coveredLocations[0];
  return location?.id ?? CURRENT_LOCATION_ID;
}

/** Returns the screen that a notification with `data` opens, or null when it only opens the app. */
export function handleNotificationTap(runtime: Runtime, data: unknown): TapTarget | null {
  const record = parsePushData(data);
  if (record) {
    // A tap removes the push from the system's list before the app can find it there.
    markAlertNotified(runtime, record);
    const locationId = findAlertLocationId(runtime.storage.locations.getState(), record.zoneKeys);
    return {screen: 'AlertDetail', locationId, alertId: record.alertId};
  }
  const briefingData = briefingDataSchema.safeParse(data).data;
  return briefingData ? {screen: 'Home', locationId: briefingData.briefingLocationId} : null;
}
