import { importOptionsSchema, type ImportOptions } from '@lagan/domain/imports';
import writeExcelFile from 'write-excel-file/universal';
import { matchColumns } from '../../../imports/reading/matchColumns';
import { readTable } from '../../../imports/reading/readTable';
import { readWrecks } from '../../../imports/reading/readWrecks';

type Cells = (string | number | boolean | Date | null)[][];

/** Reads a file as an import does, and gives each wreck as one flat object. */
export async function read(file: string | Uint8Array, options: Partial<ImportOptions> = {}) {
  const table = await readTable(Buffer.from(file));
  const register = readWrecks(table, {
    ...importOptionsSchema.parse({ register: 'Coastal survey', ...options }),
    mapping: options.mapping ?? matchColumns(table),
  });
  const wrecks = register.wrecks.map(({ reference, heldFields, content }) => ({
    reference,
    heldFields,
    ...content,
  }));
  return { ...register, wrecks };
}

export async function workbook(sheets: Record<string, Cells>): Promise<Buffer> {
  const blob = await writeExcelFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: 'dd/mm/yy' })),
  ).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}

export function pointFeature(lon: number, lat: number, properties: object = {}) {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lon, lat] }, properties };
}

export function geoJson(features: object[], members: object = {}): string {
  return JSON.stringify({ type: 'FeatureCollection', features, ...members });
}
