import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { ArchiveTables } from '../archive/tables';
import type { CaseTables } from '../cases/tables';
import type { ImportTables } from '../imports/tables';
import type { MediaTables } from '../media/tables';
import type { ThrottleTables } from '../throttle/tables';

export type Tables = AccountTables &
  ArchiveTables &
  CaseTables &
  ImportTables &
  MediaTables &
  ThrottleTables;
export type Database = Kysely<Tables>;
