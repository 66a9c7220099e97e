import type { Session } from '@lagan/domain/accounts';
import type { Device } from '../../device/Device';
import { createApi } from '../api/Api';
import { createMediaApi } from '../api/MediaApi';
import { createArchive } from '../archive/archive';
import { createCaseBook } from '../cases/caseBook';
import { keepDossierRecords } from '../cases/dossierCopies';
import { openDrafts } from '../cases/drafts';
import { startSyncing } from '../cases/syncSchedule';
import { watchConnection } from '../connection';
import { openEvidenceFiles } from '../evidence/evidenceFiles';
import { fieldsToSend, fileIdsAddedBy, isForEvidence } from '../evidence/fileUses';
import { createCaseExports } from '../exports/caseExports';
import { createRegisterImports } from '../imports/registerImports';
import { createMediaCache } from '../media/mediaCache';
import { createUploadQueue } from '../media/uploadQueue';
import { createKeptCases } from '../offline/keptCases';
import { keptMediaIds } from '../offline/keptMediaIds';
import { keepCasesOffline } from '../offline/offlineCases';
import { createPinIndex } from '../pins/pinIndex';
import { openAccountSpace } from './accountSpace';

// Pages of pins and of case changes are large, nobody waits on them, and a link at sea is slow.
const BACKGROUND_TIMEOUT_MS = 120_000;

/** The services of one signed-in account. They live from sign-in until `close`. */
export type Account = ReturnType<typeof openAccount>;

export function openAccount(device: Device, { token, user }: Session, onExpired: () => void) {
  const space = openAccountSpace(device, user.id);
  const { storage, files, transfers } = space;
  const connection = watchConnection(device);
  const api = createApi(device.http, { token, onExpired });
  const patientApi = createApi(device.http, { token, onExpired }, BACKGROUND_TIMEOUT_MS);
  const mediaApi = createMediaApi(transfers, { token, onExpired });
  const caseBook = createCaseBook({ api: patientApi, storage, now: () => new Date() });
  const kept = createKeptCases(storage);
  const media = createMediaCache({
    mediaApi,
    storage,
    files,
    keptMediaIds: () => keptMediaIds(kept, caseBook),
  });
  const archive = createArchive({ api, storage, media });
  const pins = createPinIndex({ api: patientApi, files });
  const uploads = createUploadQueue({
    mediaApi,
    storage,
    files,
    connection,
    fieldsToSend: upload => fieldsToSend(caseBook.state.getState(), upload),
  });
  const drafts = openDrafts(storage);

  const sync = startSyncing(caseBook, connection);
  const evidence = openEvidenceFiles({ caseBook, uploads, media, storage, syncNow: sync.now });
  const offline = keepCasesOffline({ caseBook, kept, copies: archive.copies, evidence, media });
  const stopKeepingRecords = keepDossierRecords(caseBook, archive.copies);
  const stopRefreshing = uploads.onArrival(upload => {
    if (!isForEvidence(upload)) {
      archive.refresh();
    }
  });
  const stopResumingUploads = sync.onSuccess(uploads.resume);
  const stopCatchingUp = connection.onChance(archive.catchUp);
  archive.catchUp();

  return {
    api,
    storage,
    connection,
    archive,
    imports: createRegisterImports({ api, mediaApi, files }),
    pins,
    media,
    uploads,
    caseBook,
    evidence,
    drafts,
    sync,
    offline,
    caseExports: createCaseExports({ caseBook, mediaApi, files, sharing: device.sharing }),
    /** How many things would be lost by erasing the account from this phone now. */
    async countUnsentWork(): Promise<number> {
      await caseBook.load();
      await uploads.load();
      const { outbox, refused } = caseBook.state.getState();
      const edits = [...outbox, ...refused];
      const countedFileIds = new Set(fileIdsAddedBy(edits));
      const otherUploads = uploads.state
        .getState()
        .uploads.filter(({ file }) => !countedFileIds.has(file.id));
      return edits.length + otherUploads.length + drafts.state.getState().drafts.length;
    },
    close() {
      sync.stop();
      stopKeepingRecords();
      stopRefreshing();
      stopResumingUploads();
      stopCatchingUp();
      offline.close();
      evidence.close();
      uploads.close();
      media.close();
      connection.close();
      archive.close();
      space.close();
    },
    erase: space.erase,
  };
}
