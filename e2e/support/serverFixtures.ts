import { openDatabase } from '@lagan/server/db/openDatabase';
import { test } from '@playwright/test';
import getPort from 'get-port';
import { createThrowawayDatabase } from '../../dev/database';
import { ApiClient } from '../../dev/seed/ApiClient';
import { createTestAccounts } from '../../dev/seed/createTestAccounts';
import { apiService, localUrl, LOOPBACK, mailboxService } from '../../dev/services/services';
import { startServices } from '../../dev/services/startServices';
import { testLogins } from '../../dev/testLogins';
import { Mailbox } from './Mailbox';
import { servePreview } from './servePreview';

interface ServerFixtures {
  databaseUrl: string;
  /** This test's own services. They start with no records and no accounts. */
  urls: { api: string; mailbox: string; preview: string };
  /** The test logins, as verified accounts. */
  accounts: typeof testLogins;
  mailbox: Mailbox;
  curatorApi: ApiClient;
}

const freePort = () => getPort({ host: LOOPBACK });

export const testWithServer = test.extend<ServerFixtures>({
  databaseUrl: async ({}, use) => {
    const database = await createThrowawayDatabase();
    await use(database.url);
    await database.drop();
  },

  urls: async ({ databaseUrl }, use, testInfo) => {
    const dataFolder = testInfo.outputPath();
    const ports = {
      api: await freePort(),
      smtp: await freePort(),
      mailbox: await freePort(),
      preview: await freePort(),
    };
    const services = await startServices([
      apiService(ports, { host: LOOPBACK, databaseUrl, dataFolder }),
      mailboxService(ports, dataFolder),
    ]);
    const preview = await servePreview(ports);
    await use({
      api: localUrl(ports.api),
      mailbox: localUrl(ports.mailbox),
      preview: localUrl(ports.preview),
    });
    await preview.close();
    await services.stop();
  },

  accounts: async ({ databaseUrl }, use) => {
    const database = await openDatabase(databaseUrl);
    await createTestAccounts(database);
    await database.destroy();
    await use(testLogins);
  },

  mailbox: ({ urls }, use) => use(new Mailbox(urls.mailbox)),

  curatorApi: async ({ urls, accounts }, use) => {
    const curatorApi = new ApiClient(urls.api);
    await curatorApi.signIn(accounts.curator);
    await use(curatorApi);
  },
});
