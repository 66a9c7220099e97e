import { cardsIn } from '@lagan/domain/cases/board';
import { CaseContents } from '@lagan/domain/cases/CaseContents';
import { boardColumnSchema, type CaseItem, type DossierItem } from '@lagan/domain/cases/items';
import { mayRead } from '../archive/Reader';
import { showRecord } from '../archive/showing';
import type { Backend } from '../Backend';
import { Refusal } from '../http/Refusal';
import type { ExportedCase } from './ExportedCase';
import { gatherEvidence } from './gatherEvidence';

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

async function gatherDossier(backend: Backend, ownerId: string, items: DossierItem[]) {
  // An export is handed on, so even a curator's shows only what a researcher may see.
  const researcher = { id: ownerId, isCurator: false };
  const dossier: ExportedCase['dossier'] = [];
  for (const { id, recordId } of items) {
    const stored = await backend.records.find(recordId);
    const isReadable = stored !== null && mayRead(researcher, stored);
    dossier.push({ id, record: isReadable ? await showRecord(backend, stored, researcher) : null });
  }
  return dossier;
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
