import { waitFor } from '@testing-library/react-native';
import { sampleGlb } from '../../../dev/samples/sampleGlb';
import { PhoneFullError } from '../../../src/device/Transfers';
import { DOWNLOADS_AT_ONCE, type MediaRequest } from '../../../src/services/media/mediaCache';
import type { StagedFile } from '../../../src/services/media/uploadQueue';
import { openCuratorsPhone, type CuratorsPhone } from './curatorsPhone';

let phone: CuratorsPhone;
let image: MediaRequest;
let download: jest.SpyInstance;

async function onceArrived({ id, mime }: StagedFile): Promise<MediaRequest> {
  await waitFor(() => expect(phone.account.uploads.state.getState().uploads).toEqual([]));
  return { id, mime, size: 'full' };
}

beforeEach(async () => {
  phone = await openCuratorsPhone();
  image = await onceArrived(await phone.queueImage());
  download = jest.spyOn(phone.device.transfers, 'download');
});

afterEach(() => phone.account.close());

test("gives the address of a file that holds the server's bytes", async () => {
  const model = await onceArrived(await phone.queue(sampleGlb(), 'model'));

  const uri = await phone.account.media.uriOf(model);

  expect(phone.files.read(uri.replace('file:///', ''))).toEqual(sampleGlb());
});

test.each([
  ['full', /\.png$/],
  ['screen', /\.jpg$/],
  ['thumbnail', /\.jpg$/],
] as const)("a PNG's %s size has the extension of its bytes", async (size, extension) => {
  expect(await phone.account.media.uriOf({ ...image, size })).toMatch(extension);
});

test('callers at the same moment share one download', async () => {
  await Promise.all([phone.account.media.uriOf(image), phone.account.media.uriOf(image)]);

  expect(download).toHaveBeenCalledTimes(1);
});

test('a caller that joins a download hears its progress', async () => {
  const onProgress = jest.fn();

  await Promise.all([
    phone.account.media.uriOf(image),
    phone.account.media.uriOf(image, onProgress),
  ]);

  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('only a few downloads run at a time', async () => {
  download.mockReturnValue(new Promise(() => {}));
  jest.useFakeTimers();

  [...'abcdefgh'].forEach(id => phone.account.media.uriOf({ ...image, id }));
  await jest.advanceTimersByTimeAsync(0);
  jest.useRealTimers();

  expect(download).toHaveBeenCalledTimes(DOWNLOADS_AT_ONCE);
});

test('a file once seen is there offline after a restart', async () => {
  const uri = await phone.account.media.uriOf(image);

  phone.goOffline();
  phone.restart();

  expect(await phone.account.media.uriOf(image)).toBe(uri);
});

test('a file once seen is shown though the phone is full', async () => {
  const uri = await phone.account.media.uriOf(image);

  phone.storage.isFull = true;

  expect(await phone.account.media.uriOf(image)).toBe(uri);
});

test('a file never seen is unreachable offline', async () => {
  phone.goOffline();

  await expect(phone.account.media.uriOf(image)).rejects.toMatchObject({ kind: 'unreachable' });
});

test('a download that finds the phone full is not blamed on the connection', async () => {
  download.mockRejectedValue(new PhoneFullError());

  await expect(phone.account.media.uriOf(image)).rejects.toBeInstanceOf(PhoneFullError);
});

test.each([404, 500, 'lost-reply'] as const)(
  'a download that ends in %s leaves no file',
  async failure => {
    phone.api.failWith(failure);

    await Promise.allSettled([phone.account.media.uriOf(image)]);

    expect(phone.filePaths()).toEqual([]);
  },
);

test('a failed download can be asked for again', async () => {
  download.mockResolvedValueOnce({ status: 500 });
  await Promise.allSettled([phone.account.media.uriOf(image)]);

  expect(await phone.account.media.uriOf(image)).toContain(image.id);
});

test('a 401 ends the session', async () => {
  download.mockResolvedValueOnce({ status: 401 });

  await Promise.allSettled([phone.account.media.uriOf(image)]);

  expect(phone.onExpired).toHaveBeenCalled();
});

test("a Wi-Fi portal's page is not taken for the image", async () => {
  jest
    .spyOn(phone.api.http, 'sendBytes')
    .mockResolvedValue({ status: 200, body: Buffer.from('<html>') });

  await expect(phone.account.media.uriOf(image)).rejects.toMatchObject({ kind: 'unreachable' });
});

test('removing takes every size of that file, and no other', async () => {
  const other = await onceArrived(await phone.queueImage());
  await phone.account.media.uriOf(other);
  await phone.account.media.uriOf(image);
  await phone.account.media.uriOf({ ...image, size: 'thumbnail' });

  await phone.account.media.remove([image.id]);

  expect(phone.filePaths()).toEqual([expect.stringContaining(other.id)]);
});

test('a file removed during its download does not stay', async () => {
  await Promise.allSettled([
    phone.account.media.uriOf(image),
    phone.account.media.remove([image.id]),
  ]);

  expect(phone.filePaths()).toEqual([]);
});
