import pLimit from 'p-limit';

/**
 * A run under way may have missed the newest change, so one more can wait behind it.
 * Every call made meanwhile shares that waiting run.
 */
export function withoutOverlap(work: () => Promise<unknown>): () => Promise<void> {
  const oneAtATime = pLimit(1);
  let waitingRun: Promise<void> | null = null;

  async function run() {
    waitingRun = null;
    await work();
  }

  return () => {
    waitingRun ??= oneAtATime(run);
    return waitingRun;
  };
}
