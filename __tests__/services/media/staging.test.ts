import { limits } from '@lagan/domain/limits';
import { sampleGlb } from '../../../dev/samples/sampleGlb';
import { samplePng } from '../../../dev/samples/sampleImages';
import { openCuratorsPhone, type CuratorsPhone } from './curatorsPhone';

let phone: CuratorsPhone;
let png: Buffer;

beforeEach(async () => {
  phone = await openCuratorsPhone();
  png = await samplePng();
});

afterEach(() => phone.account.close());

test('a file is judged by its bytes, whatever its name says', async () => {
  expect(await phone.stage(png, 'image', 'bow.heic')).toEqual({
    id: expect.any(String),
    kind: 'image',
    mime: 'image/png',
    name: 'bow.heic',
    sizeBytes: png.length,
  });
});

test('a file is kept under its id and its true extension', async () => {
  const file = await phone.stage(png, 'image', 'Señora.jpg');

  expect(await phone.account.uploads.uriOf(file)).toContain(`/uploads/${file.id}.png`);
});

test.each([
  ['text', Buffer.from('Not a picture')],
  ['an empty file', Buffer.alloc(0)],
  ['a model', sampleGlb()],
])('%s is refused as an image', async (_kind, bytes) => {
  await expect(phone.stage(bytes)).rejects.toMatchObject({
    kind: 'refused',
    refusal: { code: 'invalid', message: 'That file is not a JPEG, PNG or HEIC image.' },
  });
});

test('an image of exactly the limit is accepted', async () => {
  const file = await phone.stage(Buffer.concat([png], limits.uploadBytes.image));

  expect(file.sizeBytes).toBe(limits.uploadBytes.image);
});

test('an image one byte over the limit is refused', async () => {
  const oversized = Buffer.concat([png], limits.uploadBytes.image + 1);

  await expect(phone.stage(oversized)).rejects.toMatchObject({ refusal: { code: 'too_large' } });
});

test('a refused file leaves nothing on the phone', async () => {
  await Promise.allSettled([phone.stage(Buffer.from('Not a picture'))]);

  expect(phone.filePaths()).toEqual([]);
});

test('discarding deletes a staged file', async () => {
  const file = await phone.stage(png);

  await phone.account.uploads.discard(file.id);

  expect(phone.filePaths()).toEqual([]);
});

test('a launch sweeps away a file that was never queued, but not one staged since', async () => {
  await phone.stage(png);

  phone.restart();
  const fresh = await phone.stage(png);

  expect(phone.filePaths()).toEqual([expect.stringContaining(fresh.id)]);
});
