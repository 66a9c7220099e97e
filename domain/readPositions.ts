import { withPlainMinus } from './numbers';
import { axes, outOfRange, type Axis, type Position } from './positions';
import { readAs, unreadable, type Reading } from './reading';

const examples = { lat: "36.05 or 36° 3' N", lon: "-4.75 or 4° 45' W" };

/** Degrees from `36.05`, `36 03` or `36° 3' 0"`. Only the last part may have a fraction. */
function readDegrees(text: string): number | null {
  const parts = text.split(/[\s°º˚'‘’´′"“”″:-]+/).filter(part => part !== '');
  // A hyphen parts two numbers. Anywhere else, it may be a misplaced minus sign.
  const hasStrayHyphen = /-\D*$|^\D*-|\s-\d/.test(text);
  const isWellFormed = parts.every((part, index) =>
    index === parts.length - 1 ? /^\d*[.,]?\d+$/.test(part) : /^\d+$/.test(part),
  );
  if (parts.length === 0 || parts.length > 3 || hasStrayHyphen || !isWellFormed) {
    return null;
  }
  const [degrees, minutes = 0, seconds = 0] = parts.map(part => Number(part.replace(',', '.')));
  return minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : null;
}

/** Rewrites `4 deg 45 min West` as `4 45 W`, and `5e-04` as `0.0005`. */
function withPlainNotation(typed: string): string {
  const text = withPlainMinus(typed.trim().toUpperCase());
  if (/^[+-]?\d([.,]\d+)?E[+-]\d\d?$/.test(text)) {
    return Number(text.replace(',', '.')).toFixed(12);
  }
  return text
    .replace(/NORTH|SOUTH|EAST|WEST/, hemisphere => hemisphere[0])
    .replace(/DEG(REES)?|MIN(UTES)?|SEC(ONDS)?/g, ' ');
}

/** Reads `-4.75`, `4,75 W`, `W 4° 45'` and `04-45-00 W`. */
export function readCoordinate(typed: string, axis: Axis): Reading<number> {
  const { name, limit, positive, negative } = axes[axis];
  const text = withPlainNotation(typed);

  const match = /^([NSEW]?)\s*([+-]?)([^A-Z+-][^A-Z]*)([NSEW]?)$/.exec(text);
  const degrees = match && readDegrees(match[3]);
  if (match === null || degrees === null) {
    return unreadable(`Enter a ${name}, such as ${examples[axis]}.`);
  }

  const hemisphere = match[1] + match[4];
  const hasMinus = match[2] === '-';
  if (!['', positive, negative].includes(hemisphere)) {
    return unreadable(`A ${name} takes ${positive} or ${negative}.`);
  }
  if (hasMinus && hemisphere === positive) {
    return unreadable(`The minus sign and ${positive} disagree. Remove one of them.`);
  }
  if (degrees > limit) {
    return unreadable(outOfRange(axis));
  }
  return readAs(hasMinus || hemisphere === negative ? 0 - degrees : degrees);
}

// From the surest to the least sure, as commas and spaces also occur inside a coordinate.
const pairSeparators = [
  /[;\t/]/,
  /(?<=\d\W*[NS])[,\s]+/i,
  /[,\s]+(?=[EW]\s*\d)/i,
  /,\s+/,
  /\s+/,
  /,(?=-|\d+\.)/,
];

/** The two coordinates as they were typed, if the text has two. */
export function splitPosition(typed: string): string[] | undefined {
  const text = typed.trim().replace(/^[([](.*)[)\]]$/, '$1');
  return pairSeparators.map(separator => text.split(separator)).find(parts => parts.length === 2);
}

/** Reads a latitude and then a longitude: `36.5, -6.3`, `36,5; -6,3` or `36° 30' N 6° 18' W`. */
export function readPosition(typed: string): Reading<Position> {
  const pair = splitPosition(typed);
  if (!pair) {
    return unreadable('Enter a latitude and a longitude, such as 36.05, -4.75.');
  }
  const lat = readCoordinate(pair[0], 'lat');
  const lon = readCoordinate(pair[1], 'lon');
  if (!lat.ok) {
    return lat;
  }
  return lon.ok ? readAs({ lat: lat.value, lon: lon.value }) : lon;
}

/** Reads one position from each line that is not empty. */
export function readPositions(typed: string): Reading<Position[]> {
  const positions: Position[] = [];
  for (const [index, line] of typed.split('\n').entries()) {
    if (line.trim() !== '') {
      const reading = readPosition(line);
      if (!reading.ok) {
        return unreadable(`Line ${index + 1}: ${reading.problem}`);
      }
      positions.push(reading.value);
    }
  }
  return readAs(positions);
}
