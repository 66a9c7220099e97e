import type { AccountStore } from './accounts/AccountStore';
import type { PasswordHasher } from './accounts/passwordHasher';
import type { RecordStore } from './archive/RecordStore';
import type { CaseStore } from './cases/CaseStore';
import type { Clock } from './clock';
import type { ImportStore, OnProgress } from './imports/ImportStore';
import type { WorkingImport } from './imports/stages';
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
  imports: ImportStore;
  files: FileStore;
  passwords: PasswordHasher;
  mailer: Mailer;
  clock: Clock;
  /** Where mail links point, with no slash at the end. */
  publicUrl: string;
  /** Does the long work of the import's stage, without holding up the API. */
  takeImportStep(job: WorkingImport, onProgress: OnProgress): Promise<void>;
  /** Whether the database answers. */
  checkHealth(): Promise<boolean>;
}
