import type { CaseContents } from '@lagan/domain/cases/CaseContents';
import { createStore } from 'zustand/vanilla';
import { tryEach } from '../api/tryEach';
import type { CaseBook } from '../cases/caseBook';
import { withoutOverlap } from '../withoutOverlap';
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

  async function download({ caseId, mediaIds }: KeptCase, contents: CaseContents) {
    const { files, errors: recordErrors } = await listCaseFiles(contents, sources);
    const listedIds = files.map(file => file.mediaId);
    // A record that could not be fetched may have files here already.
    const earlierIds = recordErrors.length > 0 ? mediaIds : [];
    await kept.update(caseId, { mediaIds: [...new Set([...earlierIds, ...listedIds])] });

    // A case that is released and kept again meanwhile gets a new entry, and a download of its own.
    const entry = kept.find(caseId);
    const isStillWanted = () => entry !== undefined && kept.find(caseId) === entry;

    const fileErrors = await tryEach(files, async (file, index) => {
      if (isStillWanted()) {
        downloads.setState({ [caseId]: { progress: index / files.length } });
        await file.download();
      }
    });
    const errors = [...recordErrors, ...fileErrors];
    if (errors.length > 0) {
      throw errors[0];
    }
    if (isStillWanted()) {
      await kept.update(caseId, { downloadedItemIds: itemsWithFiles(contents) });
    }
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
        await download(keptCase, contents).catch(error =>
          downloads.setState({ [caseId]: { progress: 0, error } }),
        );
      }
    }
  }

  // Storage that fails now is tried again after the next sync.
  const catchUp = withoutOverlap(() => completeEach().catch(() => {}));

  catchUp();
  return {
    kept,
    downloads,
    catchUp,
    close: caseBook.state.subscribe(({ mark }, before) => mark !== before.mark && catchUp()),
  };
}
