import { readAs, unreadable, type Reading } from './reading';

const numberFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 2 });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatBytes(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1024 ? `${kilobytes} kB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}

export function withPlainMinus(text: string): string {
  return text.replace(/[−–—]/g, '-');
}

/** Reads `12.5`, `12,5`, `1 250`, `1,250.5`, `1.250,5` and `1.25E+03`. */
export function readNumber(typed: string): Reading<number> {
  const text = withPlainMinus(typed.trim()).replace(/(\d)[\s'’](?=\d{3}(\D|$))/g, '$1');

  if (/^[+-]?[1-9]\d{0,2},\d{3}$/.test(text)) {
    return unreadable(
      `The comma could mean two things. Write ${text.replace(',', '')} or ${text.replace(',', '.')}.`,
    );
  }
  if (/^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d\d?)?$/i.test(text)) {
    return readAs(Number(text.replace(',', '.')));
  }
  if (/^[+-]?\d{1,3}(,\d{3})+(\.\d+)?$/.test(text)) {
    return readAs(Number(text.replaceAll(',', '')));
  }
  if (/^[+-]?\d{1,3}(\.\d{3})+(,\d+)?$/.test(text)) {
    return readAs(Number(text.replaceAll('.', '').replace(',', '.')));
  }
  return unreadable('Enter a number, such as 12.5.');
}
