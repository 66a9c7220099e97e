import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { createThrowawayDatabase, type ThrowawayDatabase } from '../../../dev/database';
import { createFakeApi, type LocalApi } from '../../../dev/fake-api/createFakeApi';
import { createFakeSurroundings, type FakeClock } from '../../../dev/fake-api/fakeSurroundings';
import { buildServer } from '../../buildServer';
import type { Database } from '../../db/Database';
import { openDatabase } from '../../db/openDatabase';
import { takeStepsInChildProcess } from '../../imports/takeStepsInChildProcess';
import type { Mail } from '../../mail/Mailer';
import { createDiskFileStore } from '../../media/diskFileStore';
import { createPostgresBackend } from '../../postgresBackend';

export interface TestApi extends LocalApi {
  clock: FakeClock;
}

export interface PostgresApi extends TestApi {
  database: Database;
  databaseUrl: string;
  mediaFolder: string;
}

async function emptyTables(database: Database) {
  const tables = await database.introspection.getTables();
  const names = tables.filter(table => !table.isView).map(table => sql.table(table.name));
  await sql`truncate ${sql.join(names)} restart identity`.execute(database);
}

/** Runs a suite on a throw-away database, which is emptied for each test. */
export function describePostgresApi(name: string, suite: (getApi: () => PostgresApi) => void) {
  describe(`${name} (PostgreSQL)`, () => {
    let throwaway: ThrowawayDatabase;
    let database: Database;
    let api: PostgresApi;

    beforeAll(async () => {
      throwaway = await createThrowawayDatabase();
      database = await openDatabase(throwaway.url);
    });

    beforeEach(async () => {
      await emptyTables(database);
      const mails: Mail[] = [];
      const { passwords, ...surroundings } = createFakeSurroundings(mails);
      const mediaFolder = await mkdtemp(join(tmpdir(), 'lagan-media-'));
      const files = createDiskFileStore(mediaFolder);
      const takeImportStep = takeStepsInChildProcess({ databaseUrl: throwaway.url, mediaFolder });
      const backend = {
        ...createPostgresBackend(database, { ...surroundings, files, takeImportStep }),
        passwords,
      };
      const server = buildServer(backend);
      const { clock } = surroundings;
      api = { server, backend, mails, clock, database, databaseUrl: throwaway.url, mediaFolder };
    });

    afterEach(async () => {
      await api.server.close();
      await rm(api.mediaFolder, { recursive: true });
    });

    afterAll(async () => {
      await database?.destroy();
      await throwaway?.drop();
    });

    suite(() => api);
  });
}

/** Runs one suite on the fake and on PostgreSQL, which keeps the fake honest. */
export function describeApi(name: string, suite: (getApi: () => TestApi) => void) {
  describe(`${name} (fake)`, () => {
    let api: TestApi;

    beforeEach(async () => {
      api = await createFakeApi();
    });

    afterEach(() => api.server.close());

    suite(() => api);
  });

  describePostgresApi(name, suite);
}
