import { inBatches } from '@lagan/domain/lists';
import type { Storage } from '../device/storage';

// Each wait for storage lets the screen draw, so years of notes never stall it at once.
const VALUES_AT_ONCE = 250;

/** The JSON values of every key that starts with the prefix. */
export async function readAllUnder<Value>(storage: Storage, prefix: string): Promise<Value[]> {
  const keys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
  const values: Value[] = [];
  for (const batch of inBatches(keys, VALUES_AT_ONCE)) {
    const texts = Object.values(await storage.getMany(batch));
    values.push(...texts.filter(text => text !== null).map(text => JSON.parse(text)));
  }
  return values;
}
