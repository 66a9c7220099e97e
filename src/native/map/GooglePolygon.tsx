import { useMemo } from 'react';
import { Polygon } from 'react-native-maps';
import type { MapPolygon } from '../../device/MapView';
import { toLatLng } from './coordinates';

export function GooglePolygon({ polygon }: { polygon: MapPolygon }) {
  const { ring, label, edgeColor, edgeWidth, fillColor } = polygon;
  const coordinates = useMemo(() => ring.map(toLatLng), [ring]);

  return (
    <Polygon
      accessibilityLabel={label}
      coordinates={coordinates}
      fillColor={fillColor}
      strokeColor={edgeColor}
      strokeWidth={edgeWidth}
      // A tappable polygon reports each press twice on Android, and at 0°, 0° on iOS.
      tappable={false}
    />
  );
}
