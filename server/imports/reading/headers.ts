import { foldText } from '@lagan/domain/folding';
import { excerptOf } from '@lagan/domain/text';
import { metresPerUnit } from './units';
import { usualHeaders } from './usualHeaders';

const fillerWord = /^(of|the|in|de|du|la|en|dd|dms|deg|degrees|dec|decimal|wgs|84|wgs84)$/;
const qualifier = /^(shipwreck|wreck|vessel|ship|site|nearest|near)/;
const minutesPart = /^(lat|latitude|long?|longitude)(min|minutes)$/;
const hemispherePart = /^(lat|latitude|long?|longitude)?(hem|hemisphere|ns|ew)$|^(lat|long?)dir$/;
const flagWording = /flag|nationalit|pavillon|origin|registry|built|(ship|vessel)s?.?country/;

export function wordsOf(header: string): string[] {
  const spaced = header.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2');
  return foldText(spaced).match(/[\p{L}\d]+/gu) ?? [];
}

/** `Year of loss`, `YEAR_LOSS` and `yearLoss (AD)` all have the key `yearloss`. */
function keyOf(header: string): string {
  return wordsOf(excerptOf(header).replace(/\(.*?\)|\[.*?\]/g, ''))
    .filter(word => !fillerWord.test(word) && metresPerUnit(word) === undefined)
    .join('');
}

const usualKeys = new Set(Object.values(usualHeaders).flat().map(keyOf));

/** `Wreck depth` also goes by `depth`. */
function keysOf(header: string): string[] {
  const key = keyOf(header);
  return [key, key.replace(qualifier, '')];
}

export function isUsualHeader(header: string): boolean {
  return keysOf(header).some(key => usualKeys.has(key));
}

/** The header's place in the list, or -1. */
export function rankAmong(knownHeaders: string[], header: string): number {
  const keys = keysOf(header);
  return knownHeaders.findIndex(known => keys.includes(keyOf(known)));
}

/** Such as `Lat min` or `E/W`. Without it, the column of degrees gives a wrong position. */
export function isCoordinatePart(header: string): boolean {
  return minutesPart.test(wordsOf(header).join('')) || hemispherePart.test(keyOf(header));
}

/** The one of these words that a header holds, such as the `w` of `Longitude (W)`. */
export function soleWordAmong(words: string[], header: string): string | undefined {
  const found = wordsOf(header).filter(word => words.includes(word));
  return found.length === 1 ? found[0] : undefined;
}

/** A wreck's country is where it lies, which is often not where the ship was from. */
export function couldMeanFlag(header: string): boolean {
  return flagWording.test(foldText(header));
}
