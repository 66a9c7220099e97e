import { useFocusEffect } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { useAccount } from '../contexts/AccountContext';
import type { ListFilter } from '../services/archive/listFilter';

const TYPING_PAUSE_MS = 250;

export function useRecordList(filter: ListFilter, { enabled = true } = {}) {
  const { archive } = useAccount();
  const typed = filter.search?.trim() ?? '';
  const [search] = useDebounce(typed, TYPING_PAUSE_MS);
  const settledFilter = { ...filter, search };
  const query = useInfiniteQuery({
    queryKey: ['records', settledFilter],
    queryFn: ({ pageParam }) => archive.list(settledFilter, pageParam),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    enabled: enabled && search === typed,
  });
  const { data, refetch } = query;
  const copies = useQuery({
    queryKey: ['recordCopies', settledFilter],
    queryFn: () => archive.listCopies(settledFilter),
    enabled: query.isLoadingError,
  });

  // Reloading a long list costs a request for each page, so that waits for a pull to refresh.
  const reloadsOnVisit = enabled && (data?.pages.length ?? 0) <= 1;
  useFocusEffect(
    useCallback(() => {
      if (reloadsOnVisit) {
        refetch({ cancelRefetch: false });
      }
    }, [reloadsOnVisit, refetch]),
  );

  return {
    records: useMemo(() => data?.pages.flatMap(page => page.items), [data]),
    /** What the phone holds, when the server's list cannot be had. */
    savedRecords: query.isLoadingError && copies.data?.length ? copies.data : undefined,
    error: query.error,
    isLoadingMore: query.isFetchingNextPage,
    reload: () => refetch(),
    retry: () => (query.isFetchNextPageError ? query.fetchNextPage() : refetch()),
    loadMore() {
      if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) {
        query.fetchNextPage();
      }
    },
  };
}
