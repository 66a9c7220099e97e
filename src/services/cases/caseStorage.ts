import type { Edit } from '@lagan/domain/cases/edits';
import type { Storage } from '../../device/storage';
import { readAllUnder } from '../readAllUnder';
import type { ItemEntry } from './caseMaps';
import { forEachPaced } from './forEachPaced';

export interface QueuedEdit {
  /** Rises for ever, so that an answered edit can be told from a new one. */
  number: number;
  edit: Edit;
}

/** Work that the server does not have, kept until its owner decides what to do with it. */
export interface RefusedEdit {
  edit: Edit;
  reason: string;
  /** Where a lost card stood in its column. */
  position?: number;
}

export interface SyncMark {
  cursor: string | null;
  lastAnswered: number;
}

const MARK_KEY = 'cases/mark';
const OUTBOX = 'cases/outbox/';
const ITEMS = 'cases/items/';
const REFUSED = 'cases/refused/';

const keyOf = ({ caseId, id }: ItemEntry) => `${ITEMS}${caseId}/${id}`;

export function createCaseStorage(storage: Storage) {
  async function write(entries: [key: string, value: object][]) {
    const texts: Record<string, string> = {};
    await forEachPaced(entries, ([key, value]) => {
      texts[key] = JSON.stringify(value);
    });
    await storage.setMany(texts);
  }

  // Answered edits and deletion markers count for nothing once they are stored, so this may fail.
  function tidy(answered: QueuedEdit[], entries: ItemEntry[]) {
    const markerKeys = entries.filter(entry => entry.item === null).map(keyOf);
    return storage
      .removeMany([...answered.map(({ number }) => OUTBOX + number), ...markerKeys])
      .catch(() => {});
  }

  return {
    async load() {
      const mark = (await readAllUnder<SyncMark>(storage, MARK_KEY)).at(0) ?? null;
      const entries = await readAllUnder<ItemEntry>(storage, ITEMS);
      const isAnswered = ({ number }: QueuedEdit) => number <= (mark?.lastAnswered ?? 0);
      const queued = await readAllUnder<QueuedEdit>(storage, OUTBOX);
      await tidy(queued.filter(isAnswered), entries);
      return {
        mark,
        outbox: queued
          .filter(edit => !isAnswered(edit))
          .sort((first, second) => first.number - second.number),
        entries,
        refused: await readAllUnder<RefusedEdit>(storage, REFUSED),
      };
    },

    queue: (edits: QueuedEdit[]) => write(edits.map(queued => [OUTBOX + queued.number, queued])),

    /** One write, so that a kill leaves the phone either before this sync or after it. */
    async finishSync(sync: {
      mark: SyncMark;
      entries: ItemEntry[];
      refused: RefusedEdit[];
      answered: QueuedEdit[];
    }) {
      await write([
        [MARK_KEY, sync.mark],
        ...sync.entries.map((entry): [string, object] => [keyOf(entry), entry]),
        ...sync.refused.map((refused): [string, object] => [REFUSED + refused.edit.id, refused]),
      ]);
      await tidy(sync.answered, sync.entries);
    },

    removeRefused: (editIds: string[]) => storage.removeMany(editIds.map(id => REFUSED + id)),
  };
}
