import type { Database } from '../../db/Database';
import type { StoredSummary } from '../RecordStore';
import { listByIds } from './listing';

type LinkTable = 'expeditionWrecks' | 'tradeRoutes';

export async function findLinks(database: Database, table: LinkTable, recordId: number) {
  const links = await database
    .selectFrom(table)
    .select('namedId')
    .where('recordId', '=', recordId)
    .orderBy('position')
    .execute();
  return links.map(link => String(link.namedId));
}

export async function replaceLinks(
  transaction: Database,
  table: LinkTable,
  recordId: number,
  namedIds: string[],
): Promise<void> {
  await transaction.deleteFrom(table).where('recordId', '=', recordId).execute();
  if (namedIds.length > 0) {
    const links = namedIds.map((id, position) => ({ recordId, namedId: Number(id), position }));
    await transaction.insertInto(table).values(links).execute();
  }
}

export async function listNaming(database: Database, id: number): Promise<StoredSummary[]> {
  const links = await database
    .selectFrom('expeditionWrecks')
    .select('recordId')
    .where('namedId', '=', id)
    .unionAll(database.selectFrom('tradeRoutes').select('recordId').where('namedId', '=', id))
    .execute();
  const namingIds = links.map(link => link.recordId);
  return listByIds(database, namingIds);
}
