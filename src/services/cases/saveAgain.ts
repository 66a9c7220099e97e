import { ALREADY_DELETED } from '@lagan/domain/cases/decideAdd';
import type { Edit, Intent } from '@lagan/domain/cases/edits';
import { adding, overriding } from '@lagan/domain/cases/intents';
import { changedFieldsSchema, type ItemType } from '@lagan/domain/cases/items';
import type { CaseBook } from './caseBook';
import type { CaseMap } from './caseMaps';
import type { RefusedEdit } from './caseStorage';

// Each type may refer only to those before it.
const typesInOrder: ItemType[] = ['case', 'dossier', 'note', 'zone', 'evidence', 'card'];

const rankOf = (edit: Edit) =>
  edit.action === 'add' ? typesInOrder.indexOf(edit.item.type) : typesInOrder.length;

export function inOrderOfSaving(refused: RefusedEdit[]): RefusedEdit[] {
  return [...refused].sort(
    ({ edit: first }, { edit: second }) =>
      rankOf(first) - rankOf(second) || Date.parse(first.madeAt) - Date.parse(second.madeAt),
  );
}

/** How a refused edit's content could be saved now. Null where there is no way. */
export function secondTry(cases: CaseMap, edit: Edit): Intent | null {
  const contents = cases.get(edit.caseId);
  const hasCase = contents?.findOf('case', edit.caseId) !== undefined;

  if (edit.action === 'add' && (hasCase || edit.item.type === 'case')) {
    const current = contents?.find(edit.item.id);
    const fields = changedFieldsSchema.safeParse(edit.item).data;
    return current && fields ? overriding(current, fields) : edit;
  }
  if (edit.action === 'update' && hasCase) {
    const { caseId, itemId, fields } = edit;
    const current = contents.find(itemId);
    if (current) {
      return overriding(current, fields);
    }
    if (fields.type === 'note' && fields.body !== undefined) {
      // The note takes the edit's id, so a try that is repeated after a kill adds no second one.
      return adding(caseId, { type: 'note', id: edit.id, body: fields.body, dossierItemId: null });
    }
  }
  return null;
}

/** A deleted note's id would be refused for ever, so its text becomes a new note. */
function withUsableId({ edit, reason }: RefusedEdit): Edit {
  return reason === ALREADY_DELETED && edit.action === 'add' && edit.item.type === 'note'
    ? { ...edit, item: { ...edit.item, id: edit.id } }
    : edit;
}

/** Each entry leaves the list only once its content is safely in the outbox. */
export async function saveAgain(book: CaseBook, refused: RefusedEdit[]) {
  for (const edit of inOrderOfSaving(refused).map(withUsableId)) {
    const intent = secondTry(book.state.getState().cases, edit);
    if (intent) {
      await book.save(intent);
      await book.discardRefused([edit.id]);
    }
  }
}
