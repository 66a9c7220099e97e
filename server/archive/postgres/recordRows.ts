import { recordContentSchema, type RecordContent } from '@lagan/domain/archive/record';
import type { Database } from '../../db/Database';
import { changesPin, pinOf } from '../pins';
import type { Authorship, ContentUpdate, StoredRecord } from '../RecordStore';
import { findDetails, saveDetails, splitByTable } from './details';
import { renewPinPages } from './pinPages';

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
