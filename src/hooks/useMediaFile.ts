import { useEffect, useState } from 'react';
import { useAccount } from '../contexts/AccountContext';
import type { MediaRequest } from '../services/media/mediaCache';

interface Download {
  uri?: string;
  progress: number;
  error?: unknown;
}

/** Gives the file's place on the phone, once it has been downloaded. */
export function useMediaFile({ id, size, mime }: MediaRequest) {
  const { media, connection } = useAccount();
  const [download, setDownload] = useState<Download>({ progress: 0 });
  const [attempt, setAttempt] = useState(0);
  const hasFailed = download.error !== undefined;

  useEffect(() => {
    let isWanted = true;
    const report = (next: Download) => isWanted && setDownload(next);
    media
      .uriOf({ id, size, mime }, progress => report({ progress }))
      .then(
        uri => report({ uri, progress: 1 }),
        error => report({ error, progress: 0 }),
      );
    return () => {
      isWanted = false;
      setDownload({ progress: 0 });
    };
  }, [media, id, size, mime, attempt]);

  useEffect(() => {
    if (hasFailed) {
      return connection.onChance(() => setAttempt(count => count + 1));
    }
  }, [connection, hasFailed]);

  return { ...download, retry: () => setAttempt(count => count + 1) };
}
