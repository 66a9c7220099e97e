import type { Backend } from '../Backend';
import { secondsAfter } from '../secondsAfter';
import { sha256 } from '../sha256';

interface Rate {
  times: number;
  perSeconds: number;
}

/** How often one thing may happen, counted in the store that all servers share. */
export interface Allowance {
  /** Answers false when there is none left to take. */
  take(): Promise<boolean>;
  giveBack(): Promise<void>;
  isUsedUp(): Promise<boolean>;
  forget(): Promise<void>;
}

/** With a `userId`, the count is deleted along with that account. */
export function allowance(
  { counters, clock }: Backend,
  rate: Rate,
  subject: string,
  userId?: string,
): Allowance {
  const key = sha256(subject);
  return {
    take() {
      const now = clock.now();
      const expiresAt = secondsAfter(now, rate.perSeconds);
      return counters.increment(key, { maximum: rate.times, now, expiresAt }, userId);
    },
    giveBack: () => counters.decrement(key),
    isUsedUp: async () => (await counters.read(key, clock.now())) >= rate.times,
    forget: () => counters.delete(key),
  };
}

export async function giveBackToEach(allowances: Allowance[]): Promise<void> {
  await Promise.all(allowances.map(each => each.giveBack()));
}

/** Takes from all of them, or from none. */
export async function takeFromEach(allowances: Allowance[]): Promise<boolean> {
  const taken: Allowance[] = [];
  for (const each of allowances) {
    if (!(await each.take())) {
      await giveBackToEach(taken);
      return false;
    }
    taken.push(each);
  }
  return true;
}
