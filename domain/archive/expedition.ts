import { z } from 'zod';
import { limits } from '../limits';
import { partialDateSchema } from '../partialDates';
import { textSchema } from '../text';
import { commonFieldsSchema } from './commonFields';
import { linkedIdsSchema, rowsSchema, rowTextSchema } from './rows';
import { sourcesSchema } from './sources';

export const expeditionSchema = commonFieldsSchema.safeExtend({
  type: z.literal('expedition'),
  team: rowsSchema(
    z.object({ name: rowTextSchema, role: textSchema(limits.shortTextLength).default('') }),
  ),
  objectives: rowsSchema(rowTextSchema),
  technology: rowsSchema(rowTextSchema),
  chronology: rowsSchema(z.object({ date: partialDateSchema, event: rowTextSchema })),
  sources: sourcesSchema,
  /** The wrecks that it studied. */
  wreckIds: linkedIdsSchema,
});
