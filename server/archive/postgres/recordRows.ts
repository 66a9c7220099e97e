import {
  archiveRecordSchema,
  type ArchiveRecord,
  type RecordContent,
  type RecordUpdate,
} from '@lagan/domain/archive/record';
import { sql } from 'kysely';
import type { Database } from '../../db/Database';
import { changesPin, pinOf } from '../pins';
import type { Authorship } from '../RecordStore';
import { renewPinPages } from './pinPages';

type NewRecord = RecordContent & { reference?: string | null };

function splitByTable(content: NewRecord) {
  const { type, title, countryCode, yearFrom, yearTo, summary, status, ...wreck } = content;
  return { common: { type, title, countryCode, yearFrom, yearTo, summary, status }, wreck };
}

export async function findRecord(database: Database, id: number): Promise<ArchiveRecord | null> {
  const row = await database
    .selectFrom('records')
    .innerJoin('wrecks', 'recordId', 'id')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (row === undefined) {
    return null;
  }
  return archiveRecordSchema.parse({
    ...row,
    id: String(id),
    updatedAt: row.updatedAt.toISOString(),
  });
}

// RETURNING promises no order, so a batch takes its ids first to pair its rows in both tables.
async function takeIds(transaction: Database, count: number): Promise<number[]> {
  const { rows } = await sql<{ id: number }>`
    select nextval('records_id_seq')::integer as id from generate_series(1, ${count})
  `.execute(transaction);
  return rows.map(row => row.id);
}

/** The caller ends its transaction by renewing the pages of `pinIds`. */
export async function insertRecords(
  transaction: Database,
  contents: NewRecord[],
  authorship: Authorship,
): Promise<{ ids: number[]; pinIds: number[] }> {
  const ids = await takeIds(transaction, contents.length);
  const rows = contents.map(splitByTable);
  await transaction
    .insertInto('records')
    .values(rows.map(({ common }, index) => ({ id: ids[index], ...common, ...authorship })))
    .execute();
  await transaction
    .insertInto('wrecks')
    .values(rows.map(({ wreck }, index) => ({ recordId: ids[index], ...wreck })))
    .execute();
  return { ids, pinIds: ids.filter((id, index) => pinOf(id, contents[index]) !== null) };
}

export function createRecord(
  database: Database,
  content: RecordContent,
  authorship: Authorship,
): Promise<ArchiveRecord> {
  return database.transaction().execute(async transaction => {
    const { ids, pinIds } = await insertRecords(transaction, [content], authorship);
    await renewPinPages(transaction, pinIds);
    return {
      ...content,
      id: String(ids[0]),
      version: 1,
      createdBy: authorship.createdBy,
      updatedAt: authorship.updatedAt.toISOString(),
    };
  });
}

export function updateRecord(
  database: Database,
  id: number,
  { version, ...content }: RecordUpdate,
  updatedAt: Date,
): Promise<ArchiveRecord | null> {
  return database.transaction().execute(async transaction => {
    await transaction
      .selectFrom('records')
      .select('id')
      .where('id', '=', id)
      .forNoKeyUpdate()
      .execute();
    const before = await findRecord(transaction, id);
    if (before?.version !== version) {
      return null;
    }

    const { common, wreck } = splitByTable(content);
    await transaction
      .updateTable('records')
      .set({ ...common, version: version + 1, updatedAt })
      .where('id', '=', id)
      .execute();
    await transaction.updateTable('wrecks').set(wreck).where('recordId', '=', id).execute();
    if (changesPin(id, before, content)) {
      await renewPinPages(transaction, [id]);
    }
    return findRecord(transaction, id);
  });
}
