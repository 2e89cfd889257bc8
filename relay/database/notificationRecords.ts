import {z} from 'zod';

import type {Database} from 'relay/database/connection';
import type {SubscriptionId} from 'relay/database/subscriptions';
import type {Platform} from 'relay/pushToken';
import {type ZoneCodes, zoneCodesSchema} from 'types/location';
import {
  type NotificationRecord,
  notificationRecordSchema,
  RECORD_RETENTION_MS,
} from 'weather/alerts/notification/records';

/** Devices with equal platform, zones and records, which share one notification plan. */
export interface DeviceGroup {
  subscriptionIds: SubscriptionId[];
  platform: Platform;
  zones: ZoneCodes[];
  records: NotificationRecord[];
}

interface DeviceGroupRow {
  ids: SubscriptionId[];
  platform: Platform;
  zones: string;
  records: string | null;
}

const zonesSchema = z.array(zoneCodesSchema);
/** Invalid records count as none: a repeated notification is better than a blocked fan-out. */
const recordsSchema = z.array(notificationRecordSchema).catch([]);

export async function findDeviceGroups(database: Database, ids: readonly SubscriptionId[]): Promise<DeviceGroup[]> {
  // A subquery always uses the index. A join can be planned as a full scan, because one fan-out can grow the table
  // from empty to a million rows before its statistics are updated.
  const {rows} = await database.query<DeviceGroupRow>(
    `with devices as materialized (
       select id, platform, zones, (select records from notification_records where subscription_id = id)
       from subscriptions where id = any($1)
     )
     select json_agg(id::text) as ids, platform, zones, records from devices group by platform, zones, records`,
    [ids],
  );
  return rows.map(row => ({
    subscriptionIds: row.ids,
    platform: row.platform,
    zones: zonesSchema.parse(JSON.parse(row.zones)),
    records: recordsSchema.parse(JSON.parse(row.records ?? '[]')),
  }));
}

function getExpirationTime(records: readonly NotificationRecord[]): number {
  return Math.max(0, ...records.map(({endsAt}) => endsAt)) + RECORD_RETENTION_MS;
}

/** Replaces the records of each device in `groups`. */
export async function saveRecords(database: Database, groups: readonly DeviceGroup[]): Promise<void> {
  if (groups.length === 0) {
    return;
  }
  await database.query(
    `insert into notification_records (subscription_id, expires_at, records)
     select unnest(string_to_array(ids, ',')::bigint[]), to_timestamp(expiration_ms / 1000), records
     from unnest($1::text[], $2::float8[], string_to_array($3, chr(10))) as groups (ids, expiration_ms, records)
     on conflict (subscription_id) do update set expires_at = excluded.expires_at, records = excluded.records`,
    [
      groups.map(({subscriptionIds}) => subscriptionIds.join(',')),
      groups.map(({records}) => getExpirationTime(records)),
      // One line for each group. Escaping JSON as array elements takes five times as long.
      groups.map(({records}) => JSON.stringify(records)).join('\n'),
    ],
  );
}
