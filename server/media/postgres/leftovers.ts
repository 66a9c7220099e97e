import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../../db/Database';

export async function listRemovedKeys(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('removedMedia')
    .select('storageKey')
    .where('storageKey', 'is not', null)
    .$narrowType<{ storageKey: string }>()
    .execute();
  return rows.map(row => row.storageKey);
}

/**
 * Evidence that one device deleted may be saved again by another, with the same file id. The row
 * stays under a new id, since the old file may still be waiting to be deleted.
 */
export async function freeRemovedId(database: Database, ownerId: string, id: string) {
  await database
    .updateTable('removedMedia')
    .set({ id: randomUUID() })
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .execute();
}

export async function noteStrays(database: Database, storageKeys: string[], now: Date) {
  // Servers that sweep at once insert in the same order, so they cannot deadlock.
  const { rows } = await sql<{ storageKey: string; noticedAt: Date }>`
    insert into stray_files (storage_key, noticed_at)
    select found.key, ${now}::timestamptz
    from unnest(${storageKeys}::text[]) as found (key)
    where not exists (select from media where storage_key = found.key)
    order by found.key
    on conflict (storage_key) do update set noticed_at = stray_files.noticed_at
    returning storage_key, noticed_at
  `.execute(database);
  return rows;
}

export async function noteFilesDeleted(database: Database, storageKey: string): Promise<void> {
  await database.deleteFrom('strayFiles').where('storageKey', '=', storageKey).execute();
  await database
    .updateTable('removedMedia')
    .set({ storageKey: null })
    .where('storageKey', '=', storageKey)
    .execute();
}

export async function forgetDeletedOwners(database: Database): Promise<void> {
  await sql`
    delete from removed_media
    where storage_key is null
      and owner_id is not null
      and not exists (select from users where users.id = owner_id)
  `.execute(database);
}
