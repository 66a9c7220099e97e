import { recordContentSchema, type RecordContent } from '@lagan/domain/archive/record';
import type { WreckContent } from '@lagan/domain/archive/wreck';
import { sql } from 'kysely';
import type { Database } from '../../db/Database';
import { changesPin, pinOf } from '../pins';
import type { Authorship, ContentUpdate, StoredRecord } from '../RecordStore';
import { findDetails, saveDetails, splitByTable, toWreckRow } from './details';
import { renewPinPages } from './pinPages';

type NewWreck = WreckContent & { reference: string | null };

async function readRecord(transaction: Database, id: number): Promise<StoredRecord | null> {
  const row = await transaction
    .selectFrom('records')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (row === undefined) {
    return null;
  }
  const details = await findDetails(transaction, id, row.type);
  return {
    ...recordContentSchema.parse({ ...row, ...details }),
    id: String(id),
    version: row.version,
    createdBy: row.createdBy,
    updatedAt: row.updatedAt.toISOString(),
  };
}

/** Reads one snapshot, so that a save in between cannot mix two versions. */
export function findRecord(database: Database, id: number): Promise<StoredRecord | null> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(snapshot => readRecord(snapshot, id));
}

// RETURNING promises no order, so a batch takes its ids first to pair its rows in both tables.
async function takeIds(transaction: Database, count: number): Promise<number[]> {
  const { rows } = await sql<{ id: number }>`
    select nextval('records_id_seq')::integer as id from generate_series(1, ${count})
  `.execute(transaction);
  return rows.map(row => row.id);
}

/** The caller ends its transaction by renewing the pages of `pinIds`. */
export async function insertWrecks(
  transaction: Database,
  wrecks: NewWreck[],
  authorship: Authorship,
): Promise<{ pinIds: number[] }> {
  const ids = await takeIds(transaction, wrecks.length);
  const rows = wrecks.map(splitByTable);
  await transaction
    .insertInto('records')
    .values(rows.map(({ common }, index) => ({ id: ids[index], ...common, ...authorship })))
    .execute();
  await transaction
    .insertInto('wrecks')
    .values(wrecks.map((wreck, index) => toWreckRow(ids[index], wreck)))
    .execute();
  return { pinIds: ids.filter((id, index) => pinOf(id, wrecks[index]) !== null) };
}

export function createRecord(
  database: Database,
  content: RecordContent,
  authorship: Authorship,
): Promise<StoredRecord> {
  return database.transaction().execute(async transaction => {
    const { id } = await transaction
      .insertInto('records')
      .values({ ...splitByTable(content).common, ...authorship })
      .returning('id')
      .executeTakeFirstOrThrow();
    await saveDetails(transaction, id, content);
    if (pinOf(id, content) !== null) {
      await renewPinPages(transaction, [id]);
    }
    return {
      ...content,
      id: String(id),
      version: 1,
      createdBy: authorship.createdBy,
      updatedAt: authorship.updatedAt.toISOString(),
    };
  });
}

export function updateRecord(
  database: Database,
  id: number,
  { version, content }: ContentUpdate,
  updatedAt: Date,
): Promise<StoredRecord | null> {
  return database.transaction().execute(async transaction => {
    await transaction
      .selectFrom('records')
      .select('id')
      .where('id', '=', id)
      .forNoKeyUpdate()
      .execute();
    const before = await readRecord(transaction, id);
    if (before?.version !== version) {
      return null;
    }

    await transaction
      .updateTable('records')
      .set({ ...splitByTable(content).common, version: version + 1, updatedAt })
      .where('id', '=', id)
      .execute();
    await saveDetails(transaction, id, content);
    if (changesPin(id, before, content)) {
      await renewPinPages(transaction, [id]);
    }
    return readRecord(transaction, id);
  });
}
