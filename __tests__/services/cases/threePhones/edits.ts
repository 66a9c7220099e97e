import {
  addingToDossier,
  dismissing,
  moving,
  restoring,
  sendingToBoard,
  updating,
} from '@lagan/domain/cases/intents';
import {
  boardColumnSchema,
  type ItemOf,
  type ItemType,
  type Note,
  type NoteVersion,
} from '@lagan/domain/cases/items';
import { formIntent } from '../../../../src/services/cases/formIntent';
import { saveAgain } from '../../../../src/services/cases/saveAgain';
import { addingCase, textsOf, type TestPhone } from '../testPhone';
import {
  addingEvidence,
  addingZone,
  boardItemsOn,
  oldestFirst,
  pick,
  pickItem,
  shapeNumber,
  type World,
} from './world';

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
    const evidence = phone.allOf('evidence').filter(({ caseId }) => caseId === item.id);
    world.giveUp(notes.flatMap(textsOf));
    evidence.forEach(({ mediaFileId }) => world.wantedFileIds.delete(mediaFileId));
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

  addZone: onAny('case', (item, { phone }) => phone.book.save(addingZone(item.id))),

  renameZone: onAny('zone', (zone, { phone, choice }) =>
    phone.book.save(updating(zone, { type: 'zone', name: `Zone ${choice}` })),
  ),

  reshapeZone: onAny('zone', (zone, { phone, choice }) =>
    phone.book.save(updating(zone, { type: 'zone', polygon: shapeNumber(choice) })),
  ),

  deleteZone: onAny('zone', (zone, { phone }) => phone.delete(zone)),

  addEvidence: onAny('case', (item, { world, phone }) =>
    phone.book.save(addingEvidence(item.id, world.newFileId())),
  ),

  captionEvidence: onAny('evidence', (evidence, { phone, choice }) =>
    phone.book.save(updating(evidence, { type: 'evidence', caption: `Caption ${choice}` })),
  ),

  deleteEvidence: onAny('evidence', (evidence, { world, phone }) => {
    world.wantedFileIds.delete(evidence.mediaFileId);
    return phone.delete(evidence);
  }),

  sendToBoard({ phone, choice }) {
    const item = pick(boardItemsOn(phone), choice);
    return item && phone.book.save(sendingToBoard(item));
  },

  moveCard: onAny('card', (card, { phone, choice }) => {
    const columns = boardColumnSchema.options;
    const index = Math.floor(choice / columns.length);
    return phone.book.save(moving(card, columns[choice % columns.length], index));
  }),

  removeCard: onAny('card', (card, { phone }) => phone.delete(card)),

  saveRefusedAgain: ({ phone }) => saveAgain(phone.book, phone.state.refused, 'Recovered'),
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
  reshapeZone: 2,
  sendToBoard: 4,
  moveCard: 8,
  saveRefusedAgain: 2,
};
