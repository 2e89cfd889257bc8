import type {Alert, AlertCategory} from 'types/alert';
import type {ZoneCodes} from 'types/location';
import {
  type AlertIndex,
  type AlertNotification,
  findCandidates,
  findCandidatesByZoneKeys,
} from 'weather/alerts/notification/alertIndex';
import {
  addZoneKeys,
  isAlreadyNotified,
  isRepetition,
  limitRecords,
  mergeRecord,
  type NotificationRecord,
  removeExpiredRecords,
} from 'weather/alerts/notification/records';

interface NotificationInput {
  alertIndex: AlertIndex;
  monitoredZones: readonly ZoneCodes[];
  records: readonly NotificationRecord[];
  now: number;
  /** Leaves the alerts of all other categories, unrecorded, to a later call. */
  onlyCategory?: AlertCategory;
}

export interface NotificationPlan {
  /** Warnings first. */
  notifications: AlertNotification[];
  /** Replaces the device's records. */
  records: NotificationRecord[];
  /** False when `records` equals the input and needs no write. */
  hasRecordChanges: boolean;
}

/** Only the event key identifies a VTEC event or a warning: a new warning can reference the watch that it replaces. */
function getSameEventReferences(alert: Alert): string[] {
  return alert.vtec || alert.category === 'warning' ? [] : alert.references;
}

function isNotificationDue({alert, record}: AlertNotification, records: NotificationRecord[]): boolean {
  return !isAlreadyNotified(records, record, getSameEventReferences(alert));
}

/** The service splits one event into messages for different zones. Together they give one notification. */
function mergeByEvent(notifications: AlertNotification[]): AlertNotification[] {
  const mergedNotifications: AlertNotification[] = [];
  for (const {alert, record} of notifications) {
    const sameEvent = mergedNotifications.find(previous => isRepetition(record, previous.record));
    if (sameEvent) {
      sameEvent.record = addZoneKeys(sameEvent.record, record.zoneKeys);
    } else {
      mergedNotifications.push({alert, record});
    }
  }
  return mergedNotifications;
}

/**
 * Decides what one device is notified of. Devices with equal `monitoredZones` and `records` can share one call, and
 * the cost depends only on the alerts for those zones.
 */
export function planNotifications(input: NotificationInput): NotificationPlan {
  const {alertIndex, monitoredZones, records, now, onlyCategory} = input;
  const allCandidates = findCandidates(alertIndex, monitoredZones);
  const activeRecords = allCandidates.map(({record}) => record);
  const candidates = allCandidates.filter(({alert}) => !onlyCategory || alert.category === onlyCategory);
  const unexpiredRecords = removeExpiredRecords(records, now);
  const mergedRecords = candidates.map(({record}) => record).reduce(mergeRecord, unexpiredRecords);
  const nextRecords = limitRecords(mergedRecords, activeRecords);
  return {
    notifications: mergeByEvent(candidates.filter(candidate => isNotificationDue(candidate, unexpiredRecords))),
    records: nextRecords,
    hasRecordChanges:
      nextRecords.length !== records.length || nextRecords.some((record, index) => record !== records[index]),
  };
}

/**
 * Returns what to deliver for a notification that was planned earlier as `plannedRecord`: its message, or the routine
 * update that has replaced it. Null when the event is over in those zones, or has an escalation that notifies itself.
 */
export function findCurrentNotification(
  alertIndex: AlertIndex,
  plannedRecord: NotificationRecord,
): AlertNotification | null {
  const candidates = findCandidatesByZoneKeys(alertIndex, plannedRecord.zoneKeys);
  const current =
    candidates.find(({alert}) => alert.id === plannedRecord.alertId) ??
    candidates.find(({alert, record}) => isRepetition(record, plannedRecord, getSameEventReferences(alert)));
  return current ? {alert: current.alert, record: addZoneKeys(current.record, plannedRecord.zoneKeys)} : null;
}
