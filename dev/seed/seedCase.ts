import type { Intent } from '@lagan/domain/cases/edits';
import { adding, addingToDossier } from '@lagan/domain/cases/intents';
import { cardIdOf, dossierItemIdOf, type BoardCard } from '@lagan/domain/cases/items';
import { v5 as derivedUuid } from 'uuid';
import { samplePdf } from '../samples/samplePdf';
import type { ApiClient } from './ApiClient';
import { renderPicture } from './pictures/Picture';
import { findByTitle } from './seedArchive';
import {
  dossierTitles,
  illustration,
  linkedNote,
  looseNote,
  readingList,
  readingListText,
  searchZone,
  workedCase,
} from './workedCase';

// The ids are fixed, and the API takes each only once, so a second run adds only what is missing.
const caseId = '5f0c7a52-6d1e-4b7a-9c34-18041005a1e0';
const idOf = (name: string) => derivedUuid(name, caseId);

function placingCard(
  refType: BoardCard['refType'],
  refId: string,
  column: BoardCard['column'],
): Intent[] {
  const id = cardIdOf(refId);
  return [
    adding(caseId, { type: 'card', id, refType, refId }),
    { action: 'move', caseId, itemId: id, column, index: 0, seen: {} },
  ];
}

async function addEvidence(researcher: ApiClient, facts: typeof illustration, bytes: Buffer) {
  const id = idOf(facts.caption);
  const mediaFileId = idOf(`File of ${facts.caption}`);
  await researcher.editCases([adding(caseId, { ...facts, id, mediaFileId })]);
  await researcher.uploadEvidence({ id: mediaFileId, caseId, evidenceId: id, bytes });
  return id;
}

/** Gives one account a worked case. Run `seedArchive` first, since the dossier names its records. */
export async function seedCase(researcher: ApiClient): Promise<void> {
  const records = await Promise.all(
    dossierTitles.map(async title => findByTitle(await researcher.search(title), title)),
  );
  const [mercedesId, oceanId] = records.map(record => dossierItemIdOf(caseId, record.id));
  const [linkedId, looseId, zoneId] = ['linked note', 'loose note', 'zone'].map(idOf);

  await researcher.editCases([
    adding(caseId, { ...workedCase, id: caseId }),
    ...records.map(record => addingToDossier(caseId, record.id)),
    adding(caseId, { type: 'note', id: linkedId, body: linkedNote, dossierItemId: mercedesId }),
    adding(caseId, { type: 'note', id: looseId, body: looseNote, dossierItemId: null }),
    adding(caseId, { ...searchZone, id: zoneId }),
  ]);

  const picture = await renderPicture({ ship: 'galleon', sky: 'dawn' }, workedCase.title);
  const pictureId = await addEvidence(researcher, illustration, picture);
  const documentId = await addEvidence(researcher, readingList, await samplePdf(readingListText));

  await researcher.editCases([
    ...placingCard('evidence', documentId, 'to_review'),
    ...placingCard('note', looseId, 'to_review'),
    ...placingCard('dossier', oceanId, 'to_review'),
    ...placingCard('evidence', pictureId, 'in_progress'),
    ...placingCard('zone', zoneId, 'in_progress'),
    ...placingCard('dossier', mercedesId, 'confirmed'),
  ]);
}
