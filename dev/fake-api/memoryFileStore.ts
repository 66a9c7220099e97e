import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Clock } from '@lagan/server/clock';
import type { FileStore } from '@lagan/server/media/FileStore';

export function createMemoryFileStore(clock: Clock): FileStore {
  const files = new Map<string, { bytes: Buffer; writtenAt: Date }>();

  function fileAt(path: string) {
    const file = files.get(path);
    if (!file) {
      throw new Error(`There is no file at ${path}.`);
    }
    return file;
  }

  return {
    async write(path, content) {
      files.set(path, { bytes: await buffer(Readable.from(content)), writtenAt: clock.now() });
    },
    async move(from, to) {
      files.set(to, fileAt(from));
      files.delete(from);
    },
    read(path, range) {
      const { bytes } = fileAt(path);
      return Readable.from(range ? bytes.subarray(range.start, range.end + 1) : bytes);
    },
    async describe(path) {
      const file = files.get(path);
      return file ? { sizeBytes: file.bytes.length, writtenAt: file.writtenAt } : null;
    },
    list: async folder => [...files.keys()].filter(path => path.startsWith(`${folder}/`)),
    async remove(path) {
      files.delete(path);
    },
  };
}
