import type { Bounds } from '@lagan/domain/geometry/bounds';
import type { Position } from '@lagan/domain/positions';
import type { ReactElement, Ref } from 'react';

/** At zoom z the world is 256 × 2^z dp wide. */
export interface Camera {
  center: Position;
  zoom: number;
}

export interface Viewport extends Camera {
  bounds: Bounds;
}

export interface MapMarker {
  /** Google's map keeps each picture as a bitmap, so the key must change when the picture does. */
  key: string;
  position: Position;
  label: string;
  /** A square of `size` dp, centred on the position. It is drawn outside React's contexts. */
  picture: ReactElement;
  size: number;
  zIndex?: number;
  onPress?: () => void;
  /** Makes the marker draggable. On Google's map a drag starts with a long press. */
  onDragEnd?: (position: Position) => void;
}

/** Each leg is straight on the map, and takes the shorter way round the world. */
export interface MapLine {
  key: string;
  /** Fewer than two draw nothing. */
  points: Position[];
  /** A screen reader cannot reach a line on Google's map, so one that acts needs a marker too. */
  label: string;
  color: string;
  width: number;
  zIndex: number;
  onPress?: () => void;
}

export function isDrawable(line: MapLine): boolean {
  return line.points.length >= 2;
}

/** It takes no presses, so a press inside it is a press on the map. */
export interface MapPolygon {
  key: string;
  /** Joined as a line's points are. Fewer than three draw nothing. */
  ring: Position[];
  label: string;
  edgeColor: string;
  edgeWidth: number;
  fillColor: string;
}

export function hasInside(polygon: MapPolygon): boolean {
  return polygon.ring.length >= 3;
}

export interface MapHandle {
  flyTo(camera: Camera): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  label: string;
  initialCamera: Camera;
  markers: MapMarker[];
  lines?: MapLine[];
  polygons?: MapPolygon[];
  /** A still map ignores gestures, so that the page around it can scroll. */
  isStill?: boolean;
  /** Space under the app's own controls, in dp. It keeps Google's logo and the centre clear. */
  padding?: { top: number; bottom: number };
  /** Reports once the map is ready, and after each move ends. */
  onViewportChange?: (viewport: Viewport) => void;
  /** A press on the map itself, never on a marker or a line that acts. */
  onPress?: (position: Position) => void;
}
