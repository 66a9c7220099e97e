import type { MediaKind } from '@lagan/domain/media';
import type { StoreApi } from 'zustand/vanilla';
import type { FileStore } from '../../device/Files';
import type { PickedFile } from '../../device/Pickers';
import type { Unsubscribe } from '../../device/sensors';
import type { Storage } from '../../device/storage';
import type { MediaApi } from '../api/MediaApi';
import type { Connection } from '../connection';
import type { NewUpload } from './savedUploads';
import { stagedPathOf, type StagedFile } from './stagedFiles';
import { createUploadList, lastingRefusalIn, waiting, type Upload } from './uploadList';

export type { StagedFile, Upload };

type ArrivalListener = (upload: Upload) => void | Promise<void>;

/** Sends files in order, one at a time, and keeps each until the server has it. */
export interface UploadQueue {
  state: StoreApi<{ uploads: Upload[] }>;
  /** Resolves once `state` holds the uploads that were stored before this launch. */
  load(): Promise<void>;
  /** Refuses a wrong or oversized file. One that is never added is deleted at the next launch. */
  stage(picked: PickedFile, wanted: MediaKind[]): Promise<StagedFile>;
  uriOf(file: StagedFile): Promise<string>;
  /**
   * Resolves once the uploads are stored. Files that are not staged yet come by `moveFilesIn`, which
   * runs once a kill could no longer lose them, and before they are sent.
   */
  add(uploads: NewUpload[], moveFilesIn?: () => Promise<void>): Promise<void>;
  /** Cancels and deletes a staged, waiting, running or failed upload. */
  discard(id: string): Promise<void>;
  retry(id: string): Promise<void>;
  /** Tries again each upload that failed through no fault of its file. */
  resume(): Promise<void>;
  /** Call it when `fieldsToSend` may answer differently. */
  reconsider(): void;
  /** The file stays on the phone until the listener has finished. */
  onArrival(listener: ArrivalListener): Unsubscribe;
  close(): void;
}

interface QueueSources {
  mediaApi: MediaApi;
  storage: Storage;
  files: FileStore;
  connection: Connection;
  /** What goes with an upload besides its file's `id`. Null makes it wait, and lets others pass. */
  fieldsToSend(upload: Upload): Upload['fields'] | null;
}

export function createUploadQueue(sources: QueueSources): UploadQueue {
  const { mediaApi, storage, files, connection, fieldsToSend } = sources;
  const list = createUploadList(storage, files);
  const arrivalListeners = new Set<ArrivalListener>();
  let running: { upload: Upload; controller: AbortController } | null = null;
  let isClosed = false;

  const canSend = () => !isClosed && connection.state.getState().isOnline;

  async function send(upload: Upload, signal: AbortSignal) {
    const { id, mime } = upload.file;
    const onProgress = (progress: number) => list.show(id, { status: 'sending', progress });
    const fields = { ...fieldsToSend(upload), id };
    onProgress(0);
    try {
      await mediaApi.upload({
        filePath: stagedPathOf(upload.file),
        mime,
        fields,
        signal,
        onProgress,
      });
      await Promise.all([...arrivalListeners].map(listener => listener(upload)));
      await list.remove(id);
    } catch (error) {
      await (signal.aborted ? list.markWaiting(id) : list.markFailed(id, error));
    }
  }

  async function sendNext() {
    if (running || !canSend()) {
      return;
    }
    const next = list.all().find(upload => upload.status === 'waiting' && fieldsToSend(upload));
    if (next) {
      running = { upload: next, controller: new AbortController() };
      await send(next, running.controller.signal);
      running = null;
      sendNext();
    }
  }

  function requeuePassingFailures() {
    list
      .all()
      .filter(({ status, error }) => status === 'failed' && !lastingRefusalIn(error))
      .forEach(({ file }) => list.show(file.id, waiting));
  }

  async function resume() {
    // Storage that cannot be read now is read again at the next chance or change.
    await list.restore().catch(() => undefined);
    requeuePassingFailures();
    sendNext();
  }

  const stopResuming = connection.onChance(resume);
  const stopPausing = connection.state.subscribe(({ isOnline }) => {
    if (!isOnline) {
      running?.controller.abort();
      // A transfer often breaks just before the phone notices that it is offline.
      requeuePassingFailures();
    }
  });
  resume();

  return {
    state: list.state,
    load: list.restore,
    stage: list.stage,
    uriOf: file => files.uriOf(stagedPathOf(file)),
    async add(uploads, moveFilesIn) {
      await list.add(uploads, moveFilesIn);
      sendNext();
    },
    async discard(id) {
      await list.remove(id);
      if (running?.upload.file.id === id) {
        running.controller.abort();
      }
    },
    async retry(id) {
      if (list.find(id)?.status === 'failed') {
        await list.markWaiting(id);
        sendNext();
      }
    },
    resume,
    reconsider() {
      if (running && !fieldsToSend(running.upload)) {
        running.controller.abort();
      }
      sendNext();
    },
    onArrival(listener) {
      arrivalListeners.add(listener);
      return () => arrivalListeners.delete(listener);
    },
    close() {
      isClosed = true;
      stopResuming();
      stopPausing();
      running?.controller.abort();
    },
  };
}
