import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';
import type { HttpResponse } from '../device/Http';
import {
  PhoneFullError,
  type TransferRequest,
  type Transfers,
  type UploadRequest,
} from '../device/Transfers';
import { absolutePathOf, fileUriOf, makeParentFolder } from './filePaths';

// Android would otherwise report after every 8 KB.
const PROGRESS_INTERVAL_MS = 200;
// The library would give up after 5 to 15 seconds of silence, long before the app does.
const LIBRARY_TIMEOUT_MS = 120_000;

const iosOutOfSpaceCodes = ['NSPOSIXErrorDomain:28', 'NSCocoaErrorDomain:640'];

/** Android names the cause only in the message, which on iOS is in the user's language. */
function isOutOfSpace({ code, message }: { code: string; message: string }): boolean {
  return iosOutOfSpaceCodes.includes(code) || /ENOSPC/.test(message);
}

/** The total is -1 when the server does not state it. */
function fractionOf(bytes: number, total: number): number {
  return total > 0 ? bytes / total : 0;
}

function formOf({ fields, filePath, mime }: UploadRequest): FormData {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  // Android fails without a type.
  form.append('file', { uri: fileUriOf(filePath), name: 'upload', type: mime });
  return form;
}

/** `fetch` reports no progress, and the file library's uploader corrupts non-ASCII fields. */
function upload(url: string, request: UploadRequest): Promise<HttpResponse> {
  const { headers, signal, onProgress } = request;
  return new Promise((resolve, reject) => {
    if (signal.aborted) {
      throw new Error('The upload was stopped.');
    }
    const exchange = new XMLHttpRequest();
    exchange.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => exchange.setRequestHeader(name, value));
    exchange.upload.onprogress = ({ loaded, total }) => onProgress(fractionOf(loaded, total));
    exchange.onload = () => resolve({ status: exchange.status, body: exchange.responseText });
    exchange.onerror = () => reject(new Error('The upload was cut off.'));
    exchange.ontimeout = () => reject(new Error('The upload timed out.'));
    exchange.onabort = () => reject(new Error('The upload was stopped.'));
    signal.addEventListener('abort', () => exchange.abort());
    exchange.send(formOf(request));
  });
}

async function download(url: string, request: TransferRequest): Promise<{ status: number }> {
  const { headers, filePath, signal, onProgress } = request;
  const toFile = absolutePathOf(filePath);
  await makeParentFolder(toFile);

  return new Promise((resolve, reject) => {
    if (signal.aborted) {
      throw new Error('The download was stopped.');
    }
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile,
      headers,
      // A copy in the system's cache would outlive a sign-out.
      cacheable: false,
      connectionTimeout: LIBRARY_TIMEOUT_MS,
      readTimeout: LIBRARY_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      begin: () => onProgress(0),
      progress: ({ bytesWritten, contentLength }) =>
        onProgress(fractionOf(bytesWritten, contentLength)),
      // An interrupted download on iOS calls this, and never settles.
      resumable: stop,
    });

    function stop() {
      stopDownload(jobId);
      reject(new Error('The download was stopped.'));
    }

    signal.addEventListener('abort', stop);
    promise.then(
      ({ statusCode }) => resolve({ status: statusCode }),
      error => reject(isOutOfSpace(error) ? new PhoneFullError() : error),
    );
  });
}

export function createTransfers(apiUrl: string): Transfers {
  return {
    upload: request => upload(apiUrl + request.path, request),
    download: request => download(apiUrl + request.path, request),
  };
}
