import { positionAccuracySchema, type PositionAccuracy } from '@lagan/domain/archive/wreck';
import { countryCodeSchema } from '@lagan/domain/countries';
import { readNumber } from '@lagan/domain/numbers';
import { readCoordinate } from '@lagan/domain/positions';
import { readAs, unreadable, type Reading } from '@lagan/domain/reading';
import { readYear } from '@lagan/domain/years';
import { alpha3ToAlpha2 } from 'i18n-iso-countries';

const readText = readAs<string>;

function readCountry(cell: string): Reading<string> {
  const code = countryCodeSchema.safeParse(alpha3ToAlpha2(cell.toUpperCase()) ?? cell);
  return code.success ? readAs(code.data) : unreadable('Enter a country code, such as ES or ESP.');
}

function readAccuracy(cell: string): Reading<PositionAccuracy> {
  const accuracy = positionAccuracySchema.safeParse(cell.toLowerCase());
  return accuracy.success
    ? readAs(accuracy.data)
    : unreadable('Enter exact, approximate or unknown.');
}

/** Every field that a file can fill, and how its cell is read. */
export const cellReaders = {
  reference: readText,
  title: readText,
  countryCode: readCountry,
  yearFrom: readYear,
  yearTo: readYear,
  summary: readText,
  lat: cell => readCoordinate(cell, 'lat'),
  lon: cell => readCoordinate(cell, 'lon'),
  positionAccuracy: readAccuracy,
  vesselType: readText,
  builtYear: readYear,
  lostYear: readYear,
  cause: readText,
  lengthM: readNumber,
  tonnage: readNumber,
  depthM: readNumber,
  history: readText,
} satisfies Record<string, (cell: string) => Reading<string | number>>;

export type ImportField = keyof typeof cellReaders;

export function isImportField(name: string): name is ImportField {
  return Object.hasOwn(cellReaders, name);
}
