import type { Database } from '../db/Database';
import type { CaseStore } from './CaseStore';
import { createReader } from './postgres/reader';
import { createWriter } from './postgres/writer';

// This strength of lock still lets rows that refer to the user, such as sessions, be added.
async function lockAccount(database: Database, ownerId: string) {
  await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', ownerId)
    .forNoKeyUpdate()
    .execute();
}

export function createPostgresCaseStore(database: Database): CaseStore {
  return {
    read: (ownerId, work) =>
      database
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(transaction => work(createReader(transaction, ownerId))),

    write: (ownerId, work) =>
      database.transaction().execute(async transaction => {
        await lockAccount(transaction, ownerId);
        return work(createWriter(transaction, ownerId));
      }),
  };
}
