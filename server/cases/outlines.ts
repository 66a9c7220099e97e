import { editedItemId, type Edit } from '@lagan/domain/cases/edits';
import type { CaseItem } from '@lagan/domain/cases/items';
import type { CaseSelection } from './CaseStore';

/** An item without its long text. A case's notes can hold tens of megabytes that no rule reads. */
export function outlineOf(item: CaseItem): CaseItem {
  return item.type === 'note' ? { ...item, body: '', earlierVersions: [] } : item;
}

/** A deletion may read or rewrite any note in its case. Other edits need only their own in full. */
export function selectionFor(edits: Edit[]): CaseSelection {
  return {
    caseIds: edits.map(edit => edit.caseId),
    caseIdsInFull: edits.filter(edit => edit.action === 'delete').map(edit => edit.caseId),
    itemIdsInFull: edits.map(editedItemId),
  };
}
