import type { NewItem } from '@lagan/domain/cases/items';
import type { Bounds } from '@lagan/domain/geometry/bounds';
import type { Position } from '@lagan/domain/positions';
import { v4 as uuid } from 'uuid';

export function cornersOf({ west, south, east, north }: Bounds): Position[] {
  return [
    { lat: south, lon: west },
    { lat: south, lon: east },
    { lat: north, lon: east },
    { lat: north, lon: west },
  ];
}

/** It holds the wreck that tests publish by default. */
export const aroundSantaClara = cornersOf({ west: -7, south: 36, east: -6, north: 37 });

export function newZone(name: string, polygon = aroundSantaClara): NewItem {
  return { type: 'zone', id: uuid(), name, kind: 'search', polygon };
}
