import type { Edit } from '@lagan/domain/cases/edits';
import type { Changes, EditAnswers, EditBatch } from '@lagan/domain/cases/sync';
import { limits } from '@lagan/domain/limits';
import type { Api } from '../api/Api';
import { ApiError } from '../api/ApiError';
import { withQuery } from '../api/withQuery';
import type { ItemEntry } from './caseMaps';
import type { RefusedEdit } from './caseStorage';

// Small enough to cross a weak link before the request times out.
const BATCH_CHARACTERS = 100_000;

export interface Exchange {
  refused: RefusedEdit[];
  entries: ItemEntry[];
  cursor: string | null;
  isFromStart: boolean;
}

export interface ServerLink {
  api: Api;
  now: () => Date;
}

function inRequestSizedBatches(edits: Edit[]): Edit[][] {
  const batches: Edit[][] = [];
  let room = 0;
  for (const edit of edits) {
    const { length } = JSON.stringify(edit);
    if (length > room || batches[batches.length - 1].length === limits.editsInBatch) {
      batches.push([]);
      room = BATCH_CHARACTERS;
    }
    batches[batches.length - 1].push(edit);
    room -= length;
  }
  return batches;
}

async function send({ api, now }: ServerLink, edits: Edit[]) {
  const refusals = new Map<string, string | null>();
  let after: string | undefined;
  for (const batch of inRequestSizedBatches(edits)) {
    const body: EditBatch = { sentAt: now().toISOString(), after, edits: batch };
    const { answers, cursor } = await api.send<EditAnswers>('POST', 'cases/edits', body);
    answers.forEach(({ editId, refusal }) => refusals.set(editId, refusal));
    // An edit leaves the outbox only on the server's word about it.
    if (batch.some(edit => !refusals.has(edit.id))) {
      throw new ApiError('failed');
    }
    after = cursor;
  }
  const refused = edits.flatMap(edit => {
    const reason = refusals.get(edit.id);
    return reason ? { edit, reason } : [];
  });
  return { refused, after };
}

async function pull(api: Api, since: string | null, after?: string) {
  const entries = new Map<string, ItemEntry>();
  const note = (entry: ItemEntry) => entries.set(`${entry.caseId}/${entry.id}`, entry);
  let isFromStart = false;
  let cursor = since;
  let page: Changes;
  do {
    page = await api.get<Changes>(withQuery('cases/changes', { since: cursor, after }));
    if (page.isFromStart) {
      isFromStart = true;
      entries.clear();
    }
    page.items.forEach(item => note({ caseId: item.caseId, id: item.id, item }));
    page.deleted.forEach(deleted => note({ ...deleted, item: null }));
    cursor = page.cursor;
  } while (page.hasMore);
  return { entries: [...entries.values()], cursor, isFromStart };
}

/** Sends the edits in order and then pulls. It stores nothing, so after a failure it can run again. */
export async function exchange(
  link: ServerLink,
  edits: Edit[],
  since: string | null,
): Promise<Exchange> {
  const { refused, after } = await send(link, edits);
  return { refused, ...(await pull(link.api, since, after)) };
}
