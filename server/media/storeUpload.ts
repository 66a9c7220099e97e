import { buffer } from 'node:stream/consumers';
import { mediaSizeSchema, type MediaFile, type MediaKind } from '@lagan/domain/media';
import pLimit from 'p-limit';
import { checkDocument } from './checkDocument';
import { checkModel } from './checkModel';
import type { FileStore } from './FileStore';
import type { Upload } from './readUpload';
import { receiveFile, type ReceivedFile } from './receiveFile';
import { renderImage } from './renderImage';
import { deleteStoredFiles, incomingPath, storedPath } from './storedFiles';

type FileFacts = Pick<MediaFile, 'kind' | 'mime' | 'sizeBytes' | 'width' | 'height'>;

// Other images wait on disk. That bounds memory, and leaves two of Node's four threads free.
const inTurn = pLimit(2);

async function storeImage(
  files: FileStore,
  storageKey: string,
  received: ReceivedFile,
): Promise<FileFacts> {
  const original = await buffer(files.read(received.path));
  const { copies, ...facts } = await renderImage(original, received.format);
  for (const size of mediaSizeSchema.options) {
    await files.write(storedPath(storageKey, size), copies[size]);
  }
  return { ...facts, kind: 'image', sizeBytes: copies.full.length };
}

async function storeUnchanged(
  files: FileStore,
  storageKey: string,
  received: ReceivedFile,
): Promise<FileFacts> {
  const { path, format, sizeBytes } = received;
  const check = format.kind === 'model' ? checkModel : checkDocument;
  await check(files, received);
  await files.move(path, storedPath(storageKey, 'full'));
  return { kind: format.kind, mime: format.mime, sizeBytes, width: null, height: null };
}

/** Stores all of an upload's files under its key, or else none. */
export async function storeUpload(
  files: FileStore,
  storageKey: string,
  upload: Upload,
  acceptedKinds: MediaKind[],
): Promise<FileFacts> {
  const path = incomingPath(storageKey);
  try {
    const received = await receiveFile(files, path, upload, acceptedKinds);
    return received.format.kind === 'image'
      ? await inTurn(() => storeImage(files, storageKey, received))
      : await storeUnchanged(files, storageKey, received);
  } catch (error) {
    await deleteStoredFiles(files, storageKey);
    throw error;
  } finally {
    await files.remove(path);
  }
}
