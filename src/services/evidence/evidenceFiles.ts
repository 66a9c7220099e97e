import { adding } from '@lagan/domain/cases/intents';
import { newItemSchema, type Evidence } from '@lagan/domain/cases/items';
import type { MediaSize } from '@lagan/domain/media';
import pLimit from 'p-limit';
import { v4 as uuid } from 'uuid';
import type { Storage } from '../../device/storage';
import type { CaseBook } from '../cases/caseBook';
import type { MediaCache, ProgressListener } from '../media/mediaCache';
import type { StagedFile, UploadQueue } from '../media/uploadQueue';
import { createEvidenceCache } from './evidenceCache';
import { isForEvidence } from './fileUses';
import { listQueuedFiles, tidyFiles } from './tidyFiles';

interface EvidenceSources {
  caseBook: CaseBook;
  uploads: UploadQueue;
  media: MediaCache;
  storage: Storage;
  syncNow(): Promise<void>;
}

function evidenceFor({ id: mediaFileId, kind: mediaKind }: StagedFile, caption: string) {
  const fields = { caption, date: null, position: null };
  return newItemSchema.parse({ type: 'evidence', id: uuid(), mediaFileId, mediaKind, ...fields });
}

/** Ties each evidence row, which syncs through the outbox, to its file, which travels apart. */
export function openEvidenceFiles({ caseBook, uploads, media, storage, syncNow }: EvidenceSources) {
  const cache = createEvidenceCache(media, storage);
  // Tidying must not meet a file whose row is about to be saved, nor a reader a file in mid-move.
  const inTurn = pLimit(1);
  const justArrivedIds = new Set<string>();
  const places = { uploads, media, cache, justArrivedIds };

  /** The row comes last, so that it never exists without its file. */
  async function add(caseId: string, file: StagedFile, caption: string): Promise<string> {
    try {
      const evidence = evidenceFor(file, caption);
      await uploads.add([{ file, fields: {} }]);
      await caseBook.save(adding(caseId, evidence));
      return evidence.id;
    } catch (error) {
      await uploads.discard(file.id);
      throw error;
    }
  }

  async function findOriginal(fileId: string): Promise<string | null> {
    const queued = (await listQueuedFiles(uploads)).find(({ id }) => id === fileId);
    return queued ? uploads.uriOf(queued) : media.findOriginal(fileId);
  }

  const stopOnArrival = uploads.onArrival(async upload => {
    if (isForEvidence(upload)) {
      justArrivedIds.add(upload.file.id);
      await inTurn(async () => {
        await cache.keepOriginal(upload.file);
        await uploads.discard(upload.file.id);
      });
      syncNow().then(() => justArrivedIds.delete(upload.file.id));
    }
  });

  const stopOnChange = caseBook.state.subscribe(({ confirmed, refused }, before) => {
    uploads.reconsider();
    if (confirmed !== before.confirmed || refused !== before.refused) {
      // What cannot be tidied now is tidied after the next sync.
      inTurn(() => tidyFiles(caseBook.state.getState(), places)).catch(() => {});
    }
  });

  return {
    /** Gives the new item's id, once row and file would survive a kill. A refusal leaves neither. */
    add: (caseId: string, file: StagedFile, caption: string) => inTurn(add, caseId, file, caption),

    /** Null while only another phone has the file. */
    async uriOf(
      { mediaFileId: id, file }: Evidence,
      size: MediaSize,
      onProgress?: ProgressListener,
    ): Promise<string | null> {
      const original = await inTurn(findOriginal, id);
      return original ?? (file && cache.uriOf({ id, size, mime: file.mime }, onProgress));
    },

    close() {
      stopOnArrival();
      stopOnChange();
    },
  };
}
