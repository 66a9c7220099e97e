import { useEffect, useEffectEvent, useState } from 'react';
import { useAccount } from '../contexts/AccountContext';

interface Download<Uri> {
  uri?: Uri;
  progress: number;
  error?: unknown;
}

/** Follows a file onto the phone. It starts over when `key` changes, and retries once back online. */
export function useDownload<Uri>(
  key: string,
  fetchUri: (onProgress: (fraction: number) => void) => Promise<Uri>,
) {
  const { connection } = useAccount();
  const [download, setDownload] = useState<Download<Uri>>({ progress: 0 });
  const [attempt, setAttempt] = useState(0);
  const hasFailed = download.error !== undefined;
  const start = useEffectEvent(fetchUri);

  useEffect(() => {
    let isWanted = true;
    const report = (next: Download<Uri>) => isWanted && setDownload(next);
    start(progress => report({ progress })).then(
      uri => report({ uri, progress: 1 }),
      error => report({ error, progress: 0 }),
    );
    return () => {
      isWanted = false;
      setDownload({ progress: 0 });
    };
  }, [key, attempt]);

  useEffect(() => {
    if (hasFailed) {
      return connection.onChance(() => setAttempt(count => count + 1));
    }
  }, [connection, hasFailed]);

  return { ...download, retry: () => setAttempt(count => count + 1) };
}
