import type { RecordContent } from '@lagan/domain/archive/record';
import { Refusal } from '../http/Refusal';
import type { RecordStore, StoredRecord } from './RecordStore';

/** Null for a type of record that names no others. */
function linksOf(record: RecordContent) {
  switch (record.type) {
    case 'expedition':
      return { field: 'wreckIds', namedType: 'wreck', ids: record.wreckIds };
    case 'trade':
      return { field: 'routeIds', namedType: 'route', ids: record.routeIds };
    default:
      return null;
  }
}

export function namedIds(record: RecordContent): string[] {
  return linksOf(record)?.ids ?? [];
}

export function withNamedIds(record: StoredRecord, ids: string[]): StoredRecord {
  const links = linksOf(record);
  return links === null ? record : { ...record, [links.field]: ids };
}

export async function refuseWrongLinks(records: RecordStore, content: RecordContent) {
  const links = linksOf(content);
  if (links === null) {
    return;
  }
  const named = await records.listByIds(links.ids);
  const types = new Map(named.map(summary => [summary.id, summary.type]));
  const wrongId = links.ids.find(id => types.get(id) !== links.namedType);
  if (wrongId !== undefined) {
    const message = `Record ${wrongId} is not a ${links.namedType} in the Archive.`;
    throw new Refusal('invalid', message, { [links.field]: message });
  }
}
