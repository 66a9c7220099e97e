import { adding } from '@lagan/domain/cases/intents';
import { newItemSchema, type CaseItem } from '@lagan/domain/cases/items';
import { v4 as uuid } from 'uuid';
import { withEntries, type CaseMap, type ItemEntry } from './caseMaps';
import type { RefusedEdit } from './caseStorage';
import { forEachPaced } from './forEachPaced';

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
  const position = item.type === 'card' ? item.position : undefined;
  return { edit: { ...intent, id: uuid(), madeAt: item.updatedAt }, reason: REASON, position };
}

/** Compares what the phone holds with everything that a restored server holds. */
export async function findLostWork(held: CaseMap, everything: ItemEntry[]) {
  const onServer = await withEntries(new Map(), everything);
  const heldItems = [...held.values()].flatMap(contents => contents.all());
  const refused: RefusedEdit[] = [];
  const entries: ItemEntry[] = [];

  await forEachPaced(heldItems, item => {
    const { caseId, id } = item;
    const serverCopy = onServer.get(caseId)?.find(id);
    const kept = versionsOf(serverCopy).map(contentOf);
    const lost = versionsOf(item).filter(version => !kept.includes(contentOf(version)));
    refused.push(...lost.map(asRefusedAdd));
    if (!serverCopy) {
      entries.push({ caseId, id, item: null });
    }
  });
  return { refused, entries };
}
