import { addingToDossier } from '@lagan/domain/cases/intents';
import type { CaseItem, ItemOf, ItemType, Note } from '@lagan/domain/cases/items';
import { milliseconds } from 'date-fns';
import { createAccount } from '../../../../dev/fake-api/accounts';
import type { FakeApi } from '../../../../dev/fake-api/createFakeApi';
import { addingCase, syncInTurn, TestPhone } from '../testPhone';

const clockErrorsMs = [0, milliseconds({ years: 1 }), -milliseconds({ days: 3 })];

export const PHONE_COUNT = clockErrorsMs.length;

export type World = Awaited<ReturnType<typeof createWorld>>;

/** Items that already refer to each other make even a short history try the cascades. */
async function startCase(phone: TestPhone, noteText: string) {
  const firstCase = addingCase('First case');
  await phone.book.save(firstCase, addingToDossier(firstCase.caseId, '1'));
  await phone.addNotes(firstCase.caseId, noteText);
  await phone.change({ type: 'note', dossierItemId: phone.allOf('dossier')[0].id });
}

/** One owner's phones, and a record of what that owner expects, kept apart from the app's rules. */
export async function createWorld(server: FakeApi) {
  // The server limits how often accounts can be made.
  server.clock.advance(milliseconds({ days: 1 }));
  const { token } = await createAccount(server, { role: 'researcher' });
  const phones = clockErrorsMs.map(error => new TestPhone(server, token, error));
  const wantedTexts = new Set<string>();
  let textCount = 0;

  const world = {
    phones,
    /** Every note text that the owner saved and has not knowingly replaced or deleted. */
    wantedTexts,
    /** The note as each phone's form found it. */
    openForms: new Map<TestPhone, Note>(),
    letTimePass: () => server.clock.advance(milliseconds({ minutes: 1 })),
    newText() {
      const text = `Text ${++textCount}`;
      wantedTexts.add(text);
      return text;
    },
    giveUp: (texts: string[]) => texts.forEach(text => wantedTexts.delete(text)),
  };

  await startCase(phones[0], world.newText());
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
