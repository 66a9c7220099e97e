import type { ArchiveRecord, MediaChanges } from '@lagan/domain/archive/record';
import { imageLabelSchema } from '@lagan/domain/media';
import { z } from 'zod';
import type { StagedFile } from '../../services/media/uploadQueue';

/** Set for a file that was picked in this form, and null for one that the server has. */
const stagedSchema = z.custom<StagedFile | null>();

export const typedMedia = z.object({
  images: z.array(z.object({ label: imageLabelSchema, staged: stagedSchema })),
  model: z.object({ sizeBytes: z.number(), staged: stagedSchema }).nullable(),
});

export type MediaValues = z.output<typeof typedMedia>;

export function mediaValuesOf(record?: ArchiveRecord): MediaValues {
  return {
    images: (record?.images ?? []).map(image => ({
      label: imageLabelSchema.parse(image),
      staged: null,
    })),
    model: record?.model ? { sizeBytes: record.model.sizeBytes, staged: null } : null,
  };
}

/**
 * `record` is the one that filled the form, so that a file which arrived since is never removed.
 * A model that is being replaced stays until its successor has arrived.
 */
export function mediaChangesTo(
  record: ArchiveRecord | undefined,
  { images, model }: MediaValues,
): MediaChanges {
  const { imageIds = [], modelFileId = null } = record ?? {};
  const labels = images.map(image => image.label);
  const removedImageIds = imageIds.filter(id => !labels.some(label => label.id === id));
  const removedModelIds = modelFileId !== null && model === null ? [modelFileId] : [];
  return { images: labels, removedMediaIds: [...removedImageIds, ...removedModelIds] };
}

export function uploadsFor(recordId: string, { images, model }: MediaValues) {
  const imageUploads = images.flatMap(({ label: { id, ...words }, staged }, index) =>
    staged ? { file: staged, fields: { recordId, ...words, position: String(index) } } : [],
  );
  return model?.staged
    ? [...imageUploads, { file: model.staged, fields: { recordId } }]
    : imageUploads;
}
