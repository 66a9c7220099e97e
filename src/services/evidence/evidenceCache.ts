import type { Storage } from '../../device/storage';
import type { MediaCache, MediaRequest, ProgressListener } from '../media/mediaCache';
import type { StagedFile } from '../media/stagedFiles';

const KEY_PREFIX = 'evidence/cached/';

export type EvidenceCache = ReturnType<typeof createEvidenceCache>;

/** Notes which of the cache's files are evidence, so that they can be found once their rows go. */
export function createEvidenceCache(media: MediaCache, storage: Storage) {
  const fileIds = new Set<string>();
  let isLoaded = false;

  async function note(fileId: string) {
    if (!fileIds.has(fileId)) {
      fileIds.add(fileId);
      // A full disk must not hide a picture that is here.
      await storage.setMany({ [KEY_PREFIX + fileId]: 'true' }).catch(() => {});
    }
  }

  return {
    async listIds(): Promise<string[]> {
      if (!isLoaded) {
        const keys = (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
        keys.forEach(key => fileIds.add(key.slice(KEY_PREFIX.length)));
        isLoaded = true;
      }
      return [...fileIds];
    },

    async uriOf(request: MediaRequest, onProgress?: ProgressListener) {
      await note(request.id);
      return media.uriOf(request, onProgress);
    },

    /** For a file that the server has, so a failure costs only a download. */
    async keepOriginal(file: StagedFile) {
      await note(file.id);
      await media.keepOriginal(file).catch(() => {});
    },

    async remove(removedIds: string[]) {
      if (removedIds.length > 0) {
        await media.remove(removedIds);
        await storage.removeMany(removedIds.map(id => KEY_PREFIX + id));
        removedIds.forEach(id => fileIds.delete(id));
      }
    },
  };
}
