import { limits } from '@lagan/domain/limits';
import type { FileStore, StoredFile } from '../../device/Files';
import type { Storage } from '../../device/storage';
import { mediaIdIn } from './fileNames';

const FOLDER = 'media';

/** Names the file, and also the storage key that notes its last use. */
const pathOf = (name: string) => `${FOLDER}/${name}`;

interface CachedFile extends StoredFile {
  /** Counts up with each use of any file, so a changed clock cannot upset the order. */
  lastUse: number;
}

export type CachedFiles = Awaited<ReturnType<typeof openCachedFiles>>;

async function listOldestFirst(files: FileStore, storage: Storage): Promise<CachedFile[]> {
  const stored = await files.list(FOLDER);
  const lastUses = await storage.getMany(stored.map(file => pathOf(file.name)));
  return stored
    .map(file => ({ ...file, lastUse: Number(lastUses[pathOf(file.name)] ?? 0) }))
    .sort((a, b) => a.lastUse - b.lastUse);
}

const sumOfBytes = (files: StoredFile[]) => files.reduce((sum, file) => sum + file.sizeBytes, 0);

/**
 * A folder of bounded size, which makes room by dropping the least recently used files. Those that
 * are kept offline are never dropped, and do not count towards the bound.
 */
export async function openCachedFiles(
  files: FileStore,
  storage: Storage,
  keptMediaIds: () => Promise<Set<string>>,
) {
  const found = await listOldestFirst(files, storage);
  // A Map keeps the order of insertion, so the least recently used file is always its first.
  const filesByName = new Map<string, StoredFile>(found.map(file => [file.name, file]));
  let useCount = found.at(-1)?.lastUse ?? 0;

  function noteUse(file: StoredFile) {
    useCount += 1;
    filesByName.delete(file.name);
    filesByName.set(file.name, file);
    // A full disk must not hide a picture that is here. It only makes the order less exact.
    storage.setMany({ [pathOf(file.name)]: String(useCount) }).catch(() => undefined);
  }

  async function remove(names: string[]) {
    names.forEach(name => filesByName.delete(name));
    await Promise.all(names.map(name => files.remove(pathOf(name))));
    await storage.removeMany(names.map(pathOf));
  }

  function namesToEvict(bytesNeeded: number, keptIds: Set<string>): string[] {
    const oldestFirst = [...filesByName.values()].filter(
      ({ name }) => !keptIds.has(mediaIdIn(name)),
    );
    let totalBytes = sumOfBytes(oldestFirst) + bytesNeeded;
    const names = [];
    for (const file of oldestFirst) {
      if (totalBytes <= limits.mediaCacheBytes) {
        break;
      }
      names.push(file.name);
      totalBytes -= file.sizeBytes;
    }
    return names;
  }

  return {
    names: () => [...filesByName.keys()],
    sizeOf: (name: string) => filesByName.get(name)?.sizeBytes,
    bytesOf: (mediaIds: Set<string>) =>
      sumOfBytes([...filesByName.values()].filter(({ name }) => mediaIds.has(mediaIdIn(name)))),
    remove,

    /** Counts as a use of the file. Null if it is not here. */
    find(name: string): Promise<string> | null {
      const file = filesByName.get(name);
      if (!file) {
        return null;
      }
      noteUse(file);
      return files.uriOf(pathOf(name));
    },

    async moveOut(name: string, to: string) {
      await files.move(pathOf(name), to);
      await remove([name]);
    },

    async moveIn(from: string, name: string): Promise<string> {
      const sizeBytes = await files.sizeOf(from);
      const keptIds = await keptMediaIds();
      await files.move(from, pathOf(name));
      const evicted = namesToEvict(keptIds.has(mediaIdIn(name)) ? 0 : sizeBytes, keptIds);
      noteUse({ name, sizeBytes });
      await remove(evicted);
      return files.uriOf(pathOf(name));
    },
  };
}
