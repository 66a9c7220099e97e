import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { ensureDatabase, localDatabaseUrl } from './database';
import { seedOnce } from './seed/seedOnce';
import { requireFreePorts } from './services/requireFreePorts';
import {
  apiService,
  localUrl,
  mailboxService,
  metroService,
  previewService,
} from './services/services';
import { startServices } from './services/startServices';
import { welcome } from './services/welcome';

const ports = { api: 3000, smtp: 1025, mailbox: 1080, metro: 8081, preview: 5173 };

async function main() {
  const { empty } = parseArgs({ options: { empty: { type: 'boolean' } } }).values;
  const databaseUrl = localDatabaseUrl(empty ? 'lagan_dev_empty' : 'lagan_dev');
  const dataFolder = path.join('.data', empty ? 'empty' : 'dev');

  await requireFreePorts(ports);
  await ensureDatabase(databaseUrl);
  await mkdir(dataFolder, { recursive: true });

  const services = await startServices([
    apiService(ports, { host: '0.0.0.0', databaseUrl, dataFolder }),
    mailboxService(ports, dataFolder),
    metroService(ports.metro),
    previewService(ports),
  ]);
  try {
    await seedOnce(localUrl(ports.api), databaseUrl, { accountsOnly: empty });
    console.log(welcome(ports, databaseUrl, dataFolder));
    if (!(await services.endedCleanly)) {
      throw new Error('One service ended, so all have been stopped.');
    }
  } finally {
    await services.stop();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
