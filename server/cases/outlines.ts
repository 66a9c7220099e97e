import { editedItemId, type Edit } from '@lagan/domain/cases/edits';
import type { CaseItem } from '@lagan/domain/cases/items';
import type { CaseSelection } from './CaseStore';

/** An item without its long text or shape. A case can hold tens of megabytes that no rule reads. */
export function outlineOf(item: CaseItem): CaseItem {
  switch (item.type) {
    case 'note':
      return { ...item, body: '', earlierVersions: [] };
    case 'zone':
      return { ...item, polygon: [] };
    default:
      return item;
  }
}

/** A deletion may read or rewrite any note in its case. Other edits need only their own in full. */
export function selectionFor(edits: Edit[]): CaseSelection {
  return {
    caseIds: edits.map(edit => edit.caseId),
    caseIdsInFull: edits.filter(edit => edit.action === 'delete').map(edit => edit.caseId),
    itemIdsInFull: edits.map(editedItemId),
  };
}
