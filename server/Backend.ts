import type { AccountStore } from './accounts/AccountStore';
import type { PasswordHasher } from './accounts/passwordHasher';
import type { RecordStore } from './archive/RecordStore';
import type { CaseStore } from './cases/CaseStore';
import type { Clock } from './clock';
import type { Mailer } from './mail/Mailer';
import type { FileStore } from './media/FileStore';
import type { MediaStore } from './media/MediaStore';
import type { CounterStore } from './throttle/CounterStore';

/** All that the routes and rules need from the outside world. */
export interface Backend {
  accounts: AccountStore;
  counters: CounterStore;
  records: RecordStore;
  cases: CaseStore;
  media: MediaStore;
  files: FileStore;
  passwords: PasswordHasher;
  mailer: Mailer;
  clock: Clock;
  /** Where mail links point, with no slash at the end. */
  publicUrl: string;
  /** Whether the database answers. */
  checkHealth(): Promise<boolean>;
}
