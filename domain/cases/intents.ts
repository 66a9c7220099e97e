import type { CaseContents } from './CaseContents';
import { workDeletedWith } from './decideDelete';
import type { Intent } from './edits';
import {
  cardIdOf,
  dossierItemIdOf,
  type BoardCard,
  type BoardColumn,
  type BoardItem,
  type CaseItem,
  type ChangedFields,
  type NewItem,
  type Note,
  type NoteVersion,
} from './items';

export function adding(caseId: string, item: NewItem): Intent {
  return { action: 'add', caseId, item };
}

export function addingToDossier(caseId: string, recordId: string): Intent {
  return adding(caseId, { type: 'dossier', id: dossierItemIdOf(caseId, recordId), recordId });
}

export function sendingToBoard({ caseId, type, id }: BoardItem): Intent {
  return adding(caseId, { type: 'card', id: cardIdOf(id), refType: type, refId: id });
}

function editsSeenIn({ stamps }: CaseItem): Record<string, string> {
  return Object.fromEntries(Object.entries(stamps).map(([field, { editId }]) => [field, editId]));
}

/** An index past the end of the column means last. */
export function moving(card: BoardCard, column: BoardColumn, index: number): Intent {
  return {
    action: 'move',
    caseId: card.caseId,
    itemId: card.id,
    column,
    index,
    seen: editsSeenIn(card),
  };
}

/** Leaves out what is unchanged, so that another phone's change to those fields stands. */
function fieldsChangedFrom(item: CaseItem, fields: ChangedFields): ChangedFields {
  const before: Record<string, unknown> = item;
  const changed = Object.entries(fields).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field]),
  );
  return { ...Object.fromEntries(changed), type: fields.type };
}

/** `item` is the item as it was when editing began. */
export function updating(item: CaseItem, fields: ChangedFields): Intent {
  return {
    action: 'update',
    caseId: item.caseId,
    itemId: item.id,
    fields: fieldsChangedFrom(item, fields),
    seen: editsSeenIn(item),
  };
}

/** Claims to have seen nothing, so the text that it replaces is kept as an earlier version. */
export function overriding(item: CaseItem, fields: ChangedFields): Intent {
  return updating({ ...item, stamps: {} }, fields);
}

export function deleting(contents: CaseContents, item: CaseItem): Intent {
  const seenEditIds = workDeletedWith(contents, item);
  return { action: 'delete', caseId: item.caseId, itemId: item.id, seenEditIds };
}

export function dismissing(note: Note, version: NoteVersion): Intent {
  return {
    action: 'dismissVersion',
    caseId: note.caseId,
    itemId: note.id,
    versionEditId: version.editId,
  };
}

/** Swaps the version with the text that shows now, so that neither is lost. */
export function restoring(note: Note, version: NoteVersion): Intent {
  return updating({ ...note, stamps: { body: version } }, { type: 'note', body: version.body });
}
