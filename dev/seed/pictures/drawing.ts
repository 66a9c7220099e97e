import { createHash } from 'node:crypto';

export const WIDTH = 1200;
export const HEIGHT = 800;

/** Gives a number between the two. */
export type Random = (from: number, to: number) => number;

/** The same seed always gives the same numbers, and so the same picture. */
export function seededRandom(seed: string): Random {
  let count = 0;
  return (from, to) => {
    count += 1;
    const hash = createHash('sha256').update(`${seed} ${count}`).digest();
    return from + (hash.readUInt32BE() / 2 ** 32) * (to - from);
  };
}

export function repeat(times: number, draw: (index: number) => string): string {
  return Array.from({ length: times }, (_, index) => draw(index)).join('');
}

export function backdrop(top: string, bottom: string): string {
  return `
    <linearGradient id="backdrop" x2="0" y2="1">
      <stop stop-color="${top}"/><stop offset="0.75" stop-color="${bottom}"/>
    </linearGradient>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#backdrop)"/>`;
}

interface Swell {
  level: number;
  length: number;
  height: number;
}

/** A path that fills the picture below a wavy line: a sea, or a sea bed. */
export function swellPath({ level, length, height }: Swell, random: Random): string {
  const crests = repeat(Math.ceil(WIDTH / length) + 2, () => `t${length} 0`);
  const start = random(-2 * length, 0);
  return `M${start} ${level} q${length / 2} ${-height} ${length} 0 ${crests} V${HEIGHT} H${start}Z`;
}
