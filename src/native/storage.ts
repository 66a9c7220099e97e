import { inBatches } from '@lagan/domain/lists';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Storage } from '../device/storage';

// Only a named store makes `setMany` one transaction. On iOS the default store does not.
const store = createAsyncStorage('lagan');

// SQLite on older Android versions refuses a query that names more keys.
const KEYS_PER_QUERY = 999;

export const storage: Storage = {
  getAllKeys: () => store.getAllKeys(),

  async getMany(keys) {
    const batches = await Promise.all(
      inBatches(keys, KEYS_PER_QUERY).map(batch => store.getMany(batch)),
    );
    return Object.assign({}, ...batches);
  },

  setMany: entries => store.setMany(entries),

  async removeMany(keys) {
    await Promise.all(inBatches(keys, KEYS_PER_QUERY).map(batch => store.removeMany(batch)));
  },
};
