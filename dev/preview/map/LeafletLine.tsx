import { unwrapPath } from '@lagan/domain/geometry/longitudes';
import type { Position } from '@lagan/domain/positions';
import { latLng, Polyline, type LatLng, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent } from 'react';
import type { MapLine } from '../../../src/device/MapView';
import { sizes } from '../../../src/styles/spacing';

/** Leaflet does not repeat a line, so it is drawn in the visible world and the one on each side. */
function copiesNearView(map: LeafletMap, points: Position[]): LatLng[][] {
  const path = unwrapPath(points);
  const visibleWorld = Math.round(map.getCenter().lng / 360);
  return [visibleWorld - 1, visibleWorld, visibleWorld + 1].map(world =>
    path.map(({ lat, lon }) => latLng(lat, lon + 360 * world)),
  );
}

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
