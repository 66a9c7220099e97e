import type { RecordType } from '@lagan/domain/archive/commonFields';
import type { RecordQuery } from '@lagan/domain/archive/listing';
import type { ArchiveRecord } from '@lagan/domain/archive/record';
import { containsText } from '@lagan/domain/folding';
import { withQuery } from '../api/withQuery';

export interface ListFilter {
  types?: RecordType[];
  countryCodes?: string[];
  search?: string;
  status?: RecordQuery['status'];
}

export function listPath(filter: ListFilter, cursor: string): string {
  return withQuery('records', {
    type: filter.types?.join(),
    country: filter.countryCodes?.join(),
    q: filter.search,
    status: filter.status,
    cursor,
  });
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
