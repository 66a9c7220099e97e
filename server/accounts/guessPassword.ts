import type { Credentials } from '@lagan/domain/accounts';
import { limits } from '@lagan/domain/limits';
import type { Backend } from '../Backend';
import { Refusal } from '../http/Refusal';
import { allowance, giveBackToEach, takeFromEach, type Allowance } from '../throttle/allowance';
import type { Account } from './AccountStore';

/**
 * Counts a guess before it is checked, so that parallel ones cannot slip through, and answers
 * the allowances that it was taken from.
 */
async function countGuess(
  backend: Backend,
  target: string,
  network: string,
  userId?: string,
): Promise<Allowance[]> {
  const { byNetwork, atAccount, byNetworkAtAccount, inReserve } = limits.wrongPasswords;
  const fromNetwork = allowance(backend, byNetwork, `guesses by ${network}`);
  const usual = [
    fromNetwork,
    allowance(backend, byNetworkAtAccount, `guesses by ${network} at ${target}`, userId),
    allowance(backend, atAccount, `guesses at ${target}`, userId),
  ];
  // Strangers can use up the account's allowance, so each network keeps its first few guesses.
  const reserve = [
    fromNetwork,
    allowance(backend, inReserve, `guesses by ${network} at ${target}`, userId),
  ];

  if (await takeFromEach(usual)) {
    return usual;
  }
  if (await takeFromEach(reserve)) {
    return reserve;
  }
  throw new Refusal(
    'too_many_requests',
    `Too many wrong passwords. Try again in ${byNetworkAtAccount.perSeconds / 60} minutes.`,
  );
}

/** Answers the account if the password is right. A wrong one is counted against the caller. */
export async function guessPassword(
  backend: Backend,
  { email, password }: Credentials,
  network: string,
): Promise<Account | undefined> {
  const account = await backend.accounts.findByEmail(email);
  // Guesses count against the current password, so a reset lets its owner straight back in.
  const counted = await countGuess(backend, account?.passwordHash ?? email, network, account?.id);

  if (!account) {
    // An unknown email then takes as long as a wrong password.
    await backend.passwords.hash(password);
    return undefined;
  }
  if (!(await backend.passwords.matches(password, account.passwordHash))) {
    return undefined;
  }
  await giveBackToEach(counted);
  return account;
}
