import { limits } from '@lagan/domain/limits';
import type { Database } from '../../db/Database';
import { pageOf, pinFields, pinOfWreck } from '../pins';
import type { VersionedPins } from '../RecordStore';

function selectPinnedWrecks(database: Database, page: number) {
  const firstId = page * limits.idsPerPinPage;
  const lastId = firstId + limits.idsPerPinPage - 1;

  // The planner does not carry a range across a join, so both tables are given it.
  return database
    .selectFrom('records')
    .innerJoin('wrecks', 'recordId', 'id')
    .select(['id', ...pinFields])
    .where(where => where.between('id', firstId, lastId))
    .where(where => where.between('recordId', firstId, lastId))
    .where('status', '=', 'published')
    .where('lat', 'is not', null);
}

export function listPinPages(database: Database) {
  return database.selectFrom('pinPages').select(['page', 'version']).orderBy('page').execute();
}

export function findPinPage(database: Database, page: number): Promise<VersionedPins | null> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async snapshot => {
      const listed = await snapshot
        .selectFrom('pinPages')
        .select('version')
        .where('page', '=', page)
        .executeTakeFirst();
      if (listed === undefined) {
        return null;
      }
      const wrecks = await selectPinnedWrecks(snapshot, page).orderBy('id').execute();
      const pins = wrecks.map(wreck => pinOfWreck(wreck.id, wreck)).filter(pin => pin !== null);
      return { version: listed.version, pins };
    });
}

/** The last step of any transaction that adds, changes or removes pins. */
export async function renewPinPages(transaction: Database, pinIds: number[]): Promise<void> {
  // Writers lock pages in the same order, so they cannot deadlock.
  const pages = [...new Set(pinIds.map(pageOf))].sort((first, second) => first - second);

  for (const page of pages) {
    await transaction
      .insertInto('pinPages')
      .values({ page })
      .onConflict(conflict =>
        conflict.column('page').doUpdateSet(({ ref }) => ({ version: ref('excluded.version') })),
      )
      .execute();
    await transaction
      .deleteFrom('pinPages')
      .where('page', '=', page)
      .where(({ not, exists }) => not(exists(selectPinnedWrecks(transaction, page))))
      .execute();
  }
}
