import { foldText } from '@lagan/domain/folding';
import { readNumber } from '@lagan/domain/numbers';
import { readAs, unreadable, type Reading } from '@lagan/domain/reading';
import { metresIn, metresPerUnit } from './units';

export type DecimalMark = '.' | ',';

const twoWayNumber = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
// A mark is surely decimal unless it could stand between groups of three digits.
const sureDecimals = {
  '.': /\.(\d{1,2}|\d{4,})(?![\d.,])|(,\d{3}|\d{4}|\b0)\.\d/,
  ',': /,(\d{1,2}|\d{4,})(?![\d.,])|(\.\d{3}|\d{4}|\b0),\d/,
};
const feetAndInches = /^(\d+) ?(?:ft\.?|feet|['’′]) ?(\d|1[01]) ?(?:in\.?|inches|["”″])$/i;
const tonnageUnit = / ?(t|(gross )?tons?|tonnes?|tonneaux|tx|grt|gt|brt|tjb)\.?$/i;

export function decimalMarksIn(cells: string[]): DecimalMark[] {
  return (['.', ','] as const).filter(mark => cells.some(cell => sureDecimals[mark].test(cell)));
}

/** `1.234` and `1,234` are read only if the numbers around them use one decimal mark. */
function readAmount(text: string, decimalMarks: DecimalMark[]): Reading<number> {
  const mark = twoWayNumber.exec(text)?.[1];
  if (mark === undefined) {
    return readNumber(text);
  }
  const asThousands = text.replace(mark, '');
  if (decimalMarks.length !== 1) {
    return unreadable(`This could mean two things. Write ${asThousands} or ${text}0.`);
  }
  return readNumber(mark === decimalMarks[0] ? text.replace(mark, '.') : asThousands);
}

export function readTonnage(cell: string, decimalMarks: DecimalMark[]): Reading<number> {
  return readAmount(cell.replace(tonnageUnit, ''), decimalMarks);
}

function toMetres(amount: number, metresInUnit: number): number {
  return Number((amount * metresInUnit).toFixed(3));
}

/** Reads `41`, `41 m`, `135 ft` and `135' 6"`. The cell's own unit comes before its column's. */
export function readMetres(
  cell: string,
  decimalMarks: DecimalMark[],
  metresInColumnUnit: number,
): Reading<number> {
  const imperial = feetAndInches.exec(cell);
  if (imperial) {
    return readAs(toMetres(Number(imperial[1]) + Number(imperial[2]) / 12, metresIn.feet));
  }
  const text = foldText(cell.replace(/['’′]$/, 'ft'));
  const [, number = text, unit] = /^(.*\d) ?([a-z]+)\.?$/.exec(text) ?? [];
  const metresInUnit = unit === undefined ? metresInColumnUnit : metresPerUnit(unit);
  if (metresInUnit === undefined) {
    return unreadable('Enter metres, feet or fathoms, such as 41 m or 135 ft.');
  }
  const amount = readAmount(number, decimalMarks);
  return amount.ok ? readAs(toMetres(amount.value, metresInUnit)) : amount;
}
