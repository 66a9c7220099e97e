import type { Position } from '@lagan/domain/positions';
import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { MapHandle, MapLine, MapMarker, MapPolygon } from '../device/MapView';
import { cameraAround } from '../services/pins/cameras';
import { radius, sizes, spacing } from '../styles/spacing';
import { FramedMap } from './FramedMap';

interface Props {
  label: string;
  framed: Position[];
  markers?: MapMarker[];
  lines?: MapLine[];
  polygons?: MapPolygon[];
}

// These keep a marker at the edge whole, inside the page's margins and below the map's banner.
const SIDE_MARGIN = spacing.wide + sizes.touchTarget / 2;
const END_MARGIN = spacing.huge + spacing.tiny;

/** A still map that keeps the `framed` positions in view. */
export function MiniMap({ label, framed, markers = [], lines, polygons }: Props) {
  const map = useRef<MapHandle>(null);
  const { width } = useWindowDimensions();
  const { center, zoom } = cameraAround(framed, {
    width: width - 2 * SIDE_MARGIN,
    height: sizes.miniMap - 2 * END_MARGIN,
  });
  const { lat, lon } = center;

  useEffect(() => {
    map.current?.flyTo({ center: { lat, lon }, zoom });
  }, [lat, lon, zoom]);

  return (
    <FramedMap
      ref={map}
      isStill
      label={label}
      initialCamera={{ center, zoom }}
      markers={markers}
      lines={lines}
      polygons={polygons}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { height: sizes.miniMap, borderRadius: radius.card },
});
