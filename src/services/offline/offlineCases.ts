import type { CaseContents } from '@lagan/domain/cases/CaseContents';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { CaseBook } from '../cases/caseBook';
import { listCaseFiles, uploadedEvidenceIn, type CaseFileSources } from './caseFiles';
import type { KeptCase, KeptCases } from './keptCases';

/** A kept case whose files are not all here yet. */
export interface Download {
  progress: number;
  error?: unknown;
}

/** The ids of the items that bring files with them. */
function itemsWithFiles(contents: CaseContents): string[] {
  return [...contents.allOf('dossier'), ...uploadedEvidenceIn(contents)].map(item => item.id);
}

export function isWhole(kept: KeptCase, contents: CaseContents): boolean {
  const downloaded = new Set(kept.downloadedItemIds);
  return itemsWithFiles(contents).every(id => downloaded.has(id));
}

/** Downloads the files of each kept case, and after each sync those that it has gained. */
export function keepCasesOffline(
  sources: CaseFileSources & { caseBook: CaseBook; kept: KeptCases },
) {
  const { caseBook, kept } = sources;
  const downloads = createStore<Record<string, Download | undefined>>(() => ({}));
  const oneAtATime = pLimit(1);

  async function download(caseId: string, contents: CaseContents) {
    const files = await listCaseFiles(contents, sources);
    const mediaIds = [...new Set(files.map(file => file.mediaId))];
    await kept.update(caseId, { mediaIds });

    // One file that cannot be had must not keep the rest ashore.
    const errors: unknown[] = [];
    for (const [index, file] of files.entries()) {
      if (!kept.find(caseId)) {
        return;
      }
      downloads.setState({ [caseId]: { progress: index / files.length } });
      await file.download().catch(error => errors.push(error));
    }
    if (errors.length > 0) {
      throw errors[0];
    }
    await kept.update(caseId, { mediaIds, downloadedItemIds: itemsWithFiles(contents) });
  }

  async function completeEach() {
    await caseBook.load();
    for (const keptCase of await kept.all()) {
      const { caseId } = keptCase;
      const contents = caseBook.state.getState().cases.get(caseId);
      if (!contents?.findOf('case', caseId)) {
        await kept.release(caseId);
      } else if (!isWhole(keptCase, contents)) {
        downloads.setState({ [caseId]: { progress: 0 } });
        await download(caseId, contents).catch(error =>
          downloads.setState({ [caseId]: { progress: 0, error } }),
        );
      }
    }
  }

  function catchUp() {
    if (oneAtATime.pendingCount === 0) {
      // Storage that fails now is tried again after the next sync.
      oneAtATime(completeEach).catch(() => {});
    }
  }

  catchUp();
  return {
    kept,
    downloads,
    catchUp,
    close: caseBook.state.subscribe(({ mark }, before) => mark !== before.mark && catchUp()),
  };
}
