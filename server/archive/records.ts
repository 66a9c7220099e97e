import type { Availability, RecordList, RecordQuery } from '@lagan/domain/archive/listing';
import {
  recordUpdateSchema,
  type ArchiveRecord,
  type RecordContent,
} from '@lagan/domain/archive/record';
import { limits } from '@lagan/domain/limits';
import { z } from 'zod';
import type { Backend } from '../Backend';
import { Refusal } from '../http/Refusal';
import { applyMediaChanges } from '../media/recordMedia';
import { readCursor, writeCursor } from './cursor';
import { refuseWrongLinks } from './links';
import { mayRead, type Reader } from './Reader';
import type { StoredRecord } from './RecordStore';
import { showRecord, showSummaries, showSummariesByIds } from './showing';

export async function listRecords(
  backend: Backend,
  { q: searchText, cursor, ...filter }: RecordQuery,
  reader: Reader,
): Promise<RecordList> {
  if (filter.status !== 'published' && !reader.isCurator) {
    throw new Refusal('curators_only', 'Only curators can see drafts.');
  }
  const after = cursor === undefined ? null : readCursor(cursor);
  if (searchText !== '') {
    const matches = await backend.records.search(filter, searchText, limits.searchResults);
    return { items: await showSummaries(backend, matches, reader), nextCursor: null };
  }

  // One record beyond the page tells whether another page follows.
  const found = await backend.records.list(filter, after, limits.listPageSize + 1);
  const page = found.slice(0, limits.listPageSize);
  return {
    items: await showSummaries(backend, page, reader),
    nextCursor: found.length > page.length ? writeCursor(page[page.length - 1]) : null,
  };
}

export async function checkAvailability(
  backend: Backend,
  ids: string[],
  reader: Reader,
): Promise<Availability> {
  const summaries = await showSummariesByIds(backend, ids, reader);
  return { ids: summaries.map(summary => summary.id) };
}

async function findReadable(backend: Backend, id: string, reader: Reader): Promise<StoredRecord> {
  const record = await backend.records.find(id);
  if (record === null || !mayRead(reader, record)) {
    throw new Refusal('not_found', 'This record is not in the Archive.');
  }
  return record;
}

export async function readRecord(
  backend: Backend,
  id: string,
  reader: Reader,
): Promise<ArchiveRecord> {
  return showRecord(backend, await findReadable(backend, id, reader), reader);
}

export async function addRecord(
  backend: Backend,
  content: RecordContent,
  curator: Reader,
): Promise<ArchiveRecord> {
  await refuseWrongLinks(backend.records, content);
  const authorship = { createdBy: curator.id, updatedAt: backend.clock.now() };
  return showRecord(backend, await backend.records.create(content, authorship), curator);
}

// `isProtected` defaults to false, and leaving it out must not reveal a war grave.
export const recordEditSchema = recordUpdateSchema.and(
  z
    .object({ isProtected: z.boolean().optional() })
    .transform(({ isProtected }) => ({ keepsProtection: isProtected === undefined })),
);

export async function editRecord(
  backend: Backend,
  id: string,
  {
    version,
    images,
    removedMediaIds,
    keepsProtection,
    ...content
  }: z.infer<typeof recordEditSchema>,
  curator: Reader,
): Promise<ArchiveRecord> {
  const before = await findReadable(backend, id, curator);
  if (content.type !== before.type) {
    const message = "A record's type cannot change. Add a new record instead.";
    throw new Refusal('invalid', message, { type: message });
  }
  await refuseWrongLinks(backend.records, content);
  if (keepsProtection && content.type === 'wreck' && before.type === 'wreck') {
    content.isProtected = before.isProtected;
  }

  const saved = await backend.records.update(id, { version, content }, backend.clock.now());
  if (saved === null) {
    throw new Refusal(
      'conflict',
      'Another curator changed this record after you opened it, so your edits were not saved.',
    );
  }
  await applyMediaChanges(backend, id, { images, removedMediaIds });
  return showRecord(backend, saved, curator);
}
