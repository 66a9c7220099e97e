import {
  IMPORT_TOO_LARGE,
  importSchema,
  type ImportOptions,
  type RegisterImport,
} from '@lagan/domain/imports';
import { limits } from '@lagan/domain/limits';
import type { FileStore } from '../../device/Files';
import type { PickedFile } from '../../device/Pickers';
import type { TransferRequest } from '../../device/Transfers';
import type { Api } from '../api/Api';
import { ApiError } from '../api/ApiError';
import type { MediaApi } from '../api/MediaApi';

// One name for every pick, so that a file left by a kill is replaced rather than piling up.
const PICKED_PATH = 'imports/register';

export type ImportStep = 'run' | 'publish' | 'unpublish';

interface Sources {
  api: Api;
  mediaApi: MediaApi;
  files: FileStore;
}

export function createRegisterImports({ api, mediaApi, files }: Sources) {
  return {
    async upload(picked: PickedFile, controls: Pick<TransferRequest, 'signal' | 'onProgress'>) {
      await files.adopt(picked.uri, PICKED_PATH);
      try {
        if ((await files.sizeOf(PICKED_PATH)) > limits.importBytes) {
          throw new ApiError('refused', { code: 'too_large', message: IMPORT_TOO_LARGE });
        }
        return await mediaApi.postFile('imports', importSchema, {
          ...controls,
          filePath: PICKED_PATH,
          mime: 'application/octet-stream',
          fields: { fileName: picked.name },
        });
      } finally {
        await files.remove(PICKED_PATH);
      }
    },

    read: (id: string) => api.get<RegisterImport>(`imports/${id}`),
    change: (id: string, options: ImportOptions) =>
      api.send<RegisterImport>('PUT', `imports/${id}`, options),
    take: (id: string, step: ImportStep) =>
      api.send<RegisterImport>('POST', `imports/${id}/${step}`),
    discard: (id: string) => api.send('DELETE', `imports/${id}`),
  };
}
