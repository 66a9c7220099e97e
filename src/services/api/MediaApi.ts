import { mediaFileSchema } from '@lagan/domain/media';
import type { z } from 'zod';
import {
  PhoneFullError,
  type TransferRequest,
  type Transfers,
  type UploadRequest,
} from '../../device/Transfers';
import { parseJson } from '../json';
import { ApiError } from './ApiError';
import { addressTo, requireSuccess, type Bearer } from './protocol';

/** A big file may take any time on a ship's link, so only silence counts against a transfer. */
export const STALL_TIMEOUT_MS = 60_000;

type Controls = Pick<TransferRequest, 'signal' | 'onProgress'>;
type Unaddressed<Request> = Omit<Request, 'path' | 'headers'>;

/** Every failure is an `ApiError` or a `PhoneFullError`. */
export interface MediaApi {
  postFile<Answer>(
    path: string,
    answerSchema: z.ZodType<Answer>,
    request: Unaddressed<UploadRequest>,
  ): Promise<Answer>;
  upload(request: Unaddressed<UploadRequest>): Promise<void>;
  getFile(path: string, request: Unaddressed<TransferRequest>): Promise<void>;
}

async function unlessStalled<Answer>(
  { signal, onProgress }: Controls,
  transfer: (controls: Controls) => Promise<Answer>,
): Promise<Answer> {
  const controller = new AbortController();
  const stop = () => controller.abort();
  let timer = setTimeout(stop, STALL_TIMEOUT_MS);
  let isOver = false;

  function noteProgress(fraction: number) {
    // The phone can report once more after a transfer was stopped.
    if (!isOver) {
      clearTimeout(timer);
      timer = setTimeout(stop, STALL_TIMEOUT_MS);
      onProgress(fraction);
    }
  }

  signal.addEventListener('abort', stop);
  if (signal.aborted) {
    stop();
  }
  try {
    return await transfer({ signal: controller.signal, onProgress: noteProgress });
  } catch (error) {
    if (error instanceof PhoneFullError) {
      throw error;
    }
    const hasStalled = controller.signal.aborted && !signal.aborted;
    throw new ApiError(hasStalled ? 'timedOut' : 'unreachable');
  } finally {
    isOver = true;
    clearTimeout(timer);
    signal.removeEventListener('abort', stop);
  }
}

export function createMediaApi(transfers: Transfers, bearer: Bearer): MediaApi {
  const postFile: MediaApi['postFile'] = async (path, answerSchema, request) => {
    const address = addressTo(path, bearer);
    const response = await unlessStalled(request, controls =>
      transfers.upload({ ...request, ...address, ...controls }),
    );
    requireSuccess(response, bearer);
    // A Wi-Fi portal's page must not pass for a receipt, or the phone's copy would be deleted.
    const answer = parseJson(answerSchema, response.body);
    if (answer === null) {
      throw new ApiError('unreachable');
    }
    return answer;
  };

  return {
    postFile,

    async upload(request) {
      await postFile('media', mediaFileSchema, request);
    },

    async getFile(path, request) {
      const address = addressTo(path, bearer);
      const response = await unlessStalled(request, controls =>
        transfers.download({ ...request, ...address, ...controls }),
      );
      requireSuccess(response, bearer);
    },
  };
}
