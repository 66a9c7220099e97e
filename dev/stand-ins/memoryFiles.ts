import { posix } from 'node:path';
import type { FileStore } from '../../src/device/Files';

export interface MemoryFiles extends FileStore {
  contents: Map<string, Buffer>;
  /** What the pickers gave and the app has not adopted, by address. */
  temporary: Map<string, Buffer>;
  read(path: string): Buffer;
}

function readFrom(place: Map<string, Buffer>, path: string): Buffer {
  const bytes = place.get(path);
  if (!bytes) {
    throw new Error(`ENOENT: no such file, ${path}`);
  }
  return bytes;
}

export function createMemoryFiles(): MemoryFiles {
  const contents = new Map<string, Buffer>();
  const temporary = new Map<string, Buffer>();
  const read = (path: string) => readFrom(contents, path);

  function moveIn(place: Map<string, Buffer>, from: string, to: string) {
    contents.set(to, readFrom(place, from));
    place.delete(from);
  }

  return {
    contents,
    temporary,
    read,
    readText: async path => read(path).toString(),
    async writeText(path, text) {
      contents.set(path, Buffer.from(text));
    },
    list: async folder =>
      [...contents]
        .filter(([path]) => posix.dirname(path) === folder)
        .map(([path, bytes]) => ({ name: posix.basename(path), sizeBytes: bytes.length })),
    remove: async removed =>
      [...contents.keys()]
        .filter(path => path === removed || path.startsWith(`${removed}/`))
        .forEach(path => contents.delete(path)),
    move: async (from, to) => moveIn(contents, from, to),
    adopt: async (pickedUri, to) => moveIn(temporary, pickedUri, to),
    readStart: async (path, byteCount) => read(path).subarray(0, byteCount),
    sizeOf: async path => read(path).length,
    uriOf: async path => `file:///${path}`,
  };
}
