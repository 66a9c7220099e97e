import type { RecordSummary } from '@lagan/domain/archive/listing';
import type { ArchiveRecord, MediaChanges } from '@lagan/domain/archive/record';
import type { MediaFile } from '@lagan/domain/media';
import type { Backend } from '../Backend';
import type { StoredMedia } from './MediaStore';
import { tidyAfterRemoval } from './sweep';

type RecordMedia = Pick<ArchiveRecord, 'imageIds' | 'modelFileId' | 'images' | 'model'>;
type MediaMarks = Pick<RecordSummary, 'thumbnailId' | 'hasModel'>;

export function toMediaFile(media: StoredMedia): MediaFile {
  const { id, kind, mime, sizeBytes, width, height, caption, credit } = media;
  return { id, kind, mime, sizeBytes, width, height, caption, credit, url: `/v1/media/${id}` };
}

export async function mediaOfRecord({ media }: Backend, recordId: string): Promise<RecordMedia> {
  const files = (await media.listForRecords([recordId])).map(toMediaFile);
  const images = files.filter(file => file.kind === 'image');
  const model = files.find(file => file.kind === 'model') ?? null;
  return { imageIds: images.map(image => image.id), modelFileId: model?.id ?? null, images, model };
}

export async function withMediaMarks<Summary extends { id: string }>(
  { media }: Backend,
  summaries: Summary[],
): Promise<(Summary & MediaMarks)[]> {
  const allFiles = await media.listForRecords(summaries.map(summary => summary.id));
  return summaries.map(summary => {
    const files = allFiles.filter(file => file.recordId === summary.id);
    return {
      ...summary,
      thumbnailId: files.find(file => file.kind === 'image')?.id ?? null,
      hasModel: files.some(file => file.kind === 'model'),
    };
  });
}

export async function applyMediaChanges(
  backend: Backend,
  recordId: string,
  changes: MediaChanges,
): Promise<void> {
  await backend.media.applyChanges(recordId, changes);
  await tidyAfterRemoval(backend);
}
