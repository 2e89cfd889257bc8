import {isDeepStrictEqual} from 'node:util';

import type {SubscriptionId} from 'relay/database/subscriptions';
import {getDeliveryPriority} from 'relay/delivery/priority';
import type {AlertCategory} from 'types/alert';
import {type AlertIndex, findCandidatesByZoneKeys} from 'weather/alerts/notification/alertIndex';
import {isAlreadyNotified} from 'weather/alerts/notification/records';

/** A routine update notifies no device, but it must extend their records. */
const ROUTINE_UPDATE_PRIORITY = Number.MAX_SAFE_INTEGER;

/** A pass over the subscribers of one zone, in id order. */
export interface ZoneScan {
  zoneKey: string;
  /** A new warning has a pass of its own, which the devices' other pending alerts do not slow down. */
  onlyCategory?: AlertCategory;
  /** A lower number is scanned first. */
  priority: number;
  /** The last subscriber that has been checked. */
  afterId: SubscriptionId;
}

/** Returns a scan for each message of `zoneKey` that is not in `previousIndex` with an equal record. */
function createChangeScans(zoneKey: string, previousIndex: AlertIndex, alertIndex: AlertIndex): ZoneScan[] {
  const previousRecords = findCandidatesByZoneKeys(previousIndex, [zoneKey]).map(({record}) => record);
  return findCandidatesByZoneKeys(alertIndex, [zoneKey])
    .filter(({record}) => !previousRecords.some(previous => isDeepStrictEqual(previous, record)))
    .map(({alert, record}) => {
      const isRoutineUpdate = isAlreadyNotified(previousRecords, record);
      return {
        zoneKey,
        onlyCategory: alert.category === 'warning' && !isRoutineUpdate ? alert.category : undefined,
        priority: isRoutineUpdate ? ROUTINE_UPDATE_PRIORITY : getDeliveryPriority(alert),
        afterId: '0',
      };
    });
}

/**
 * Returns `pendingScans` and a scan for each zone whose alerts have changed, the most urgent first.
 * A change restarts the zone's pending scan.
 */
export function planZoneScans(
  pendingScans: readonly ZoneScan[],
  previousIndex: AlertIndex,
  alertIndex: AlertIndex,
): ZoneScan[] {
  const changeScans = [...alertIndex.keys()].flatMap(zoneKey => createChangeScans(zoneKey, previousIndex, alertIndex));
  const scansByKey = new Map<string, ZoneScan>();
  for (const scan of [...pendingScans, ...changeScans]) {
    const key = [scan.zoneKey, scan.onlyCategory].join(' ');
    const replacedScan = scansByKey.get(key);
    scansByKey.set(key, replacedScan ? {...scan, priority: Math.min(scan.priority, replacedScan.priority)} : scan);
  }
  return [...scansByKey.values()].sort((first, second) => first.priority - second.priority);
}
