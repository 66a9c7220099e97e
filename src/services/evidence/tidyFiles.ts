import type { CaseBookState } from '../cases/caseBook';
import { forEachPaced } from '../cases/forEachPaced';
import type { MediaCache } from '../media/mediaCache';
import type { StagedFile, UploadQueue } from '../media/uploadQueue';
import type { EvidenceCache } from './evidenceCache';
import { fileIdsAddedBy, findEvidenceOf, isForEvidence } from './fileUses';

interface FilePlaces {
  uploads: UploadQueue;
  media: MediaCache;
  cache: EvidenceCache;
  /** Files that the server has taken, though their rows here may not say so yet. */
  justArrivedIds: ReadonlySet<string>;
}

export async function listQueuedFiles(uploads: UploadQueue): Promise<StagedFile[]> {
  await uploads.load();
  return uploads.state
    .getState()
    .uploads.filter(isForEvidence)
    .map(({ file }) => file);
}

/** A delete that is still in the outbox does not count, since the server may refuse it. */
async function unusedAmong(book: CaseBookState, fileIds: string[]): Promise<string[]> {
  const yetToBeAdded = new Set(fileIdsAddedBy([...book.outbox, ...book.refused]));
  const unused: string[] = [];
  await forEachPaced(fileIds, fileId => {
    if (!yetToBeAdded.has(fileId) && !findEvidenceOf(book.confirmed, fileId)) {
      unused.push(fileId);
    }
  });
  return unused;
}

async function deleteUnused(book: CaseBookState, { uploads, cache }: FilePlaces) {
  const queuedIds = (await listQueuedFiles(uploads)).map(({ id }) => id);
  for (const fileId of await unusedAmong(book, queuedIds)) {
    await uploads.discard(fileId);
  }
  await cache.remove(await unusedAmong(book, await cache.listIds()));
}

/** An upload whose receipt was lost is shown to have arrived by its row. */
async function finishArrived(book: CaseBookState, { uploads, cache }: FilePlaces) {
  for (const file of await listQueuedFiles(uploads)) {
    if (findEvidenceOf(book.confirmed, file.id)?.file) {
      await cache.keepOriginal(file);
      await uploads.discard(file.id);
    }
  }
}

/** After the server is restored from a backup, the cache may hold a file's only copy. */
async function requeueLost(book: CaseBookState, places: FilePlaces) {
  const { uploads, media, cache, justArrivedIds } = places;
  const lostIds: string[] = [];
  await forEachPaced(await cache.listIds(), fileId => {
    if (!findEvidenceOf(book.confirmed, fileId)?.file && !justArrivedIds.has(fileId)) {
      lostIds.push(fileId);
    }
  });
  for (const fileId of lostIds) {
    const file = await media.describeFullCopy(fileId);
    if (file) {
      await uploads.add([{ file, fields: {} }], () => media.restage(file));
    }
  }
}

/** A file that was refused because the server had lost its row waits for that row again. */
async function retryRowless(book: CaseBookState, { uploads }: FilePlaces) {
  for (const { id } of await listQueuedFiles(uploads)) {
    if (!findEvidenceOf(book.confirmed, id)) {
      await uploads.retry(id);
    }
  }
}

/** Brings the files on this phone into line with the rows that name them. */
export async function tidyFiles(book: CaseBookState, places: FilePlaces) {
  await deleteUnused(book, places);
  await finishArrived(book, places);
  await requeueLost(book, places);
  await retryRowless(book, places);
}
