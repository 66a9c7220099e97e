import english from 'i18n-iso-countries/langs/en.json';
import { z } from 'zod';

const INTERNATIONAL_WATERS = 'XZ';
export const UNKNOWN_COUNTRY = 'ZZ';

// ISO's formal names for these are not the ones people look for in a list.
const everydayNames = {
  CN: 'China',
  FK: 'Falkland Islands',
  FM: 'Micronesia',
  GM: 'Gambia',
  IR: 'Iran',
  LA: 'Laos',
  MD: 'Moldova',
  MK: 'North Macedonia',
  RU: 'Russia',
  SY: 'Syria',
  TW: 'Taiwan',
  TZ: 'Tanzania',
  US: 'United States',
};

const namesByCode = new Map<string, string>([
  ...Object.entries(english.countries).map(([code, names]) => [code, [names].flat()[0]] as const),
  ...Object.entries(everydayNames),
  [INTERNATIONAL_WATERS, 'International waters'],
  [UNKNOWN_COUNTRY, 'Unknown'],
]);

export interface Country {
  code: string;
  name: string;
}

export function countriesByName(): Country[] {
  const { compare } = new Intl.Collator('en');
  return [...namesByCode]
    .map(([code, name]) => ({ code, name }))
    .sort((first, second) => compare(first.name, second.name));
}

export function countryName(code: string): string {
  return namesByCode.get(code) ?? code;
}

export const countryCodeSchema = z
  .string('Choose a country.')
  .toUpperCase()
  .refine(code => namesByCode.has(code), 'Choose a country.');

export const countryListSchema = z.object({
  items: z.array(z.object({ code: z.string(), name: z.string(), hasRecords: z.boolean() })),
});

export type CountryList = z.infer<typeof countryListSchema>;
