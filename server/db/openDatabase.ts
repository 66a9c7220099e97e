import { sql } from 'kysely';
import { Refusal } from '../http/Refusal';
import { connect, type ConnectionOptions } from './connect';
import type { Database } from './Database';
import { migrate } from './migrate';

async function prepareDatabase(url: string): Promise<void> {
  const database = connect(url);
  try {
    await sql`select 1`.execute(database).catch(error => {
      // When each of a host's addresses refuses, Node's error has a code and no message.
      const reason = error.message || error.code;
      throw new Refusal('unavailable', `Cannot connect to PostgreSQL at DATABASE_URL: ${reason}`);
    });
    await migrate(database);
  } finally {
    await database.destroy();
  }
}

/** Migrates and connects, and tells the operator plainly when the address does not work. */
export async function openDatabase(url: string, options?: ConnectionOptions): Promise<Database> {
  await prepareDatabase(url);
  return connect(url, options);
}
