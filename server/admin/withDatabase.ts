import type { Database } from '../db/Database';
import { openDatabase } from '../db/openDatabase';
import { readDatabaseSettings } from '../settings';

export async function withDatabase<Result>(
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(readDatabaseSettings(process.env).DATABASE_URL);
  try {
    return await work(database);
  } finally {
    await database.destroy();
  }
}
