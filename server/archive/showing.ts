// Every record and summary passes through this file on its way to a reader.
import type { RecordSummary } from '@lagan/domain/archive/listing';
import type { ArchiveRecord } from '@lagan/domain/archive/record';
import type { Backend } from '../Backend';
import { mediaOfRecord, withMediaMarks } from '../media/recordMedia';
import { namedIds, withNamedIds } from './links';
import { mayRead, type Reader } from './Reader';
import type { StoredRecord, StoredSummary } from './RecordStore';

/** Leaves out what the reader may not see. */
export function showSummaries(
  backend: Backend,
  summaries: StoredSummary[],
  reader: Reader,
): Promise<RecordSummary[]> {
  const readable = summaries.filter(summary => mayRead(reader, summary));
  return withMediaMarks(backend, readable);
}

/** Keeps the order of the ids. */
export async function showSummariesByIds(
  backend: Backend,
  ids: string[],
  reader: Reader,
): Promise<RecordSummary[]> {
  const summaries = await showSummaries(backend, await backend.records.listByIds(ids), reader);
  return summaries.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
}

/** Adds media and links. Of a linked record that the reader may not see, not even the id stays. */
export async function showRecord(
  backend: Backend,
  record: StoredRecord,
  reader: Reader,
): Promise<ArchiveRecord> {
  const media = await mediaOfRecord(backend, record.id);
  const named = await showSummariesByIds(backend, namedIds(record), reader);
  const naming = await showSummaries(backend, await backend.records.listNaming(record.id), reader);
  const readableIds = named.map(summary => summary.id);
  return { ...withNamedIds(record, readableIds), ...media, linked: [...named, ...naming] };
}
