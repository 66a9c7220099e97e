import { ALREADY_DELETED } from '@lagan/domain/cases/decideAdd';
import { editedItemId, type EditOf, type Intent } from '@lagan/domain/cases/edits';
import { adding, overriding } from '@lagan/domain/cases/intents';
import { changedFieldsSchema, type NewItem } from '@lagan/domain/cases/items';
import { v5 as derivedUuid } from 'uuid';
import type { CaseMap } from './caseMaps';
import type { RefusedEdit } from './caseStorage';

/** Derived, so that all the work from one deleted case meets in one new case. */
const successorOf = (caseId: string) => derivedUuid('successor', caseId);

export function hasCase(cases: CaseMap, caseId: string): boolean {
  return cases.get(caseId)?.findOf('case', caseId) !== undefined;
}

/** The item takes the edit's id, so a try that is repeated after a kill adds no second one. */
function itemMadeFrom({ id, fields }: EditOf<'update'>, newTitle: string): NewItem | null {
  if (fields.type === 'note' && fields.body !== undefined) {
    return { type: 'note', id, body: fields.body, dossierItemId: null };
  }
  if (fields.type === 'zone' && fields.polygon !== undefined) {
    const { polygon, name = newTitle, kind = 'other' } = fields;
    return { type: 'zone', id, name, kind, polygon };
  }
  return null;
}

/** A deleted item's id would be refused for ever. */
function withUsableId({ id, item }: EditOf<'add'>, reason: string): NewItem {
  if (reason !== ALREADY_DELETED) {
    return item;
  }
  return { ...item, id: item.type === 'case' ? successorOf(item.id) : id };
}

function addingAgain(cases: CaseMap, caseId: string, item: NewItem, newTitle: string): Intent[] {
  if (item.type === 'case') {
    return [adding(item.id, item)];
  }
  if (hasCase(cases, caseId)) {
    return [adding(caseId, item)];
  }
  // These hold no work of their own.
  if (item.type === 'dossier' || item.type === 'card') {
    return [];
  }
  const id = successorOf(caseId);
  const newCase: NewItem = { type: 'case', id, title: newTitle, description: '', status: 'active' };
  return hasCase(cases, id) ? [adding(id, item)] : [adding(id, newCase), adding(id, item)];
}

/** How a refused edit's content could be saved now. Empty where there is no way. */
export function secondTry(
  cases: CaseMap,
  { edit, reason }: RefusedEdit,
  newTitle: string,
): Intent[] {
  if (edit.action !== 'add' && edit.action !== 'update') {
    return [];
  }
  const current = cases.get(edit.caseId)?.find(editedItemId(edit));
  const fields =
    edit.action === 'add' ? changedFieldsSchema.safeParse(edit.item).data : edit.fields;
  if (current && fields) {
    return [overriding(current, fields)];
  }
  const item = edit.action === 'add' ? withUsableId(edit, reason) : itemMadeFrom(edit, newTitle);
  return item ? addingAgain(cases, edit.caseId, item, newTitle) : [];
}
