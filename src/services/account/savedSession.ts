import { userSchema, type Session, type User } from '@lagan/domain/accounts';
import type { Device } from '../../device/Device';
import { parseJson } from '../json';

const USER_KEY = 'user';

export function createSavedSession({ storage, keychain }: Device) {
  const saveUser = (user: User) => storage.setMany({ [USER_KEY]: JSON.stringify(user) });

  return {
    saveUser,

    async load(): Promise<Session | null> {
      const user = parseJson(userSchema, (await storage.getMany([USER_KEY]))[USER_KEY]);
      if (user === null) {
        // iOS keeps the keychain when the app is removed, so this token may be a past owner's.
        await keychain.clearToken();
        return null;
      }
      const token = await keychain.readToken();
      return token === null ? null : { token, user };
    },

    async save({ token, user }: Session) {
      // In this order, a kill part-way can never pair one account's token with another's data.
      await storage.removeMany([USER_KEY]);
      await keychain.writeToken(token);
      await saveUser(user);
    },

    /** Losing either half ends the saved session, so one of them may fail. */
    async forget() {
      await Promise.allSettled([storage.removeMany([USER_KEY]), keychain.clearToken()]);
    },
  };
}
