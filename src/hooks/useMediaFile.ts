import { useAccount } from '../contexts/AccountContext';
import type { MediaRequest } from '../services/media/mediaCache';
import { useDownload } from './useDownload';

/** Gives the file's place on the phone, once it has been downloaded. */
export function useMediaFile(request: MediaRequest) {
  const { media } = useAccount();
  return useDownload(`${request.id}/${request.size}`, onProgress =>
    media.uriOf(request, onProgress),
  );
}
