import type {Alert} from 'types/alert';
import type {ZoneCodes} from 'types/location';
import {collapseAlerts} from 'weather/alerts/collapse';
import {createRecordTemplate, type NotificationRecord, type RecordTemplate} from 'weather/alerts/notification/records';
import {compareAlerts} from 'weather/alerts/ordering';
import {hasAlertEnded, isExpirationNotice} from 'weather/alerts/validity';
import {getLocationZoneKeys} from 'weather/alerts/warnedArea';

interface IndexEntry {
  alert: Alert;
  recordTemplate: RecordTemplate;
  /** The position of `alert` in display order. */
  sortIndex: number;
}

/** The messages that can notify, by zone key. */
export type AlertIndex = ReadonlyMap<string, readonly IndexEntry[]>;

export interface AlertNotification {
  alert: Alert;
  record: NotificationRecord;
}

/** One index serves all devices. `alerts` is a response that was just fetched, not yet collapsed. */
export function createAlertIndex(alerts: readonly Alert[], now: number): AlertIndex {
  const notifiableAlerts = collapseAlerts(alerts)
    .filter(({alert}) => !hasAlertEnded(alert, now) && !isExpirationNotice(alert))
    .sort((first, second) => compareAlerts(first.alert, second.alert));
  const alertIndex = new Map<string, IndexEntry[]>();
  notifiableAlerts.forEach(({alert, zoneKeys}, sortIndex) => {
    const entry = {alert, recordTemplate: createRecordTemplate(alert, now), sortIndex};
    for (const zoneKey of zoneKeys) {
      const entries = alertIndex.get(zoneKey) ?? [];
      entries.push(entry);
      alertIndex.set(zoneKey, entries);
    }
  });
  return alertIndex;
}

/** Returns one candidate for each message that is addressed to any of `monitoredZoneKeys`, warnings first. */
export function findCandidatesByZoneKeys(
  alertIndex: AlertIndex,
  monitoredZoneKeys: readonly string[],
): AlertNotification[] {
  const zoneKeysByEntry = new Map<IndexEntry, string[]>();
  for (const zoneKey of new Set(monitoredZoneKeys)) {
    for (const entry of alertIndex.get(zoneKey) ?? []) {
      zoneKeysByEntry.set(entry, [...(zoneKeysByEntry.get(entry) ?? []), zoneKey]);
    }
  }
  return [...zoneKeysByEntry]
    .sort(([first], [second]) => first.sortIndex - second.sortIndex)
    .map(([{alert, recordTemplate}, zoneKeys]) => ({alert, record: {...recordTemplate, zoneKeys: zoneKeys.sort()}}));
}

export function findCandidates(alertIndex: AlertIndex, monitoredZones: readonly ZoneCodes[]): AlertNotification[] {
  return findCandidatesByZoneKeys(alertIndex, monitoredZones.flatMap(getLocationZoneKeys));
}
