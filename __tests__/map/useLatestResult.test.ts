import { act, renderHook } from '@testing-library/react-native';
import { useLatestResult } from '../../src/map/useLatestResult';

function slowComputation() {
  let resolve: (result: string) => void;
  const promise = new Promise<string>(settle => (resolve = settle));
  return { compute: () => promise, finish: (result: string) => act(async () => resolve(result)) };
}

test('a stale computation that ends last is dropped', async () => {
  const [stale, fresh] = [slowComputation(), slowComputation()];
  const { result, rerender } = renderHook(useLatestResult, { initialProps: stale.compute });
  rerender(fresh.compute);

  await fresh.finish('fresh');
  await stale.finish('stale');

  expect(result.current).toBe('fresh');
});

test('the last result stays while the next is computed', async () => {
  const first = slowComputation();
  const { result, rerender } = renderHook(useLatestResult, { initialProps: first.compute });
  await first.finish('first');

  rerender(slowComputation().compute);

  expect(result.current).toBe('first');
});
