import { useState } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMediaFile } from '../../hooks/useMediaFile';

export function useModelFile(id: string) {
  const { media } = useAccount();
  const isOnline = useIsOnline();
  const file = useMediaFile({ id, size: 'full', mime: 'model/gltf-binary' });
  const [attempt, setAttempt] = useState(1);

  async function openAgain() {
    // One failure is most often a lack of memory. A second suggests that our copy is damaged.
    if (attempt > 1 && isOnline) {
      // The cache forgets even a file that it cannot delete, so the download goes ahead anyway.
      await media.remove([id]).catch(() => {});
      file.retry();
    }
    setAttempt(attempt + 1);
  }

  return { file, attempt, openAgain };
}
