import { sql } from 'kysely';
import { renewPinPages } from '../archive/postgres/pinPages';
import { insertWrecks } from '../archive/postgres/recordRows';
import type { Authorship } from '../archive/RecordStore';
import type { Database } from '../db/Database';
import type { ImportedWreck } from './readWreck';

// Keeps each statement well under PostgreSQL's 65,535 parameters.
const BATCH_SIZE = 2_500;

/** Stores every wreck or, after any failure, none. */
export function storeWrecks(
  database: Database,
  wrecks: ImportedWreck[],
  authorship: Authorship,
  onProgress: (storedCount: number) => void,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const pinIds: number[] = [];
    for (let start = 0; start < wrecks.length; start += BATCH_SIZE) {
      const batch = wrecks.slice(start, start + BATCH_SIZE);
      const inserted = await insertWrecks(transaction, batch, authorship);
      pinIds.push(...inserted.pinIds);
      onProgress(start + batch.length);
    }
    // Without fresh statistics, the first searches would be planned for the Archive as it was.
    await sql`analyze records, wrecks`.execute(transaction);
    await renewPinPages(transaction, pinIds);
  });
}
