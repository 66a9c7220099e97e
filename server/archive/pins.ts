import { isDeepStrictEqual } from 'node:util';
import { UNDATED, type PinPage } from '@lagan/domain/archive/pinPages';
import { recordPeriod, type RecordContent } from '@lagan/domain/archive/record';
import type { WreckContent } from '@lagan/domain/archive/wreck';
import { limits } from '@lagan/domain/limits';
import { siteFields, withPublicPosition } from './protection';

type PinColumns = Omit<PinPage, 'page' | 'version'>;

export interface Pin {
  id: number;
  lat: number;
  lon: number;
  countryCode: string;
  periodFrom: number;
  periodTo: number;
  isApproximate: boolean;
  title: string;
}

/** The fields of a wreck that decide its pin. */
export const pinFields = [
  'title',
  'countryCode',
  'status',
  'yearFrom',
  'yearTo',
  'lostYear',
  ...siteFields,
] as const;

type PinSource = Pick<WreckContent, (typeof pinFields)[number]>;

// Five decimals are about a metre. More would only enlarge the download.
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(5));
}

/** Null for a draft, and for a wreck of unknown position. */
export function pinOfWreck(id: number, wreck: PinSource): Pin | null {
  // Every reader downloads the same pages, so even a curator's pin has the public position.
  const { lat, lon, positionAccuracy } = withPublicPosition(wreck);
  if (wreck.status !== 'published' || lat === null || lon === null) {
    return null;
  }
  const period = recordPeriod(wreck);
  return {
    id,
    lat: roundCoordinate(lat),
    lon: roundCoordinate(lon),
    countryCode: wreck.countryCode,
    periodFrom: period?.from ?? UNDATED,
    periodTo: period?.to ?? UNDATED,
    isApproximate: positionAccuracy === 'approximate',
    title: wreck.title,
  };
}

export function pinOf(id: number, record: RecordContent): Pin | null {
  return record.type === 'wreck' ? pinOfWreck(id, record) : null;
}

export function changesPin(id: number, before: RecordContent, after: RecordContent): boolean {
  return !isDeepStrictEqual(pinOf(id, before), pinOf(id, after));
}

export function pageOf(id: number): number {
  return Math.floor(id / limits.idsPerPinPage);
}

export function toColumns(pins: Pin[]): PinColumns {
  return {
    id: pins.map(pin => pin.id),
    lat: pins.map(pin => pin.lat),
    lon: pins.map(pin => pin.lon),
    countryCode: pins.map(pin => pin.countryCode),
    periodFrom: pins.map(pin => pin.periodFrom),
    periodTo: pins.map(pin => pin.periodTo),
    isApproximate: pins.map(pin => (pin.isApproximate ? 1 : 0)),
    title: pins.map(pin => pin.title),
  };
}
