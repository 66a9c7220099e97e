import { editSchema, type Intent } from '@lagan/domain/cases/edits';
import pLimit from 'p-limit';
import { v4 as uuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type { Storage } from '../../device/storage';
import { ApiError } from '../api/ApiError';
import { withEdits, withEntries, type CaseMap } from './caseMaps';
import { createCaseStorage, type QueuedEdit, type RefusedEdit, type SyncMark } from './caseStorage';
import { exchange, type Exchange, type ServerLink } from './exchange';
import { findLostWork } from './lostWork';

export interface CaseBookState {
  isLoaded: boolean;
  /** The server's last word. */
  confirmed: CaseMap;
  outbox: QueuedEdit[];
  /** What the screens show: the confirmed cases with the outbox on top. */
  cases: CaseMap;
  refused: RefusedEdit[];
  /** Null until the first sync on this phone. */
  mark: SyncMark | null;
}

export type CaseBook = ReturnType<typeof createCaseBook>;

/** An account's cases on this phone. Every change goes through `save`, online or not. */
export function createCaseBook({ storage, ...link }: ServerLink & { storage: Storage }) {
  const stored = createCaseStorage(storage);
  const state = createStore<CaseBookState>(() => ({
    isLoaded: false,
    confirmed: new Map(),
    outbox: [],
    cases: new Map(),
    refused: [],
    mark: null,
  }));
  const oneAtATime = pLimit(1);

  async function loadOnce() {
    if (!state.getState().isLoaded) {
      const { entries, outbox, refused, mark } = await stored.load();
      await show({ confirmed: await withEntries(new Map(), entries), outbox, refused, mark });
    }
  }

  /** Each step reads the state, stores a change and then shows it, so steps must not overlap. */
  function inTurn<Result>(step: (before: CaseBookState) => Promise<Result>): Promise<Result> {
    return oneAtATime(async () => {
      await loadOnce();
      return step(state.getState());
    });
  }

  async function show(next: Omit<CaseBookState, 'isLoaded' | 'cases'>) {
    const { cases } = await withEdits(
      next.confirmed,
      next.outbox.map(({ edit }) => edit),
    );
    state.setState({ ...next, cases, isLoaded: true });
  }

  function finishSync(answered: QueuedEdit[], result: Exchange) {
    return inTurn(async before => {
      const lost = result.isFromStart
        ? await findLostWork(before.confirmed, result.entries)
        : { entries: [], refused: [] };
      const entries = [...result.entries, ...lost.entries];
      const refused = [...lost.refused, ...result.refused];
      const lastAnswered = answered.at(-1)?.number ?? before.mark?.lastAnswered ?? 0;
      const mark = { cursor: result.cursor, lastAnswered };

      await stored.finishSync({ mark, entries, refused, answered });
      await show({
        mark,
        confirmed: await withEntries(before.confirmed, entries),
        outbox: before.outbox.filter(({ number }) => number > lastAnswered),
        refused: [...before.refused, ...refused],
      });
    });
  }

  return {
    state,
    load: () => oneAtATime(loadOnce),

    /** Saves all of the intents or none. It resolves only once they would survive a kill. */
    save: (...intents: Intent[]) =>
      inTurn(async before => {
        const madeAt = link.now().toISOString();
        const edits = intents.map(intent => editSchema.parse({ ...intent, id: uuid(), madeAt }));
        const { cases, refusals } = await withEdits(before.cases, edits);
        if (refusals.length > 0) {
          throw new ApiError('refused', { code: 'conflict', message: refusals[0] });
        }
        const lastNumber = before.outbox.at(-1)?.number ?? before.mark?.lastAnswered ?? 0;
        const queued = edits.map((edit, index) => ({ number: lastNumber + index + 1, edit }));

        await stored.queue(queued);
        state.setState({ cases, outbox: [...before.outbox, ...queued] });
      }),

    /** Run one at a time. Edits saved meanwhile stay in the outbox for the next. */
    async sync() {
      const { outbox, mark } = await inTurn(async before => before);
      const edits = outbox.map(({ edit }) => edit);
      await finishSync(outbox, await exchange(link, edits, mark?.cursor ?? null));
    },

    discardRefused: (editIds: string[]) =>
      inTurn(async before => {
        const discarded = new Set(editIds);
        await stored.removeRefused(editIds);
        state.setState({ refused: before.refused.filter(({ edit }) => !discarded.has(edit.id)) });
      }),
  };
}
