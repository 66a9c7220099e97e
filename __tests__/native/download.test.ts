import {
  downloadFile,
  mkdir,
  stopDownload,
  type DownloadFileOptionsT,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import { PhoneFullError, type TransferRequest } from '../../src/device/Transfers';
import { createTransfers } from '../../src/native/transfers';
import { STALL_TIMEOUT_MS } from '../../src/services/api/MediaApi';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  downloadFile: jest.fn(),
  mkdir: jest.fn(),
  stopDownload: jest.fn(),
}));

const jobId = 7;
const neverSettles = () => new Promise<DownloadResultT>(() => {});

afterEach(() => jest.resetAllMocks());

/** Resolves with the options that the library is next called with. */
function nextJob(outcome = neverSettles) {
  return new Promise<DownloadFileOptionsT>(resolve => {
    jest.mocked(downloadFile).mockImplementation(options => {
      resolve(options);
      return { jobId, promise: outcome() };
    });
  });
}

function download(changes: Partial<TransferRequest> = {}) {
  return createTransfers('https://api.lagan.test').download({
    path: '/v1/media/1',
    headers: { Authorization: 'Bearer token' },
    filePath: 'downloads/1.jpg',
    signal: new AbortController().signal,
    onProgress: () => {},
    ...changes,
  });
}

test("fetches from the API's address with the token, into the app's folder", async () => {
  download();

  expect(await nextJob()).toMatchObject({
    fromUrl: 'https://api.lagan.test/v1/media/1',
    headers: { Authorization: 'Bearer token' },
    toFile: '/documents/files/downloads/1.jpg',
  });
});

test('makes the folder first, and keeps it out of backups', async () => {
  download();
  await nextJob();

  expect(mkdir).toHaveBeenCalledWith('/documents/files/downloads', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test("leaves no copy in the system's cache", async () => {
  download();

  expect((await nextJob()).cacheable).toBe(false);
});

test('asks for progress only a few times a second', async () => {
  download();

  expect((await nextJob()).progressInterval).toBe(200);
});

test.each([
  [100, 0.25],
  [-1, 0],
])('reports 25 bytes of %i as %d', async (contentLength, fraction) => {
  const onProgress = jest.fn();
  download({ onProgress });

  (await nextJob()).progress?.({ jobId, bytesWritten: 25, contentLength });

  expect(onProgress).toHaveBeenLastCalledWith(fraction);
});

test.each([200, 401, 404])('resolves with status %i', async statusCode => {
  nextJob(async () => ({ jobId, statusCode, bytesWritten: 0 }));

  expect(await download()).toEqual({ status: statusCode });
});

test('rejects when the connection breaks', async () => {
  nextJob(() => Promise.reject(new Error('Connection reset')));

  await expect(download()).rejects.toThrow('Connection reset');
});

test.each([
  { code: 'RNFS', message: 'write failed: ENOSPC (No space left on device)' },
  { code: 'NSPOSIXErrorDomain:28', message: 'No queda espacio en el dispositivo' },
  { code: 'NSCocoaErrorDomain:640', message: 'No hay suficiente espacio' },
])('takes $code "$message" for a full phone', async failure => {
  nextJob(() => Promise.reject(failure));

  await expect(download()).rejects.toBeInstanceOf(PhoneFullError);
});

test.each(['connectionTimeout', 'readTimeout'] as const)(
  "the library's %s outlasts the app's own patience",
  async option => {
    download();

    expect((await nextJob())[option]).toBeGreaterThan(STALL_TIMEOUT_MS);
  },
);

test('rejects when the library only offers to resume, and never settles', async () => {
  const response = download();

  (await nextJob()).resumable?.({ jobId });

  await expect(response).rejects.toThrow('stopped');
});

test('aborting stops the native job', async () => {
  const controller = new AbortController();
  const response = download({ signal: controller.signal });
  await nextJob();

  controller.abort();

  await expect(response).rejects.toThrow('stopped');
  expect(stopDownload).toHaveBeenCalledWith(jobId);
});

test('fetches nothing when already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(download({ signal: controller.signal })).rejects.toThrow('stopped');
  expect(downloadFile).not.toHaveBeenCalled();
});
