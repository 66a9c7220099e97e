import { z } from 'zod';
import { limits } from '../limits';
import { editSchema } from './edits';
import { caseItemSchema, itemIdSchema, uuidSchema } from './items';

/**
 * `after` is the cursor from the last answer to edits in the same sync. A server that does not know
 * it was restored from a backup meanwhile, and answers 409 so that the phone sends them again.
 */
const afterSchema = uuidSchema.optional();

/** The body of `POST cases/edits`. An edit that cannot be read is refused alone, by its id. */
export const editBatchSchema = z.object({
  /** By the phone's clock. Its gap to the server's clock corrects each edit's `madeAt`. */
  sentAt: z.iso.datetime(),
  after: afterSchema,
  edits: z.array(z.union([editSchema, z.object({ id: uuidSchema })])).max(limits.editsInBatch),
});

export const editAnswersSchema = z.object({
  answers: z.array(z.object({ editId: uuidSchema, refusal: z.string().nullable() })),
  cursor: uuidSchema,
});

/** The query of `GET cases/changes`. */
export const changesQuerySchema = z.object({ since: uuidSchema.optional(), after: afterSchema });

export const changesSchema = z.object({
  items: z.array(caseItemSchema),
  deleted: z.array(z.object({ caseId: uuidSchema, id: itemIdSchema })),
  /** Null while the account has never had an edit. */
  cursor: uuidSchema.nullable(),
  /** True when `since` was absent or unknown, so that these changes start from nothing. */
  isFromStart: z.boolean(),
  /** The changes are whole only once the pages up to the last have been put together. */
  hasMore: z.boolean(),
});

export type EditBatch = z.infer<typeof editBatchSchema>;
export type EditAnswers = z.infer<typeof editAnswersSchema>;
export type ChangesQuery = z.infer<typeof changesQuerySchema>;
export type Changes = z.infer<typeof changesSchema>;
