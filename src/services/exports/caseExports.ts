import type { Case } from '@lagan/domain/cases/items';
import { plainFileName } from '@lagan/domain/folding';
import type { FileStore } from '../../device/Files';
import type { Sharing } from '../../device/Sharing';
import type { TransferRequest } from '../../device/Transfers';
import { ApiError } from '../api/ApiError';
import type { MediaApi } from '../api/MediaApi';
import type { CaseBook } from '../cases/caseBook';

const FOLDER = 'exports';

interface Sources {
  caseBook: CaseBook;
  mediaApi: MediaApi;
  files: FileStore;
  sharing: Sharing;
}

export function createCaseExports({ caseBook, mediaApi, files, sharing }: Sources) {
  return {
    /** The server builds the export, so it lacks whatever the server does not have. */
    countLeftOut(caseId: string): number {
      const { outbox, refused, confirmed } = caseBook.state.getState();
      const edits = [...outbox, ...refused].filter(({ edit }) => edit.caseId === caseId);
      const evidence = confirmed.get(caseId)?.allOf('evidence') ?? [];
      return edits.length + evidence.filter(item => item.file === null).length;
    },

    async share({ id, title }: Case, controls: Pick<TransferRequest, 'signal' | 'onProgress'>) {
      // The app that receives an export may read it late, so each stays until the next is made.
      await files.remove(FOLDER);
      const filePath = `${FOLDER}/${plainFileName(title, 'case')}.zip`;
      try {
        await mediaApi.getFile(`cases/${id}/export`, { ...controls, filePath });
        await requireZip(files, filePath);
      } catch (error) {
        await files.remove(FOLDER);
        throw error;
      }
      await sharing.share({ uri: await files.uriOf(filePath), mime: 'application/zip', title });
    },
  };
}

/** A Wi-Fi portal answers every request with its own page. */
async function requireZip(files: FileStore, filePath: string) {
  if (String.fromCharCode(...(await files.readStart(filePath, 2))) !== 'PK') {
    throw new ApiError('unreachable');
  }
}
