import type { Bounds } from '@lagan/domain/geometry/bounds';
import { wrapLongitude, type Position } from '@lagan/domain/positions';
import type { BoundingBox, Camera as GoogleCamera, LatLng } from 'react-native-maps';
import type { Camera } from '../../device/MapView';

export function toLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: wrapLongitude(lon) };
}

export function toPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lon: wrapLongitude(longitude) };
}

export function toGoogleCamera({ center, zoom }: Camera): GoogleCamera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

/** The library's type makes the zoom optional because Apple's map has none. Google's always has. */
export function toCamera({ center, zoom = 0 }: GoogleCamera): Camera {
  return { center: toPosition(center), zoom };
}

export function toBounds({ southWest, northEast }: BoundingBox): Bounds {
  const { lat: south, lon: west } = toPosition(southWest);
  const { lat: north, lon: east } = toPosition(northEast);
  const reaches180thMeridian = east <= west;
  return { west, south, east: reaches180thMeridian ? east + 360 : east, north };
}
