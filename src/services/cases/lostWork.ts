import { adding } from '@lagan/domain/cases/intents';
import { newItemSchema, type CaseItem } from '@lagan/domain/cases/items';
import { v4 as uuid } from 'uuid';
import { withEntries, type CaseMap, type ItemEntry } from './caseMaps';
import type { RefusedEdit } from './caseStorage';

const REASON = 'The server was restored from a backup. Only this phone still has this.';

const contentOf = (item: CaseItem) => JSON.stringify(newItemSchema.parse(item));

/** A note counts once for each of its texts, with the one that shows last. */
function versionsOf(item?: CaseItem): CaseItem[] {
  if (item?.type === 'note') {
    return [
      ...item.earlierVersions.map(({ body, madeAt }) => ({ ...item, body, updatedAt: madeAt })),
      item,
    ];
  }
  return item ? [item] : [];
}

function asRefusedAdd(item: CaseItem): RefusedEdit {
  const intent = adding(item.caseId, newItemSchema.parse(item));
  return { edit: { ...intent, id: uuid(), madeAt: item.updatedAt }, reason: REASON };
}

/** Compares what the phone holds with everything that a restored server holds. */
export function findLostWork(held: CaseMap, everything: ItemEntry[]) {
  const onServer = withEntries(new Map(), everything);
  const serverCopyOf = (item: CaseItem) => onServer.get(item.caseId)?.find(item.id);
  const heldItems = [...held.values()].flatMap(contents => contents.all());

  const lost = heldItems
    .flatMap(versionsOf)
    .filter(item => !versionsOf(serverCopyOf(item)).map(contentOf).includes(contentOf(item)));

  const missing = heldItems.filter(item => !serverCopyOf(item));

  return {
    refused: lost.map(asRefusedAdd),
    entries: missing.map(({ caseId, id }) => ({ caseId, id, item: null })),
  };
}
