import type { MapPolygon } from '../device/MapView';

// Each new point is converted and copied to the native map within the render that adds it.
const NEW_POINTS_IN_STEP = 8_000;

/** One render's step from the drawn polygons to the wanted ones. The last step is `wanted` itself. */
export function nextToDraw(drawn: MapPolygon[], wanted: MapPolygon[]): MapPolygon[] {
  const rings = new Set(drawn.map(({ ring }) => ring));
  let newPoints = 0;
  for (const { ring } of wanted) {
    if (!rings.has(ring) && newPoints < NEW_POINTS_IN_STEP) {
      rings.add(ring);
      newPoints += ring.length;
    }
  }
  const next = wanted.filter(({ ring }) => rings.has(ring));
  return next.length < wanted.length ? next : wanted;
}
