// Larger batches outlive V8's quick collections, and their garbage then piles up.
const BATCH_SIZE = 500;

export function inBatches<Item>(items: Item[], size = BATCH_SIZE): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
