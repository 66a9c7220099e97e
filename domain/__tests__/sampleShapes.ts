import type { Position } from '../positions';

/** Reads vertices written as `lat lon, lat lon, ...`. */
export function shape(text: string): Position[] {
  return text.split(', ').map(vertex => {
    const [lat, lon] = vertex.split(' ').map(Number);
    return { lat, lon };
  });
}

export const offCadiz = shape('36 -7, 36 -6, 37 -6, 37 -7');
export const halfOffCadiz = offCadiz.slice(0, 3);
export const bowTie = shape('36 -7, 37 -6, 36 -6, 37 -7');
export const acrossThe180th = shape('-1 179, -1 -179, 1 -179, 1 179');
