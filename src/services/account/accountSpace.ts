import type { Device } from '../../device/Device';
import type { FileStore } from '../../device/Files';
import type { Storage } from '../../device/storage';
import type { Transfers } from '../../device/Transfers';

/** One account's corner of the phone. No other account's keys or files can be named from it. */
export interface AccountSpace {
  storage: Storage;
  files: FileStore;
  transfers: Transfers;
  /** Refuses all further use, so that work still under way cannot write after a sign-out. */
  close(): void;
  erase(): Promise<void>;
}

function renameKeys<Value>(entries: Record<string, Value>, rename: (key: string) => string) {
  return Object.fromEntries(Object.entries(entries).map(([key, value]) => [rename(key), value]));
}

export function openAccountSpace(device: Device, userId: string): AccountSpace {
  const { storage, files, transfers } = device;
  const folder = `accounts/${userId}`;
  const prefix = `${folder}/`;
  let isClosed = false;

  function inside(name: string): string {
    if (isClosed) {
      throw new Error('The account is signed out.');
    }
    return prefix + name;
  }

  const withoutPrefix = (key: string) => key.slice(prefix.length);
  const ownKeys = async () => (await storage.getAllKeys()).filter(key => key.startsWith(prefix));

  return {
    storage: {
      getAllKeys: async () => (await ownKeys()).map(withoutPrefix),
      getMany: async keys => renameKeys(await storage.getMany(keys.map(inside)), withoutPrefix),
      setMany: async entries => storage.setMany(renameKeys(entries, inside)),
      removeMany: async keys => storage.removeMany(keys.map(inside)),
    },
    files: {
      readText: async path => files.readText(inside(path)),
      writeText: async (path, text) => files.writeText(inside(path), text),
      list: async path => files.list(inside(path)),
      remove: async path => files.remove(inside(path)),
      move: async (from, to) => files.move(inside(from), inside(to)),
      adopt: async (pickedUri, to) => files.adopt(pickedUri, inside(to)),
      readStart: async (path, byteCount) => files.readStart(inside(path), byteCount),
      sizeOf: async path => files.sizeOf(inside(path)),
      uriOf: async path => files.uriOf(inside(path)),
    },
    transfers: {
      upload: async request => transfers.upload({ ...request, filePath: inside(request.filePath) }),
      download: async request =>
        transfers.download({ ...request, filePath: inside(request.filePath) }),
    },
    close() {
      isClosed = true;
    },
    async erase() {
      await storage.removeMany(await ownKeys());
      await files.remove(folder);
    },
  };
}
