import { cardsIn } from '@lagan/domain/cases/board';
import { CaseContents } from '@lagan/domain/cases/CaseContents';
import { boardColumnSchema, type CaseItem, type DossierItem } from '@lagan/domain/cases/items';
import pLimit from 'p-limit';
import { mayRead } from '../archive/Reader';
import { showRecord } from '../archive/showing';
import type { Backend } from '../Backend';
import { Refusal } from '../http/Refusal';
import type { ExportedCase } from './ExportedCase';
import { gatherEvidence } from './gatherEvidence';

// Most of the pool's ten connections stay free for other requests.
const RECORDS_AT_ONCE = 4;

function oldestFirst(first: CaseItem, second: CaseItem): number {
  const difference = Date.parse(first.createdAt) - Date.parse(second.createdAt);
  return difference || first.id.localeCompare(second.id);
}

async function readContents({ cases }: Backend, ownerId: string, caseId: string) {
  const entries = await cases.read(ownerId, reader =>
    reader.listEntries({ caseIds: [caseId], caseIdsInFull: [caseId], itemIdsInFull: [] }),
  );
  const items = entries.flatMap(({ item }) => item ?? []).sort(oldestFirst);
  return new CaseContents().apply({ saved: items, deletedIds: [] });
}

async function findPublicRecord(backend: Backend, ownerId: string, recordId: string) {
  // An export is handed on, so even a curator's shows only what a researcher may see.
  const researcher = { id: ownerId, isCurator: false };
  const stored = await backend.records.find(recordId);
  return stored && mayRead(researcher, stored) ? showRecord(backend, stored, researcher) : null;
}

function gatherDossier(backend: Backend, ownerId: string, items: DossierItem[]) {
  const inTurn = pLimit(RECORDS_AT_ONCE);
  return Promise.all(
    items.map(async ({ id, recordId }) => ({
      id,
      record: await inTurn(() => findPublicRecord(backend, ownerId, recordId)),
    })),
  ).finally(inTurn.clearQueue);
}

export async function gatherCase(
  backend: Backend,
  ownerId: string,
  caseId: string,
): Promise<ExportedCase> {
  const contents = await readContents(backend, ownerId, caseId);
  const found = contents.findOf('case', caseId);
  if (!found) {
    throw new Refusal('not_found', 'This case is not on the server.');
  }
  return {
    title: found.title,
    description: found.description,
    exportedAt: backend.clock.now(),
    dossier: await gatherDossier(backend, ownerId, contents.allOf('dossier')),
    notes: contents.allOf('note'),
    zones: contents.allOf('zone'),
    evidence: await gatherEvidence(backend, contents.allOf('evidence')),
    board: boardColumnSchema.options.map(column => ({ column, cards: cardsIn(contents, column) })),
  };
}
