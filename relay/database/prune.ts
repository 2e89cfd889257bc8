import type {Database} from 'relay/database/connection';

/** Small enough that a fan-out never waits long for a row lock. */
const BATCH_SIZE = 5000;

const EXPIRATION_CONDITIONS = {
  subscriptions: `last_seen_on < current_date - interval '1 year'`,
  notification_records: 'expires_at < now()',
};

async function deleteInBatches(database: Database, table: string, condition: string): Promise<void> {
  let rowCount;
  do {
    ({rowCount} = await database.query(
      `delete from ${table}
       where ctid = any(array(select ctid from ${table} where ${condition} limit $1 for update skip locked))`,
      [BATCH_SIZE],
    ));
  } while (rowCount === BATCH_SIZE);
}

export async function deleteExpiredRows(database: Database): Promise<void> {
  for (const [table, condition] of Object.entries(EXPIRATION_CONDITIONS)) {
    await deleteInBatches(database, table, condition);
  }
}
