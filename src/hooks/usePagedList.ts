import { useFocusEffect } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useAccount } from '../contexts/AccountContext';
import { withQuery } from '../services/api/withQuery';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** A list that the API gives a page at a time. It reloads at each visit, and once enabled again. */
export function usePagedList<Item>(
  path: string,
  parameters: Record<string, string | undefined>,
  enabled = true,
) {
  const { api } = useAccount();
  const query = useInfiniteQuery({
    queryKey: [path, parameters],
    queryFn: ({ pageParam: cursor }) =>
      api.get<Page<Item>>(withQuery(path, { ...parameters, cursor })),
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    enabled,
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
    items: useMemo(() => data?.pages.flatMap(page => page.items), [data]),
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
