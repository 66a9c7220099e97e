import type { Keychain, Storage } from '../../src/device/storage';

export interface MemoryStorage extends Storage {
  entries: Map<string, string>;
  isFull: boolean;
}

export function createMemoryStorage(): MemoryStorage {
  const entries = new Map<string, string>();
  const storage: MemoryStorage = {
    entries,
    isFull: false,
    getAllKeys: async () => [...entries.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    async setMany(added) {
      if (storage.isFull) {
        throw new Error('database or disk is full');
      }
      Object.entries(added).forEach(([key, value]) => entries.set(key, value));
    },
    removeMany: async keys => keys.forEach(key => entries.delete(key)),
  };
  return storage;
}

export function createMemoryKeychain(): Keychain {
  let savedToken: string | null = null;
  return {
    readToken: async () => savedToken,
    async writeToken(token) {
      savedToken = token;
    },
    async clearToken() {
      savedToken = null;
    },
  };
}
