import { zoneAreaKm2 } from '../geometry/zoneArea';
import { limits } from '../limits';
import { formatNumber } from '../numbers';
import { cardsIn, COLUMN_IS_FULL } from './board';
import type { CaseContents } from './CaseContents';
import { accepted, refused, type Decision } from './decision';
import type { EditOf } from './edits';
import { cardIdOf, dossierItemIdOf, type CaseItem, type NewItem } from './items';
import { withoutDeadLink } from './notes';

export const ALREADY_DELETED = 'It has been deleted.';

const plurals = {
  dossier: 'dossier items',
  note: 'notes',
  zone: 'zones',
  evidence: 'evidence items',
};
const FIRST_COLUMN = 'to_review';

function requiredIdOf(item: NewItem, caseId: string): string {
  switch (item.type) {
    case 'case':
      return caseId;
    case 'dossier':
      return dossierItemIdOf(caseId, item.recordId);
    case 'card':
      return cardIdOf(item.refId);
    default:
      return item.id;
  }
}

function reasonToRefuse(contents: CaseContents, { item, caseId }: EditOf<'add'>): string | null {
  const canReturn = item.type === 'dossier' || item.type === 'card';
  if (contents.wasDeleted(item.id) && !canReturn) {
    return ALREADY_DELETED;
  }
  if (item.type === 'case') {
    return null;
  }
  if (!contents.findOf('case', caseId)) {
    return 'Its case no longer exists.';
  }
  if (item.type === 'card') {
    const cards = cardsIn(contents, item.column ?? FIRST_COLUMN);
    return cards.length >= limits.cardsInColumn ? COLUMN_IS_FULL : null;
  }
  const cap = limits.itemsInCase[item.type];
  return contents.countOf(item.type) >= cap
    ? `A case holds at most ${formatNumber(cap)} ${plurals[item.type]}.`
    : null;
}

function itemAddedBy(
  contents: CaseContents,
  { id, caseId, madeAt, item }: EditOf<'add'>,
): CaseItem {
  const fields = Object.keys(item).filter(field => field !== 'id' && field !== 'type');
  const stamp = { editId: id, madeAt };
  const stamps = Object.fromEntries(fields.map(field => [field, stamp]));
  const bookkeeping = { caseId, createdAt: madeAt, updatedAt: madeAt, stamps };

  switch (item.type) {
    case 'note':
      return withoutDeadLink(contents, { ...item, ...bookkeeping, earlierVersions: [] });
    case 'zone':
      return { ...item, ...bookkeeping, areaKm2: zoneAreaKm2(item.polygon) };
    case 'evidence':
      return { ...item, ...bookkeeping, file: null };
    case 'card': {
      const column = item.column ?? FIRST_COLUMN;
      return {
        ...item,
        ...bookkeeping,
        stamps: { ...stamps, column: stamp },
        column,
        position: cardsIn(contents, column).length,
      };
    }
    default:
      return { ...item, ...bookkeeping };
  }
}

/** Had this card arrived before its item was deleted, it would have gone with it. */
function isNeedlessCard(contents: CaseContents, { item, caseId }: EditOf<'add'>): boolean {
  if (item.type !== 'card' || contents.findOf(item.refType, item.refId)) {
    return false;
  }
  // A column is work, so such a card is refused with the rest of its case, and can be saved again.
  return item.column === undefined || contents.findOf('case', caseId) !== undefined;
}

export function decideAdd(contents: CaseContents, edit: EditOf<'add'>): Decision {
  if (edit.item.id !== requiredIdOf(edit.item, edit.caseId)) {
    return refused('It does not belong to this case.');
  }
  if (contents.find(edit.item.id) || isNeedlessCard(contents, edit)) {
    return accepted();
  }
  const reason = reasonToRefuse(contents, edit);
  return reason ? refused(reason) : accepted({ saved: [itemAddedBy(contents, edit)] });
}
