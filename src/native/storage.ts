import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Storage } from '../device/storage';

// Only a named store makes `setMany` one transaction. On iOS the default store does not.
const store = createAsyncStorage('lagan');

// SQLite on older Android versions refuses a query that names more keys.
const keysPerQuery = 999;

function inBatches(keys: string[]): string[][] {
  const batches = [];
  for (let start = 0; start < keys.length; start += keysPerQuery) {
    batches.push(keys.slice(start, start + keysPerQuery));
  }
  return batches;
}

export const storage: Storage = {
  getAllKeys: () => store.getAllKeys(),

  async getMany(keys) {
    const batches = await Promise.all(inBatches(keys).map(batch => store.getMany(batch)));
    return Object.assign({}, ...batches);
  },

  setMany: entries => store.setMany(entries),

  async removeMany(keys) {
    await Promise.all(inBatches(keys).map(batch => store.removeMany(batch)));
  },
};
