export function toggled<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter(each => each !== item) : [...items, item];
}

export function inBatches<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
