import type { MediaSize } from '@lagan/domain/media';
import sharp from 'sharp';
import { sampleHeic } from '../../../dev/samples/sampleHeic';
import { sampleJpeg, samplePng } from '../../../dev/samples/sampleImages';
import { heicToPng } from '../../media/heicToPng';
import { archiveClient } from '../archive/archiveClient';
import { describeApi } from '../support/describeApi';
import { mediaClient } from './mediaClient';

/** Display P3 writes this red as 184, 56, 49, which is what the sample HEIC holds. */
async function redInDisplayP3() {
  return sharp(await samplePng({ color: 'rgb(200, 40, 40)' }))
    .withIccProfile('p3')
    .toBuffer();
}

async function redOfFirstPixel(image: Buffer) {
  return (await sharp(image).raw().toBuffer())[0];
}

test("a HEIC's pixels are read through its colour profile", async () => {
  const { icc } = await sharp(await redInDisplayP3()).metadata();

  expect(await redOfFirstPixel(await heicToPng(sampleHeic(), icc))).toBeCloseTo(200, -1);
});

describeApi('stored images', getApi => {
  const archive = archiveClient(getApi, 'curator');
  const curator = mediaClient(getApi, 'curator');

  beforeEach(() => archive.add());

  async function storedCopy(original: Buffer, size: MediaSize = 'full') {
    const { url } = await curator.add(original);
    return (await curator.download(`${url}?size=${size}`)).rawPayload;
  }

  async function storedMetadata(original: Buffer, size?: MediaSize) {
    return sharp(await storedCopy(original, size)).metadata();
  }

  test.each([
    ['full', { format: 'png', width: 3000, height: 1500 }],
    ['screen', { format: 'jpeg', width: 2048, height: 1024 }],
    ['thumbnail', { format: 'jpeg', width: 480, height: 240 }],
  ] as const)("a large PNG's %s copy is %j", async (size, expected) => {
    const png = await samplePng({ width: 3000, height: 1500 });

    expect(await storedMetadata(png, size)).toMatchObject(expected);
  });

  describe.each(['full', 'screen', 'thumbnail'] as const)("a photo's %s copy", size => {
    test('is upright', async () => {
      const onItsSide = await sampleJpeg({ width: 64, height: 48, orientation: 6 });

      expect(await storedMetadata(onItsSide, size)).toMatchObject({ width: 48, height: 64 });
    });

    test('has no EXIF data', async () => {
      const photo = await sampleJpeg();

      expect(await sharp(photo).metadata()).toHaveProperty('exif');
      expect(await storedMetadata(photo, size)).not.toHaveProperty('exif');
    });
  });

  test('a HEIC becomes a JPEG', async () => {
    expect(await storedMetadata(sampleHeic())).toMatchObject({ format: 'jpeg', height: 96 });
  });

  test('colours are converted to sRGB', async () => {
    const stored = await storedCopy(await redInDisplayP3());

    expect((await sharp(stored).metadata()).hasProfile).toBe(false);
    expect(await redOfFirstPixel(stored)).toBeCloseTo(200, -1);
  });

  test('transparency turns white in a thumbnail', async () => {
    const clear = await sharp(await samplePng())
      .ensureAlpha(0)
      .toBuffer();

    expect(await redOfFirstPixel(await storedCopy(clear, 'thumbnail'))).toBe(255);
  });
});
