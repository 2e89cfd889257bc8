import {isDeepStrictEqual} from 'node:util';

import type {SubscriptionId} from 'relay/database/subscriptions';
import {getDeliveryPriority} from 'relay/delivery/priority';
import {type AlertIndex, findCandidatesByZoneKeys} from 'weather/alerts/notification/alertIndex';
import {isAlreadyNotified} from 'weather/alerts/notification/records';

/** A routine update notifies no device, but it must extend their records. */
const ROUTINE_UPDATE_PRIORITY = Number.MAX_SAFE_INTEGER;

/** A pass over the subscribers of one zone, in id order. */
export interface ZoneScan {
  zoneKey: string;
  /** A lower number is scanned first. */
  priority: number;
  /** The last subscriber that has been checked. */
  afterId: SubscriptionId;
}

/** Returns the priority of each message for `zoneKey` that is not in `previousIndex` with an equal record. */
function getChangePriorities(zoneKey: string, previousIndex: AlertIndex, alertIndex: AlertIndex): number[] {
  const previousRecords = findCandidatesByZoneKeys(previousIndex, [zoneKey]).map(({record}) => record);
  return findCandidatesByZoneKeys(alertIndex, [zoneKey])
    .filter(({record}) => !previousRecords.some(previous => isDeepStrictEqual(previous, record)))
    .map(({alert, record}) =>
      isAlreadyNotified(previousRecords, record) ? ROUTINE_UPDATE_PRIORITY : getDeliveryPriority(alert),
    );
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
  const scansByZoneKey = new Map(pendingScans.map(scan => [scan.zoneKey, scan]));
  for (const zoneKey of alertIndex.keys()) {
    const priorities = getChangePriorities(zoneKey, previousIndex, alertIndex);
    if (priorities.length > 0) {
      const priority = Math.min(...priorities, scansByZoneKey.get(zoneKey)?.priority ?? Infinity);
      scansByZoneKey.set(zoneKey, {zoneKey, priority, afterId: '0'});
    }
  }
  return [...scansByZoneKey.values()].sort((first, second) => first.priority - second.priority);
}
