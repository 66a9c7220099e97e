import type { RecordQuery, RecordSummary } from '@lagan/domain/archive/listing';
import type { MapFeatures } from '@lagan/domain/archive/mapFeatures';
import type { PinPageList } from '@lagan/domain/archive/pinPages';
import type { ArchiveRecord, RecordContent } from '@lagan/domain/archive/record';
import type { Pin } from './pins';
import type { Site } from './protection';

export type StoredRecord = RecordContent &
  Pick<ArchiveRecord, 'id' | 'version' | 'createdBy' | 'updatedAt'>;

/** Has no `position`, so a route cannot send one without going through showing.ts. */
export interface StoredSummary extends Pick<
  RecordSummary,
  'id' | 'type' | 'title' | 'countryCode' | 'status' | 'yearFrom' | 'yearTo'
> {
  wreck: (Site & Pick<RecordSummary, 'lostYear'>) | null;
}

export type ContentUpdate = Pick<StoredRecord, 'version'> & { content: RecordContent };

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

/** Gives drafts, and the exact positions of protected sites. Readers are served by showing.ts. */
export interface RecordStore {
  find(id: string): Promise<StoredRecord | null>;
  create(content: RecordContent, authorship: Authorship): Promise<StoredRecord>;
  /** Stores nothing and gives null unless the update names the record's newest version. */
  update(id: string, update: ContentUpdate, updatedAt: Date): Promise<StoredRecord | null>;

  /** In order of title, without its accents, case and apostrophes, and then of id. */
  list(filter: RecordFilter, after: ListPlace | null, limit: number): Promise<StoredSummary[]>;
  /** Looks in titles, and gives the best match first. */
  search(filter: RecordFilter, text: string, limit: number): Promise<StoredSummary[]>;
  /** Those of the ids that exist, in the order of `list`. */
  listByIds(ids: string[]): Promise<StoredSummary[]>;
  /** The records whose `wreckIds` or `routeIds` hold this id, in the order of `list`. */
  listNaming(id: string): Promise<StoredSummary[]>;
  publishedCountryCodes(): Promise<string[]>;

  publishedMapFeatures(): Promise<MapFeatures>;
  listPinPages(): Promise<PinPageList['pages']>;
  /** Null for a page that holds no pin. */
  findPinPage(page: number): Promise<VersionedPins | null>;
}
