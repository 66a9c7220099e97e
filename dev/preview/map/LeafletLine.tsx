import { Polyline, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent } from 'react';
import type { MapLine } from '../../../src/device/MapView';
import { sizes } from '../../../src/styles/spacing';
import { copiesNearView } from './camera';

export function LeafletLine({ map, line }: { map: LeafletMap; line: MapLine }) {
  const { points, label, color, width } = line;
  const interactive = line.onPress !== undefined;
  const press = useEffectEvent(() => line.onPress?.());

  useEffect(() => {
    const stroke = new Polyline([], { color, weight: width, interactive: false }).addTo(map);
    stroke.getElement()?.setAttribute('role', 'img');
    stroke.getElement()?.setAttribute('aria-label', label);
    const touchBand = new Polyline([], {
      opacity: 0,
      weight: sizes.touchTarget,
      interactive,
      bubblingMouseEvents: false,
    });
    touchBand.on('click', () => press()).addTo(map);

    function followView() {
      const copies = copiesNearView(map, points);
      stroke.setLatLngs(copies);
      touchBand.setLatLngs(copies);
    }
    followView();
    map.on('moveend', followView);
    return () => {
      map.off('moveend', followView);
      stroke.remove();
      touchBand.remove();
    };
  }, [map, points, label, color, width, interactive]);

  return null;
}
