import { join } from 'node:path';
import { limits } from '@lagan/domain/limits';
import { Piscina } from 'piscina';
import { isHeicCutOff } from './isHeicCutOff';
import { damaged, tooManyPixels } from './refusals';

interface Conversion {
  bytes: Buffer;
  colorProfile?: Buffer;
  pixelLimit: number;
}

// Decoding holds a thread for seconds, and its memory is freed only when that thread ends.
const converter = new Piscina<Conversion, ArrayBuffer | null>({
  filename: join(__dirname, 'heicWorker.mjs'),
  name: 'convert',
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 10_000,
});

/** sharp reads a HEIC's size and colour profile, but has no decoder for its pixels. */
export async function heicToPng(bytes: Buffer, colorProfile?: Buffer): Promise<Buffer> {
  if (isHeicCutOff(bytes)) {
    throw damaged('image');
  }
  const png = await converter.run({ bytes, colorProfile, pixelLimit: limits.imagePixels });
  if (png === null) {
    throw tooManyPixels();
  }
  return Buffer.from(png);
}
