import type { RecordStatus, RecordType } from '@lagan/domain/archive/commonFields';
import type { PositionAccuracy } from '@lagan/domain/archive/wreck';
import type { Generated, GeneratedAlways } from 'kysely';

interface RecordsTable {
  id: Generated<number>;
  type: RecordType;
  title: string;
  foldedTitle: GeneratedAlways<string>;
  countryCode: string;
  yearFrom: number | null;
  yearTo: number | null;
  summary: string;
  status: RecordStatus;
  version: Generated<number>;
  createdBy: string | null;
  updatedAt: Date;
}

interface WrecksTable {
  recordId: number;
  lat: number | null;
  lon: number | null;
  positionAccuracy: PositionAccuracy;
  vesselType: string;
  builtYear: number | null;
  lostYear: number | null;
  cause: string;
  lengthM: number | null;
  tonnage: number | null;
  depthM: number | null;
  history: string;
  /** The wreck's id in the register that it was imported from. */
  reference: string | null;
}

/** Has a row for each page that holds a pin. */
interface PinPagesTable {
  page: number;
  version: Generated<string>;
}

export interface ArchiveTables {
  records: RecordsTable;
  wrecks: WrecksTable;
  pinPages: PinPagesTable;
}
