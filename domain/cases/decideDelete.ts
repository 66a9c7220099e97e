import { closingGapOf } from './board';
import type { CaseContents } from './CaseContents';
import { accepted, refused, type Decision } from './decision';
import type { EditOf } from './edits';
import { cardIdOf, type CaseItem, type Note } from './items';
import { laterOf } from './times';

function itemsDeletedWith(contents: CaseContents, item: CaseItem): CaseItem[] {
  if (item.type === 'case') {
    return contents.all();
  }
  const card = contents.find(cardIdOf(item.id));
  return card ? [item, card] : [item];
}

function workIn(item: CaseItem): string[] {
  switch (item.type) {
    case 'note':
      return [item.stamps.body, ...item.earlierVersions].map(({ editId }) => editId);
    case 'zone':
      return [item.stamps.polygon.editId];
    case 'evidence':
      return [item.stamps.caption.editId];
    default:
      return [];
  }
}

/** The ids of the edits whose work would be lost for good by deleting this item. */
export function workDeletedWith(contents: CaseContents, item: CaseItem): string[] {
  return itemsDeletedWith(contents, item).flatMap(workIn);
}

function notesUnlinkedFrom(contents: CaseContents, item: CaseItem): Note[] {
  return (item.type === 'dossier' ? contents.allOf('note') : [])
    .filter(note => note.dossierItemId === item.id)
    .map(note => ({ ...note, dossierItemId: null }));
}

export function decideDelete(contents: CaseContents, edit: EditOf<'delete'>): Decision {
  const item = contents.find(edit.itemId);
  const itsCase = contents.findOf('case', edit.caseId);
  if (!item || !itsCase) {
    return accepted();
  }

  const seen = new Set(edit.seenEditIds);
  if (workDeletedWith(contents, item).some(editId => !seen.has(editId))) {
    return refused('It holds newer work from another device, so it was kept.');
  }

  const deleted = itemsDeletedWith(contents, item);
  const deletedIds = deleted.map(({ id }) => id);
  if (item.type === 'case') {
    return accepted({ deletedIds });
  }
  // A case is as new as its newest item, and a deletion leaves no item to carry its time.
  const updatedCase = { ...itsCase, updatedAt: laterOf(itsCase.updatedAt, edit.madeAt) };
  const movedUp = deleted.flatMap(each =>
    each.type === 'card' ? closingGapOf(contents, each) : [],
  );
  return accepted({
    deletedIds,
    saved: [updatedCase, ...movedUp, ...notesUnlinkedFrom(contents, item)],
  });
}
