import { useState } from 'react';

/** A list's refresh props. The spinner shows for the user's own pull, not for every reload. */
export function usePullToRefresh(refresh: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh() {
    setRefreshing(true);
    refresh().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
