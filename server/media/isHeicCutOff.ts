const LONG_HEADER_BYTES = 16;
const RUNS_TO_THE_END = 0;
const LENGTH_FOLLOWS_TYPE = 1;

function boxLength(bytes: Buffer, start: number): number {
  const length = bytes.readUInt32BE(start);
  if (length === RUNS_TO_THE_END) {
    return bytes.length - start;
  }
  return length === LENGTH_FOLLOWS_TYPE
    ? Math.max(LONG_HEADER_BYTES, Number(bytes.readBigUInt64BE(start + 8)))
    : length;
}

/**
 * The decoder leaves missing tiles blank without a word. But a HEIC is a row of boxes that each
 * state their length and type, and the one called "mdat" holds the picture.
 */
export function isHeicCutOff(bytes: Buffer): boolean {
  let start = 0;
  while (start + LONG_HEADER_BYTES <= bytes.length) {
    const end = start + boxLength(bytes, start);
    if (end > bytes.length) {
      return bytes.toString('ascii', start + 4, start + 8) === 'mdat';
    }
    start = end;
  }
  return false;
}
