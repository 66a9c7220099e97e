import type { MediaRequest } from '../media/mediaCache';

/** The server makes an image's smaller copies as JPEG, whatever the original is. */
export function smallerCopy(id: string, size: 'thumbnail' | 'screen'): MediaRequest {
  return { id, size, mime: 'image/jpeg' };
}
