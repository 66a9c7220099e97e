import { useEffect, useState } from 'react';

/**
 * Runs a memoised computation each time it changes, and abandons the one before.
 * The last result stays until the next is ready, so that the map never blinks.
 */
export function useLatestResult<Result>(
  compute: (signal: AbortSignal) => Promise<Result>,
): Result | null {
  const [result, setResult] = useState<Result | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    compute(signal).then(
      computed => {
        if (!signal.aborted) {
          setResult(computed);
        }
      },
      error => {
        if (!signal.aborted) {
          throw error;
        }
      },
    );
    return () => controller.abort();
  }, [compute]);

  return result;
}
