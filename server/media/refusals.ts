import { limits } from '@lagan/domain/limits';
import type { MediaKind } from '@lagan/domain/media';
import { Refusal } from '../http/Refusal';

export function damaged(kind: MediaKind): Refusal {
  return new Refusal('invalid', `That ${kind} is damaged or cut off. Try another copy of it.`);
}

export function tooManyPixels(): Refusal {
  const megapixels = limits.imagePixels / 1_000_000;
  return new Refusal(
    'too_large',
    `That image is too large. The limit is ${megapixels} megapixels.`,
  );
}
