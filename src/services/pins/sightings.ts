import { isWithin } from '@lagan/domain/geometry/bounds';
import type { Position } from '@lagan/domain/positions';
import type { Viewport } from '../../device/MapView';
import type { Feature } from './features';
import { createPacer } from '../pacing';
import { middleInView } from './pathInView';
import { unitsPerDp, worldX, worldY } from './world';

// Pictures that stand closer than this cover each other.
const SPOT_DP = 28;

/** A place in view where a feature shows: a story's port, or a point on a route. */
interface Sighting {
  feature: Feature;
  name: string;
  position: Position;
}

/** Sightings that the map draws as one marker, which stands on the first of them. */
export interface Spot {
  x: number;
  y: number;
  sightings: Sighting[];
}

function addToSpots(spots: Spot[], sighting: Sighting, zoom: number) {
  const reach = SPOT_DP * unitsPerDp(zoom);
  const x = worldX(sighting.position.lon);
  const y = worldY(sighting.position.lat);
  const near = spots.find(spot => Math.abs(spot.x - x) < reach && Math.abs(spot.y - y) < reach);
  if (near) {
    near.sightings.push(sighting);
  } else {
    spots.push({ x, y, sightings: [sighting] });
  }
}

/** Finds the routes and ports in view, and lets the UI run between features. */
export async function sightFeatures(
  features: Feature[],
  { bounds, zoom }: Viewport,
  signal?: AbortSignal,
) {
  const pace = createPacer();
  const routes: Spot[] = [];
  const ports: Spot[] = [];

  for (const feature of features) {
    if (signal?.aborted) {
      throw new Error('The search of the view was abandoned.');
    }
    const position = middleInView(feature.points, bounds);
    if (position) {
      addToSpots(routes, { feature, name: feature.title, position }, zoom);
    }
    for (const { name, lat, lon } of feature.ports.filter(port => isWithin(bounds, port))) {
      addToSpots(ports, { feature, name, position: { lat, lon } }, zoom);
    }
    await pace();
  }
  return { routes, ports };
}

export function featuresAt({ sightings }: Spot): Feature[] {
  return [...new Set(sightings.map(({ feature }) => feature))];
}

export function namesAt({ sightings }: Spot): string[] {
  return [...new Set(sightings.map(({ name }) => name))];
}
