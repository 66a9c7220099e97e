import { useFocusEffect } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { useAccount } from '../contexts/AccountContext';
import type { ListFilter } from '../services/archive/listPath';

const TYPING_PAUSE_MS = 250;

export function useRecordList(filter: ListFilter, { enabled = true } = {}) {
  const { archive } = useAccount();
  const typed = filter.search?.trim() ?? '';
  const [search] = useDebounce(typed, TYPING_PAUSE_MS);
  const query = useInfiniteQuery({
    ...archive.listQuery({ ...filter, search }),
    enabled: enabled && search === typed,
  });
  const { data, refetch } = query;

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
