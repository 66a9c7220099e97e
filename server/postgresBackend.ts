import { createPasswordHasher } from './accounts/passwordHasher';
import { createPostgresAccountStore } from './accounts/postgresAccountStore';
import { createPostgresRecordStore } from './archive/postgresRecordStore';
import type { Backend } from './Backend';
import { createPostgresCaseStore } from './cases/postgresCaseStore';
import { isAnswering } from './db/connect';
import type { Database } from './db/Database';
import { createPostgresImportStore } from './imports/postgresImportStore';
import { createPostgresMediaStore } from './media/postgresMediaStore';
import { createPostgresCounterStore } from './throttle/postgresCounterStore';

export function createPostgresBackend(
  database: Database,
  surroundings: Pick<Backend, 'files' | 'mailer' | 'clock' | 'publicUrl' | 'takeImportStep'>,
): Backend {
  return {
    ...surroundings,
    accounts: createPostgresAccountStore(database),
    counters: createPostgresCounterStore(database),
    records: createPostgresRecordStore(database),
    cases: createPostgresCaseStore(database),
    media: createPostgresMediaStore(database),
    imports: createPostgresImportStore(database),
    passwords: createPasswordHasher(),
    checkHealth: () => isAnswering(database),
  };
}
