import type {Database} from 'relay/database/connection';
import type {Platform} from 'relay/pushToken';

export async function markPlatformFailing(database: Database, platform: Platform): Promise<void> {
  await database.query('insert into failing_platforms (platform) values ($1) on conflict do nothing', [platform]);
}

export async function markPlatformWorking(database: Database, platform: Platform): Promise<void> {
  await database.query('delete from failing_platforms where platform = $1', [platform]);
}
