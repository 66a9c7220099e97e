import type { RecordType } from '@lagan/domain/archive/commonFields';
import type { RecordQuery } from '@lagan/domain/archive/listing';
import type { ArchiveRecord } from '@lagan/domain/archive/record';
import { containsText } from '@lagan/domain/folding';

export interface ListFilter {
  types?: RecordType[];
  countryCodes?: string[];
  search?: string;
  status?: RecordQuery['status'];
}

export function parametersOf({ types, countryCodes, search, status }: ListFilter) {
  return { type: types?.join(), country: countryCodes?.join(), q: search, status };
}

export function passesFilter(record: ArchiveRecord, filter: ListFilter): boolean {
  const { types = [], countryCodes = [], search = '', status = 'published' } = filter;
  return (
    (types.length === 0 || types.includes(record.type)) &&
    (countryCodes.length === 0 || countryCodes.includes(record.countryCode)) &&
    (status === 'any' || status === record.status) &&
    containsText(record.title, search)
  );
}
