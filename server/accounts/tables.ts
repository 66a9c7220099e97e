import type { Generated } from 'kysely';
import type { MailLink, NewAccount, StoredToken } from './AccountStore';

interface UsersTable extends NewAccount {
  id: Generated<string>;
  emailVerified: Generated<boolean>;
  isCurator: Generated<boolean>;
}

export interface AccountTables {
  users: UsersTable;
  sessions: StoredToken;
  mailLinks: MailLink;
}
