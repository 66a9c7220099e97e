// This file is JavaScript because a worker thread does not inherit the TypeScript loader.
import { Buffer } from 'node:buffer';
import { crc32, deflateSync } from 'node:zlib';
import decode from 'heic-decode';
import { move } from 'piscina';
import sharp from 'sharp';

const PNG_HEADER_BYTES = 33;

function uint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

// sharp cannot be told which colour space raw pixels are in, but it reads a PNG's iCCP chunk.
function withColorProfile(png, profile) {
  const data = Buffer.concat([Buffer.from('profile\0\0'), deflateSync(profile)]);
  const typeAndData = Buffer.concat([Buffer.from('iCCP'), data]);
  const chunk = [uint32(data.length), typeAndData, uint32(crc32(typeAndData))];
  return Buffer.concat([
    png.subarray(0, PNG_HEADER_BYTES),
    ...chunk,
    png.subarray(PNG_HEADER_BYTES),
  ]);
}

async function encodePng({ width, height, data }, colorProfile) {
  const png = await sharp(data, { raw: { width, height, channels: 4 } })
    .png({ compressionLevel: 0 })
    .toBuffer();
  return colorProfile ? withColorProfile(png, colorProfile) : png;
}

/** Gives an upright PNG, or null without decoding if there would be too many pixels. */
export async function convert({ bytes, colorProfile, pixelLimit }) {
  const images = await decode.all({ buffer: bytes });
  try {
    const [image] = images;
    if (image.width * image.height > pixelLimit) {
      return null;
    }
    const png = await encodePng(await image.decode(), colorProfile);
    // The main thread would stall if it had to copy this much, so it is handed a copy.
    return move(new Uint8Array(png).buffer);
  } finally {
    images.dispose();
  }
}
