import { boundsAround } from '@lagan/domain/geometry/bounds';
import type { Position } from '@lagan/domain/positions';
import type { Camera } from '../../device/MapView';
import { clusterPins, type Cluster } from './clusters';
import { positionsOf } from './features';
import type { Matches } from './matches';
import { extentOfPins, type PinQuery } from './pinQueries';
import { areaWithin, cameraFitting, wholeWorld, type Frame } from './world';

// This fits a small phone, yet is wider than a cluster can be: a radius and a bin on each side
// make 192 dp, and rounding the zoom stretches that to 272 at most.
const PIN_FRAME: Frame = { width: 280, height: 280 };

// Wrecks that need a closer view than this lie within about a ship's length of each other.
const CLOSEST_ZOOM = 18;

const COAST_ZOOM = 8;

const REGION_ZOOM = 6;

// On a tall phone, Google's map may refuse to zoom out further.
const CONTINENT_ZOOM = 3;

/** The closest view that holds the positions in the frame. One spot is shown in its region. */
export function cameraAround(positions: Position[], frame: Frame): Camera {
  const area = positions.length > 0 ? areaWithin(boundsAround(positions)) : wholeWorld;
  const camera = cameraFitting(area, frame);
  return camera.zoom <= CLOSEST_ZOOM ? camera : { center: positions[0], zoom: REGION_ZOOM };
}

/** The view in which a cluster falls apart, or null if its wrecks share one spot. */
export async function cameraSplitting(cluster: Cluster): Promise<Camera | null> {
  const extent = await extentOfPins(cluster.members);
  const camera = extent && cameraFitting(extent, PIN_FRAME);
  return camera && camera.zoom <= CLOSEST_ZOOM ? camera : null;
}

/** A view of all matching pins, or of their busiest part if they don't fit. Null if none match. */
export async function cameraShowing(query: PinQuery): Promise<Camera | null> {
  const extent = await extentOfPins(query);
  if (!extent) {
    return null;
  }
  const { center, zoom } = cameraFitting(extent, PIN_FRAME);
  if (zoom >= CONTINENT_ZOOM) {
    return { center, zoom: Math.min(zoom, COAST_ZOOM) };
  }
  const clusters = await clusterPins(query, CONTINENT_ZOOM);
  const busiest = clusters.reduce((most, cluster) => (cluster.count > most.count ? cluster : most));
  return { center: busiest.pin.position, zoom: CONTINENT_ZOOM };
}

/** A view of the matching wrecks, or else of the first route or story. Null if nothing matches. */
export async function cameraShowingMatches({ wrecks, features }: Matches): Promise<Camera | null> {
  const viewOfWrecks = await cameraShowing(wrecks);
  if (viewOfWrecks || features.length === 0) {
    return viewOfWrecks;
  }
  return cameraAround(positionsOf(features[0]), PIN_FRAME);
}
