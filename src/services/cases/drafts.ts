import type { CaseItem, ChangedFields } from '@lagan/domain/cases/items';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Storage } from '../../device/storage';
import { readAllUnder } from '../readAllUnder';

const DRAFTS = 'cases/drafts/';

/** Names an item that has a form, whether or not it has been saved yet. */
export interface ItemPlace {
  type: ChangedFields['type'];
  caseId: string;
  itemId: string;
}

export interface Draft<Typed = object, Item = CaseItem> extends ItemPlace {
  typed: Typed;
  /** The item as it was when typing began. A new item has none. */
  original?: Item;
}

/** What is being typed into the case forms, kept so that it survives the app being killed. */
export function openDrafts(storage: Storage) {
  const state = createStore<{ drafts: Draft[] }>(() => ({ drafts: [] }));
  // The phone's storage may finish writes out of order.
  const inTurn = pLimit(1);
  const allBut = (itemId: string) =>
    state.getState().drafts.filter(draft => draft.itemId !== itemId);

  // Storage that cannot be read also keeps the cases from loading, and that is what the user is told.
  readAllUnder<Draft>(storage, DRAFTS).then(
    drafts => state.setState({ drafts }),
    () => {},
  );

  return {
    state,

    keep(draft: Draft): Promise<void> {
      state.setState({ drafts: [...allBut(draft.itemId), draft] });
      return inTurn(() => storage.setMany({ [DRAFTS + draft.itemId]: JSON.stringify(draft) }));
    },

    /** A draft that could not be removed is only offered again. */
    async drop(itemId: string) {
      state.setState({ drafts: allBut(itemId) });
      await inTurn(() => storage.removeMany([DRAFTS + itemId])).catch(() => {});
    },
  };
}
