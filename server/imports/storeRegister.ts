import type { ImportPreview, ImportProblem } from '@lagan/domain/imports';
import { limits } from '@lagan/domain/limits';
import type { ImportStore, OnProgress, StoredImport } from './ImportStore';
import { inBatches } from './inBatches';
import { planImport } from './planImport';
import type { ReadRegister } from './readRegister';

export function saveProblems(
  transaction: ImportStore,
  job: StoredImport,
  problems: ImportProblem[],
): Promise<void> {
  return transaction.replaceProblems(job.id, inBatches(problems, limits.listPageSize));
}

/** Plans afresh, because the Archive may have changed since the preview. */
export async function storeRegister(
  transaction: ImportStore,
  job: StoredImport,
  register: ReadRegister,
  onProgress: OnProgress,
): Promise<ImportPreview> {
  const { changes, preview } = await planImport(transaction, register);
  await saveProblems(transaction, job, register.problems);
  await transaction.saveWrecks(job, changes, onProgress);
  return preview;
}
