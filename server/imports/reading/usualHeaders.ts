import type { ImportField } from '@lagan/domain/imports';

function list(headers: string): string[] {
  return headers.split(/,\s+/);
}

const descriptionHeaders = list(`description, descriptif, details, caractéristiques, caract obj,
  notes, note, remarks, comments, comment, remarques, commentaires, commentaire, observations`);

export const placeHeaders = list(`place of loss, loss location, location of loss, where lost, place,
  location, locality, lieu du naufrage, lieu de perte, lieu, localisation`);

/** For each field, from the surest header to the least sure. Earlier fields choose first. */
export const usualHeaders: Record<ImportField, string[]> = {
  title:
    list(`wreck name, vessel name, ship name, name of wreck, name of vessel, name of ship, name,
    title, nom de l'épave, nom du navire, nom, titre, nombre, shipwreck, wreck, vessel, ship, épave,
    navire`),
  reference: list(`reference, ref, reference number, reference no, ref no, id, identifier,
    identifiant, inspire id, record id, record number, record no, uid, uuid, number, no, numéro,
    feature id, object id, fid`),
  lat: list('latitude, lat, y'),
  lon: list('longitude, lon, lng, long, x'),
  position: list(`geometry, position, coordinates, coords, coordonnées, lat lon, lat long, lat lng,
    latitude longitude, gps, wkt, geom, location, localisation`),
  positionAccuracy: list('position accuracy, accuracy, précision de la position, précision'),
  isProtected: list(
    `is protected, protected, protected site, protected wreck, protection,
    protection status, protected status, war grave, designated, protégé, protégée, site protégé`,
  ),
  countryCode: list(`country code, country iso, iso code, iso, iso2, iso3, country, country name,
    coastal state, code pays, pays, país`),
  lostYear:
    list(`lost year, year lost, year of loss, loss year, year sunk, sunk year, year of sinking,
    year wrecked, année du naufrage, année de perte, date lost, lost date, date of loss, loss date,
    date sunk, sunk date, date of sinking, sinking date, date wrecked, date du naufrage,
    date de perte, lost, sunk, sank, wrecked, year, année, date`),
  builtYear: list(`built year, year built, build year, year of build, date built, built,
    year launched, launched, année de construction, date de construction`),
  vesselType: list(`vessel type, ship type, type of vessel, type of ship, type de navire,
    type de bateau, type, type label, type labels, type name, type d'objet, type obj,
    classification, rig`),
  cause: list(
    'cause of loss, loss cause, cause of sinking, cause du naufrage, cause, reason, fate',
  ),
  depthM: list('depth, water depth, max depth, least depth, min depth, profondeur, brassiage'),
  lengthM: list('length, length overall, overall length, loa, longueur, long obj'),
  tonnage: list('tonnage, gross tonnage, gross tons, grt, gt, tons, tonnes, jauge, jauge brute'),
  summary: [...list('summary, résumé'), ...descriptionHeaders, ...placeHeaders],
  history: [
    ...list(`history, histoire, historique, circumstances of loss, circumstances,
      circonstances du naufrage, circonstances, circ nauf`),
    ...descriptionHeaders,
    ...placeHeaders,
  ],
  yearFrom: list('year from, from year, start year, earliest year, date from, année de début'),
  yearTo: list('year to, to year, end year, latest year, date to, année de fin'),
};
