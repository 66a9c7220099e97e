import type { CaseItem, ItemType } from '@lagan/domain/cases/items';
import type { Answer, Revision } from './CaseStore';

interface Owned {
  ownerId: string;
}

interface EntryColumns extends Owned {
  caseId: string;
  id: string;
  /** The number of the revision that last changed it. */
  revision: number;
}

export interface CaseTables {
  caseRevisions: Owned & Revision;
  /** What foreign keys point to. A case's fields are an item like any other. */
  cases: Owned & { id: string };
  caseItems: EntryColumns & { type: ItemType; item: CaseItem; outline: CaseItem };
  deletedCaseItems: EntryColumns;
  /** A view of the items and the deletion markers together. */
  caseEntries: EntryColumns & { item: CaseItem | null; outline: CaseItem | null };
  caseEditAnswers: Owned & Answer;
}
