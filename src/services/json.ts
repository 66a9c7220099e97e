import type { z } from 'zod';

/** Null when the text is missing, is not JSON or has another shape. */
export function parseJson<Value>(schema: z.ZodType<Value>, text: string | null): Value | null {
  try {
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
