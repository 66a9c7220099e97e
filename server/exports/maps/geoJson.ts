import { MAP_NOTICE, NOT_FOR_NAVIGATION } from '../words';
import type { Place } from './places';

export function writeGeoJson(title: string, places: Place[]): string {
  return JSON.stringify({
    type: 'FeatureCollection',
    name: title,
    description: MAP_NOTICE,
    features: places.map(({ shape, ...properties }) => ({
      type: 'Feature',
      properties: { ...properties, notice: NOT_FOR_NAVIGATION },
      geometry: shape,
    })),
  });
}
