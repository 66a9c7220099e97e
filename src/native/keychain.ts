import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from '../device/storage';

const service = 'app.lagan.mobile.session';

export const keychain: Keychain = {
  async readToken() {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },

  async writeToken(token) {
    const stored = await setGenericPassword('token', token, {
      service,
      // The default would let a backup carry the session to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!stored) {
      throw new Error('The keychain did not store the token.');
    }
  },

  async clearToken() {
    await resetGenericPassword({ service });
  },
};
