import { importOptionsSchema, type ImportOptions } from '@lagan/domain/imports';
import { limits } from '@lagan/domain/limits';
import type { Backend } from '../Backend';
import { Refusal } from '../http/Refusal';
import type { StoredImport } from './ImportStore';
import { newImport } from './newImport';
import { defaultRegisterName, nameClashMessage } from './registerNames';
import { restingStages, wrongStage, type WorkingImport, type WorkingStage } from './stages';
import { failInterruptedSteps } from './stepQueue';
import { uploadPath, type RegisterUpload } from './uploads';

export async function addImport(
  { imports, files, clock }: Backend,
  { fileName, content }: RegisterUpload,
  createdBy: string,
): Promise<WorkingImport> {
  const options = importOptionsSchema.parse({ register: defaultRegisterName(fileName) });
  const job = newImport({ fileName, options, createdBy, createdAt: clock.now() });
  try {
    await files.write(uploadPath(job.id), content);
    // After a slow upload, the time at its start would make the step look interrupted.
    await imports.create({ ...job, touchedAt: clock.now() });
  } catch (error) {
    await files.remove(uploadPath(job.id));
    throw error;
  }
  return job;
}

export async function findImport(backend: Backend, id: string): Promise<StoredImport> {
  await failInterruptedSteps(backend);
  const job = await backend.imports.find(id);
  if (job === null) {
    throw new Refusal('not_found', 'This import no longer exists.');
  }
  return job;
}

export async function listImports(backend: Backend, afterId: string | null) {
  await failInterruptedSteps(backend);
  const found = await backend.imports.list(afterId, limits.listPageSize + 1);
  const items = found.slice(0, limits.listPageSize);
  return { items, nextCursor: found.length > items.length ? items[items.length - 1].id : null };
}

export async function listProblems(backend: Backend, id: string, page: number) {
  const { preview } = await findImport(backend, id);
  if (preview === null) {
    return { items: [], nextCursor: null };
  }
  const hasMore = (page + 1) * limits.listPageSize < preview.counts.problems;
  const items = await backend.imports.findProblems(id, page);
  return { items, nextCursor: hasMore ? String(page + 1) : null };
}

export async function beginStep(
  { imports, clock }: Backend,
  job: StoredImport,
  stage: WorkingStage,
): Promise<WorkingImport> {
  if (stage === 'importing' && job.preview === null) {
    throw wrongStage();
  }
  const begun = {
    ...job,
    stage,
    version: job.version + 1,
    progress: 0,
    failure: null,
    touchedAt: clock.now(),
  };
  if (job.stage !== restingStages[stage] || !(await imports.update(job, begun))) {
    throw wrongStage();
  }
  return begun;
}

export function beginReadingAgain(
  backend: Backend,
  job: StoredImport,
  options: ImportOptions,
): Promise<WorkingImport> {
  if (Object.values(options.mapping ?? {}).some(index => index >= job.columns.length)) {
    throw new Refusal('invalid', 'Choose among the columns that the file has.');
  }
  // A curator who is only matching columns has not yet been told of a clash, so confirms nothing.
  const isNameConfirmed =
    job.options.isNameConfirmed || job.failure === nameClashMessage(options.register);
  const changed = { ...job, options: { ...options, isNameConfirmed }, preview: null };
  return beginStep(backend, changed, 'reading');
}

/** Gives false, and keeps the import, unless it is waiting at its preview. */
export async function discardImport(
  { imports, files }: Backend,
  job: StoredImport,
): Promise<boolean> {
  const isDiscarded = job.stage === 'previewed' && (await imports.remove(job));
  if (isDiscarded) {
    await files.remove(uploadPath(job.id));
  }
  return isDiscarded;
}
