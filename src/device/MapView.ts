import type { Position } from '@lagan/domain/positions';
import type { ReactElement, Ref } from 'react';

/** `west` lies from -180 up to 180. `east` is always greater, so it passes 180 on a crossing. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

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
}

export interface MapHandle {
  flyTo(camera: Camera): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  label: string;
  initialCamera: Camera;
  markers: MapMarker[];
  /** A still map ignores gestures, so that the page around it can scroll. */
  isStill?: boolean;
  /** Space under the app's own controls, in dp. It keeps Google's logo and the centre clear. */
  padding?: { top: number; bottom: number };
  /** Reports once the map is ready, and after each move ends. */
  onViewportChange?: (viewport: Viewport) => void;
  /** A press on the map itself, never on a marker. */
  onPress?: (position: Position) => void;
}
