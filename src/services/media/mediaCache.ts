import type { MediaSize } from '@lagan/domain/media';
import { readMediaFormat, SIGNATURE_BYTES, type MediaFormat } from '@lagan/domain/mediaFormats';
import pLimit from 'p-limit';
import type { FileStore } from '../../device/Files';
import type { Storage } from '../../device/storage';
import { ApiError } from '../api/ApiError';
import type { MediaApi } from '../api/MediaApi';
import { openCachedFiles, type CachedFiles } from './cachedFiles';
import { cachedNameOf, formatWith, mediaIdIn } from './fileNames';
import { describeFullCopy, findOriginal, keepOriginal } from './originals';
import { stagedPathOf, type StagedFile } from './stagedFiles';

export const DOWNLOADS_AT_ONCE = 4;
const UNFINISHED_FOLDER = 'downloads';

export interface MediaRequest {
  id: string;
  size: MediaSize;
  mime: string;
}

export type ProgressListener = (fraction: number) => void;

export interface MediaCache {
  /** The address of a file on the phone, which is downloaded first if it is not here. */
  uriOf(request: MediaRequest, onProgress?: ProgressListener): Promise<string>;
  /** Takes in a file that this phone has uploaded, to save downloading it again. */
  keepOriginal(file: StagedFile): Promise<void>;
  findOriginal(id: string): Promise<string | null>;
  describeFullCopy(id: string): Promise<StagedFile | null>;
  /** Gives up a full copy so that it can be uploaded again. */
  restage(copy: StagedFile): Promise<void>;
  /** What every size of these files takes up on the phone. */
  bytesOf(mediaIds: string[]): Promise<number>;
  /** Removes every size of these files. */
  remove(mediaIds: string[]): Promise<void>;
  close(): void;
}

interface Download {
  uri: Promise<string>;
  listeners: ProgressListener[];
  controller: AbortController;
}

interface CacheSources {
  mediaApi: MediaApi;
  storage: Storage;
  files: FileStore;
  keptMediaIds(): Promise<Set<string>>;
}

function formatOf({ size, mime }: MediaRequest): MediaFormat {
  return formatWith(size === 'full' ? mime : 'image/jpeg');
}

const nameOf = (request: MediaRequest) => cachedNameOf(request.id, request.size, formatOf(request));

export function createMediaCache({
  mediaApi,
  storage,
  files,
  keptMediaIds,
}: CacheSources): MediaCache {
  const downloadsByName = new Map<string, Download>();
  const inTurn = pLimit(DOWNLOADS_AT_ONCE);
  let opening: Promise<CachedFiles> | null = null;

  /** The folder is read at its first use, to keep it out of the app's launch. */
  async function open(): Promise<CachedFiles> {
    opening ??= files
      .remove(UNFINISHED_FOLDER)
      .then(() => openCachedFiles(files, storage, keptMediaIds));
    try {
      return await opening;
    } catch (error) {
      opening = null;
      throw error;
    }
  }

  async function download(
    request: MediaRequest,
    signal: AbortSignal,
    onProgress: ProgressListener,
  ) {
    const cached = await open();
    const filePath = `${UNFINISHED_FOLDER}/${nameOf(request)}`;
    try {
      await mediaApi.getFile(`media/${request.id}?size=${request.size}`, {
        filePath,
        signal,
        onProgress,
      });
      const start = await files.readStart(filePath, SIGNATURE_BYTES);
      if (!readMediaFormat(start, [formatOf(request).kind]).ok) {
        // A Wi-Fi portal answered with its own page.
        throw new ApiError('unreachable');
      }
      return await cached.moveIn(filePath, nameOf(request));
    } catch (error) {
      await files.remove(filePath);
      throw error;
    }
  }

  function startDownload(request: MediaRequest): Download {
    const controller = new AbortController();
    const listeners: ProgressListener[] = [];
    const report = (fraction: number) => listeners.forEach(listener => listener(fraction));
    const uri = inTurn(() => download(request, controller.signal, report)).finally(() =>
      downloadsByName.delete(nameOf(request)),
    );
    const started = { uri, listeners, controller };
    downloadsByName.set(nameOf(request), started);
    return started;
  }

  return {
    async uriOf(request, onProgress) {
      const cachedUri = (await open()).find(nameOf(request));
      if (cachedUri) {
        return cachedUri;
      }
      const { uri, listeners } = downloadsByName.get(nameOf(request)) ?? startDownload(request);
      if (onProgress) {
        listeners.push(onProgress);
      }
      return uri;
    },

    keepOriginal: async file => keepOriginal(await open(), file),
    findOriginal: async id => findOriginal(await open(), id),
    describeFullCopy: async id => describeFullCopy(await open(), id),
    restage: async copy => (await open()).moveOut(copy.name, stagedPathOf(copy)),
    bytesOf: async mediaIds => (await open()).bytesOf(new Set(mediaIds)),

    async remove(mediaIds) {
      const cached = await open();
      const removedIds = new Set(mediaIds);
      const isRemoved = (name: string) => removedIds.has(mediaIdIn(name));
      const underWay = [...downloadsByName].filter(([name]) => isRemoved(name));
      underWay.forEach(([, { controller }]) => controller.abort());
      await Promise.allSettled(underWay.map(([, { uri }]) => uri));
      await cached.remove(cached.names().filter(isRemoved));
    },

    close: () => downloadsByName.forEach(({ controller }) => controller.abort()),
  };
}
