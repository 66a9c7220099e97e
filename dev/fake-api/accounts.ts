import { randomBytes } from 'node:crypto';
import type { Credentials, Session, User } from '@lagan/domain/accounts';
import { grantCurator } from '@lagan/server/accounts/curators';
import type { LinkPurpose } from '@lagan/server/accounts/AccountStore';
import { linkPaths } from '@lagan/server/accounts/mailLinks';
import type { InjectOptions } from 'fastify';
import type { LocalApi } from './createFakeApi';

export type Role = 'unverified' | 'researcher' | 'curator';
export type TestAccount = Session & Credentials;

async function demand({ server }: LocalApi, request: InjectOptions) {
  const response = await server.inject(request);
  if (response.statusCode >= 400) {
    throw new Error(`${request.url} answered ${response.statusCode}: ${response.body}`);
  }
  return response;
}

export function newestMailToken({ mails }: LocalApi, email: string, purpose: LinkPurpose): string {
  const mail = mails.findLast(
    ({ to, text }) => to === email.toLowerCase() && text.includes(linkPaths[purpose]),
  );
  const token = mail?.text.match(/\?token=(\w+)/)?.[1];
  if (!token) {
    throw new Error(`No ${purpose} link was mailed to ${email}.`);
  }
  return token;
}

export async function openVerificationMail(api: LocalApi, email: string): Promise<void> {
  const token = newestMailToken(api, email, 'verify');
  await demand(api, { method: 'POST', url: '/v1/auth/verify', body: { token } });
}

export async function createAccount(
  api: LocalApi,
  options: Partial<Credentials> & { role: Role },
): Promise<TestAccount> {
  const { role, password = 'astrolabe1' } = options;
  const email = options.email ?? `${role}-${randomBytes(4).toString('hex')}@example.org`;

  const body = { email, password };
  const signedUp = await demand(api, { method: 'POST', url: '/v1/auth/sign-up', body });
  const { token } = signedUp.json<Session>();
  if (role !== 'unverified') {
    await openVerificationMail(api, email);
  }
  if (role === 'curator') {
    await grantCurator(api.backend.accounts, email);
  }

  const me = await demand(api, { url: '/v1/me', headers: { authorization: `Bearer ${token}` } });
  return { token, user: me.json<User>(), email, password };
}
