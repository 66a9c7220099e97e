import { ALREADY_DELETED } from '@lagan/domain/cases/decideAdd';
import { editedItemId, type EditOf, type Intent } from '@lagan/domain/cases/edits';
import { adding, moving, overriding } from '@lagan/domain/cases/intents';
import { changedFieldsSchema, type CaseItem, type NewItem } from '@lagan/domain/cases/items';
import { limits } from '@lagan/domain/limits';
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

/** A dossier item's id starts with its case's, so it and what refers to it change with the case. */
function carriedOver(item: NewItem, fromCaseId: string): NewItem {
  const renamed = (id: string) => id.replace(fromCaseId, successorOf(fromCaseId));
  switch (item.type) {
    case 'dossier':
      return { ...item, id: renamed(item.id) };
    case 'card':
      return { ...item, id: renamed(item.id), refId: renamed(item.refId) };
    case 'note':
      return { ...item, dossierItemId: item.dossierItemId && renamed(item.dossierItemId) };
    default:
      return item;
  }
}

function writingOver(current: CaseItem, item: NewItem): Intent {
  if (current.type === 'card' && item.type === 'card' && item.column) {
    return moving(current, item.column, limits.cardsInColumn);
  }
  const fields = changedFieldsSchema.safeParse(item).data;
  return fields ? overriding(current, fields) : adding(current.caseId, item);
}

function savingInSuccessor(
  cases: CaseMap,
  caseId: string,
  item: NewItem,
  newTitle: string,
): Intent[] {
  const id = successorOf(caseId);
  const carried = carriedOver(item, caseId);
  if (hasCase(cases, id)) {
    const current = cases.get(id)?.find(carried.id);
    return [current ? writingOver(current, carried) : adding(id, carried)];
  }
  // These hold too little work of their own to start a case.
  if (item.type === 'dossier' || item.type === 'card') {
    return [];
  }
  const newCase: NewItem = { type: 'case', id, title: newTitle, description: '', status: 'active' };
  return [adding(id, newCase), adding(id, carried)];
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
  if (current) {
    return [
      edit.action === 'add' ? writingOver(current, edit.item) : overriding(current, edit.fields),
    ];
  }
  const item = edit.action === 'add' ? edit.item : itemMadeFrom(edit, newTitle);
  if (!item) {
    return [];
  }
  // A deleted item's id would be refused for ever.
  const needsNewId = reason === ALREADY_DELETED;
  if (item.type === 'case') {
    const id = needsNewId ? successorOf(item.id) : item.id;
    return [adding(id, { ...item, id })];
  }
  return hasCase(cases, edit.caseId)
    ? [adding(edit.caseId, { ...item, id: needsNewId ? edit.id : item.id })]
    : savingInSuccessor(cases, edit.caseId, item, newTitle);
}
