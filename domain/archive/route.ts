import { z } from 'zod';
import { limits } from '../limits';
import { positionSchema } from '../positions';
import { textSchema } from '../text';
import { commonFieldsSchema } from './commonFields';

const wrongPointCount = `A route has from 2 to ${limits.routePoints} points.`;

export const routeSchema = commonFieldsSchema.safeExtend({
  type: z.literal('route'),
  points: z.array(positionSchema).min(2, wrongPointCount).max(limits.routePoints, wrongPointCount),
  period: textSchema(limits.shortTextLength).default(''),
});
