import type { MediaKind } from '@lagan/domain/media';
import type { GeneratedAlways } from 'kysely';

interface MediaTable {
  id: string;
  recordId: number | null;
  ownerId: string | null;
  caseId: string | null;
  evidenceId: string | null;
  uploadedBy: string | null;
  storageKey: string;
  kind: MediaKind;
  mime: string;
  sizeBytes: number;
  width: number | null;
  height: number | null;
  caption: string;
  credit: string;
  /** Positions have gaps where an image is yet to arrive. */
  position: number;
  /** Orders images of the same position. */
  arrival: GeneratedAlways<string>;
}

/** Filled by a trigger, whenever a row of media is deleted. */
interface RemovedMediaTable {
  id: string;
  /** Whose evidence it was. Null for a record's media. */
  ownerId: string | null;
  /** Null once the files are deleted. */
  storageKey: string | null;
}

interface StrayFilesTable {
  storageKey: string;
  noticedAt: Date;
}

export interface MediaTables {
  media: MediaTable;
  removedMedia: RemovedMediaTable;
  strayFiles: StrayFilesTable;
}
