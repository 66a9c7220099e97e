import { limits } from '@lagan/domain/limits';
import type { MediaSize } from '@lagan/domain/media';
import type { MediaFormat } from '@lagan/domain/mediaFormats';
import sharp, { type Sharp } from 'sharp';
import { Refusal } from '../http/Refusal';
import { heicToPng } from './heicToPng';
import { damaged, tooManyPixels } from './refusals';

interface RenderedImage {
  mime: string;
  width: number;
  height: number;
  copies: Record<MediaSize, Buffer>;
}

const longestSide = { screen: 2048, thumbnail: 480 };
const jpegQuality = { full: 92, smaller: 82 };

async function openUpright(bytes: Buffer, { mime }: MediaFormat): Promise<Sharp> {
  // Only the header is read here. sharp's own limit would pass a huge image off as a damaged one.
  const { width, height, icc } = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (width * height > limits.imagePixels) {
    throw tooManyPixels();
  }
  const decodable = mime === 'image/heic' ? await heicToPng(bytes, icc) : bytes;
  // The default fails on warnings too, which sound photos from some phones raise.
  return sharp(decodable, { failOn: 'error' }).autoOrient();
}

function asJpeg(image: Sharp, quality: number): Sharp {
  return image.clone().flatten({ background: 'white' }).jpeg({ quality });
}

function smallerCopy(image: Sharp, side: number): Promise<Buffer> {
  return asJpeg(image, jpegQuality.smaller)
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .toBuffer();
}

/** Each copy is upright. By sharp's defaults it is also in sRGB, with no metadata. */
export async function renderImage(bytes: Buffer, format: MediaFormat): Promise<RenderedImage> {
  try {
    const image = await openUpright(bytes, format);
    const fullSize =
      format.mime === 'image/png' ? image.clone().png() : asJpeg(image, jpegQuality.full);
    const { data: full, info } = await fullSize.toBuffer({ resolveWithObject: true });
    const screen = await smallerCopy(image, longestSide.screen);
    const thumbnail = await smallerCopy(sharp(screen), longestSide.thumbnail);
    const { width, height } = info;
    return { mime: `image/${info.format}`, width, height, copies: { full, screen, thumbnail } };
  } catch (error) {
    throw error instanceof Refusal ? error : damaged('image');
  }
}
