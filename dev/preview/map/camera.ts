import { longitudeNear, unwrapPath } from '@lagan/domain/geometry/longitudes';
import { wrapLongitude, type Position } from '@lagan/domain/positions';
import {
  latLng,
  latLngBounds,
  type LatLng,
  type LatLngBounds,
  type Map as LeafletMap,
} from 'leaflet';
import type { Camera, MapViewProps, Viewport } from '../../../src/device/MapView';

type Padding = MapViewProps['padding'];

/** How far the middle of the padded area lies below the middle of the map. */
function centerOffset(padding: Padding): [x: number, y: number] {
  return [0, padding ? (padding.top - padding.bottom) / 2 : 0];
}

export function toPosition({ lat, lng }: LatLng): Position {
  return { lat, lon: wrapLongitude(lng) };
}

/** Leaflet's longitudes run on past 180, one copy of the world after another. */
export function inVisibleWorld(map: LeafletMap, { lat, lon }: Position): LatLng {
  return latLng(lat, longitudeNear(map.getCenter().lng, lon));
}

/** Leaflet does not repeat a path, so it is drawn in the visible world and the one on each side. */
export function copiesNearView(map: LeafletMap, points: Position[]): LatLng[][] {
  const path = unwrapPath(points);
  const visibleWorld = Math.round(map.getCenter().lng / 360);
  return [visibleWorld - 1, visibleWorld, visibleWorld + 1].map(world =>
    path.map(({ lat, lon }) => latLng(lat, lon + 360 * world)),
  );
}

/** Where Leaflet must centre for the camera's centre to be in the middle of the padded area. */
export function leafletCenter(map: LeafletMap, { center, zoom }: Camera, padding: Padding): LatLng {
  const point = map.project(inVisibleWorld(map, center), zoom);
  return map.unproject(point.subtract(centerOffset(padding)), zoom);
}

/** Google's map, too, leaves the padding out of the bounds that it reports. */
function paddedBounds(map: LeafletMap, padding: Padding): LatLngBounds {
  const { x: width, y: height } = map.getSize();
  return latLngBounds(
    map.containerPointToLatLng([0, padding?.top ?? 0]),
    map.containerPointToLatLng([width, height - (padding?.bottom ?? 0)]),
  );
}

export function readViewport(map: LeafletMap, padding: Padding): Viewport {
  const bounds = paddedBounds(map, padding);
  const west = wrapLongitude(bounds.getWest());
  const width = Math.min(bounds.getEast() - bounds.getWest(), 360);
  return {
    center: toPosition(map.unproject(map.project(map.getCenter()).add(centerOffset(padding)))),
    zoom: map.getZoom(),
    bounds: { west, south: bounds.getSouth(), east: west + width, north: bounds.getNorth() },
  };
}
