import { z } from 'zod';
import { limits } from '../limits';
import { requiredTextSchema, textSchema } from '../text';
import { rowsSchema } from './rows';

/** Any other scheme could start a call, a payment or another app. */
export function isWebLink(url: string): boolean {
  return /^https?:\/\/[^\s/]\S*$/i.test(url);
}

export const sourceSchema = z.object({
  label: requiredTextSchema(limits.shortTextLength, 'Name the source.'),
  url: textSchema(limits.linkLength)
    .refine(isWebLink, 'Enter a link that starts with https:// or http://.')
    .nullable()
    .default(null),
});

export const sourcesSchema = rowsSchema(sourceSchema);

export type Source = z.infer<typeof sourceSchema>;
