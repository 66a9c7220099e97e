import type { LatLng, Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { CSSProperties } from 'react';
import { hasInside, isDrawable, type MapViewProps } from '../../../src/device/MapView';
import { colors } from '../../../src/styles/colors';
import { leafletCenter, readViewport, toPosition } from './camera';
import { createMap, hasBeenShown } from './createMap';
import { LeafletLine } from './LeafletLine';
import { LeafletMarker } from './LeafletMarker';
import { LeafletPolygon } from './LeafletPolygon';

const FLIGHT_SECONDS = 0.4;

export function LeafletMapView({ ref, ...props }: MapViewProps) {
  const { label, markers, lines = [], polygons = [], padding, onViewportChange, onPress } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMap | null>(null);

  const create = useEffectEvent((element: HTMLElement) => createMap(element, props));
  const reportPress = useEffectEvent((point: LatLng) => onPress?.(toPosition(point)));
  const reportViewport = useEffectEvent((movedMap: LeafletMap) => {
    if (hasBeenShown(movedMap)) {
      onViewportChange?.(readViewport(movedMap, padding));
    }
  });

  useEffect(() => {
    if (container.current === null) {
      return;
    }
    const newMap = create(container.current);
    newMap.on('moveend', () => reportViewport(newMap));
    newMap.on('click', event => reportPress(event.latlng));
    setMap(newMap);
    reportViewport(newMap);
    return () => {
      newMap.remove();
    };
  }, []);

  useImperativeHandle(ref, () => ({
    flyTo(camera) {
      map?.flyTo(leafletCenter(map, camera, padding), camera.zoom, {
        animate: hasBeenShown(map),
        duration: FLIGHT_SECONDS,
      });
    },
  }));

  return (
    <>
      <div ref={container} role="region" aria-label={label} style={fillParent} />
      {map &&
        polygons
          .filter(hasInside)
          .map(polygon => <LeafletPolygon key={polygon.key} map={map} polygon={polygon} />)}
      {map &&
        lines.filter(isDrawable).map(line => <LeafletLine key={line.key} map={map} line={line} />)}
      {map && markers.map(marker => <LeafletMarker key={marker.key} map={map} marker={marker} />)}
    </>
  );
}

const fillParent: CSSProperties = {
  position: 'absolute',
  inset: 0,
  // Keeps Leaflet's panes under the app's own controls.
  isolation: 'isolate',
  background: colors.water,
};
