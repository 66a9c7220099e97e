import Supercluster, { type PointFeature } from 'supercluster';
import { fillBins, gridOver, queryOfBins, type Bin, type Grid } from './bins';
import { pinAt, type Pin } from './indexedPage';
import type { PinQuery } from './pinQueries';
import { positionAt, WORLD_DP_AT_ZOOM_0 } from './world';

const CLUSTER_RADIUS_DP = 64;

/** One or more wrecks that the map draws as one marker. */
export interface Cluster {
  count: number;
  /** A wreck in the cluster's busiest part. The marker stands on it, as a mean can lie inland. */
  pin: Pin;
  /** Finds exactly the wrecks that were counted. */
  members: PinQuery;
}

// Measured from the grid's own edge, so that bins on both sides of the 180th meridian can join.
function asPoint(bin: Bin, grid: Grid): PointFeature<{ bins: Bin[] }> {
  const { lat, lon } = positionAt(bin.page.x[bin.row] - grid.area.left, bin.page.y[bin.row]);
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties: { bins: [bin] },
  };
}

/** Groups bins that lie close together. Each group starts with its heaviest bin. */
function groupBins(bins: Bin[], grid: Grid): Bin[][] {
  const heaviestFirst = [...bins].sort(
    (one, other) => other.count - one.count || one.page.id[one.row] - other.page.id[other.row],
  );
  return new Supercluster<{ bins: Bin[] }, { bins: Bin[] }>({
    minZoom: grid.zoom,
    maxZoom: grid.zoom,
    radius: CLUSTER_RADIUS_DP,
    extent: WORLD_DP_AT_ZOOM_0,
    reduce: (group, neighbour) => {
      group.bins = [...group.bins, ...neighbour.bins];
    },
  })
    .load(heaviestFirst.map(bin => asPoint(bin, grid)))
    .getClusters([-180, -90, 180, 90], grid.zoom)
    .map(group => group.properties.bins);
}

/**
 * Clusters the matching pins in and just around the query's area. Supercluster sees a few hundred
 * bins, because giving it every pin freezes an engine with no JIT for seconds.
 */
export async function clusterPins(query: PinQuery, zoom: number): Promise<Cluster[]> {
  const grid = gridOver(query.area, zoom);
  return groupBins(await fillBins(query, grid), grid).map(bins => ({
    count: bins.reduce((sum, bin) => sum + bin.count, 0),
    pin: pinAt(bins[0].page, bins[0].row),
    members: queryOfBins(query, grid, bins),
  }));
}
