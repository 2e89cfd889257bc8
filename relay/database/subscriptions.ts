import type {Pool} from 'pg';

import {type Database, runPooledTransaction} from 'relay/database/connection';
import {removePlatformPrefix} from 'relay/pushToken';
import type {ZoneCodes} from 'types/location';
import {getLocationZoneKeys} from 'weather/alerts/warnedArea';

/** pg returns a bigint as a string. */
export type SubscriptionId = string;

export interface Recipient {
  subscriptionId: SubscriptionId;
  /** Without the platform prefix. */
  deviceToken: string;
}

interface IdRow {
  id: SubscriptionId;
}

function getIds(rows: IdRow[]): SubscriptionId[] {
  return rows.map(({id}) => id);
}

/** The first statement locks the subscription, which serializes concurrent requests for one token. */
async function replaceZones(database: Database, token: string, zones: readonly ZoneCodes[]): Promise<void> {
  const {rows} = await database.query<IdRow>(
    `insert into subscriptions (token, zones) values ($1, $2)
     on conflict (token) do update set zones = excluded.zones, last_seen_on = current_date
     returning id`,
    [token, JSON.stringify(zones)],
  );
  const id = rows[0]?.id;
  await database.query('delete from subscription_zones where subscription_id = $1', [id]);
  await database.query('insert into subscription_zones (subscription_id, zone_key) select $1, unnest($2::text[])', [
    id,
    [...new Set(zones.flatMap(getLocationZoneKeys))],
  ]);
  await addSubscriptionChanges(database, getIds(rows));
}

/** A request that repeats the stored zones, as most do, only renews the subscription. */
export async function saveSubscription(pool: Pool, token: string, zones: readonly ZoneCodes[]): Promise<void> {
  const {rowCount} = await pool.query(
    'update subscriptions set last_seen_on = current_date where token = $1 and zones = $2',
    [token, JSON.stringify(zones)],
  );
  if (rowCount === 0) {
    await runPooledTransaction(pool, database => replaceZones(database, token, zones));
  }
}

export async function deleteSubscriptions(database: Database, ids: readonly SubscriptionId[]): Promise<void> {
  await database.query(
    `with deleted_records as (delete from notification_records where subscription_id = any($1))
     delete from subscriptions where id = any($1)`,
    [ids],
  );
}

export async function deleteSubscriptionByToken(database: Database, token: string): Promise<void> {
  const {rows} = await database.query<IdRow>('select id from subscriptions where token = $1', [token]);
  await deleteSubscriptions(database, getIds(rows));
}

/** Omits the ids whose subscription has been deleted. */
export async function findRecipients(database: Database, ids: readonly SubscriptionId[]): Promise<Recipient[]> {
  const {rows} = await database.query<IdRow & {token: string}>(
    'select id, token from subscriptions where id = any($1)',
    [ids],
  );
  return rows.map(({id, token}) => ({subscriptionId: id, deviceToken: removePlatformPrefix(token)}));
}

/** Returns the first `limit` subscribers of `zoneKey` whose id exceeds `afterId`, in ascending order. */
export async function findZoneSubscriberIds(
  database: Database,
  zoneKey: string,
  afterId: SubscriptionId,
  limit: number,
): Promise<SubscriptionId[]> {
  const {rows} = await database.query<IdRow>(
    `select subscription_id as id from subscription_zones
     where zone_key = $1 and subscription_id > $2
     order by subscription_id limit $3`,
    [zoneKey, afterId, limit],
  );
  return getIds(rows);
}

/** Has the leader check `ids` against the active alerts. */
export async function addSubscriptionChanges(database: Database, ids: readonly SubscriptionId[]): Promise<void> {
  await database.query('insert into subscription_changes (subscription_id) select unnest($1::bigint[])', [ids]);
}

/** Deletes the oldest `limit` changes and returns their subscriptions. */
export async function dequeueSubscriptionChanges(database: Database, limit: number): Promise<SubscriptionId[]> {
  const {rows} = await database.query<IdRow>(
    `delete from subscription_changes where id = any(array(select id from subscription_changes order by id limit $1))
     returning subscription_id as id`,
    [limit],
  );
  return getIds(rows);
}
