import type { RecordType } from '@lagan/domain/archive/commonFields';
import type { MapRecord } from './features';

/** An empty list or a null year leaves that part open. */
export interface MapFilter {
  types: RecordType[];
  countryCodes: string[];
  yearFrom: number | null;
  yearTo: number | null;
}

export const noFilter: MapFilter = { types: [], countryCodes: [], yearFrom: null, yearTo: null };

export function showsType({ types }: MapFilter, type: RecordType): boolean {
  return types.length === 0 || types.includes(type);
}

export function hasPeriod({ yearFrom, yearTo }: MapFilter): boolean {
  return yearFrom !== null || yearTo !== null;
}

/** The rule for one record. The scan of the pins writes the same rule out, for speed. */
export function passesFilter(filter: MapFilter, { type, countryCode, period }: MapRecord): boolean {
  const { countryCodes, yearFrom, yearTo } = filter;
  const isInCountry = countryCodes.length === 0 || countryCodes.includes(countryCode);
  const isInPeriod = period
    ? period.to >= (yearFrom ?? -Infinity) && period.from <= (yearTo ?? Infinity)
    : !hasPeriod(filter);
  return showsType(filter, type) && isInCountry && isInPeriod;
}

export function isFiltering(filter: MapFilter): boolean {
  return filter.types.length > 0 || filter.countryCodes.length > 0 || hasPeriod(filter);
}
