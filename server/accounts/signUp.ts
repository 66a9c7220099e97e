import type { Credentials, Session } from '@lagan/domain/accounts';
import { limits } from '@lagan/domain/limits';
import type { Backend } from '../Backend';
import { Refusal } from '../http/Refusal';
import { allowance } from '../throttle/allowance';
import { startSession } from './sessions';

const emailTaken = 'An account with this email already exists.';

export async function signUp(
  backend: Backend,
  { email, password }: Credentials,
  network: string,
): Promise<Session> {
  // A refused sign-up shows that the email has an account, so nobody may try a long list.
  const refusals = allowance(backend, limits.takenEmailsByNetwork, `taken emails by ${network}`);
  if (await refusals.isUsedUp()) {
    throw new Refusal('too_many_requests', 'Too many attempts to sign up. Try again later.');
  }

  const account = await backend.accounts.create({
    email,
    passwordHash: await backend.passwords.hash(password),
    displayName: email.split('@')[0].slice(0, limits.displayNameLength),
    createdAt: backend.clock.now(),
  });
  if (!account) {
    await refusals.take();
    throw new Refusal('conflict', emailTaken, { email: emailTaken });
  }
  return startSession(backend, account);
}
