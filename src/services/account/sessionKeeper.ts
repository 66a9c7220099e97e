import type { Credentials, Profile, Session, User } from '@lagan/domain/accounts';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../../device/Device';
import { createApi } from '../api/Api';
import { hasSeenGuide } from '../guideMemory';
import { openAccount, type Account } from './Account';
import { createSavedSession } from './savedSession';

export interface SignedIn {
  status: 'signedIn';
  user: User;
  account: Account;
  /** True straight after sign-up, when a verification mail has only just gone out. */
  isNew: boolean;
}

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; expiredEmail?: string; needsGuide?: boolean }
  | SignedIn;

export type SessionKeeper = ReturnType<typeof createSessionKeeper>;

export function createSessionKeeper(device: Device) {
  const state = createStore<SessionState>(() => ({ status: 'loading' }));
  const saved = createSavedSession(device);
  const guestApi = createApi(device.http);

  function signedInAs(account: Account): SignedIn | null {
    const current = state.getState();
    return current.status === 'signedIn' && current.account === account ? current : null;
  }

  function enter(session: Session, isNew = false) {
    const account = openAccount(device, session, () => expire(account));
    state.setState({ status: 'signedIn', user: session.user, account, isNew }, true);
  }

  /** Leaves the account's data on the phone, so that its unsent work goes at the next sign-in. */
  function expire(account: Account) {
    const current = signedInAs(account);
    if (current) {
      account.close();
      saved.forget();
      state.setState({ status: 'signedOut', expiredEmail: current.user.email }, true);
    }
  }

  async function startSession(path: string, credentials: Credentials) {
    const session = await guestApi.send<Session>('POST', path, credentials);
    await saved.save(session);
    return session;
  }

  async function showUser(account: Account, user: User): Promise<User> {
    if (signedInAs(account)) {
      state.setState({ user });
      await saved.saveUser(user);
    }
    return user;
  }

  async function eraseFromPhone(account: Account) {
    state.setState({ status: 'loading' }, true);
    account.close();
    await Promise.allSettled([account.erase(), saved.forget()]);
    state.setState({ status: 'signedOut' }, true);
  }

  return {
    state,

    async restore() {
      const session = await saved.load().catch(() => null);
      if (session) {
        enter(session);
      } else {
        const needsGuide = !(await hasSeenGuide(device.storage));
        state.setState({ status: 'signedOut', needsGuide }, true);
      }
    },

    async signIn(credentials: Credentials) {
      enter(await startSession('auth/sign-in', credentials));
    },

    async signUp(credentials: Credentials) {
      enter(await startSession('auth/sign-up', credentials), true);
    },

    requestPasswordReset: (email: string) =>
      guestApi.send('POST', 'auth/forgot-password', { email }),

    reloadUser: async (account: Account) => showUser(account, await account.api.get<User>('me')),

    updateProfile: async (account: Account, profile: Profile) =>
      showUser(account, await account.api.send<User>('PATCH', 'me', profile)),

    async signOut(account: Account) {
      // Signing out must work with no signal. The server then ends the session when it idles out.
      account.api.send('POST', 'auth/sign-out').catch(() => {});
      await eraseFromPhone(account);
    },

    async deleteAccount(account: Account, password: string) {
      await account.api.send('DELETE', 'me', { password });
      await eraseFromPhone(account);
    },

    close() {
      const current = state.getState();
      if (current.status === 'signedIn') {
        current.account.close();
      }
    },
  };
}
