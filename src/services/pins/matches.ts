import type { Viewport } from '../../device/MapView';
import type { Feature } from './features';
import type { IndexedPage } from './indexedPage';
import { passesFilter, type MapFilter } from './mapFilter';
import { countPins, type PinQuery } from './pinQueries';
import { sightFeatures } from './sightings';
import { areaWithin, wholeWorld } from './world';

/** Everything that the map can show. */
export interface MapContents {
  pages: IndexedPage[];
  features: Feature[];
}

/** What a filter leaves on the map. */
export interface Matches {
  wrecks: PinQuery;
  /** Routes, and stories that have ports. An expedition shows only through its wrecks. */
  features: Feature[];
}

export function matchesOf({ pages, features }: MapContents, filter: MapFilter): Matches {
  const passing = features.filter(feature => passesFilter(filter, feature));
  // Only when expeditions are asked for, or a filter for the 1980s would show a wreck of 1622.
  const alsoIds = filter.types.includes('expedition')
    ? new Set(passing.flatMap(({ wreckIds }) => wreckIds.map(Number)))
    : undefined;

  return {
    wrecks: { pages, filter, alsoIds, area: wholeWorld },
    features: passing.filter(({ points, ports }) => points.length > 0 || ports.length > 0),
  };
}

export async function countMatches({ wrecks, features }: Matches, signal: AbortSignal) {
  return features.length + (await countPins({ ...wrecks, signal }));
}

export async function isAnyInView({ wrecks, features }: Matches, viewport: Viewport) {
  const wreckCount = await countPins({ ...wrecks, area: areaWithin(viewport.bounds) });
  const { routes, ports } = await sightFeatures(features, viewport);
  return wreckCount + routes.length + ports.length > 0;
}
