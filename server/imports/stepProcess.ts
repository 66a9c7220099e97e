import { connect } from '../db/connect';
import { Refusal } from '../http/Refusal';
import { createDiskFileStore } from '../media/diskFileStore';
import { createPostgresImportStore } from './postgresImportStore';
import { takeStep } from './takeStep';
import type { StepReport, StepRequest } from './takeStepsInChildProcess';

function tellServer(report: StepReport): Promise<unknown> {
  return new Promise(resolve => process.send?.(report, resolve));
}

async function takeRequestedStep({ databaseUrl, mediaFolder, job }: StepRequest) {
  // Unlike the API's connections, this one waits for a query however long it takes.
  const database = connect(databaseUrl);
  const imports = createPostgresImportStore(database);
  const files = createDiskFileStore(mediaFolder);
  try {
    await takeStep({ imports, files }, job, progress => tellServer({ progress }));
  } catch (error) {
    process.exitCode = 1;
    await tellServer(error instanceof Refusal ? { refusal: error.message } : { fault: error });
  }
  await database.destroy();
  process.exit();
}

process.once('message', takeRequestedStep);
// The server has died. Ending here makes PostgreSQL roll back what was not finished.
process.once('disconnect', () => process.exit(1));
