import { zoneAreaKm2 } from '../geometry/zoneArea';
import { limits } from '../limits';
import type { CaseContents } from './CaseContents';
import { accepted, refused, type Decision } from './decision';
import type { EditOf } from './edits';
import type { CaseItem, Note } from './items';
import { stampsIfWinning, type ConflictRule } from './lastWrite';
import { versionsToKeep, withoutDeadLink } from './notes';
import { laterOf } from './times';

function withWinningFields<Item extends CaseItem>(
  item: Item,
  edit: EditOf<'update'>,
  wins: ConflictRule,
): Item {
  const { type, ...fields } = edit.fields;
  let updated = { ...item, updatedAt: laterOf(item.updatedAt, edit.madeAt) };

  for (const [field, value] of Object.entries(fields)) {
    const stamps = stampsIfWinning(updated, field, edit, wins);
    if (stamps) {
      updated = { ...updated, [field]: value, stamps };
    }
  }
  return updated;
}

function decideNoteUpdate(
  contents: CaseContents,
  note: Note,
  edit: EditOf<'update'>,
  wins: ConflictRule,
): Decision {
  const updated = withoutDeadLink(contents, withWinningFields(note, edit, wins));
  const body = edit.fields.type === 'note' ? edit.fields.body : undefined;
  if (body === undefined) {
    return accepted({ saved: [updated] });
  }

  const written = { editId: edit.id, madeAt: edit.madeAt, body, replacedEditId: edit.seen.body };
  const earlierVersions = versionsToKeep(note, written, updated.body);
  return earlierVersions.length > limits.earlierVersions
    ? refused('The note has too many earlier versions. Dismiss some of them first.')
    : accepted({ saved: [{ ...updated, earlierVersions }] });
}

export function decideUpdate(
  contents: CaseContents,
  edit: EditOf<'update'>,
  wins: ConflictRule,
): Decision {
  const item = contents.findOf(edit.fields.type, edit.itemId);
  if (!item) {
    return refused('It was deleted on another device.');
  }
  if (item.type === 'note') {
    return decideNoteUpdate(contents, item, edit, wins);
  }
  const updated = withWinningFields(item, edit, wins);
  return accepted({
    saved: [
      updated.type === 'zone' ? { ...updated, areaKm2: zoneAreaKm2(updated.polygon) } : updated,
    ],
  });
}

export function decideDismissal(contents: CaseContents, edit: EditOf<'dismissVersion'>): Decision {
  const note = contents.findOf('note', edit.itemId);
  if (!note) {
    return accepted();
  }
  const earlierVersions = note.earlierVersions.filter(
    ({ editId }) => editId !== edit.versionEditId,
  );
  return accepted({ saved: [{ ...note, earlierVersions }] });
}
