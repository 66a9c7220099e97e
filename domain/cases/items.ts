import { z } from 'zod';
import { recordIdSchema } from '../archive/commonFields';
import { polygonSchema } from '../geometry/polygonSchema';
import { limits } from '../limits';
import { mediaFileSchema, mediaIdSchema } from '../media';
import { partialDateSchema } from '../partialDates';
import { positionSchema } from '../positions';
import { requiredTextSchema, textSchema } from '../text';

/** Phones make the ids of cases, items and edits, so that all of them can be made offline. */
export const uuidSchema = z.uuid().toLowerCase();

/** A UUID, or an id derived from one. */
export const itemIdSchema = z.string().regex(/^[0-9a-f-]{36}(\.\w{1,9}){0,2}$/);

/** Two phones that add one record to a case must come to the same item. */
export const dossierItemIdOf = (caseId: string, recordId: string) => `${caseId}.${recordId}`;

export const cardIdOf = (itemId: string) => `${itemId}.card`;

export const boardColumnSchema = z.enum(['to_review', 'in_progress', 'confirmed']);
export const boardItemTypeSchema = z.enum(['dossier', 'note', 'zone', 'evidence']);

export const caseFieldsSchema = z.object({
  type: z.literal('case'),
  title: requiredTextSchema(limits.caseTitleLength, 'Enter a title.'),
  description: textSchema(limits.caseDescriptionLength),
  status: z.enum(['active', 'archived']),
});

export const noteFieldsSchema = z.object({
  type: z.literal('note'),
  body: requiredTextSchema(limits.noteLength, 'Write something first.'),
  dossierItemId: itemIdSchema.nullable(),
});

export const zoneFieldsSchema = z.object({
  type: z.literal('zone'),
  name: requiredTextSchema(limits.zoneNameLength, 'Name the zone.'),
  kind: z.enum(['hydrographic', 'search', 'other']),
  polygon: polygonSchema,
});

export const evidenceFieldsSchema = z.object({
  type: z.literal('evidence'),
  caption: requiredTextSchema(limits.shortTextLength, 'Enter a caption.'),
  date: partialDateSchema.nullable(),
  /** One field, so that one phone's latitude never ends up with another's longitude. */
  position: positionSchema.nullable(),
});

const newCaseSchema = caseFieldsSchema.extend({ id: uuidSchema });
const newNoteSchema = noteFieldsSchema.extend({ id: uuidSchema });
const newZoneSchema = zoneFieldsSchema.extend({ id: uuidSchema });
const newEvidenceSchema = evidenceFieldsSchema.extend({
  id: uuidSchema,
  mediaFileId: mediaIdSchema,
  mediaKind: z.enum(['image', 'document']),
});
const newCardSchema = z.object({
  type: z.literal('card'),
  id: itemIdSchema,
  refType: boardItemTypeSchema,
  refId: itemIdSchema,
  /** Without it, the card starts in the first column. */
  column: boardColumnSchema.optional(),
});
const newDossierItemSchema = z.object({
  type: z.literal('dossier'),
  id: itemIdSchema,
  recordId: recordIdSchema,
});

export const newItemSchema = z.discriminatedUnion('type', [
  newCaseSchema,
  newDossierItemSchema,
  newNoteSchema,
  newZoneSchema,
  newEvidenceSchema,
  newCardSchema,
]);

export const changedFieldsSchema = z.discriminatedUnion('type', [
  caseFieldsSchema.partial().extend({ type: z.literal('case') }),
  noteFieldsSchema.partial().extend({ type: z.literal('note') }),
  zoneFieldsSchema.partial().extend({ type: z.literal('zone') }),
  evidenceFieldsSchema.partial().extend({ type: z.literal('evidence') }),
]);

const stampSchema = z.object({ editId: uuidSchema, madeAt: z.iso.datetime() });

const bookkeeping = {
  /** A case is an item too, and names itself here. */
  caseId: uuidSchema,
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  /** For each field, the edit that last wrote it. */
  stamps: z.record(z.string(), stampSchema),
};

export const caseItemSchema = z.discriminatedUnion('type', [
  newCaseSchema.extend(bookkeeping),
  newDossierItemSchema.extend(bookkeeping),
  newNoteSchema.extend({
    ...bookkeeping,
    /** Texts that lost to another phone's. */
    earlierVersions: z.array(stampSchema.extend({ body: z.string() })),
  }),
  newZoneSchema.extend({ ...bookkeeping, polygon: z.array(positionSchema), areaKm2: z.number() }),
  newEvidenceSchema.extend({
    ...bookkeeping,
    /** Null until the file has reached the server. */
    file: mediaFileSchema.pick({ mime: true, sizeBytes: true }).nullable(),
  }),
  newCardSchema.extend({ ...bookkeeping, column: boardColumnSchema, position: z.int() }),
]);

export type Stamp = z.infer<typeof stampSchema>;
export type NewItem = z.infer<typeof newItemSchema>;
export type ChangedFields = z.infer<typeof changedFieldsSchema>;
export type CaseItem = z.infer<typeof caseItemSchema>;
export type ItemType = CaseItem['type'];
export type ItemOf<Type extends ItemType> = Extract<CaseItem, { type: Type }>;
export type Case = ItemOf<'case'>;
export type DossierItem = ItemOf<'dossier'>;
export type Note = ItemOf<'note'>;
export type NoteVersion = Note['earlierVersions'][number];
export type Zone = ItemOf<'zone'>;
export type Evidence = ItemOf<'evidence'>;
export type BoardCard = ItemOf<'card'>;
export type BoardColumn = BoardCard['column'];
export type BoardItem = ItemOf<BoardCard['refType']>;
