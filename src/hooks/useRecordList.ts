import type { RecordSummary } from '@lagan/domain/archive/listing';
import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { useAccount } from '../contexts/AccountContext';
import { parametersOf, type ListFilter } from '../services/archive/listFilter';
import { usePagedList } from './usePagedList';

const TYPING_PAUSE_MS = 250;

export function useRecordList(filter: ListFilter) {
  const { archive } = useAccount();
  const typed = filter.search?.trim() ?? '';
  const [search] = useDebounce(typed, TYPING_PAUSE_MS);
  const settledFilter = { ...filter, search };
  const { items, ...list } = usePagedList<RecordSummary>(
    'records',
    parametersOf(settledFilter),
    search === typed,
  );

  const hasFailed = items === undefined && list.error !== null;
  const copies = useQuery({
    queryKey: ['recordCopies', settledFilter],
    queryFn: () => archive.listCopies(settledFilter),
    enabled: hasFailed,
  });

  return {
    ...list,
    records: items,
    /** What the phone holds, when the server's list cannot be had. */
    savedRecords: hasFailed && copies.data?.length ? copies.data : undefined,
  };
}
