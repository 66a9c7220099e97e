import { z } from 'zod';
import { limits } from '../limits';
import {
  boardColumnSchema,
  changedFieldsSchema,
  itemIdSchema,
  newItemSchema,
  uuidSchema,
} from './items';

const inCase = z.object({ caseId: uuidSchema });
const onItem = inCase.extend({ itemId: itemIdSchema });
const onFields = onItem.extend({
  /** For each field, the edit whose value was on screen when editing began. */
  seen: z.record(z.string(), uuidSchema),
});

/** What the user wants done. */
const intentSchema = z.discriminatedUnion('action', [
  inCase.extend({ action: z.literal('add'), item: newItemSchema }),
  onFields.extend({ action: z.literal('update'), fields: changedFieldsSchema }),
  onItem.extend({
    action: z.literal('delete'),
    /** The edits whose work the user knew would go. */
    seenEditIds: z.array(uuidSchema).max(limits.editIdsInDelete),
  }),
  onFields
    .partial({ seen: true })
    .extend({ action: z.literal('move'), column: boardColumnSchema, index: z.int().min(0) }),
  onItem.extend({ action: z.literal('dismissVersion'), versionEditId: uuidSchema }),
]);

export const editSchema = intentSchema.and(z.object({ id: uuidSchema, madeAt: z.iso.datetime() }));

export type Intent = z.infer<typeof intentSchema>;
export type Edit = z.infer<typeof editSchema>;
export type EditOf<Action extends Edit['action']> = Extract<Edit, { action: Action }>;

export function editedItemId(edit: Edit): string {
  return edit.action === 'add' ? edit.item.id : edit.itemId;
}
