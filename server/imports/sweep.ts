import { basename } from 'node:path';
import { importSchema } from '@lagan/domain/imports';
import type { Backend } from '../Backend';
import { secondsAfter } from '../secondsAfter';
import { discardImport } from './imports';
import type { ImportStage } from './ImportStore';
import { failInterruptedSteps } from './stepQueue';
import { UPLOADS_FOLDER } from './uploads';

const abandonedAfterSeconds = 7 * 24 * 60 * 60;
const stagesWithFile: ImportStage[] = ['reading', 'previewed', 'importing'];

async function isNeeded({ imports }: Backend, path: string): Promise<boolean> {
  const id = importSchema.shape.id.safeParse(basename(path));
  const job = id.success ? await imports.find(id.data) : null;
  return job !== null && stagesWithFile.includes(job.stage);
}

/** Deletes previews that nobody came back to, and files that a killed server left behind. */
export async function sweepImports(backend: Backend): Promise<void> {
  const { imports, files, clock } = backend;
  const since = secondsAfter(clock.now(), -abandonedAfterSeconds);

  await failInterruptedSteps(backend);
  for (const job of await imports.listUntouched('previewed', since)) {
    await discardImport(backend, job);
  }
  for (const path of await files.list(UPLOADS_FOLDER)) {
    const file = await files.describe(path);
    if (file && file.writtenAt < since && !(await isNeeded(backend, path))) {
      await files.remove(path);
    }
  }
}
