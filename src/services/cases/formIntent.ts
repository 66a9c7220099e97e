import type { Intent } from '@lagan/domain/cases/edits';
import { adding, overriding, updating } from '@lagan/domain/cases/intents';
import { newItemSchema, type CaseItem, type ChangedFields } from '@lagan/domain/cases/items';
import { v4 as uuid } from 'uuid';
import type { CaseMap } from './caseMaps';
import type { ItemPlace } from './drafts';

/** What saving a form means. `original` is the item as the form found it, if it existed. */
export function formIntent(
  cases: CaseMap,
  { type, caseId, itemId }: ItemPlace,
  original: CaseItem | undefined,
  fields: ChangedFields,
): Intent {
  const current = cases.get(caseId)?.find(itemId);
  if (current) {
    return original ? updating(original, fields) : overriding(current, fields);
  }
  // Deleted evidence took its file with it. As an update this is refused, and the form says why.
  if (original?.type === 'evidence') {
    return updating(original, fields);
  }
  // An item that another device deleted meanwhile cannot return, so the typing becomes a new one.
  const id = original ? uuid() : itemId;
  return adding(type === 'case' ? id : caseId, newItemSchema.parse({ ...original, ...fields, id }));
}
