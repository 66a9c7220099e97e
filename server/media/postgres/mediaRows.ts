import type { MediaChanges } from '@lagan/domain/archive/record';
import { limits } from '@lagan/domain/limits';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../db/Database';
import type { AddOutcome, RecordFile, StoredMedia } from '../MediaStore';
import type { MediaTables } from '../tables';

function toStoredMedia(row: Selectable<MediaTables['media']>): StoredMedia {
  const { recordId, position, arrival, ...media } = row;
  return { ...media, recordId: recordId === null ? null : String(recordId) };
}

export async function findMedia(database: Database, id: string): Promise<StoredMedia | null> {
  const row = await database
    .selectFrom('media')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return row ? toStoredMedia(row) : null;
}

export async function listMedia(database: Database, recordIds: number[]): Promise<StoredMedia[]> {
  if (recordIds.length === 0) {
    return [];
  }
  const rows = await database
    .selectFrom('media')
    .selectAll()
    .where('recordId', 'in', recordIds)
    .orderBy('position')
    .orderBy('arrival')
    .execute();
  return rows.map(toStoredMedia);
}

/** Changes to one record's media take turns. */
function withRecordLocked<Result>(
  database: Database,
  recordId: number,
  change: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    await transaction
      .selectFrom('records')
      .select('id')
      .where('id', '=', recordId)
      .forNoKeyUpdate()
      .execute();
    return change(transaction);
  });
}

/** False if the id is taken. Otherwise no other transaction can take it until this one ends. */
export async function claimMediaId(transaction: Database, id: string): Promise<boolean> {
  await sql`select pg_advisory_xact_lock(hashtext(${id}))`.execute(transaction);
  const rows = await transaction
    .selectFrom('media')
    .select('id')
    .where('id', '=', id)
    .union(transaction.selectFrom('removedMedia').select('id').where('id', '=', id))
    .execute();
  return rows.length === 0;
}

/** Gives the position that is now free, or null if the gallery is full. */
async function makeRoomForImage(transaction: Database, recordId: number, wanted?: number) {
  const images = await transaction
    .selectFrom('media')
    .select('position')
    .where('recordId', '=', recordId)
    .where('kind', '=', 'image')
    .execute();
  if (images.length >= limits.imagesPerRecord) {
    return null;
  }
  const taken = images.map(image => image.position);
  const position = wanted ?? Math.max(-1, ...taken) + 1;
  if (taken.includes(position)) {
    await transaction
      .updateTable('media')
      .set(expression => ({ position: expression('position', '+', 1) }))
      .where('recordId', '=', recordId)
      .where('position', '>=', position)
      .execute();
  }
  return position;
}

export function addMedia(
  database: Database,
  media: RecordFile,
  wantedPosition?: number,
): Promise<AddOutcome> {
  const recordId = Number(media.recordId);
  return withRecordLocked(database, recordId, async transaction => {
    if (!(await claimMediaId(transaction, media.id))) {
      return 'id-taken';
    }
    const position =
      media.kind === 'image' ? await makeRoomForImage(transaction, recordId, wantedPosition) : 0;
    if (position === null) {
      return 'gallery-full';
    }
    if (media.kind === 'model') {
      await transaction
        .deleteFrom('media')
        .where('recordId', '=', recordId)
        .where('kind', '=', 'model')
        .execute();
    }
    await transaction
      .insertInto('media')
      .values({ ...media, recordId, position })
      .execute();
    return 'added';
  });
}

export function changeMedia(
  database: Database,
  recordId: number,
  { images, removedMediaIds }: MediaChanges,
): Promise<void> {
  return withRecordLocked(database, recordId, async transaction => {
    if (removedMediaIds.length > 0) {
      await transaction
        .deleteFrom('media')
        .where('recordId', '=', recordId)
        .where('id', 'in', removedMediaIds)
        .execute();
    }
    for (const [position, { id, caption, credit }] of images.entries()) {
      await transaction
        .updateTable('media')
        .set({ caption, credit, position })
        .where('recordId', '=', recordId)
        .where('id', '=', id)
        .execute();
    }
  });
}
