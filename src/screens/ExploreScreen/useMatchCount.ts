import { useCallback } from 'react';
import { useLatestResult } from '../../map/useLatestResult';
import type { MapFilter } from '../../services/pins/mapFilter';
import { countMatches, matchesOf, type MapContents } from '../../services/pins/matches';

/** How many records a filter leaves on the map. Null with no filter, and until first counted. */
export function useMatchCount(contents: MapContents, filter: MapFilter | null): number | null {
  return useLatestResult(
    useCallback(
      async (signal: AbortSignal) => filter && countMatches(matchesOf(contents, filter), signal),
      [contents, filter],
    ),
  );
}
