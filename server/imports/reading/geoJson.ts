import { excerptOf } from '@lagan/domain/text';
import { z } from 'zod';
import { Refusal } from '../../http/Refusal';
import { cellOf, checkColumnCount, checkRowCount, type Sheet } from './table';

const collectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  crs: z.object({ properties: z.record(z.string(), z.unknown()) }).nullish(),
  features: z.array(z.unknown()).min(1),
});

const geometrySchema = z.object({ type: z.string(), coordinates: z.array(z.unknown()).nullish() });

const featureSchema = z.object({
  id: z.unknown().optional(),
  geometry: geometrySchema.nullish(),
  properties: z.record(z.string(), z.unknown()).nullish(),
});

// WGS 84, and ETRS89 and NAD83, which lie within two metres of it.
const usableSystem = /\b(CRS:?84|4326|4979|4258|4269)$/i;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Refusal('invalid', `The file is not valid JSON. ${excerptOf(String(error))}`);
  }
}

function parseFeatures(text: string): unknown[] {
  const { data: collection } = collectionSchema.safeParse(parseJson(text));
  if (!collection) {
    throw new Refusal(
      'invalid',
      'A GeoJSON file needs a FeatureCollection with at least one feature.',
    );
  }
  if (collection.crs) {
    const system = Object.values(collection.crs.properties).map(cellOf).join(' ');
    if (!usableSystem.test(system)) {
      throw new Refusal(
        'invalid',
        `The positions are in the coordinate system ${excerptOf(system)}. Export the file in WGS 84 (EPSG:4326).`,
      );
    }
  }
  checkRowCount(collection.features.length);
  return collection.features;
}

/** A point as map programs write it in a CSV file. Any other shape gives only its type. */
function geometryCell({ type, coordinates }: z.infer<typeof geometrySchema>): string {
  const isOnePoint = type === 'Point' || (type === 'MultiPoint' && coordinates?.length === 1);
  if (!isOnePoint) {
    return type;
  }
  const lonAndLat = (coordinates ?? []).flat().slice(0, 2).map(cellOf).join(' ').trim();
  return lonAndLat === '' ? '' : `POINT (${lonAndLat})`;
}

/** Each feature is a row, and each property a column. */
export function readGeoJson(text: string): Sheet {
  const propertyNames = new Set<string>();
  const rows = parseFeatures(text).map((value, index) => {
    const { data: feature } = featureSchema.safeParse(value);
    if (!feature) {
      throw new Refusal('invalid', `Feature ${index + 1} is not valid GeoJSON.`);
    }
    const properties = new Map(Object.entries(feature.properties ?? {}));
    for (const name of properties.keys()) {
      propertyNames.add(name);
    }
    checkColumnCount(propertyNames.size);

    const geometry = feature.geometry ? geometryCell(feature.geometry) : '';
    const values = [geometry, feature.id, ...[...propertyNames].map(name => properties.get(name))];
    return { number: index + 1, cells: values.map(cellOf) };
  });
  const headers = ['Geometry', 'Feature id', ...propertyNames];
  return { headers, rows, warnings: [], impliesDecimalPoint: true };
}
