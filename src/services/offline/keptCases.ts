import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Storage } from '../../device/storage';
import { readAllUnder } from '../readAllUnder';

const PREFIX = 'offline/';

export interface KeptCase {
  caseId: string;
  /** The case's files, as they were last listed. */
  mediaIds: string[];
  /** The dossier items and evidence whose files are all on the phone. */
  downloadedItemIds: string[];
}

export type KeptCases = ReturnType<typeof createKeptCases>;

/** Remembers which cases are kept offline. */
export function createKeptCases(storage: Storage) {
  const state = createStore<{ cases: KeptCase[] | null }>(() => ({ cases: null }));
  const oneAtATime = pLimit(1);

  const find = (caseId: string) => state.getState().cases?.find(kept => kept.caseId === caseId);

  function inTurn<Result>(step: (cases: KeptCase[]) => Promise<Result>): Promise<Result> {
    return oneAtATime(async () => {
      const cases = state.getState().cases ?? (await readAllUnder<KeptCase>(storage, PREFIX));
      state.setState({ cases });
      return step(cases);
    });
  }

  async function store(cases: KeptCase[], changed: KeptCase) {
    await storage.setMany({ [PREFIX + changed.caseId]: JSON.stringify(changed) });
    state.setState({
      cases: [...cases.filter(({ caseId }) => caseId !== changed.caseId), changed],
    });
  }

  return {
    state,
    find,
    all: () => inTurn(async cases => cases),

    keep: (caseId: string) =>
      inTurn(cases => store(cases, { caseId, mediaIds: [], downloadedItemIds: [] })),

    /** Does nothing to a case that was released meanwhile. */
    update: (caseId: string, changes: Partial<KeptCase>) =>
      inTurn(async cases => {
        const kept = find(caseId);
        if (kept) {
          await store(cases, { ...kept, ...changes });
        }
      }),

    release: (caseId: string) =>
      inTurn(async cases => {
        await storage.removeMany([PREFIX + caseId]);
        state.setState({ cases: cases.filter(kept => kept.caseId !== caseId) });
      }),
  };
}
