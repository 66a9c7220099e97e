import { Platform } from 'react-native';

// Stands in for @react-native-async-storage/async-storage, whose own mock enforces no limits.

function checkKeyCount(keys: string[]) {
  if (Platform.OS === 'android' && keys.length > 999) {
    throw new Error('too many SQL variables');
  }
}

export function createAsyncStorage() {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    async getMany(keys: string[]) {
      checkKeyCount(keys);
      return Object.fromEntries(keys.map(key => [key, values.get(key) ?? null]));
    },
    async setMany(entries: Record<string, string>) {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys: string[]) {
      checkKeyCount(keys);
      keys.forEach(key => values.delete(key));
    },
  };
}
