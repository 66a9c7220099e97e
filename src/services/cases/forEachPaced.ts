import { inBatches } from '@lagan/domain/lists';
import { createPacer } from '../pacing';

// An `await` for each item would cost more than most items do.
const ITEMS_AT_ONCE = 10;

/** Lets the screen draw now and then, since an account can hold many thousands of items. */
export async function forEachPaced<Item>(items: Item[], work: (item: Item) => void) {
  const pace = createPacer();
  for (const batch of inBatches(items, ITEMS_AT_ONCE)) {
    await pace();
    batch.forEach(work);
  }
}
