import { pinPagesOf } from '../../../bench/pinServer';
import { viewportOf } from '../../../dev/stand-ins/MemoryMapView';
import type { Camera } from '../../../src/device/MapView';
import { clusterPins } from '../../../src/services/pins/clusters';
import { indexPage, type Pin } from '../../../src/services/pins/indexedPage';
import { noFilter, type MapFilter } from '../../../src/services/pins/mapFilter';
import type { PinQuery } from '../../../src/services/pins/pinQueries';
import { areaWithin, wholeWorld } from '../../../src/services/pins/world';

export function aPin(details: Partial<Pin> = {}): Pin {
  return {
    id: '1',
    title: 'Mercedes',
    position: { lat: 36.5, lon: -6.3 },
    isApproximate: false,
    countryCode: 'ES',
    period: null,
    ...details,
  };
}

export function pinsAt(...places: [lat: number, lon: number][]): Pin[] {
  return places.map(([lat, lon], index) => aPin({ id: String(index + 1), position: { lat, lon } }));
}

export function queryOver(pins: Pin[], filter: Partial<MapFilter> = {}): PinQuery {
  const pages = pinPagesOf(pins).map(page => indexPage(JSON.stringify(page)));
  return { pages, filter: { ...noFilter, ...filter }, area: wholeWorld };
}

export function clustersSeenFrom(camera: Camera, pins: Pin[]) {
  const area = areaWithin(viewportOf(camera).bounds);
  return clusterPins({ ...queryOver(pins), area }, camera.zoom);
}
