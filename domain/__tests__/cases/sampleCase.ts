import { randomUUID } from 'node:crypto';
import { CaseContents } from '../../cases/CaseContents';
import { decideEdit } from '../../cases/decideEdit';
import { editSchema, type Intent } from '../../cases/edits';
import { adding, updating } from '../../cases/intents';
import type { Note } from '../../cases/items';
import { offCadiz } from '../sampleShapes';

export const CASE_ID = randomUUID();
export const SUNDAY = '2026-03-01T12:00:00.000Z';
export const MONDAY = '2026-03-02T12:00:00.000Z';
export const TUESDAY = '2026-03-03T12:00:00.000Z';

export function addingNote(body: string, fields: Partial<Note> = {}) {
  return adding(CASE_ID, { type: 'note', id: randomUUID(), body, dossierItemId: null, ...fields });
}

export function addingZone(polygon = offCadiz) {
  return adding(CASE_ID, {
    type: 'zone',
    id: randomUUID(),
    name: 'Shoal',
    kind: 'search',
    polygon,
  });
}

export function addingEvidence() {
  return adding(CASE_ID, {
    type: 'evidence',
    id: randomUUID(),
    mediaFileId: randomUUID(),
    mediaKind: 'image',
    caption: 'Anchor',
    date: null,
    position: null,
  });
}

export const rewriting = (note: Note, body: string) => updating(note, { type: 'note', body });

/** A case made on Sunday, which holds the note "Original". */
export function sampleCase() {
  const contents = new CaseContents();

  /** Gives the reason if the edit is refused. */
  function apply(intent: Intent, madeAt = SUNDAY): string | null {
    const decision = decideEdit(
      contents,
      editSchema.parse({ ...intent, id: randomUUID(), madeAt }),
    );
    if (!decision.ok) {
      return decision.reason;
    }
    contents.apply(decision);
    return null;
  }

  apply(
    adding(CASE_ID, {
      type: 'case',
      id: CASE_ID,
      title: 'Cádiz',
      description: '',
      status: 'active',
    }),
  );
  apply(addingNote('Original'));
  const currentNote = () => contents.allOf('note')[0];

  return {
    contents,
    apply,
    itsCase: contents.allOf('case')[0],
    original: currentNote(),
    currentNote,
    /** The note's text, and then its earlier versions. */
    texts: () => [currentNote(), ...currentNote().earlierVersions].map(({ body }) => body),
  };
}
