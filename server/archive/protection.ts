import type { WreckContent } from '@lagan/domain/archive/wreck';

/** Where a wreck lies, and whether that is a secret. Queries read these together. */
export const siteFields = ['lat', 'lon', 'positionAccuracy', 'isProtected'] as const;

export type Site = Pick<WreckContent, (typeof siteFields)[number]>;

function roundToTenth(degrees: number): number {
  const tenths = Math.round(degrees * 10);
  // A negative zero would tell which side of the equator or of Greenwich the site is on.
  return tenths === 0 ? 0 : tenths / 10;
}

/** The wreck as anyone may see it. A protected site is given only to a tenth of a degree. */
export function withPublicPosition<Wreck extends Site>(wreck: Wreck): Wreck {
  if (!wreck.isProtected || wreck.lat === null || wreck.lon === null) {
    return wreck;
  }
  return {
    ...wreck,
    lat: roundToTenth(wreck.lat),
    lon: roundToTenth(wreck.lon),
    positionAccuracy: 'approximate',
  };
}
