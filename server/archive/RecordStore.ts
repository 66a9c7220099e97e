import type { RecordQuery, RecordSummary } from '@lagan/domain/archive/listing';
import type { PinPageList } from '@lagan/domain/archive/pinPages';
import type { ArchiveRecord, RecordContent, RecordUpdate } from '@lagan/domain/archive/record';
import type { Pin } from './pins';

export type RecordFilter = Pick<RecordQuery, 'type' | 'country' | 'status'>;

/** The last record of the page before. */
export type ListPlace = Pick<RecordSummary, 'title' | 'id'>;

export interface Authorship {
  createdBy: string;
  updatedAt: Date;
}

export interface VersionedPins {
  version: string;
  pins: Pin[];
}

export interface RecordStore {
  find(id: string): Promise<ArchiveRecord | null>;
  create(content: RecordContent, authorship: Authorship): Promise<ArchiveRecord>;
  /** Stores nothing and gives null unless the update names the record's newest version. */
  update(id: string, update: RecordUpdate, updatedAt: Date): Promise<ArchiveRecord | null>;

  /** In order of title, without its accents, case and apostrophes, and then of id. */
  list(filter: RecordFilter, after: ListPlace | null, limit: number): Promise<RecordSummary[]>;
  /** Looks in titles, and gives the best match first. */
  search(filter: RecordFilter, text: string, limit: number): Promise<RecordSummary[]>;
  publishedCountryCodes(): Promise<string[]>;

  listPinPages(): Promise<PinPageList['pages']>;
  /** Null for a page that holds no pin. */
  findPinPage(page: number): Promise<VersionedPins | null>;
}
