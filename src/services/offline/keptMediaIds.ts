import type { CaseBook } from '../cases/caseBook';
import type { KeptCases } from './keptCases';

/** What the media cache must not evict. */
export async function keptMediaIds(kept: KeptCases, caseBook: CaseBook): Promise<Set<string>> {
  const keptCases = await kept.all();
  if (keptCases.length > 0) {
    await caseBook.load();
  }
  const { cases } = caseBook.state.getState();
  // This phone's own evidence enters the cache as it is uploaded, before any download lists it.
  const evidence = keptCases.flatMap(({ caseId }) => cases.get(caseId)?.allOf('evidence') ?? []);
  return new Set([
    ...keptCases.flatMap(({ mediaIds }) => mediaIds),
    ...evidence.map(({ mediaFileId }) => mediaFileId),
  ]);
}
