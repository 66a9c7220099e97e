import type { RecordList, RecordQuery } from '@lagan/domain/archive/listing';
import type { ArchiveRecord, RecordUpdate } from '@lagan/domain/archive/record';
import { limits } from '@lagan/domain/limits';
import { Refusal } from '../http/Refusal';
import { readCursor, writeCursor } from './cursor';
import type { RecordStore } from './RecordStore';

interface Reader {
  isCurator: boolean;
}

function notFound(): Refusal {
  return new Refusal('not_found', 'This record is not in the Archive.');
}

export async function listRecords(
  records: RecordStore,
  { q: searchText, cursor, ...filter }: RecordQuery,
  reader: Reader,
): Promise<RecordList> {
  if (filter.status !== 'published' && !reader.isCurator) {
    throw new Refusal('curators_only', 'Only curators can see drafts.');
  }
  const after = cursor === undefined ? null : readCursor(cursor);
  if (searchText !== '') {
    const items = await records.search(filter, searchText, limits.searchResults);
    return { items, nextCursor: null };
  }

  // One record beyond the page tells whether another page follows.
  const found = await records.list(filter, after, limits.listPageSize + 1);
  const items = found.slice(0, limits.listPageSize);
  const hasMore = found.length > items.length;
  return { items, nextCursor: hasMore ? writeCursor(items[items.length - 1]) : null };
}

export async function readRecord(
  records: RecordStore,
  id: string,
  reader: Reader,
): Promise<ArchiveRecord> {
  const record = await records.find(id);
  if (record === null || (record.status !== 'published' && !reader.isCurator)) {
    throw notFound();
  }
  return record;
}

export async function editRecord(
  records: RecordStore,
  id: string,
  update: RecordUpdate,
  now: Date,
): Promise<ArchiveRecord> {
  if ((await records.find(id)) === null) {
    throw notFound();
  }
  const saved = await records.update(id, update, now);
  if (saved === null) {
    throw new Refusal(
      'conflict',
      'Another curator changed this record after you opened it, so your edits were not saved.',
    );
  }
  return saved;
}
