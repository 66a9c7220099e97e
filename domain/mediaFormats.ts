import { limits } from './limits';
import type { MediaKind } from './media';
import { readAs, unreadable, type Reading } from './reading';

/** How much of a file's start tells its format. */
export const SIGNATURE_BYTES = 12;

// Signatures are in hexadecimal. HEIC's is "ftyp" and a brand: heic, heix, hevc, mif1 or msf1.
export const mediaFormats = [
  { kind: 'image', mime: 'image/jpeg', extension: 'jpg', signature: /^ffd8ff/ },
  { kind: 'image', mime: 'image/png', extension: 'png', signature: /^89504e470d0a1a0a/ },
  {
    kind: 'image',
    mime: 'image/heic',
    extension: 'heic',
    signature: /^.{8}66747970(68656963|68656978|68657663|6d696631|6d736631)/,
  },
  { kind: 'document', mime: 'application/pdf', extension: 'pdf', signature: /^255044462d/ },
  { kind: 'model', mime: 'model/gltf-binary', extension: 'glb', signature: /^676c5446/ },
] as const;

export type MediaFormat = (typeof mediaFormats)[number];

const kindNames: Record<MediaKind, string> = {
  image: 'a JPEG, PNG or HEIC image',
  document: 'a PDF',
  model: 'a GLB model',
};

export function tooLargeMessage(kind: MediaKind): string {
  const megabytes = limits.uploadBytes[kind] / 1024 / 1024;
  return `That file is too large. The limit for ${kindNames[kind]} is ${megabytes} MB.`;
}

/** Goes by the bytes, because phones mislabel photos and a name can say anything. */
export function readMediaFormat(start: Uint8Array, wanted: MediaKind[]): Reading<MediaFormat> {
  const hexadecimal = Array.from(start.subarray(0, SIGNATURE_BYTES), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  const format = mediaFormats.find(({ signature }) => signature.test(hexadecimal));
  return format && wanted.includes(format.kind)
    ? readAs(format)
    : unreadable(`That file is not ${wanted.map(kind => kindNames[kind]).join(', or ')}.`);
}
