import sharp from 'sharp';

interface ImageOptions {
  width?: number;
  height?: number;
  /** Any CSS colour. */
  color?: string;
}

interface PhotoOptions extends ImageOptions {
  /** As in EXIF: 1 is upright, and 6 needs a quarter turn clockwise. */
  orientation?: number;
}

function plainImage({ width = 64, height = 48, color = 'teal' }: ImageOptions) {
  return sharp({ create: { width, height, channels: 3, background: color } });
}

export function samplePng(options: ImageOptions = {}): Promise<Buffer> {
  return plainImage(options).png().toBuffer();
}

/** Like a phone's photo, it has EXIF data with a GPS position. */
export function sampleJpeg({ orientation = 1, ...options }: PhotoOptions = {}): Promise<Buffer> {
  return plainImage(options)
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '36/1 3/1 0/1' } })
    .jpeg()
    .toBuffer();
}
