import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { FileStore } from '../../../src/device/Files';

const blobsByPath = createStore('lagan-files', 'blobs');
const urisByPath = new Map<string, string>();

export async function readBlob(path: string): Promise<Blob> {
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

function revokeUri(path: string) {
  const uri = urisByPath.get(path);
  if (uri) {
    URL.revokeObjectURL(uri);
    urisByPath.delete(path);
  }
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  await set(path, blob, blobsByPath);
  revokeUri(path);
}

async function remove(path: string): Promise<void> {
  const paths = [path, ...(await pathsUnder(path))];
  await delMany(paths, blobsByPath);
  paths.forEach(revokeUri);
}

export const files: FileStore = {
  readText: async path => (await readBlob(path)).text(),
  writeText: (path, text) => writeBlob(path, new Blob([text])),
  async list(folder) {
    const names = (await pathsUnder(folder))
      .map(path => path.slice(`${folder}/`.length))
      .filter(name => !name.includes('/'));
    return Promise.all(
      names.map(async name => ({ name, sizeBytes: (await readBlob(`${folder}/${name}`)).size })),
    );
  },
  remove,
  async move(from, to) {
    await writeBlob(to, await readBlob(from));
    await remove(from);
  },
  async adopt(pickedUri, to) {
    await writeBlob(to, await (await fetch(pickedUri)).blob());
    URL.revokeObjectURL(pickedUri);
  },
  async readStart(path, byteCount) {
    const start = (await readBlob(path)).slice(0, byteCount);
    return new Uint8Array(await start.arrayBuffer());
  },
  sizeOf: async path => (await readBlob(path)).size,
  async uriOf(path) {
    const blob = await readBlob(path);
    const uri = urisByPath.get(path) ?? URL.createObjectURL(blob);
    urisByPath.set(path, uri);
    return uri;
  },
};
