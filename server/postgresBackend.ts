import { createPasswordHasher } from './accounts/passwordHasher';
import { createPostgresAccountStore } from './accounts/postgresAccountStore';
import { createPostgresRecordStore } from './archive/postgresRecordStore';
import type { Backend } from './Backend';
import { isAnswering } from './db/connect';
import type { Database } from './db/Database';
import { createPostgresCounterStore } from './throttle/postgresCounterStore';

export function createPostgresBackend(
  database: Database,
  surroundings: Pick<Backend, 'mailer' | 'clock' | 'publicUrl'>,
): Backend {
  return {
    ...surroundings,
    accounts: createPostgresAccountStore(database),
    counters: createPostgresCounterStore(database),
    records: createPostgresRecordStore(database),
    passwords: createPasswordHasher(),
    checkHealth: () => isAnswering(database),
  };
}
