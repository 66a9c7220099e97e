import { useRef, useState } from 'react';

/** Runs what a button does: never twice at once, and keeping its failure to show. */
export function useAction<Inputs extends unknown[]>(action: (...inputs: Inputs) => unknown) {
  // State alone would let through two taps that land before the next render.
  const isBusy = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function run(...inputs: Inputs) {
    if (isBusy.current) {
      return;
    }
    isBusy.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(...inputs);
    } catch (failure) {
      setError(failure);
    } finally {
      isBusy.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, error };
}

export type Action = ReturnType<typeof useAction<[]>>;
