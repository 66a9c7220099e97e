import { setTimeout as sleep } from 'node:timers/promises';

const patienceMs = 40_000;

/** Waits for something that another process does, and that sends no event. */
export async function until(isSo: () => boolean | Promise<boolean>) {
  const deadline = Date.now() + patienceMs;
  while (!(await isSo())) {
    if (Date.now() > deadline) {
      throw new Error(`This never came true: ${isSo}`);
    }
    await sleep(20);
  }
}
