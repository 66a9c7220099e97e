import { createThrowawayDatabase, type ThrowawayDatabase } from '../../../dev/database';
import { createFakeSurroundings } from '../../../dev/fake-api/fakeSurroundings';
import { createMemoryFileStore } from '../../../dev/fake-api/memoryFileStore';
import type { Backend } from '../../Backend';
import { buildServer } from '../../buildServer';
import type { Database } from '../../db/Database';
import { openDatabase } from '../../db/openDatabase';
import { takeStep } from '../../imports/takeStep';
import type { Mail } from '../../mail/Mailer';
import { createPostgresBackend } from '../../postgresBackend';
import type { TestApi } from '../support/describeApi';

interface LoggedApi extends TestApi {
  database: Database;
  logLines: string[];
}

function createLoggedApi(database: Database): LoggedApi {
  const mails: Mail[] = [];
  const logLines: string[] = [];
  const { passwords, ...surroundings } = createFakeSurroundings(mails);
  const backend: Backend = {
    ...createPostgresBackend(database, {
      ...surroundings,
      files: createMemoryFileStore(surroundings.clock),
      takeImportStep: (job, onProgress) => takeStep(backend, job, onProgress),
    }),
    passwords,
  };
  const server = buildServer(backend, { logStream: { write: line => logLines.push(line) } });
  return { server, backend, mails, clock: surroundings.clock, database, logLines };
}

/** A file shares one server and database, as making them for hundreds of tests takes minutes. */
export function sharedApi(): () => LoggedApi {
  let throwaway: ThrowawayDatabase;
  let api: LoggedApi;

  beforeAll(async () => {
    throwaway = await createThrowawayDatabase();
    api = createLoggedApi(await openDatabase(throwaway.url));
  });

  beforeEach(() => {
    api.logLines.length = 0;
    api.mails.length = 0;
  });

  afterAll(async () => {
    await api?.server.close();
    await api?.database.destroy();
    await throwaway?.drop();
  });

  return () => api;
}
