import { unwrapPath } from '@lagan/domain/geometry/longitudes';
import { zoneRing } from '@lagan/domain/geometry/zoneRing';
import { roundedPosition, type Position } from '@lagan/domain/positions';
import { bboxClip } from '@turf/bbox-clip';
import polygonClipping, { type Pair } from 'polygon-clipping';

/** A GeoJSON geometry. Zones and routes are cut at the 180th meridian, as RFC 7946 asks. */
export type Shape =
  | { type: 'Point'; coordinates: number[] }
  | { type: 'MultiLineString'; coordinates: number[][][] }
  | { type: 'MultiPolygon'; coordinates: number[][][][] };

/** About a centimetre. */
const DECIMALS = 7;

const worldOutline: Pair[] = [
  [-180, -90],
  [180, -90],
  [180, 90],
  [-180, 90],
];

function pairOf(position: Position): Pair {
  const { lat, lon } = roundedPosition(position, DECIMALS);
  return [lon, lat];
}

/** Copies of a path that runs past ±180, moved by whole turns so that each part is on the map once. */
function copiesOnMap(path: Position[]): Pair[][] {
  const turns = new Set(path.map(({ lon }) => Math.round(lon / 360)));
  return [...turns].map(turn => path.map(({ lat, lon }) => pairOf({ lat, lon: lon - 360 * turn })));
}

function clipLine(coordinates: Pair[]): number[][][] {
  const { geometry } = bboxClip({ type: 'LineString', coordinates }, [-180, -90, 180, 90]);
  if (geometry.type === 'MultiLineString') {
    return geometry.coordinates;
  }
  return geometry.type === 'LineString' ? [geometry.coordinates] : [];
}

/** A line that only touches the meridian leaves a single spot on its other side. */
function hasLength([start, ...rest]: number[][]): boolean {
  return rest.some(([lon, lat]) => lon !== start[0] || lat !== start[1]);
}

export function pointShape(position: Position): Shape {
  return { type: 'Point', coordinates: pairOf(position) };
}

export function routeShape(points: Position[]): Shape {
  const lines = copiesOnMap(unwrapPath(points)).flatMap(clipLine);
  return { type: 'MultiLineString', coordinates: lines.filter(hasLength) };
}

/** Clipping also winds each ring anticlockwise, which both GeoJSON and KML expect. */
export function zoneShape(polygon: Position[]): Shape {
  const parts = copiesOnMap(zoneRing(polygon)).flatMap(ring =>
    polygonClipping.intersection([ring], [worldOutline]),
  );
  return { type: 'MultiPolygon', coordinates: parts };
}
