import { adding, addingToDossier, sendingToBoard } from '@lagan/domain/cases/intents';
import {
  boardItemTypeSchema,
  type BoardItem,
  type CaseItem,
  type ItemOf,
  type ItemType,
  type Note,
} from '@lagan/domain/cases/items';
import type { Position } from '@lagan/domain/positions';
import { milliseconds } from 'date-fns';
import { v4 as uuid } from 'uuid';
import { createAccount } from '../../../../dev/fake-api/accounts';
import type { FakeApi } from '../../../../dev/fake-api/createFakeApi';
import { addingCase, syncInTurn, TestPhone } from '../testPhone';

const clockErrorsMs = [0, milliseconds({ years: 1 }), -milliseconds({ days: 3 })];

export const PHONE_COUNT = clockErrorsMs.length;

export type World = Awaited<ReturnType<typeof createWorld>>;

/** Each number gives a shape of another area. */
export function shapeNumber(choice: number): Position[] {
  return [
    { lat: 36, lon: -7 },
    { lat: 36, lon: -6.99 },
    { lat: 36.01 + choice / 100, lon: -7 },
  ];
}

export function addingZone(caseId: string) {
  const polygon = shapeNumber(0);
  return adding(caseId, { type: 'zone', id: uuid(), name: 'Shoal', kind: 'search', polygon });
}

export function addingEvidence(caseId: string, mediaFileId: string) {
  const details = { caption: 'Anchor', date: null, position: null };
  return adding(caseId, {
    type: 'evidence',
    id: uuid(),
    mediaFileId,
    mediaKind: 'image',
    ...details,
  });
}

export function boardItemsOn(phone: TestPhone): BoardItem[] {
  return oldestFirst(boardItemTypeSchema.options.flatMap(type => phone.allOf(type)));
}

/** Items that already refer to each other make even a short history try the cascades. */
async function startCase(phone: TestPhone, noteText: string, mediaFileId: string) {
  const firstCase = addingCase('First case');
  await phone.book.save(firstCase, addingToDossier(firstCase.caseId, '1'));
  await phone.addNotes(firstCase.caseId, noteText);
  await phone.change({ type: 'note', dossierItemId: phone.allOf('dossier')[0].id });
  await phone.book.save(
    addingZone(firstCase.caseId),
    addingEvidence(firstCase.caseId, mediaFileId),
  );
  await phone.book.save(...boardItemsOn(phone).map(sendingToBoard));
}

/** One owner's phones, and a record of what that owner expects, kept apart from the app's rules. */
export async function createWorld(server: FakeApi) {
  // The server limits how often accounts can be made.
  server.clock.advance(milliseconds({ days: 1 }));
  const { token } = await createAccount(server, { role: 'researcher' });
  const phones = clockErrorsMs.map(error => new TestPhone(server, token, error));
  const wantedTexts = new Set<string>();
  const wantedFileIds = new Set<string>();
  let textCount = 0;

  const world = {
    phones,
    /** Every note text that the owner saved and has not knowingly replaced or deleted. */
    wantedTexts,
    /** The file of all evidence that the owner added and has not knowingly deleted. */
    wantedFileIds,
    /** The note as each phone's form found it. */
    openForms: new Map<TestPhone, Note>(),
    letTimePass: () => server.clock.advance(milliseconds({ minutes: 1 })),
    newText() {
      const text = `Text ${++textCount}`;
      wantedTexts.add(text);
      return text;
    },
    newFileId() {
      const id = uuid();
      wantedFileIds.add(id);
      return id;
    },
    giveUp: (texts: string[]) => texts.forEach(text => wantedTexts.delete(text)),
  };

  await startCase(phones[0], world.newText(), world.newFileId());
  await syncInTurn(...phones);
  return world;
}

export function pick<Option>(options: Option[], choice: number): Option | undefined {
  return options[choice % options.length];
}

/** Ids are random, so a seed replays the same only if items are chosen by age. */
export function oldestFirst<Item extends CaseItem>(items: Item[]): Item[] {
  return [...items].sort((first, second) => first.createdAt.localeCompare(second.createdAt));
}

export function pickItem<Type extends ItemType>(
  phone: TestPhone,
  type: Type,
  choice: number,
): ItemOf<Type> | undefined {
  return pick(oldestFirst(phone.allOf(type)), choice);
}
