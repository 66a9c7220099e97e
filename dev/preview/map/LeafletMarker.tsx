import { divIcon, Marker, type LatLng, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useState, type CSSProperties } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker } from '../../../src/device/MapView';
import { inVisibleWorld, toPosition } from './camera';

interface Props {
  map: LeafletMap;
  marker: MapMarker;
}

export function LeafletMarker({ map, marker }: Props) {
  const { label, picture, size, zIndex = 0 } = marker;
  const { lat, lon } = marker.position;
  const [element] = useState(() => document.createElement('div'));
  const press = useEffectEvent(() => marker.onPress?.());
  const drop = useEffectEvent((point: LatLng) => marker.onDragEnd?.(toPosition(point)));
  const draggable = marker.onDragEnd !== undefined;

  useEffect(() => {
    const layer = new Marker(inVisibleWorld(map, { lat, lon }), {
      icon: divIcon({ html: element, className: '', iconSize: [size, size] }),
      draggable,
      keyboard: false,
      // Leaflet adds this to the marker's height on the screen, which it must outweigh.
      zIndexOffset: zIndex * 1000,
    });
    const followView = () => layer.setLatLng(inVisibleWorld(map, { lat, lon }));
    layer.on('click', () => press()).addTo(map);
    layer.on('dragend', () => drop(layer.getLatLng()));
    map.on('moveend', followView);
    return () => {
      map.off('moveend', followView);
      layer.remove();
    };
  }, [map, element, lat, lon, size, zIndex, draggable]);

  return createPortal(
    <button type="button" aria-label={label} style={bareButton}>
      {picture}
    </button>,
    element,
  );
}

const bareButton: CSSProperties = {
  display: 'grid',
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  background: 'none',
  cursor: 'pointer',
};
