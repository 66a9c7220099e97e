import { newestMailToken } from '../../../dev/fake-api/accounts';
import type { TestApi } from './describeApi';
import { request } from './request';

export const ada = { email: 'ada@example.org', password: 'sextant42' };

export const second = 1000;
export const minute = 60 * second;
export const hour = 60 * minute;
export const day = 24 * hour;

/** The account requests, made as Ada unless a test says otherwise. */
export function authRequests(getApi: () => TestApi) {
  const post = (action: string, options: Parameters<typeof request>[3]) =>
    request(getApi(), 'POST', `/v1/auth/${action}`, options);

  async function forgotPassword(email = ada.email) {
    const response = await post('forgot-password', { body: { email } });
    await getApi().server.background.finished();
    return response;
  }

  return {
    signUp: (changes = {}) => post('sign-up', { body: { ...ada, ...changes } }),
    signIn: (changes = {}, from?: string) =>
      post('sign-in', { body: { ...ada, ...changes }, from }),
    signOut: (token: string) => post('sign-out', { token }),
    verify: (token: string) => post('verify', { body: { token } }),
    resend: (token: string) => post('resend-verification', { token }),
    forgotPassword,
    async askForResetToken() {
      await forgotPassword();
      return newestMailToken(getApi(), ada.email, 'reset');
    },
    resetPassword: (token: string, password = 'chronometer7') =>
      post('reset-password', { body: { token, password } }),
    me: (token?: string) => request(getApi(), 'GET', '/v1/me', { token }),
    editProfile: (token: string, body: object) =>
      request(getApi(), 'PATCH', '/v1/me', { token, body }),
    changePassword: (token: string, changes = {}) =>
      request(getApi(), 'POST', '/v1/me/password', {
        token,
        body: { currentPassword: ada.password, newPassword: 'chronometer7', ...changes },
      }),
    deleteAccount: (token: string, password = ada.password) =>
      request(getApi(), 'DELETE', '/v1/me', { token, body: { password } }),
  };
}

/** Sends the requests all at once, and counts the answers by status. */
export async function inParallel(
  times: number,
  send: (index: number) => Promise<{ status: number }>,
) {
  const responses = await Promise.all(Array.from({ length: times }, (_, index) => send(index)));
  const counts: Record<number, number> = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}
