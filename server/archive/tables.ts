import type { RecordStatus, RecordType } from '@lagan/domain/archive/commonFields';
import type { ExpeditionRecord, RouteRecord, TradeRecord } from '@lagan/domain/archive/record';
import type { Source } from '@lagan/domain/archive/sources';
import type { PositionAccuracy } from '@lagan/domain/archive/wreck';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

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
  isProtected: boolean;
  vesselType: string;
  builtYear: number | null;
  lostYear: number | null;
  cause: string;
  lengthM: number | null;
  tonnage: number | null;
  depthM: number | null;
  history: string;
  sources: JSONColumnType<Source[]>;
  /** The wreck's id in the register that it was imported from. */
  reference: string | null;
}

interface ExpeditionsTable {
  recordId: number;
  team: JSONColumnType<ExpeditionRecord['team']>;
  objectives: string[];
  technology: string[];
  chronology: JSONColumnType<ExpeditionRecord['chronology']>;
  sources: JSONColumnType<Source[]>;
}

interface TradesTable {
  recordId: number;
  narrative: string;
  cargoes: string[];
  ports: JSONColumnType<TradeRecord['ports']>;
  context: string;
  curiosities: string[];
}

interface RoutesTable {
  recordId: number;
  points: JSONColumnType<RouteRecord['points']>;
  period: string;
}

interface LinksTable {
  recordId: number;
  namedId: number;
  position: number;
}

/** Has a row for each page that holds a pin. */
interface PinPagesTable {
  page: number;
  version: Generated<string>;
}

export interface ArchiveTables {
  records: RecordsTable;
  wrecks: WrecksTable;
  expeditions: ExpeditionsTable;
  expeditionWrecks: LinksTable;
  trades: TradesTable;
  tradeRoutes: LinksTable;
  routes: RoutesTable;
  pinPages: PinPagesTable;
}
