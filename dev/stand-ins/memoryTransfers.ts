import FormData from 'form-data';
import type { Transfers } from '../../src/device/Transfers';
import type { FakeHttp } from '../fake-api/fakeNetwork';
import type { MemoryFiles } from './memoryFiles';

/** Each transfer stands at a half while the network holds it. */
export function createMemoryTransfers(
  files: MemoryFiles,
  sendBytes: FakeHttp['sendBytes'],
): Transfers {
  return {
    async upload({ path, headers, signal, filePath, mime, fields, onProgress }) {
      const form = new FormData();
      Object.entries(fields).forEach(([name, value]) => form.append(name, value));
      form.append('file', files.read(filePath), { filename: 'upload', contentType: mime });
      onProgress(0.5);
      const { status, body } = await sendBytes({
        method: 'POST',
        path,
        headers: form.getHeaders(headers),
        body: form.getBuffer(),
        signal,
      });
      onProgress(1);
      return { status, body: body.toString() };
    },

    async download({ path, headers, signal, filePath, onProgress }) {
      // As on Android, a download that fails leaves a partial file.
      files.contents.set(filePath, Buffer.alloc(0));
      onProgress(0.5);
      const { status, body } = await sendBytes({ method: 'GET', path, headers, signal });
      files.contents.set(filePath, body);
      onProgress(1);
      return { status };
    },
  };
}
