import { Polygon, type Map as LeafletMap } from 'leaflet';
import { useEffect } from 'react';
import type { MapPolygon } from '../../../src/device/MapView';
import { copiesNearView } from './camera';

export function LeafletPolygon({ map, polygon }: { map: LeafletMap; polygon: MapPolygon }) {
  const { ring, label, edgeColor, edgeWidth, fillColor } = polygon;

  useEffect(() => {
    const shape = new Polygon([], {
      color: edgeColor,
      weight: edgeWidth,
      fillColor,
      fillOpacity: 1,
      interactive: false,
    }).addTo(map);
    shape.getElement()?.setAttribute('role', 'img');
    shape.getElement()?.setAttribute('aria-label', label);

    const followView = () => shape.setLatLngs(copiesNearView(map, ring).map(copy => [copy]));
    followView();
    map.on('moveend', followView);
    return () => {
      map.off('moveend', followView);
      shape.remove();
    };
  }, [map, ring, label, edgeColor, edgeWidth, fillColor]);

  return null;
}
