import sharp from 'sharp';
import { drawAfloat, skies } from './afloat';
import { HEIGHT, seededRandom, WIDTH } from './drawing';
import { ships } from './ships';
import { drawUnderwater, waters } from './underwater';

export type Picture =
  | { ship: keyof typeof ships; sky: keyof typeof skies }
  | { ship: keyof typeof ships; water: keyof typeof waters };

const shipNames: Record<Picture['ship'], string> = {
  galleon: 'a square-rigged ship',
  barquentine: 'a barquentine',
  ancient: 'an ancient merchant ship',
  liner: 'a four-funnelled liner',
  steamer: 'a steamer',
  warship: 'a warship',
  submarine: 'a submarine',
};

export function captionOf(picture: Picture): string {
  const setting = 'sky' in picture ? `at sea at ${picture.sky}` : 'on the sea bed';
  return `Illustration: an imagined view of ${shipNames[picture.ship]} ${setting}.`;
}

/** Gives a JPEG. The seed places the clouds, waves and fish. */
export function renderPicture(picture: Picture, seed: string): Promise<Buffer> {
  const random = seededRandom(seed);
  const scene =
    'sky' in picture
      ? drawAfloat(ships[picture.ship], skies[picture.sky], random)
      : drawUnderwater(ships[picture.ship], waters[picture.water], random);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${scene}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
