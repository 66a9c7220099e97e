import type { Availability } from '@lagan/domain/archive/listing';
import type { ArchiveRecord } from '@lagan/domain/archive/record';
import { limits } from '@lagan/domain/limits';
import { inBatches } from '@lagan/domain/lists';
import type { Api } from '../api/Api';
import { refusalIn } from '../api/ApiError';
import { tryEach } from '../api/tryEach';
import type { StoredQueries } from './storedQueries';

/** Null stands for a record that has been withdrawn, so that this is known offline too. */
export type RecordCopy = ArchiveRecord | null;

export interface CopySources {
  api: Api;
  media: { remove(mediaIds: string[]): Promise<void> };
}

export const recordKey = (id: string) => ['record', id];

function mediaIdsOf(copy?: RecordCopy): string[] {
  return copy ? [...copy.imageIds, ...(copy.modelFileId ? [copy.modelFileId] : [])] : [];
}

function idsShownBy(copy: RecordCopy): string[] {
  return copy ? [copy.id, ...copy.linked.map(linked => linked.id)] : [];
}

/** The phone's copies of the records that have been viewed. */
export function createRecordCopies(queries: StoredQueries, { api, media }: CopySources) {
  const read = (id: string) => queries.read<RecordCopy>(recordKey(id));

  async function readAll(): Promise<Map<string, RecordCopy>> {
    const copies = new Map<string, RecordCopy>();
    for (const [, id] of await queries.storedKeys('record')) {
      copies.set(id, (await read(id)) ?? null);
    }
    return copies;
  }

  /** Also drops the cached media that the record no longer has. */
  async function fetchNewest(id: string): Promise<RecordCopy> {
    const newest = await api.get<ArchiveRecord>(`records/${id}`).catch(error => {
      if (refusalIn(error)?.code !== 'not_found') {
        throw error;
      }
      return null;
    });
    const kept = mediaIdsOf(newest);
    await media.remove(mediaIdsOf(await read(id)).filter(mediaId => !kept.includes(mediaId)));
    return newest;
  }

  async function renew(id: string): Promise<RecordCopy> {
    const newest = await fetchNewest(id);
    await queries.write(recordKey(id), newest);
    return newest;
  }

  async function availableAmong(ids: string[]): Promise<Set<string>> {
    const available = new Set<string>();
    for (const batch of inBatches([...new Set(ids)], limits.idsPerCheck)) {
      const answer = await api.get<Availability>(`records/available?ids=${batch.join()}`);
      answer.ids.forEach(id => available.add(id));
    }
    return available;
  }

  /** Renews each copy that shows a withdrawn record, and each whose record is back. */
  async function followWithdrawals() {
    const copies = [...(await readAll())];
    const available = await availableAmong(
      copies.flatMap(([id, copy]) => [id, ...idsShownBy(copy)]),
    );
    const outdated = copies.filter(([id, copy]) => {
      const isBack = copy === null && available.has(id);
      return isBack || idsShownBy(copy).some(shownId => !available.has(shownId));
    });
    await tryEach(outdated, ([id]) => renew(id));
  }

  /** Fetches those of the records that have no copy yet. One that fails waits for the next call. */
  async function keep(ids: string[]) {
    const missingIds = new Set(ids);
    (await queries.storedKeys('record')).forEach(([, id]) => missingIds.delete(id));
    await tryEach([...missingIds], renew);
  }

  return { keep, renew, readAll, fetchNewest, followWithdrawals };
}
