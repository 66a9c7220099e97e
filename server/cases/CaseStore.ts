import type { CaseItem } from '@lagan/domain/cases/items';
import type { EditAnswers } from '@lagan/domain/cases/sync';
import type { StoredMedia } from '../media/MediaStore';

export type Answer = EditAnswers['answers'][number];

export interface Revision {
  number: number;
  /** What phones hold as a cursor. Unlike a number, it cannot come again after a restore. */
  token: string;
}

export interface Entry {
  caseId: string;
  id: string;
  /** Null marks a deletion. */
  item: CaseItem | null;
}

/** An item comes as its outline, unless it or its case is asked for in full. */
export interface CaseSelection {
  caseIds: string[];
  caseIdsInFull: string[];
  itemIdsInFull: string[];
}

export interface CaseReader {
  latestRevision(): Promise<Revision | undefined>;
  findRevision(token: string): Promise<Revision | undefined>;
  /** The first revision by which `count` entries have changed since the revision `since`. */
  findRevisionReaching(count: number, since: number): Promise<Revision | undefined>;
  /** The entries last changed after the revision `since`, up to and including `until`. */
  listChanged(since: number, until: number): Promise<Entry[]>;
  listEntries(selection: CaseSelection): Promise<Entry[]>;
  findItem(caseId: string, id: string): Promise<CaseItem | undefined>;
  listAnswers(editIds: string[]): Promise<Answer[]>;
  countCases(): Promise<number>;
  countEvidenceBytes(): Promise<number>;
}

export interface CaseWriter extends CaseReader {
  addRevision(revision: Revision, entries: Entry[], answers: Answer[]): Promise<void>;
  /** The media is removed when its evidence is deleted. */
  addEvidenceFile(media: StoredMedia): Promise<'added' | 'id-taken'>;
}

/** Each method gives a view of one account's cases, in which no other account's exist. */
export interface CaseStore {
  /** All that `work` reads comes from one snapshot. */
  read<Result>(ownerId: string, work: (reader: CaseReader) => Promise<Result>): Promise<Result>;
  /** `work` is one transaction, and an account has only one at a time. */
  write<Result>(ownerId: string, work: (writer: CaseWriter) => Promise<Result>): Promise<Result>;
}
