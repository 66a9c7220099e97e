import { posix } from 'node:path';
import type { Files } from '../../src/device/Files';

export interface MemoryFiles extends Files {
  contents: Map<string, Buffer>;
}

export function createMemoryFiles(): MemoryFiles {
  const contents = new Map<string, Buffer>();

  function read(path: string): Buffer {
    const bytes = contents.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no such file, ${path}`);
    }
    return bytes;
  }

  return {
    contents,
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
  };
}
