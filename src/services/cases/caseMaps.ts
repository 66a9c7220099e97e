import { CaseContents } from '@lagan/domain/cases/CaseContents';
import { decideEdit } from '@lagan/domain/cases/decideEdit';
import type { Edit } from '@lagan/domain/cases/edits';
import type { CaseItem } from '@lagan/domain/cases/items';
import { forEachPaced } from './forEachPaced';

/** Cases by id. A change gives a new map, in which only the changed cases are new objects. */
export type CaseMap = ReadonlyMap<string, CaseContents>;

/** An item as the server last gave it. Null marks one that it no longer has. */
export interface ItemEntry {
  caseId: string;
  id: string;
  item: CaseItem | null;
}

function startChanging(cases: CaseMap) {
  const changed = new Map(cases);

  function contentsOf(caseId: string): CaseContents {
    let contents = changed.get(caseId);
    if (!contents || contents === cases.get(caseId)) {
      contents = contents?.copy() ?? new CaseContents();
      changed.set(caseId, contents);
    }
    return contents;
  }

  return { changed, contentsOf };
}

export async function withEntries(cases: CaseMap, entries: ItemEntry[]): Promise<CaseMap> {
  const { changed, contentsOf } = startChanging(cases);
  await forEachPaced(entries, ({ caseId, id, item }) => {
    if (item) {
      contentsOf(caseId).apply({ saved: [item], deletedIds: [] });
    } else {
      contentsOf(caseId).forget(id);
    }
  });
  return changed;
}

/** Unsent edits win every conflict here. Only the server can compare two phones' clocks. */
export async function withEdits(
  cases: CaseMap,
  edits: Edit[],
): Promise<{ cases: CaseMap; refusals: string[] }> {
  const { changed, contentsOf } = startChanging(cases);
  const refusals: string[] = [];
  await forEachPaced(edits, edit => {
    const contents = contentsOf(edit.caseId);
    const decision = decideEdit(contents, edit, () => true);
    if (decision.ok) {
      contents.apply(decision);
    } else {
      refusals.push(decision.reason);
    }
  });
  return { cases: changed, refusals };
}
