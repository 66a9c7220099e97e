import type { EditOf } from './edits';
import type { CaseItem, Stamp } from './items';
import { laterOf } from './times';

type Write = EditOf<'update' | 'move'>;

/** Settles a field that was written by an edit which this one did not see. */
export type ConflictRule = (edit: Write, current: Stamp) => boolean;

export const laterEditWins: ConflictRule = (edit, current) => edit.madeAt >= current.madeAt;

/** The item's stamps once the edit has written the field, or null if the edit loses it. */
export function stampsIfWinning(
  { stamps }: CaseItem,
  field: string,
  edit: Write,
  wins: ConflictRule,
): CaseItem['stamps'] | null {
  const current = stamps[field];
  if (edit.seen?.[field] !== current.editId && !wins(edit, current)) {
    return null;
  }
  return { ...stamps, [field]: { editId: edit.id, madeAt: laterOf(current.madeAt, edit.madeAt) } };
}
