import type { ErrorBody } from '@lagan/domain/errors';
import type { MediaKind } from '@lagan/domain/media';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { FileStore } from '../../device/Files';
import type { PickedFile } from '../../device/Pickers';
import type { Storage } from '../../device/storage';
import { ApiError, refusalIn } from '../api/ApiError';
import { createSavedUploads, type NewUpload } from './savedUploads';
import { createStagedFiles } from './stagedFiles';

export interface Upload extends NewUpload {
  status: 'waiting' | 'sending' | 'failed';
  progress: number;
  error?: unknown;
}

type Standing = Omit<Upload, keyof NewUpload>;

export const waiting: Standing = { status: 'waiting', progress: 0 };
const failedWith = (error: unknown): Standing => ({ status: 'failed', progress: 0, error });

/** An ended session or a busy server says nothing against the file, so those refusals pass. */
export function lastingRefusalIn(error: unknown): ErrorBody | undefined {
  const refusal = refusalIn(error);
  const passes = refusal?.code === 'signed_out' || refusal?.code === 'too_many_requests';
  return passes ? undefined : refusal;
}

/** Keeps the uploads on screen, their stored entries and their files in step. */
export function createUploadList(storage: Storage, files: FileStore) {
  const state = createStore<{ uploads: Upload[] }>(() => ({ uploads: [] }));
  const saved = createSavedUploads(storage);
  const staged = createStagedFiles(files);
  const oneAtATime = pLimit(1);
  let isRestored = false;

  const all = () => state.getState().uploads;
  const find = (id: string) => all().find(({ file }) => file.id === id);

  function show(id: string, standing: Standing) {
    const uploads = all().map(upload =>
      upload.file.id === id ? { file: upload.file, fields: upload.fields, ...standing } : upload,
    );
    state.setState({ uploads });
  }

  async function restoreOnce() {
    if (isRestored) {
      return;
    }
    const uploads = (await saved.load()).map(({ file, fields, refusal }) => ({
      file,
      fields,
      ...(refusal ? failedWith(new ApiError('refused', refusal)) : waiting),
    }));
    await staged.keepOnly(uploads.map(({ file }) => file.id));
    state.setState({ uploads });
    isRestored = true;
  }

  /** Changes take turns, so that a late write cannot bring back a removed entry. */
  function change<Result>(work: () => Promise<Result>): Promise<Result> {
    return oneAtATime(() => restoreOnce().then(work));
  }

  // Without this note, the worst that follows a restart is one try too many or too few.
  const noteRefusal = (id: string, refusal: ErrorBody | undefined) =>
    change(() => saved.setRefusal(id, refusal)).catch(() => undefined);

  return {
    state,
    all,
    find,
    show,
    restore: () => oneAtATime(restoreOnce),
    stage: (picked: PickedFile, wanted: MediaKind[]) => change(() => staged.stage(picked, wanted)),

    add: (uploads: NewUpload[], moveFilesIn?: () => Promise<void>) =>
      change(async () => {
        const added = uploads.filter(({ file }) => !find(file.id));
        await saved.append(added);
        await moveFilesIn?.();
        state.setState({ uploads: [...all(), ...added.map(each => ({ ...each, ...waiting }))] });
      }),

    remove: (id: string) =>
      change(async () => {
        await saved.remove(id);
        await staged.remove(id);
        state.setState({ uploads: all().filter(({ file }) => file.id !== id) });
      }),

    async markFailed(id: string, error: unknown) {
      await noteRefusal(id, lastingRefusalIn(error));
      show(id, failedWith(error));
    },

    async markWaiting(id: string) {
      await noteRefusal(id, undefined);
      show(id, waiting);
    },
  };
}
