import { limits } from '@lagan/domain/limits';
import { unreadable, type Reading } from '@lagan/domain/reading';
import { readYear } from '@lagan/domain/years';

const beforeChristHeader = /^[a-z _]+[ _([]bce?[)\]]?$/i;

function readBareYear(digits: string): Reading<number> {
  if (digits.length <= 2) {
    return unreadable('The century is missing. Write the year in full, such as 1915 or AD 79.');
  }
  return Number(digits) > limits.latestYear
    ? unreadable("This is not a year. If it is a spreadsheet's day number, format it as a date.")
    : readYear(digits);
}

/** Under a header such as `Year (BC)`, a bare number is a year before Christ. */
export function yearReader(header: string): (cell: string) => Reading<number> {
  const isBeforeChrist = beforeChristHeader.test(header);
  return cell => {
    if (!/^\d{1,5}$/.test(cell)) {
      return readYear(cell);
    }
    return isBeforeChrist ? readYear(`${cell} BC`) : readBareYear(cell);
  };
}
