import { limits } from '@lagan/domain/limits';
import { createMemoryFiles } from '../../../dev/stand-ins/memoryFiles';
import { createMemoryStorage } from '../../../dev/stand-ins/memoryStorage';
import { openCachedFiles, type CachedFiles } from '../../../src/services/media/cachedFiles';

// Its bytes are never touched, so it takes up no real memory.
const overTheLimit = Buffer.allocUnsafe(limits.mediaCacheBytes + 1);
const halfTheLimit = overTheLimit.subarray(0, limits.mediaCacheBytes / 2);

async function openFullCache() {
  const files = createMemoryFiles();
  const storage = createMemoryStorage();
  const reopen = () => openCachedFiles(files, storage, async () => new Set(['kept']));

  function add(cache: CachedFiles, name: string, bytes = halfTheLimit) {
    files.contents.set('downloaded', bytes);
    return cache.moveIn('downloaded', name);
  }

  const cache = await reopen();
  await add(cache, 'first');
  await add(cache, 'second');
  return { cache, add, reopen, paths: () => [...files.contents.keys()] };
}

test('files that just fit all stay', async () => {
  const { paths } = await openFullCache();

  expect(paths()).toEqual(['media/first', 'media/second']);
});

test('a new file pushes out the one least recently used', async () => {
  const { cache, add, paths } = await openFullCache();
  await cache.find('first');

  await add(cache, 'third');

  expect(paths()).toEqual(['media/first', 'media/third']);
});

test('the order of use outlives a restart', async () => {
  const { cache, add, reopen, paths } = await openFullCache();
  await cache.find('first');

  await add(await reopen(), 'third');

  expect(paths()).toEqual(['media/first', 'media/third']);
});

test('the file just added stays, even if it passes the limit by itself', async () => {
  const { cache, add, paths } = await openFullCache();

  await add(cache, 'huge', overTheLimit);

  expect(paths()).toEqual(['media/huge']);
});

test('a file that is kept offline pushes out no other', async () => {
  const { cache, add, paths } = await openFullCache();

  await add(cache, 'kept.glb');

  expect(paths()).toEqual(['media/first', 'media/second', 'media/kept.glb']);
});
