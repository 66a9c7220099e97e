import { z } from 'zod';
import { limits } from './limits';
import { textSchema } from './text';

export const mediaKindSchema = z.enum(['image', 'model', 'document']);

/** The phone makes the id, so that an upload sent twice is still one file. */
export const mediaIdSchema = z.uuid().toLowerCase();

/** What a curator says about one of a record's images. */
export const imageLabelSchema = z.object({
  id: mediaIdSchema,
  caption: textSchema(limits.shortTextLength).default(''),
  credit: textSchema(limits.shortTextLength).default(''),
});

export const mediaFileSchema = imageLabelSchema.extend({
  kind: mediaKindSchema,
  mime: z.string(),
  sizeBytes: z.int(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  /** Relative to the API's address. It answers only with a session token. */
  url: z.string(),
});

/** `GET media/:id?size=`. Only images have the smaller two, which are always JPEG. */
export const mediaSizeSchema = z.enum(['thumbnail', 'screen', 'full']);

export type MediaKind = z.infer<typeof mediaKindSchema>;
export type MediaFile = z.infer<typeof mediaFileSchema>;
export type MediaSize = z.infer<typeof mediaSizeSchema>;
