import type { MediaSize } from '@lagan/domain/media';
import { mediaFormats, type MediaFormat } from '@lagan/domain/mediaFormats';
import { ApiError } from '../api/ApiError';

export function formatWith(mime: string): MediaFormat {
  const format = mediaFormats.find(each => each.mime === mime);
  if (!format) {
    throw new ApiError('failed');
  }
  return format;
}

// iOS takes an image with no extension for a PNG, and then cannot find it.
export function cachedNameOf(
  id: string,
  copy: MediaSize | 'original',
  format: MediaFormat,
): string {
  return `${id}.${copy}.${format.extension}`;
}

/** The name of every media file on the phone starts with its id and a dot. */
export function mediaIdIn(fileName: string): string {
  return fileName.slice(0, fileName.indexOf('.'));
}
