import { emailSchema } from '@lagan/domain/accounts';
import { Refusal } from '../http/Refusal';
import type { Account, AccountStore } from './AccountStore';

async function requireAccount(accounts: AccountStore, typedEmail: string): Promise<Account> {
  const email = emailSchema.safeParse(typedEmail);
  const account = email.success && (await accounts.findByEmail(email.data));
  if (!account) {
    throw new Refusal('not_found', `No account has the email ${typedEmail}.`);
  }
  return account;
}

export async function grantCurator(accounts: AccountStore, email: string): Promise<void> {
  const account = await requireAccount(accounts, email);
  if (!account.emailVerified) {
    throw new Refusal('unverified', `${account.email} must verify their email first.`);
  }
  await accounts.setCurator(account.id, true);
}

export async function revokeCurator(accounts: AccountStore, email: string): Promise<void> {
  const account = await requireAccount(accounts, email);
  await accounts.setCurator(account.id, false);
}
