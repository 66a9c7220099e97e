import type { TransferRequest, Transfers } from '../../../src/device/Transfers';
import { readBlob, writeBlob } from './files';
import { PROXY_GOT_NO_ANSWER } from './http';

/** Posts the form if there is one. Progress follows whichever way the file travels. */
function transfer({ path, headers, signal, onProgress }: TransferRequest, form?: FormData) {
  return new Promise<{ status: number; body: Blob }>((resolve, reject) => {
    signal.throwIfAborted();
    const exchange = new XMLHttpRequest();
    exchange.open(form ? 'POST' : 'GET', path);
    exchange.responseType = 'blob';
    Object.entries(headers).forEach(([name, value]) => exchange.setRequestHeader(name, value));
    const direction = form ? exchange.upload : exchange;
    direction.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    exchange.onloadend = () => {
      if (exchange.status === 0 || exchange.status === PROXY_GOT_NO_ANSWER) {
        reject(new Error('The API did not answer.'));
      } else {
        resolve({ status: exchange.status, body: exchange.response });
      }
    };
    signal.addEventListener('abort', () => exchange.abort());
    exchange.send(form);
  });
}

export const transfers: Transfers = {
  async upload(request) {
    const form = new FormData();
    Object.entries(request.fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', await readBlob(request.filePath));
    const { status, body } = await transfer(request, form);
    return { status, body: await body.text() };
  },

  async download(request) {
    const { status, body } = await transfer(request);
    await writeBlob(request.filePath, body);
    return { status };
  },
};
