import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Session } from '@lagan/domain/accounts';
import sharp from 'sharp';
import { createAccount } from '../../../../dev/fake-api/accounts';
import { createFakeApi } from '../../../../dev/fake-api/createFakeApi';
import { buildServer } from '../../../buildServer';
import { openDatabase } from '../../../db/openDatabase';
import { createDiskFileStore } from '../../../media/diskFileStore';
import { INCOMING_FOLDER, listStorageKeys } from '../../../media/storedFiles';
import { createPostgresBackend } from '../../../postgresBackend';
import { createDrillDatabase } from './database';
import { Phone } from './Phone';
import { ServerProcess } from '../../support/ServerProcess';

/** Noise does not compress, so half of this photo's upload ends well inside the file. */
export function samplePhoto(): Promise<Buffer> {
  const raw = { width: 40, height: 40, channels: 3 } as const;
  return sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .png()
    .toBuffer();
}

/** In this process, where the verification mail can be read. */
async function signUp(databaseUrl: string): Promise<Session> {
  const { backend: surroundings, mails } = await createFakeApi();
  const database = await openDatabase(databaseUrl);
  const backend = createPostgresBackend(database, surroundings);
  const api = { server: buildServer(backend), backend, mails };
  return createAccount(api, { role: 'researcher' }).finally(() => database.destroy());
}

export type Drill = Awaited<ReturnType<typeof startDrill>>;

/** A running server, and a researcher's phone that has synced one empty case with it. */
export async function startDrill() {
  const database = await createDrillDatabase();
  const mediaFolder = await mkdtemp(join(tmpdir(), 'lagan-media-'));
  const files = createDiskFileStore(mediaFolder);
  const session = await signUp(database.url);
  const servers: ServerProcess[] = [];
  const phones: Phone[] = [];

  async function startServer() {
    const started = new ServerProcess(database.url, mediaFolder);
    servers.push(started);
    await started.start();
    return started;
  }

  /** A new phone holds only what the server gives it. */
  async function newPhone(itsServer = servers[0]) {
    const opened = new Phone(itsServer, session);
    phones.push(opened);
    await opened.sync();
    return opened;
  }

  const server = await startServer();
  const phone = await newPhone();
  const caseId = await phone.addCase('Cádiz');
  await phone.sendEverything();

  return {
    database,
    mediaFolder,
    server,
    phone,
    caseId,
    startServer,
    newPhone,
    notesOnServer: async () => (await newPhone()).noteBodies(),
    evidenceOnServer: async () => (await newPhone()).evidenceFiles(),
    unfinishedUploads: () => files.list(INCOMING_FOLDER),
    storedUploads: () => listStorageKeys(files),
    async end() {
      phones.forEach(each => each.close());
      await Promise.all(servers.map(each => each.kill()));
      await database.remove();
      await rm(mediaFolder, { recursive: true, force: true });
    },
  };
}
