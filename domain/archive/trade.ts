import { z } from 'zod';
import { limits } from '../limits';
import { positionSchema } from '../positions';
import { requiredTextSchema, textSchema } from '../text';
import { commonFieldsSchema } from './commonFields';
import { linkedIdsSchema, rowsSchema, rowTextSchema } from './rows';

export const portSchema = positionSchema.extend({
  name: requiredTextSchema(limits.recordTitleLength, 'Name the port.'),
});

export const tradeSchema = commonFieldsSchema.safeExtend({
  type: z.literal('trade'),
  narrative: textSchema(limits.longTextLength).default(''),
  cargoes: rowsSchema(rowTextSchema),
  ports: rowsSchema(portSchema),
  context: textSchema(limits.longTextLength).default(''),
  curiosities: rowsSchema(rowTextSchema),
  routeIds: linkedIdsSchema,
});

export type Port = z.infer<typeof portSchema>;
