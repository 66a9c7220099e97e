import type { CaseContents } from './CaseContents';
import type { Note, NoteVersion } from './items';

/** A link to a dossier item that another phone removed must not cost the note its text. */
export function withoutDeadLink(contents: CaseContents, note: Note): Note {
  const isLinked = note.dossierItemId !== null && contents.findOf('dossier', note.dossierItemId);
  return isLinked ? note : { ...note, dossierItemId: null };
}

/** Every text but the one that now shows, and the one that the writer knowingly replaced. */
export function versionsToKeep(
  before: Note,
  written: NoteVersion & { replacedEditId?: string },
  shownBody: string,
): NoteVersion[] {
  const { replacedEditId, ...incoming } = written;
  return [...before.earlierVersions, { ...before.stamps.body, body: before.body }, incoming].filter(
    version => version.body !== shownBody && version.editId !== replacedEditId,
  );
}
