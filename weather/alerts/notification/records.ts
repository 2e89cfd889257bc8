import {z} from 'zod';

import {type Alert, alertSeveritySchema, damageThreatSchema} from 'types/alert';
import {HOUR_MS} from 'utils/time';
import {getEventKey} from 'weather/alerts/eventKey';
import {getTimeRange, hasTimeOverlap, isOpenEnded} from 'weather/alerts/validity';

/** How long a record outlives its `endsAt`. It must expire, because VTEC event numbers restart each year. */
export const RECORD_RETENTION_MS = 48 * HOUR_MS;
const MAX_RECORD_COUNT = 200;

/** A message that a device has been notified of, itself or through another message of the same event. */
export const notificationRecordSchema = z.object({
  alertId: z.string(),
  eventKey: z.string(),
  hasVtec: z.boolean(),
  /** The device's monitored zones that the message is addressed to. */
  zoneKeys: z.array(z.string()).min(1),
  severity: alertSeveritySchema,
  damage: damageThreatSchema.nullable(),
  isTornadoObserved: z.boolean(),
  /** Epoch milliseconds. */
  startsAt: z.number(),
  /** Epoch milliseconds: the event's latest known end, or when an open-ended event was last seen. */
  endsAt: z.number(),
});
export type NotificationRecord = z.infer<typeof notificationRecordSchema>;
type Records = readonly NotificationRecord[];

/** The fields of a record that are equal for all devices. */
export type RecordTemplate = Omit<NotificationRecord, 'zoneKeys'>;

export function createRecordTemplate(alert: Alert, now: number): RecordTemplate {
  const {startsAt, endsAt} = getTimeRange(alert);
  // Rounded up to the hour, so that the record does not change on every poll.
  const lastSeenAt = Math.ceil(now / HOUR_MS) * HOUR_MS;
  return {
    alertId: alert.id,
    eventKey: getEventKey(alert),
    hasVtec: alert.vtec !== null,
    severity: alert.severity,
    damage: alert.threats.damage,
    isTornadoObserved: alert.threats.tornado === 'observed',
    startsAt,
    endsAt: isOpenEnded(alert) ? Math.max(endsAt, lastSeenAt) : endsAt,
  };
}

/** The index is negated, because the schema lists the highest severity first. */
function getSeverityRank({severity}: NotificationRecord): number {
  return -alertSeveritySchema.options.indexOf(severity);
}

function getDamageRank({damage}: NotificationRecord): number {
  return damage ? damageThreatSchema.options.indexOf(damage) : -1;
}

function isEscalation(record: NotificationRecord, previous: NotificationRecord): boolean {
  return (
    getSeverityRank(record) > getSeverityRank(previous) ||
    getDamageRank(record) > getDamageRank(previous) ||
    (record.isTornadoObserved && !previous.isTornadoObserved)
  );
}

/** Whether `record` is the event of `previous` with no higher threat. `references` lists the ids that it replaces. */
export function isRepetition(
  record: NotificationRecord,
  previous: NotificationRecord,
  references: readonly string[] = [],
): boolean {
  const isSameEvent = record.eventKey === previous.eventKey && (record.hasVtec || hasTimeOverlap(record, previous));
  return (isSameEvent || references.includes(previous.alertId)) && !isEscalation(record, previous);
}

/** Whether `records` has the message of `record`, or has its event at the same threat in each of its zones. */
export function isAlreadyNotified(
  records: Records,
  record: NotificationRecord,
  references: readonly string[] = [],
): boolean {
  if (records.some(({alertId}) => alertId === record.alertId)) {
    return true;
  }
  const eventRecords = records.filter(previous => isRepetition(record, previous, references));
  return record.zoneKeys.every(zoneKey => eventRecords.some(({zoneKeys}) => zoneKeys.includes(zoneKey)));
}

/** Returns `record` itself when it has all of `zoneKeys`. */
export function addZoneKeys(record: NotificationRecord, zoneKeys: readonly string[]): NotificationRecord {
  const newZoneKeys = zoneKeys.filter(zoneKey => !record.zoneKeys.includes(zoneKey));
  return newZoneKeys.length === 0 ? record : {...record, zoneKeys: [...record.zoneKeys, ...newZoneKeys].sort()};
}

function isSameMessageOrVtecEvent(first: NotificationRecord, second: NotificationRecord): boolean {
  return first.alertId === second.alertId || (first.hasVtec && first.eventKey === second.eventKey);
}

/** Returns `record` itself when `source` adds no zone to its message and no time to its event. */
function extendRecord(record: NotificationRecord, source: NotificationRecord): NotificationRecord {
  if (!isSameMessageOrVtecEvent(record, source)) {
    return record;
  }
  const extendedRecord = source.endsAt > record.endsAt ? {...record, endsAt: source.endsAt} : record;
  return record.alertId === source.alertId ? addZoneKeys(extendedRecord, source.zoneKeys) : extendedRecord;
}

/** A routine VTEC update only extends its event's records. Any other id is appended: an update can reference it. */
export function mergeRecord(records: Records, record: NotificationRecord): NotificationRecord[] {
  const isRedundant = record.hasVtec
    ? isAlreadyNotified(records, record)
    : records.some(({alertId}) => alertId === record.alertId);
  const extendedRecords = records.map(previous => extendRecord(previous, record));
  if (isRedundant) {
    return extendedRecords;
  }
  // The appended record takes the latest end that any record of its event has.
  return [...extendedRecords, records.reduce(extendRecord, record)];
}

export function removeExpiredRecords(records: Records, now: number): NotificationRecord[] {
  return records.filter(({endsAt}) => now < endsAt + RECORD_RETENTION_MS);
}

/** Keeps the newest records, and the older ones that stop one of `activeRecords` from notifying on every poll. */
export function limitRecords(records: Records, activeRecords: Records): NotificationRecord[] {
  const excessCount = records.length - MAX_RECORD_COUNT;
  return records.filter(
    (record, index) => index >= excessCount || activeRecords.some(active => isSameMessageOrVtecEvent(record, active)),
  );
}
