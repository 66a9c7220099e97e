import { createAccount, type TestAccount } from '../../../dev/fake-api/accounts';
import { hour } from '../support/auth';
import type { TestApi } from '../support/describeApi';

export const roles = [
  'guest',
  'unverified user',
  'another researcher',
  'owner',
  'curator',
] as const;

export type Role = (typeof roles)[number];
export type Accounts = Record<Exclude<Role, 'guest'>, TestAccount>;

export function waitOutRateLimits({ clock }: TestApi) {
  clock.advance(hour);
}

export async function createAccounts(api: TestApi): Promise<Accounts> {
  waitOutRateLimits(api);
  return {
    'unverified user': await createAccount(api, { role: 'unverified' }),
    'another researcher': await createAccount(api, { role: 'researcher' }),
    owner: await createAccount(api, { role: 'researcher' }),
    curator: await createAccount(api, { role: 'curator' }),
  };
}
