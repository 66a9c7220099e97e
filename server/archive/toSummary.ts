import type { StoredSummary } from './RecordStore';

type CommonFields = Omit<StoredSummary, 'wreck'>;

export function toSummary(record: CommonFields, wreck: StoredSummary['wreck']): StoredSummary {
  const { id, type, title, countryCode, status, yearFrom, yearTo } = record;
  return { id, type, title, countryCode, status, yearFrom, yearTo, wreck };
}
