import { useCallback } from 'react';
import { useLatestResult } from '../../map/useLatestResult';
import type { IndexedPage } from '../../services/pins/indexedPage';
import type { MapFilter } from '../../services/pins/mapFilter';
import { countPins } from '../../services/pins/pinQueries';
import { wholeWorld } from '../../services/pins/world';

/** How many wrecks in the world pass a filter. Null with no filter, and until first counted. */
export function useMatchCount(pages: IndexedPage[], filter: MapFilter | null): number | null {
  return useLatestResult(
    useCallback(
      async (signal: AbortSignal) =>
        filter && countPins({ pages, filter, area: wholeWorld, signal }),
      [pages, filter],
    ),
  );
}
