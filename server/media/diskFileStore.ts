import { createReadStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Refusal } from '../http/Refusal';
import type { FileStore } from './FileStore';

function refuseAsUnavailable(cause: unknown): never {
  // A refusal comes from the content that was being written, and not from the disk.
  if (cause instanceof Refusal) {
    throw cause;
  }
  const refusal = new Refusal('unavailable', 'File storage is unavailable. Try again later.');
  refusal.cause = cause;
  throw refusal;
}

function nullIfMissing(error: NodeJS.ErrnoException): null {
  return error.code === 'ENOENT' ? null : refuseAsUnavailable(error);
}

async function flush(fileOrFolder: string) {
  const handle = await open(fileOrFolder);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export function createDiskFileStore(root: string): FileStore {
  async function createDurably(path: string, create: (file: string) => Promise<void>) {
    const file = join(root, path);
    try {
      await mkdir(dirname(file), { recursive: true });
      await create(file);
      // A name is stored in the folder above it, so those folders are flushed too.
      await Promise.all([file, dirname(file), root].map(flush));
    } catch (error) {
      refuseAsUnavailable(error);
    }
  }

  return {
    write: (path, content) => createDurably(path, file => writeFile(file, content)),
    move: (from, to) => createDurably(to, file => rename(join(root, from), file)),
    read: (path, range) => createReadStream(join(root, path), range),

    async describe(path) {
      const found = await stat(join(root, path)).catch(nullIfMissing);
      return found && { sizeBytes: found.size, writtenAt: found.mtime };
    },

    async list(folder) {
      const names = await readdir(join(root, folder)).catch(nullIfMissing);
      return (names ?? []).map(name => `${folder}/${name}`);
    },

    remove: path => rm(join(root, path), { force: true }).catch(refuseAsUnavailable),
  };
}
