// Every record and summary passes through this file on its way to a reader.
// It is what keeps a protected site's exact position from everyone but curators.
import type { RecordSummary } from '@lagan/domain/archive/listing';
import type { ArchiveRecord } from '@lagan/domain/archive/record';
import type { Backend } from '../Backend';
import { mediaOfRecord, withMediaMarks } from '../media/recordMedia';
import { namedIds, withNamedIds } from './links';
import { withPublicPosition, type Site } from './protection';
import { mayRead, type Reader } from './Reader';
import type { StoredRecord, StoredSummary } from './RecordStore';

function withPositionFor<Wreck extends Site>(reader: Reader, wreck: Wreck): Wreck {
  return reader.isCurator ? wreck : withPublicPosition(wreck);
}

function summaryFor(reader: Reader, { wreck, ...common }: StoredSummary) {
  if (wreck === null) {
    return { ...common, lostYear: null, position: null, positionAccuracy: null };
  }
  const { lostYear, lat, lon, positionAccuracy } = withPositionFor(reader, wreck);
  const position = lat === null || lon === null ? null : { lat, lon };
  return { ...common, lostYear, position, positionAccuracy };
}

/** Leaves out what the reader may not see. */
export async function showSummaries(
  backend: Backend,
  summaries: StoredSummary[],
  reader: Reader,
): Promise<RecordSummary[]> {
  const readable = summaries
    .filter(summary => mayRead(reader, summary))
    .map(summary => summaryFor(reader, summary));
  return readable.length === 0 ? [] : withMediaMarks(backend, readable);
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
  const shown = record.type === 'wreck' ? withPositionFor(reader, record) : record;
  return { ...withNamedIds(shown, readableIds), ...media, linked: [...named, ...naming] };
}
