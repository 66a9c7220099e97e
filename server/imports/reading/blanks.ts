const emptyMark = /^(#?n[./ ]?a\.?|n[./]d\.?|null|\\N|[-–—.]*)$/i;
const unknownMark = /^(\?+|unknown|not known|not recorded|inconnue?s?|non renseignée?)$/i;

export function isEmpty(cell: string): boolean {
  // Only in this letter case, as Nan is a ship's name.
  return cell === 'NaN' || emptyMark.test(cell);
}

export function hasValue(cell: string): boolean {
  return !isEmpty(cell) && !unknownMark.test(cell);
}
