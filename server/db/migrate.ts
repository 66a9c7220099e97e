import { Migrator, type Migration } from 'kysely';
import type { Database } from './Database';
import * as accounts from './migrations/001-accounts';
import * as archive from './migrations/002-archive';
import * as media from './migrations/003-media';
import * as cases from './migrations/004-cases';
import * as imports from './migrations/005-imports';

const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-archive': archive,
  '003-media': media,
  '004-cases': cases,
  '005-imports': imports,
};

/** Kysely holds a lock meanwhile, so several servers may start at once. */
export async function migrate(database: Database): Promise<void> {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) {
    throw error;
  }
}
