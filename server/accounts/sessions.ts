import type { Session, User } from '@lagan/domain/accounts';
import { limits } from '@lagan/domain/limits';
import type { Backend } from '../Backend';
import { Refusal } from '../http/Refusal';
import { secondsAfter } from '../secondsAfter';
import { sha256 } from '../sha256';
import type { Account } from './AccountStore';
import { issueToken } from './issueToken';

// Extending a session on every request would turn each read into a write.
const smallestExtensionSeconds = 10 * 60;

function toUser({ id, email, emailVerified, displayName, isCurator, createdAt }: Account): User {
  return { id, email, emailVerified, displayName, isCurator, createdAt: createdAt.toISOString() };
}

export async function startSession(
  { accounts, clock }: Backend,
  account: Account,
): Promise<Session> {
  const { token, stored } = issueToken(clock, account.id, limits.sessionIdleSeconds);
  if (!(await accounts.addSession(stored, account.passwordHash))) {
    throw new Refusal('wrong_credentials', 'The password has just changed. Use the new one.');
  }
  return { token, user: toUser(account) };
}

export async function authenticate({ accounts, clock }: Backend, token: string): Promise<User> {
  const tokenHash = sha256(token);
  const session = await accounts.findSession(tokenHash, clock.now());
  if (!session) {
    throw new Refusal('signed_out', 'Your session has ended. Sign in again.');
  }
  const expiresAt = secondsAfter(clock.now(), limits.sessionIdleSeconds);
  if (expiresAt > secondsAfter(session.expiresAt, smallestExtensionSeconds)) {
    await accounts.extendSession(tokenHash, expiresAt);
  }
  return toUser(session.account);
}

export function endSession({ accounts }: Backend, token: string): Promise<void> {
  return accounts.deleteSession(sha256(token));
}
