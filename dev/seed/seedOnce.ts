import { connect } from '@lagan/server/db/connect';
import { testLogins } from '../testLogins';
import { ApiClient } from './ApiClient';
import { createTestAccounts } from './createTestAccounts';
import { seedArchive } from './seedArchive';
import { seedCase } from './seedCase';

// An empty table, made last. Being in the database, it goes when the database is dropped.
const FINISHED_MARK = 'seeded';

/** Finishes a seed that was cut short. After that it leaves the developer's changes alone. */
export async function seedOnce(apiUrl: string, databaseUrl: string, { accountsOnly = false } = {}) {
  const database = connect(databaseUrl);
  try {
    const tables = await database.introspection.getTables();
    if (tables.some(table => table.name === FINISHED_MARK)) {
      return;
    }
    await createTestAccounts(database);
    if (!accountsOnly) {
      const curator = new ApiClient(apiUrl);
      await curator.signIn(testLogins.curator);
      await seedArchive(curator);

      const researcher = new ApiClient(apiUrl);
      await researcher.signIn(testLogins.researcher);
      await seedCase(researcher);
    }
    await database.schema.createTable(FINISHED_MARK).addColumn('mark', 'boolean').execute();
  } finally {
    await database.destroy();
  }
}
