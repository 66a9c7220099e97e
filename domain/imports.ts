import { z } from 'zod';
import { sourceSchema } from './archive/sources';
import { countryCodeSchema, UNKNOWN_COUNTRY } from './countries';
import { limits } from './limits';
import { positionSchema } from './positions';
import { requiredTextSchema } from './text';

export const IMPORT_TOO_LARGE = `That file is too large. The limit is ${limits.importBytes / 1024 / 1024} MB.`;

/** What a column can fill. `position` is a latitude and a longitude in one cell. */
export const importFieldSchema = z.enum([
  'title',
  'reference',
  'lat',
  'lon',
  'position',
  'positionAccuracy',
  'isProtected',
  'countryCode',
  'lostYear',
  'builtYear',
  'vesselType',
  'cause',
  'depthM',
  'lengthM',
  'tonnage',
  'summary',
  'history',
  'yearFrom',
  'yearTo',
]);

/** For each field, the index of its column. */
const mappingSchema = z.partialRecord(importFieldSchema, z.int().min(0));

/** The body of `PUT imports/:id`, which reads the file again with these options. */
export const importOptionsSchema = z.object({
  /** Credited on each wreck. Importing under the same name again updates by reference. */
  register: requiredTextSchema(limits.recordTitleLength, 'Name the register.'),
  registerUrl: sourceSchema.shape.url,
  /** Null matches the columns by their headers. */
  mapping: mappingSchema.nullable().default(null),
  /** These two apply only where the file does not say. */
  countryCode: countryCodeSchema.default(UNKNOWN_COUNTRY),
  units: z.enum(['metres', 'feet']).default('metres'),
  protectsAll: z.boolean().default(false),
});

const previewSchema = z.object({
  counts: z.object({
    wrecks: z.int(),
    positioned: z.int(),
    protected: z.int(),
    /** Wrecks that the register already has. */
    updated: z.int(),
    problems: z.int(),
  }),
  /** About the whole file, such as columns that look swapped. */
  warnings: z.array(z.string()),
  sample: z.array(z.object({ title: z.string(), position: positionSchema })),
});

export const workingStages = ['reading', 'importing', 'publishing', 'unpublishing'] as const;

export const importSchema = z.object({
  id: z.uuid(),
  fileName: z.string(),
  createdAt: z.iso.datetime(),
  options: importOptionsSchema,
  stage: z.enum([...workingStages, 'previewed', 'draft', 'published']),
  /** How far a working stage has come, from 0 to 1. */
  progress: z.number(),
  /** Why the last step changed nothing. The import is then back at its resting stage. */
  failure: z.string().nullable(),
  /** Empty if the file could not be read at all. */
  columns: z.array(z.object({ header: z.string(), example: z.string() })),
  /** The mapping that was used, whether given or matched. */
  mapping: mappingSchema,
  preview: previewSchema.nullable(),
});

export const importListSchema = z.object({
  items: z.array(importSchema),
  nextCursor: z.string().nullable(),
});

const importProblemSchema = z.object({
  row: z.int(),
  column: z.string(),
  cell: z.string(),
  message: z.string(),
});

export const importProblemListSchema = z.object({
  items: z.array(importProblemSchema),
  nextCursor: z.string().nullable(),
});

export type ImportField = z.infer<typeof importFieldSchema>;
export type ImportMapping = z.infer<typeof mappingSchema>;
export type ImportOptions = z.infer<typeof importOptionsSchema>;
export type ImportPreview = z.infer<typeof previewSchema>;
export type ImportProblem = z.infer<typeof importProblemSchema>;
export type RegisterImport = z.infer<typeof importSchema>;

export function isWorking({ stage }: Pick<RegisterImport, 'stage'>): boolean {
  return workingStages.some(working => working === stage);
}
