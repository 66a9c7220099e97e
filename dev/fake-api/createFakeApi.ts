import type { Backend } from '@lagan/server/Backend';
import { buildServer } from '@lagan/server/buildServer';
import type { Mail } from '@lagan/server/mail/Mailer';
import type { FastifyInstance } from 'fastify';
import { createFakeNetwork, type FakeNetwork } from './fakeNetwork';
import { createFakeSurroundings, type FakeClock } from './fakeSurroundings';
import { createMemoryAccountStore } from './memoryAccountStore';
import { createMemoryCaseStore } from './memoryCaseStore';
import { createMemoryCounterStore } from './memoryCounterStore';
import { createMemoryFileStore } from './memoryFileStore';
import { createMemoryImportStore } from './memoryImportStore';
import { createMemoryMediaStore } from './memoryMediaStore';
import { createMemoryRecordStore } from './memoryRecordStore';
import { takeStepInProcess } from './takeStepInProcess';

/** An API in this process, on any backend, whose sent mail can be read. */
export interface LocalApi {
  server: FastifyInstance;
  backend: Backend;
  mails: Mail[];
}

export interface FakeApi extends LocalApi, FakeNetwork {
  clock: FakeClock;
}

/** The real routes and rules, over stores in memory. */
export async function createFakeApi(): Promise<FakeApi> {
  const mails: Mail[] = [];
  const surroundings = createFakeSurroundings(mails);
  const media = createMemoryMediaStore();
  const records = createMemoryRecordStore();
  const imports = createMemoryImportStore(records);
  const backend: Backend = {
    ...surroundings,
    accounts: createMemoryAccountStore(deletedUserId => {
      media.deleteAccount(deletedUserId);
      records.forgetCurator(deletedUserId);
    }),
    counters: createMemoryCounterStore(),
    records,
    cases: createMemoryCaseStore(media),
    media,
    imports,
    takeImportStep: (job, onProgress) => takeStepInProcess(backend, job, onProgress),
    files: createMemoryFileStore(surroundings.clock),
    checkHealth: async () => true,
  };
  const server = buildServer(backend);
  await server.ready();
  return { server, backend, mails, clock: surroundings.clock, ...createFakeNetwork(server) };
}
