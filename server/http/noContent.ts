import { z } from 'zod';

/** The `response` of a route that answers with no body. */
export const noContent = { 204: z.undefined().describe('Done') };
