import { connect } from '@lagan/server/db/connect';
import { testLogins } from '../testLogins';
import { ApiClient, type WreckFacts } from './ApiClient';
import { createTestAccounts } from './createTestAccounts';

// An empty table, made last. Being in the database, it goes when the database is dropped.
const FINISHED_MARK = 'seeded';

async function publishMissing(apiUrl: string, wrecks: WreckFacts[]): Promise<void> {
  const curator = new ApiClient(apiUrl);
  await curator.signIn(testLogins.curator);
  for (const wreck of wrecks) {
    const found = await curator.search(wreck.title);
    if (!found.some(record => record.title === wreck.title)) {
      await curator.publishWreck(wreck);
    }
  }
}

/** Finishes a seed that was cut short. After that it leaves the developer's changes alone. */
export async function seedOnce(apiUrl: string, databaseUrl: string, wrecks: WreckFacts[]) {
  const database = connect(databaseUrl);
  try {
    const tables = await database.introspection.getTables();
    if (!tables.some(table => table.name === FINISHED_MARK)) {
      await createTestAccounts(database);
      await publishMissing(apiUrl, wrecks);
      await database.schema.createTable(FINISHED_MARK).addColumn('mark', 'boolean').execute();
    }
  } finally {
    await database.destroy();
  }
}
