import type { RecordType } from '@lagan/domain/archive/commonFields';
import type { RecordQuery } from '@lagan/domain/archive/listing';

export interface ListFilter {
  types?: RecordType[];
  countryCodes?: string[];
  search?: string;
  status?: RecordQuery['status'];
}

export function listPath(filter: ListFilter, cursor: string | null): string {
  const parameters = {
    type: filter.types?.join(),
    country: filter.countryCodes?.join(),
    q: filter.search,
    status: filter.status,
    cursor,
  };
  const pairs = Object.entries(parameters).flatMap(([name, value]) =>
    value ? `${name}=${encodeURIComponent(value)}` : [],
  );
  return `records?${pairs.join('&')}`;
}
