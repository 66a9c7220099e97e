import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import type { Keychain, Storage } from '../../../src/device/storage';

const values = createStore('lagan-storage', 'values');
const secrets = createStore('lagan-keychain', 'secrets');

export const storage: Storage = {
  getAllKeys: () => keys<string>(values),
  async getMany(wanted) {
    const found = await getMany<string | undefined>(wanted, values);
    return Object.fromEntries(wanted.map((key, index) => [key, found[index] ?? null]));
  },
  setMany: entries => setMany(Object.entries(entries), values),
  removeMany: unwanted => delMany(unwanted, values),
};

export const keychain: Keychain = {
  readToken: async () => (await get<string>('token', secrets)) ?? null,
  writeToken: token => set('token', token, secrets),
  clearToken: () => del('token', secrets),
};
