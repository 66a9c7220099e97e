import { wrapLongitude, type Position } from '@lagan/domain/positions';
import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import {
  hasInside,
  isDrawable,
  type Camera,
  type MapMarker,
  type MapViewProps,
  type Viewport,
} from '../../src/device/MapView';
import { positionAt, unitsPerDp, WORLD_SIZE, worldY } from '../../src/services/pins/world';

const WIDTH_DP = 390;
const HEIGHT_DP = 700;

export function viewportOf({ center, zoom }: Camera): Viewport {
  const degreesWide = Math.min(360, (360 * WIDTH_DP * unitsPerDp(zoom)) / WORLD_SIZE);
  const halfHeight = (HEIGHT_DP / 2) * unitsPerDp(zoom);
  const west = wrapLongitude(center.lon - degreesWide / 2);
  const north = positionAt(0, worldY(center.lat) - halfHeight).lat;
  const south = positionAt(0, worldY(center.lat) + halfHeight).lat;
  return { center, zoom, bounds: { west, south, east: west + degreesWide, north } };
}

interface SurfaceProps {
  label: string;
  children: ReactNode;
  onMove?: (camera: Camera) => void;
  onPress?: (position: Position) => void;
}

// fireEvent finds the two handlers here, as it looks up the tree from the labelled element.
function Surface({ label, children }: SurfaceProps) {
  return <View aria-label={label}>{children}</View>;
}

function Marker({ label, picture, onPress }: Omit<MapMarker, 'key'>) {
  return (
    <Pressable role="button" aria-label={label} onPress={() => onPress?.()}>
      {picture}
    </Pressable>
  );
}

/**
 * A map for Jest. On the element with the map's label, `fireEvent.press(map, position)` taps it
 * and `fireEvent(map, 'move', camera)` pans and zooms it.
 * `fireEvent(marker, 'dragEnd', position)` drags a marker.
 */
export function MemoryMapView({
  ref,
  label,
  initialCamera,
  markers,
  lines = [],
  polygons = [],
  isStill,
  onViewportChange,
  onPress,
}: MapViewProps) {
  const [camera, setCamera] = useState(initialCamera);
  const report = useEffectEvent((viewport: Viewport) => onViewportChange?.(viewport));

  useImperativeHandle(ref, () => ({ flyTo: setCamera }), []);
  useEffect(() => {
    report(viewportOf(camera));
  }, [camera]);

  return (
    <Surface label={label} onMove={isStill ? undefined : setCamera} onPress={onPress}>
      {polygons.filter(hasInside).map(polygon => (
        <View key={polygon.key} accessible role="img" aria-label={polygon.label} />
      ))}
      {lines.filter(isDrawable).map(line => (
        <Pressable
          key={line.key}
          role="img"
          aria-label={line.label}
          style={{ borderColor: line.color }}
          onPress={() => line.onPress?.()}
        />
      ))}
      {markers.map(({ key, ...marker }) => (
        <Marker key={key} {...marker} />
      ))}
    </Surface>
  );
}
