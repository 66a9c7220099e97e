import type { workingStages } from '@lagan/domain/imports';
import { Refusal } from '../http/Refusal';
import type { ImportStore, StoredImport } from './ImportStore';

/** The stage that each step starts from, and returns to if it fails. */
export const restingStages = {
  reading: 'previewed',
  importing: 'previewed',
  publishing: 'draft',
  unpublishing: 'published',
} as const;

export type WorkingStage = (typeof workingStages)[number];
export type WorkingImport = StoredImport & { stage: WorkingStage };

export function wrongStage(): Refusal {
  return new Refusal('conflict', 'This import is not ready for that step, or is already past it.');
}

/** Gives false if someone else has moved the import on since `job` was read. */
export function changeStage(
  imports: ImportStore,
  job: StoredImport,
  changes: Pick<StoredImport, 'stage'> & Partial<StoredImport>,
): Promise<boolean> {
  return imports.update(job, { ...changes, version: job.version + 1 });
}
