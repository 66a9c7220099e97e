import { z } from 'zod';

export const axes = {
  lat: { name: 'latitude', limit: 90, positive: 'N', negative: 'S' },
  lon: { name: 'longitude', limit: 180, positive: 'E', negative: 'W' },
} as const;

export type Axis = keyof typeof axes;

export function outOfRange(axis: Axis): string {
  const { name, limit } = axes[axis];
  return `A ${name} lies between -${limit} and ${limit}.`;
}

function coordinateSchema(axis: Axis) {
  const { name, limit } = axes[axis];
  return z.number(`Enter a ${name}.`).min(-limit, outOfRange(axis)).max(limit, outOfRange(axis));
}

export const latitudeSchema = coordinateSchema('lat');
export const longitudeSchema = coordinateSchema('lon');
export const positionSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });

export type Position = z.infer<typeof positionSchema>;

/** Brings any longitude into the range from -180 up to 180. */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.floor((lon + 180) / 360);
}

/** Five decimals are about a metre. */
export function roundedPosition({ lat, lon }: Position, decimals = 5): Position {
  return { lat: Number(lat.toFixed(decimals)), lon: Number(lon.toFixed(decimals)) };
}

function formatCoordinate(degrees: number, axis: Axis): string {
  const rounded = Math.abs(degrees).toFixed(4);
  const isNegative = degrees < 0 && Number(rounded) !== 0;
  return `${rounded}° ${isNegative ? axes[axis].negative : axes[axis].positive}`;
}

export function formatPosition({ lat, lon }: Position): string {
  return `${formatCoordinate(lat, 'lat')}, ${formatCoordinate(lon, 'lon')}`;
}
