import type { ItemChanges } from './CaseContents';

export type Decision = ({ ok: true } & ItemChanges) | { ok: false; reason: string };

export function accepted({ saved = [], deletedIds = [] }: Partial<ItemChanges> = {}): Decision {
  return { ok: true, saved, deletedIds };
}

export function refused(reason: string): Decision {
  return { ok: false, reason };
}
