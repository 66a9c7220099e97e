import type { Bounds } from '@lagan/domain/geometry/bounds';
import { wrapLongitude, type Position } from '@lagan/domain/positions';
import type { Camera } from '../../device/MapView';

/** The Mercator world as a square of whole units, which an engine with no JIT handles fastest. */
export const WORLD_SIZE = 2 ** 30;

export const WORLD_DP_AT_ZOOM_0 = 256;

const EDGE_LATITUDE = 85.0511;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A rectangle in world units. It may run past the 180th meridian, and so wrap around. */
export interface Area {
  left: number;
  top: number;
  width: number;
  height: number;
}

export const wholeWorld: Area = { left: 0, top: 0, width: WORLD_SIZE, height: WORLD_SIZE };

export function worldX(lon: number): number {
  // The mask drops the fraction, and makes 180° east the same place as 180° west.
  return ((lon / 360 + 0.5) * WORLD_SIZE) & (WORLD_SIZE - 1);
}

/** Mercator cannot show the poles, so what lies beyond its edge counts as on the edge. */
export function worldY(lat: number): number {
  if (lat >= EDGE_LATITUDE) {
    return 0;
  }
  if (lat <= -EDGE_LATITUDE) {
    return WORLD_SIZE - 1;
  }
  return (0.5 - Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)) * WORLD_SIZE;
}

export function positionAt(x: number, y: number): Position {
  return {
    lat: Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / WORLD_SIZE))) / RADIANS_PER_DEGREE,
    lon: wrapLongitude((x / WORLD_SIZE) * 360 - 180),
  };
}

export function unitsPerDp(zoom: number): number {
  return WORLD_SIZE / (WORLD_DP_AT_ZOOM_0 * 2 ** zoom);
}

export function areaWithin({ west, south, east, north }: Bounds): Area {
  const top = Math.floor(worldY(north));
  return {
    left: worldX(west),
    top,
    width: Math.ceil(((east - west) / 360) * WORLD_SIZE) + 1,
    height: Math.floor(worldY(south)) - top + 1,
  };
}

/** Room on the screen, in dp. */
export interface Frame {
  width: number;
  height: number;
}

/** The camera that centres an area and draws it as large as the frame allows. */
export function cameraFitting({ left, top, width, height }: Area, frame: Frame): Camera {
  return {
    center: positionAt(left + width / 2, top + height / 2),
    zoom: Math.log2(unitsPerDp(0) * Math.min(frame.width / width, frame.height / height)),
  };
}
