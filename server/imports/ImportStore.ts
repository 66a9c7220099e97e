import type { RecordStatus } from '@lagan/domain/archive/commonFields';
import type { WreckContent } from '@lagan/domain/archive/wreck';
import type { ImportProblem, RegisterImport } from '@lagan/domain/imports';

export type ImportStage = RegisterImport['stage'];

export interface StoredImport extends Omit<RegisterImport, 'createdAt'> {
  createdAt: Date;
  /** The mark is set once a curator has kept the register's name after it was questioned. */
  options: RegisterImport['options'] & { isNameConfirmed?: boolean };
  /** Rises with each change of stage, so that a step that was given up on can store nothing. */
  version: number;
  createdBy: string | null;
  /** When a server last worked on it. */
  touchedAt: Date;
}

/** Is told how far some work has come, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

export interface NewWreck {
  rowKey: string;
  reference: string | null;
  content: WreckContent;
}

export interface KnownWreck {
  id: number;
  content: WreckContent;
  /** Whether a curator unpublished it by hand. */
  isWithdrawn: boolean;
}

export interface ChangedWreck {
  id: number;
  content: WreckContent;
  changesPin: boolean;
}

export interface WreckChanges {
  added: NewWreck[];
  changed: ChangedWreck[];
  /** The wrecks that the register already has, whether they change or not. */
  knownIds: number[];
}

export interface ImportRows {
  create(job: StoredImport): Promise<void>;
  find(id: string): Promise<StoredImport | null>;
  /** Newest first. */
  list(afterId: string | null, limit: number): Promise<StoredImport[]>;
  listUntouched(stage: ImportStage, since: Date): Promise<StoredImport[]>;
  /** Does nothing and gives false unless `job` is the newest version. So does `remove`. */
  update(job: StoredImport, changes: Partial<StoredImport>): Promise<boolean>;
  remove(job: StoredImport): Promise<boolean>;

  replaceProblems(id: string, pages: ImportProblem[][]): Promise<void>;
  findProblems(id: string, page: number): Promise<ImportProblem[]>;
}

export interface ImportStore extends ImportRows {
  /** Keeps all of the work's changes or none. Transactions take turns, across all servers. */
  transaction<Result>(work: (store: ImportStore) => Promise<Result>): Promise<Result>;
  /** By row key. In a transaction, nobody else can edit them until it ends. */
  findWrecks(register: string, rowKeys: string[]): Promise<Map<string, KnownWreck>>;
  countWrecks(register: string): Promise<{ total: number; referenced: number }>;
  saveWrecks(job: StoredImport, changes: WreckChanges, onProgress: OnProgress): Promise<void>;
  /** Covers the import's wrecks, except those that a curator withdrew by hand. */
  setWreckStatus(job: StoredImport, status: RecordStatus): Promise<void>;
}
