import type { MediaChanges } from '@lagan/domain/archive/record';
import type { MediaFile } from '@lagan/domain/media';

/** A file belongs either to a record, or to an item of evidence in its owner's case. */
export interface MediaPlace {
  recordId: string | null;
  ownerId: string | null;
  caseId: string | null;
  evidenceId: string | null;
  /** Null once that account is deleted. */
  uploadedBy: string | null;
}

export interface StoredMedia extends Omit<MediaFile, 'url'>, MediaPlace {
  /** Names its files. Each attempt at an upload has its own, so two cannot write to one file. */
  storageKey: string;
}

export type RecordFile = StoredMedia & { recordId: string };

export type AddOutcome = 'added' | 'id-taken' | 'gallery-full';

export interface MediaStore {
  find(id: string): Promise<StoredMedia | null>;
  /** In gallery order. */
  listForRecords(recordIds: string[]): Promise<StoredMedia[]>;
  /**
   * A model replaces the record's model. An image goes last unless it has a position, and moves
   * the others along if that position is taken. The id of removed media stays taken.
   */
  add(media: RecordFile, position?: number): Promise<AddOutcome>;
  /** Ignores ids that are not this record's. */
  applyChanges(recordId: string, changes: MediaChanges): Promise<void>;

  /** The storage keys of removed media whose files are still to be deleted. */
  listRemovedKeys(): Promise<string[]>;
  /** Picks out the keys that no media has, each with the time when that was first noticed. */
  noteStrays(storageKeys: string[], now: Date): Promise<{ storageKey: string; noticedAt: Date }[]>;
  noteFilesDeleted(storageKey: string): Promise<void>;
  /** Frees the ids of deleted accounts' evidence, once its files are gone. */
  forgetDeletedOwners(): Promise<void>;
}
