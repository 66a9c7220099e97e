const DAY_MS = 24 * 60 * 60 * 1000;

/** Turns back the date alone, so that the app's timers keep running. */
export async function aDayAgo(action: () => Promise<void>) {
  jest.useFakeTimers({
    now: Date.now() - DAY_MS,
    advanceTimers: true,
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'performance',
    ],
  });
  try {
    await action();
  } finally {
    jest.useRealTimers();
  }
}
