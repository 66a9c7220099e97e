import type { RecordType } from '@lagan/domain/archive/commonFields';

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

export function isFiltering(filter: MapFilter): boolean {
  return filter.types.length > 0 || filter.countryCodes.length > 0 || hasPeriod(filter);
}
