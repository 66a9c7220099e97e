import { countriesByName } from '@lagan/domain/countries';
import { foldText } from '@lagan/domain/folding';
import { readAs, unreadable, type Reading } from '@lagan/domain/reading';
import { alpha2ToAlpha3, getName } from 'i18n-iso-countries';

const languages = ['en', 'fr', 'es', 'pt'];

const otherNames: Record<string, string[]> = {
  GB: ['England', 'Scotland', 'Wales', 'Northern Ireland', 'Britain', 'Angleterre', 'Écosse'],
  IE: ['Republic of Ireland', 'Éire'],
  NL: ['Holland'],
  XZ: ['High seas', 'Eaux internationales'],
};

function keyOf(name: string): string {
  return foldText(name)
    .replace(/\bst\b/, 'saint')
    .replace(/\b(the|and)\b|[\s.,&()-]/g, '');
}

const codesByKey = new Map(
  countriesByName().flatMap(({ code, name }) => {
    const translations = languages.flatMap(language => getName(code, language, { select: 'all' }));
    return [code, alpha2ToAlpha3(code), name, ...translations, ...(otherNames[code] ?? [])]
      .filter(spelling => spelling !== undefined)
      .map(spelling => [keyOf(spelling), code] as const);
  }),
);

export function readCountry(cell: string): Reading<string> {
  const code = codesByKey.get(keyOf(cell));
  return code === undefined
    ? unreadable("Enter a country's name or code, such as Spain, ES or ESP.")
    : readAs(code);
}
