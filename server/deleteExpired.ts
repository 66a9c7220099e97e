import type { Backend } from './Backend';

/** Expired rows are already ignored. This only frees their space. */
export async function deleteExpired({ accounts, counters, clock }: Backend): Promise<void> {
  await accounts.deleteExpired(clock.now());
  await counters.deleteExpired(clock.now());
}
