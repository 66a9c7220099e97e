import type { Source } from '@lagan/domain/archive/sources';
import type { WreckContent } from '@lagan/domain/archive/wreck';
import type { ImportField, ImportOptions } from '@lagan/domain/imports';
import type { RegisterRow } from './readRegister';
import { foldRegisterName } from './registerNames';

const fieldsWithOwnRule: ImportField[] = ['lat', 'lon', 'positionAccuracy', 'isProtected'];

function creditOnce(sources: Source[], { register, registerUrl }: ImportOptions): Source[] {
  const credit = sources.find(
    ({ label }) => foldRegisterName(label) === foldRegisterName(register),
  );
  if (credit === undefined) {
    return [...sources, { label: register, url: registerUrl }];
  }
  return sources.map(source =>
    source === credit ? { ...credit, url: registerUrl ?? credit.url } : source,
  );
}

function heldPosition(known: WreckContent, { content, heldFields }: RegisterRow) {
  if (content.lat === null) {
    return {};
  }
  const takesAccuracy = heldFields.includes('positionAccuracy') || known.lat === null;
  const { positionAccuracy } = takesAccuracy ? content : known;
  return { lat: content.lat, lon: content.lon, positionAccuracy };
}

/** Changes only what the row holds. A file can add protection, but never lift it. */
export function mergeWreck(
  known: WreckContent,
  row: RegisterRow,
  options: ImportOptions,
): WreckContent {
  const heldValues = row.heldFields
    .filter(field => !fieldsWithOwnRule.includes(field))
    .map(field => [field, row.content[field]]);
  return {
    ...known,
    ...Object.fromEntries(heldValues),
    ...heldPosition(known, row),
    isProtected: known.isProtected || row.content.isProtected,
    sources: creditOnce(known.sources, options),
  };
}
