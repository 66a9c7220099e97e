import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { Files } from '../../../src/device/Files';

const blobsByPath = createStore('lagan-files', 'blobs');

async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, blobsByPath);
  if (blob === undefined) {
    throw new Error(`There is no file at ${path}.`);
  }
  return blob;
}

async function pathsUnder(folder: string): Promise<string[]> {
  const paths = await keys<string>(blobsByPath);
  return paths.filter(path => path.startsWith(`${folder}/`));
}

export const files: Files = {
  readText: async path => (await readBlob(path)).text(),
  writeText: (path, text) => set(path, new Blob([text]), blobsByPath),
  async list(folder) {
    const names = (await pathsUnder(folder))
      .map(path => path.slice(`${folder}/`.length))
      .filter(name => !name.includes('/'));
    return Promise.all(
      names.map(async name => ({ name, sizeBytes: (await readBlob(`${folder}/${name}`)).size })),
    );
  },
  remove: async path => delMany([path, ...(await pathsUnder(path))], blobsByPath),
};
