import { inBatches as inBatchesOf } from '@lagan/domain/lists';

// Larger batches outlive V8's quick collections, and their garbage then piles up.
const BATCH_SIZE = 500;

export function inBatches<Item>(items: Item[], size = BATCH_SIZE): Item[][] {
  return inBatchesOf(items, size);
}
