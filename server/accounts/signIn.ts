import type { Credentials, Session } from '@lagan/domain/accounts';
import { limits } from '@lagan/domain/limits';
import type { Backend } from '../Backend';
import { Refusal } from '../http/Refusal';
import { allowance, giveBackToEach, takeFromEach, type Allowance } from '../throttle/allowance';
import { startSession } from './sessions';

/**
 * Counts a guess before it is checked, so that parallel ones cannot slip through, and answers
 * the allowances that it was taken from.
 */
async function countGuess(backend: Backend, target: string, network: string): Promise<Allowance[]> {
  const { byNetwork, atAccount, byNetworkAtAccount, inReserve } = limits.wrongPasswords;
  const fromNetwork = allowance(backend, byNetwork, `guesses by ${network}`);
  const usual = [
    fromNetwork,
    allowance(backend, byNetworkAtAccount, `guesses by ${network} at ${target}`),
    allowance(backend, atAccount, `guesses at ${target}`),
  ];
  // Strangers can use up the account's allowance, so each network keeps its first few guesses.
  const reserve = [
    fromNetwork,
    allowance(backend, inReserve, `guesses by ${network} at ${target}`),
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

export async function signIn(
  backend: Backend,
  { email, password }: Credentials,
  network: string,
): Promise<Session> {
  const account = await backend.accounts.findByEmail(email);
  // Guesses count against the current password, so a reset lets its owner straight back in.
  const counted = await countGuess(backend, account?.passwordHash ?? email, network);

  if (!account) {
    // An unknown email then takes as long as a wrong password.
    await backend.passwords.hash(password);
  }
  if (!account || !(await backend.passwords.matches(password, account.passwordHash))) {
    throw new Refusal('wrong_credentials', 'Wrong email or password.');
  }
  await giveBackToEach(counted);
  return startSession(backend, account);
}
