import { storage } from '../../src/native/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('./libraries/asyncStorage'),
);

const manyKeys = Array.from({ length: 2500 }, (_, index) => `record/${index}`);
const manyEntries = Object.fromEntries(manyKeys.map(key => [key, `value of ${key}`]));

test('a missing key reads as null', async () => {
  expect(await storage.getMany(['cursor'])).toEqual({ cursor: null });
});

test('reads more keys than older Android versions allow in a query', async () => {
  await storage.setMany(manyEntries);

  expect(await storage.getMany(manyKeys)).toEqual(manyEntries);
});

test('removes more keys than older Android versions allow in a query', async () => {
  await storage.setMany(manyEntries);

  await storage.removeMany(manyKeys);

  expect(await storage.getAllKeys()).toEqual([]);
});
