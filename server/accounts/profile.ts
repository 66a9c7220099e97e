import type { Backend } from '../Backend';
import { Refusal } from '../http/Refusal';
import { tidyAfterRemoval } from '../media/sweep';
import { sha256 } from '../sha256';
import type { Account } from './AccountStore';
import { recipientAllowance } from './mailLinks';

export async function changePassword(
  { accounts, passwords }: Backend,
  account: Account,
  newPassword: string,
  keptToken: string,
): Promise<void> {
  const passwordHash = await passwords.hash(newPassword);
  if (!(await accounts.changePassword(account, passwordHash, sha256(keptToken)))) {
    throw new Refusal('conflict', 'Your password has just been changed somewhere else.');
  }
}

export async function deleteAccount(backend: Backend, account: Account): Promise<void> {
  // An unverified address may be a stranger's, whom signing up again and again would flood.
  if (account.emailVerified) {
    await recipientAllowance(backend, account.email, 'verify').forget();
    await recipientAllowance(backend, account.email, 'reset').forget();
  }
  await backend.accounts.delete(account.id);
  await tidyAfterRemoval(backend);
  await backend.media.forgetDeletedOwners();
}
