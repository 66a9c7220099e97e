import type { TransferRequest } from '../../../src/device/Transfers';
import { createMediaApi, STALL_TIMEOUT_MS } from '../../../src/services/api/MediaApi';

jest.useFakeTimers();

const hang = jest.fn(
  ({ signal }: TransferRequest) =>
    new Promise<never>((_resolve, reject) => signal.addEventListener('abort', reject)),
);
const mediaApi = createMediaApi(
  { upload: hang, download: hang },
  { token: 'token', onExpired: () => {} },
);
const request = { filePath: '1.png', signal: new AbortController().signal, onProgress: () => {} };

describe.each([
  ['an upload', () => mediaApi.upload({ ...request, mime: 'image/png', fields: {} })],
  ['a download', () => mediaApi.getFile('media/1', request)],
])('%s', (_kind, start) => {
  test('times out when it makes no progress', async () => {
    const transfer = start();

    jest.advanceTimersByTime(STALL_TIMEOUT_MS);

    await expect(transfer).rejects.toMatchObject({ kind: 'timedOut' });
  });

  test('goes on for as long as it makes progress', () => {
    hang.mockClear();
    start().catch(() => {});
    const [[{ onProgress, signal }]] = hang.mock.calls;

    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
    onProgress(0.1);
    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);

    expect(signal.aborted).toBe(false);
  });
});
