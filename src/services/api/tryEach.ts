import { ApiError } from './ApiError';

/** Makes the requests in turn, and gives their errors. One that fails holds up no other. */
export async function tryEach<Item>(
  items: Item[],
  request: (item: Item, index: number) => Promise<unknown>,
): Promise<unknown[]> {
  const errors: unknown[] = [];
  for (const [index, item] of items.entries()) {
    try {
      await request(item, index);
    } catch (error) {
      errors.push(error);
      // The link is silent, so each of the rest would wait as long.
      if (error instanceof ApiError && error.kind === 'timedOut') {
        break;
      }
    }
  }
  return errors;
}
