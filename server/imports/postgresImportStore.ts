import { sql } from 'kysely';
import type { Database } from '../db/Database';
import type { ImportStore } from './ImportStore';
import { countWrecks, findWrecks } from './postgres/findWrecks';
import { importRows } from './postgres/importRows';
import { saveWrecks } from './postgres/saveWrecks';
import { setWreckStatus } from './postgres/setWreckStatus';

export function createPostgresImportStore(database: Database): ImportStore {
  return {
    ...importRows(database),
    findWrecks: (register, rowKeys) => findWrecks(database, register, rowKeys),
    countWrecks: register => countWrecks(database, register),
    saveWrecks: (job, changes, onProgress) => saveWrecks(database, job, changes, onProgress),
    setWreckStatus: (job, status) => setWreckStatus(database, job, status),

    transaction: work =>
      database.transaction().execute(async transaction => {
        await sql`select pg_advisory_xact_lock(hashtext('imports'))`.execute(transaction);
        return work(createPostgresImportStore(transaction));
      }),
  };
}
