import { buffer } from 'node:stream/consumers';
import type { RecordStatus } from '@lagan/domain/archive/commonFields';
import type { Backend } from '../Backend';
import type { ImportStore, OnProgress, StoredImport } from './ImportStore';
import { planImport } from './planImport';
import { matchColumns } from './reading/matchColumns';
import { readTable } from './reading/readTable';
import { readRegister, type ReadRegister } from './readRegister';
import { defaultRegisterName } from './registerNames';
import { changeStage, wrongStage, type WorkingImport } from './stages';
import { saveProblems, storeRegister } from './storeRegister';
import { uploadPath } from './uploads';

type Stores = Pick<Backend, 'imports' | 'files'>;

/** The part of the importing stage that goes on reading the file again. */
const READING_SHARE = 0.3;

async function finish(
  imports: ImportStore,
  job: StoredImport,
  outcome: Pick<StoredImport, 'stage' | 'preview'>,
) {
  if (!(await changeStage(imports, job, { ...outcome, progress: 1 }))) {
    throw wrongStage();
  }
}

async function readUploadedFile(
  { imports, files }: Stores,
  job: StoredImport,
  onProgress: OnProgress,
): Promise<ReadRegister> {
  const table = await readTable(await buffer(files.read(uploadPath(job.id))));
  const mapping = job.options.mapping ?? matchColumns(table);
  // Saved first, so that a curator can still choose columns when the rest is refused.
  await imports.update(job, { columns: table.columns, mapping });
  const { register, isNameConfirmed } = job.options;
  const isNamedByDefault = !isNameConfirmed && register === defaultRegisterName(job.fileName);
  return readRegister(
    table,
    { ...job.options, mapping, isNamedByDefault, status: 'draft' },
    onProgress,
  );
}

async function previewFile(stores: Stores, job: StoredImport, onProgress: OnProgress) {
  const { imports } = stores;
  const register = await readUploadedFile(stores, job, onProgress);
  const { preview } = await planImport(imports, register);
  await imports.transaction(async transaction => {
    await saveProblems(transaction, job, register.problems);
    await finish(transaction, job, { stage: 'previewed', preview });
  });
}

async function importFile(stores: Stores, job: StoredImport, onProgress: OnProgress) {
  const register = await readUploadedFile(stores, job, read => onProgress(read * READING_SHARE));
  await stores.imports.transaction(async transaction => {
    const preview = await storeRegister(transaction, job, register, stored =>
      onProgress(READING_SHARE + stored * (1 - READING_SHARE)),
    );
    await finish(transaction, job, { stage: 'draft', preview });
  });
  await stores.files.remove(uploadPath(job.id));
}

function setStatus({ imports }: Stores, job: StoredImport, status: RecordStatus) {
  return imports.transaction(async transaction => {
    await transaction.setWreckStatus(job, status);
    await finish(transaction, job, { stage: status, preview: job.preview });
  });
}

/** Each step stores its work and its new stage together, so a failure leaves neither. */
export function takeStep(
  stores: Stores,
  job: WorkingImport,
  onProgress: OnProgress,
): Promise<void> {
  switch (job.stage) {
    case 'reading':
      return previewFile(stores, job, onProgress);
    case 'importing':
      return importFile(stores, job, onProgress);
    case 'publishing':
      return setStatus(stores, job, 'published');
    case 'unpublishing':
      return setStatus(stores, job, 'draft');
  }
}
