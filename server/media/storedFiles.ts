import { mediaSizeSchema, type MediaSize } from '@lagan/domain/media';
import type { FileStore } from './FileStore';

/** Holds each upload while it arrives and is checked. */
export const INCOMING_FOLDER = 'incoming';
const STORED_FOLDER = 'stored';

export function incomingPath(storageKey: string): string {
  return `${INCOMING_FOLDER}/${storageKey}`;
}

export function storedPath(storageKey: string, size: MediaSize): string {
  return `${STORED_FOLDER}/${storageKey}.${size}`;
}

export async function listStorageKeys(files: FileStore): Promise<string[]> {
  const paths = await files.list(STORED_FOLDER);
  return [...new Set(paths.flatMap(path => path.match(/[0-9a-f-]{36}/) ?? []))];
}

export async function deleteStoredFiles(files: FileStore, storageKey: string): Promise<void> {
  for (const size of mediaSizeSchema.options) {
    await files.remove(storedPath(storageKey, size));
  }
}
