import { addingToDossier, dismissing, restoring, updating } from '@lagan/domain/cases/intents';
import type { ItemOf, ItemType, Note, NoteVersion } from '@lagan/domain/cases/items';
import { formIntent } from '../../../../src/services/cases/formIntent';
import { saveAgain } from '../../../../src/services/cases/saveAgain';
import { addingCase, textsOf, type TestPhone } from '../testPhone';
import { oldestFirst, pick, pickItem, type World } from './world';

/** `choice` is a random number, which picks among whatever the phone shows. */
export interface Turn {
  world: World;
  phone: TestPhone;
  choice: number;
}

type Action = (turn: Turn) => unknown;

/** The archive numbers its records from 1. */
export const RECORD_COUNT = 2;

function onAny<Type extends ItemType>(
  type: Type,
  act: (item: ItemOf<Type>, turn: Turn) => unknown,
): Action {
  return turn => {
    const item = pickItem(turn.phone, type, turn.choice);
    return item && act(item, turn);
  };
}

function onAnyVersion(act: (note: Note, version: NoteVersion, turn: Turn) => unknown): Action {
  return turn => {
    const versions = oldestFirst(turn.phone.allOf('note')).flatMap(note =>
      note.earlierVersions.map(version => ({ note, version })),
    );
    const picked = pick(versions, turn.choice);
    return picked && act(picked.note, picked.version, turn);
  };
}

async function saveNewText(original: Note, { world, phone }: Turn) {
  const { caseId, id: itemId } = original;
  const { cases } = phone.state;
  // Without its case the save fails, and the form keeps the text.
  if (cases.get(caseId)?.find(caseId)) {
    world.giveUp([original.body]);
    const fields = { type: 'note', body: world.newText() } as const;
    await phone.book.save(formIntent(cases, { type: 'note', caseId, itemId }, original, fields));
  }
}

/** All that an owner can do. An action with nothing to act on does nothing. */
export const edits = {
  addCase: ({ phone }) => phone.book.save(addingCase('Another case')),

  renameCase: onAny('case', (item, { phone, choice }) =>
    phone.book.save(updating(item, { type: 'case', title: `Title ${choice}` })),
  ),

  archiveCase: onAny('case', (item, { phone }) =>
    phone.book.save(updating(item, { type: 'case', status: 'archived' })),
  ),

  deleteCase: onAny('case', (item, { world, phone }) => {
    const notes = phone.allOf('note').filter(note => note.caseId === item.id);
    world.giveUp(notes.flatMap(textsOf));
    return phone.delete(item);
  }),

  addToDossier: onAny('case', (item, { phone, choice }) =>
    phone.book.save(addingToDossier(item.id, String(1 + (choice % RECORD_COUNT)))),
  ),

  removeFromDossier: onAny('dossier', (item, { phone }) => phone.delete(item)),

  addNote: onAny('case', (item, { world, phone }) => phone.addNotes(item.id, world.newText())),

  rewriteNote: onAny('note', saveNewText),

  openNoteForm: onAny('note', (note, { world, phone }) => world.openForms.set(phone, note)),

  saveNoteForm(turn) {
    const original = turn.world.openForms.get(turn.phone);
    turn.world.openForms.delete(turn.phone);
    return original && saveNewText(original, turn);
  },

  linkNote: onAny('note', (note, { phone, choice }) => {
    const dossierItemId = pickItem(phone, 'dossier', choice)?.id ?? null;
    return phone.book.save(updating(note, { type: 'note', dossierItemId }));
  }),

  deleteNote: onAny('note', (note, { world, phone }) => {
    world.giveUp(textsOf(note));
    return phone.delete(note);
  }),

  restoreVersion: onAnyVersion((note, version, { phone }) =>
    phone.book.save(restoring(note, version)),
  ),

  dismissVersion: onAnyVersion((note, version, { world, phone }) => {
    world.giveUp([version.body]);
    return phone.book.save(dismissing(note, version));
  }),

  saveRefusedAgain: ({ phone }) => saveAgain(phone.book, phone.state.refused),
} satisfies Record<string, Action>;

export type EditName = keyof typeof edits;

/** Writing is commoner than the rest, whose weight is 1, so that phones often disagree. */
export const editWeights: Partial<Record<EditName, number>> = {
  addNote: 2,
  rewriteNote: 8,
  openNoteForm: 3,
  saveNoteForm: 3,
  restoreVersion: 2,
  addToDossier: 2,
  linkNote: 2,
};
