import { randomUUID } from 'node:crypto';
import { createAccount, newestMailToken } from '../../../../dev/fake-api/accounts';
import { setUp, type Scene } from '../callRoute';

export const newPassword = 'chronometer7';

export const signUp = () => ({
  body: { email: `${randomUUID()}@example.org`, password: newPassword },
});

export const signIn = ({ caller }: Scene) => ({
  body: { email: caller.email, password: caller.password },
});

export const email = ({ caller }: Scene) => ({ body: { email: caller.email } });
export const password = ({ caller }: Scene) => ({ body: { password: caller.password } });
export const newName = () => ({ body: { displayName: 'Ada' } });

export const passwordChange = ({ caller }: Scene) => ({
  body: { currentPassword: caller.password, newPassword },
});

export async function verifyLink({ api }: Scene) {
  const account = await createAccount(api, { role: 'unverified' });
  return { query: { token: newestMailToken(api, account.email, 'verify') } };
}

export async function resetLink({ api }: Scene) {
  const account = await createAccount(api, { role: 'unverified' });
  await setUp(api, null, 'POST /v1/auth/forgot-password', { body: { email: account.email } });
  return { query: { token: newestMailToken(api, account.email, 'reset') } };
}

export async function verification(scene: Scene) {
  const { query } = await verifyLink(scene);
  return { body: { token: query.token } };
}

export async function reset(scene: Scene) {
  const { query } = await resetLink(scene);
  return { body: { token: query.token, password: newPassword } };
}

export async function resetForm(scene: Scene) {
  const { query } = await resetLink(scene);
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  return { query, headers, body: `password=${newPassword}` };
}
