import type { MediaFile } from '@lagan/domain/media';
import { useCallback, useEffect, useState } from 'react';
import type { ViewedImage } from '../../components/media/FullscreenImages';
import { useAccount } from '../../contexts/AccountContext';
import { useAction } from '../../hooks/useAction';
import { smallerCopy } from '../../services/archive/smallerCopy';

export function useGallery(images: MediaFile[]) {
  const { media } = useAccount();
  const [arrivedIds, setArrivedIds] = useState(new Set<string>());
  const [viewed, setViewed] = useState<{ images: ViewedImage[]; initialIndex: number } | null>(
    null,
  );

  /** Gives the images that could be had, which offline are those already on the phone. */
  const downloadAll = useCallback(async () => {
    const downloads = await Promise.allSettled(
      images.map(async image => {
        const uri = await media.uriOf(smallerCopy(image.id, 'screen'));
        setArrivedIds(ids => new Set(ids).add(image.id));
        return { ...image, uri };
      }),
    );
    return downloads.flatMap(download => (download.status === 'fulfilled' ? download.value : []));
  }, [media, images]);

  // A viewed record must read offline with all its images, opened or not.
  useEffect(() => {
    downloadAll();
  }, [downloadAll]);

  const opening = useAction(async (tappedId: string) => {
    await media.uriOf(smallerCopy(tappedId, 'screen'));
    const downloaded = await downloadAll();
    setViewed({
      images: downloaded,
      initialIndex: downloaded.findIndex(({ id }) => id === tappedId),
    });
  });

  return {
    viewed,
    opening,
    progress: images.filter(({ id }) => arrivedIds.has(id)).length / images.length,
    close: () => setViewed(null),
  };
}
