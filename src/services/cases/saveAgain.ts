import type { Edit } from '@lagan/domain/cases/edits';
import type { ItemType } from '@lagan/domain/cases/items';
import type { CaseBook } from './caseBook';
import type { RefusedEdit } from './caseStorage';
import { hasCase, secondTry } from './secondTry';

// Each type may refer only to those before it.
const typesInOrder: ItemType[] = ['case', 'dossier', 'note', 'zone', 'evidence', 'card'];

const rankOf = (edit: Edit) =>
  edit.action === 'add' ? typesInOrder.indexOf(edit.item.type) : typesInOrder.length;

export function inOrderOfSaving(refused: RefusedEdit[]): RefusedEdit[] {
  return [...refused].sort(
    (first, second) =>
      rankOf(first.edit) - rankOf(second.edit) ||
      (first.position ?? 0) - (second.position ?? 0) ||
      Date.parse(first.edit.madeAt) - Date.parse(second.edit.madeAt),
  );
}

/** An item whose case was refused too brings that case back with it. */
function withTheirCases(book: CaseBook, chosen: RefusedEdit[]): RefusedEdit[] {
  const { cases, refused } = book.state.getState();
  const missingIds = new Set(
    chosen.map(({ edit }) => edit.caseId).filter(id => !hasCase(cases, id)),
  );
  const theirCases = refused.filter(
    ({ edit }) => edit.action === 'add' && missingIds.has(edit.item.id),
  );
  return [...new Set([...theirCases, ...chosen])];
}

/**
 * Each entry leaves the list only once its content is safely in the outbox.
 * `newTitle` names the case, or zone, that takes the place of a deleted one.
 */
export async function saveAgain(book: CaseBook, chosen: RefusedEdit[], newTitle: string) {
  for (const refused of inOrderOfSaving(withTheirCases(book, chosen))) {
    const intents = secondTry(book.state.getState().cases, refused, newTitle);
    if (intents.length > 0) {
      await book.save(...intents);
      await book.discardRefused([refused.edit.id]);
    }
  }
}
