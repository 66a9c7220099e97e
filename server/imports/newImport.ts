import { randomUUID } from 'node:crypto';
import type { StoredImport } from './ImportStore';
import type { WorkingImport } from './stages';

type Origin = Pick<StoredImport, 'fileName' | 'options' | 'createdBy' | 'createdAt'>;

export function newImport(origin: Origin): WorkingImport {
  return {
    ...origin,
    id: randomUUID(),
    version: 1,
    touchedAt: origin.createdAt,
    stage: 'reading',
    progress: 0,
    failure: null,
    columns: [],
    mapping: {},
    preview: null,
  };
}
