import { limits } from '@lagan/domain/limits';
import { sampleGlb } from '../../../dev/samples/sampleGlb';
import { sampleHeic } from '../../../dev/samples/sampleHeic';
import { sampleJpeg, samplePng } from '../../../dev/samples/sampleImages';
import { archiveClient } from '../archive/archiveClient';
import { describeApi } from '../support/describeApi';
import { allFiles, formStart, formType, mediaClient } from './mediaClient';

const large = { width: 800, height: 600 };
const cutOff = (file: Buffer, missingBytes: number) => file.subarray(0, -missingBytes);

async function jpegOf900Megapixels() {
  const jpeg = await sampleJpeg();
  const frameHeader = jpeg.lastIndexOf('ffc0', undefined, 'hex');
  jpeg.writeUInt16BE(30_000, frameHeader + 5);
  jpeg.writeUInt16BE(30_000, frameHeader + 7);
  return jpeg;
}

function heicOf144Megapixels() {
  const heic = sampleHeic();
  const sizeBox = heic.indexOf('ispe');
  heic.writeUInt32BE(12_000, sizeBox + 8);
  heic.writeUInt32BE(12_000, sizeBox + 12);
  return heic;
}

const badFiles: [string, () => Buffer | Promise<Buffer>, string][] = [
  ['an empty file', () => Buffer.alloc(0), 'is not a JPEG, PNG or HEIC image, or a GLB model'],
  ['an SVG', () => Buffer.from('<svg width="1" height="1"/>'), 'is not a JPEG'],
  ['a PDF', () => Buffer.from('%PDF-1.7 and so on'), 'is not a JPEG'],
  ['a cut-off JPEG', async () => cutOff(await sampleJpeg(large), 200), 'cut off'],
  ['a cut-off PNG', async () => cutOff(await samplePng(large), 200), 'cut off'],
  ['a cut-off HEIC', () => cutOff(sampleHeic(), 4), 'cut off'],
  ['a cut-off GLB', () => cutOff(sampleGlb(), 4), 'cut off'],
  ['a GLB that ends in its header', () => sampleGlb().subarray(0, 14), 'cut off'],
  ['a GLB with broken JSON', () => sampleGlb().fill('?', 20, 24), 'damaged'],
  ['a GLB of version 1', () => sampleGlb().fill(1, 4, 5), 'not glTF 2.0'],
  [
    'a GLB with an outside texture',
    () => sampleGlb({ gltf: { images: [{ uri: 'hull.png' }] } }),
    'outside files',
  ],
  [
    'a GLB with an outside mesh',
    () => sampleGlb({ gltf: { buffers: [{ uri: 'hull.bin' }] } }),
    'outside files',
  ],
  ['a JPEG of too many pixels', jpegOf900Megapixels, '120 megapixels'],
  ['a HEIC of too many pixels', heicOf144Megapixels, '120 megapixels'],
  [
    'an image one byte too large',
    async () => Buffer.concat([await samplePng()], limits.uploadBytes.image + 1),
    '15 MB',
  ],
  [
    'a model one byte too large',
    () => Buffer.concat([sampleGlb()], limits.uploadBytes.model + 1),
    '50 MB',
  ],
];

describeApi('refused uploads', getApi => {
  const archive = archiveClient(getApi, 'curator');
  const curator = mediaClient(getApi, 'curator');

  beforeEach(() => archive.add());

  test.each(badFiles)('%s is explained and leaves nothing behind', async (_, makeFile, words) => {
    const { body } = await curator.upload(await makeFile());

    expect(body.message).toContain(words);
    expect(await allFiles(getApi())).toEqual([]);
  });

  test.each([
    ['id', '../photo'],
    ['recordId', undefined],
    ['recordId', 'first'],
    ['position', '-1'],
    ['caption', 'a'.repeat(limits.shortTextLength + 1)],
    ['credit', 'a'.repeat(limits.shortTextLength + 1)],
  ])('a bad %s is named', async (name, value) => {
    const { body } = await curator.upload(sampleGlb(), { [name]: value });

    expect(body).toMatchObject({ code: 'invalid', fields: { [name]: expect.any(String) } });
  });

  test.each([
    ['JSON', Buffer.from('{}'), 'application/json'],
    ['a form with no boundary', formStart(), 'multipart/form-data'],
    ['a form with no file', Buffer.from('--edge--\r\n'), formType],
    ['a form with no end', Buffer.concat([formStart(), sampleGlb()]), formType],
  ])('%s is a bad request', async (_, payload, contentType) => {
    expect((await curator.post(payload, contentType)).status).toBe(400);
  });

  test('a file needs a record that exists', async () => {
    expect((await curator.upload(sampleGlb(), { recordId: '99' })).status).toBe(404);
  });
});
