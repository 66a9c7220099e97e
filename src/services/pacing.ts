const SLICE_MS = 12;

/**
 * Returns a function for long work to await between its steps, so that the UI gets its turns.
 * It waits only once a slice of time is used up, because a timer can cost a whole frame.
 */
export function createPacer(): () => Promise<void> {
  let sliceStart = Date.now();

  return async () => {
    if (Date.now() - sliceStart >= SLICE_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStart = Date.now();
    }
  };
}
