import { Map as LeafletMap } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import type { MapViewProps } from '../../../src/device/MapView';
import { leafletCenter } from './camera';
import { LandLayer } from './LandLayer';

export function createMap(element: HTMLElement, props: MapViewProps): LeafletMap {
  const { initialCamera, isStill, padding } = props;
  const map = new LeafletMap(element, {
    center: [initialCamera.center.lat, initialCamera.center.lon],
    zoom: initialCamera.zoom,
    minZoom: 0,
    maxZoom: 21,
    zoomSnap: 0,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    dragging: !isStill,
    touchZoom: !isStill,
    scrollWheelZoom: !isStill,
    doubleClickZoom: !isStill,
    boxZoom: !isStill,
    keyboard: !isStill,
  });
  map.panTo(leafletCenter(map, initialCamera, padding), { animate: false });
  map.addLayer(new LandLayer({ updateWhenZooming: false, updateWhenIdle: false }));

  // In a hidden tab the element has no size. The map keeps its last one, and so keeps its view.
  const sizeObserver = new ResizeObserver(() => {
    if (element.clientWidth > 0 && element.clientHeight > 0) {
      map.invalidateSize();
    }
  });
  sizeObserver.observe(element);
  map.on('unload', () => sizeObserver.disconnect());
  return map;
}

export function hasBeenShown(map: LeafletMap): boolean {
  return map.getSize().x > 0;
}
