import Papa from 'papaparse';
import { Refusal } from '../../http/Refusal';
import { addRow, countUsualHeaders, findWreckRows, TOP_ROWS } from './layout';
import { filledCells, type Row, type Sheet } from './table';

const separators = [',', ';', '\t', '|'];
// Excel obeys this line and does not show it, so it is not counted as a row.
const separatorLine = /^"?sep=(.)"?[,;\t]*\n/i;
const SAMPLE_LENGTH = 200_000;

/** The headers decide where they can, as titles and decimal commas mislead a count of cells. */
function findSeparator(text: string): string {
  const parseTop = (delimiter?: string) =>
    Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      delimitersToGuess: separators,
      preview: TOP_ROWS,
      skipEmptyLines: true,
    });
  const splitsHeaders = (separator: string) =>
    parseTop(separator).data.some(cells => countUsualHeaders(cells) > 1);
  return separators.find(splitsHeaders) ?? parseTop().meta.delimiter;
}

function parseRows(text: string, separator: string): Row[] {
  const rows: Row[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter: separator,
    newline: '\n',
    // Fast mode splits the whole text before the first row can be counted.
    fastMode: false,
    step({ data, errors }) {
      number += 1;
      if (errors.length > 0) {
        throw new Refusal('invalid', `Row ${number} is not valid CSV: ${errors[0].message}.`);
      }
      addRow(rows, { number, cells: data.map(cell => cell.trim().replaceAll('\r', '')) });
    },
  });
  return rows;
}

function refuseOverlongRow(rows: Row[], headers: string[]): void {
  const overlong = rows.find(row => filledCells(row.cells.slice(headers.length)).length > 0);
  if (overlong) {
    throw new Refusal(
      'invalid',
      `Row ${overlong.number} has more cells than there are headers. Give each column a header, and put quotes around any cell that holds the separator.`,
    );
  }
}

function warnOfRaggedRows(rows: Row[], headers: string[]): string[] {
  const ragged = rows.filter(row => row.cells.length !== headers.length);
  if (ragged.length === 0) {
    return [];
  }
  return [
    `Not every row has as many cells as there are headers, starting with row ${ragged[0].number}. Check that the cells are in the right columns.`,
  ];
}

export function readCsv(savedText: string): Sheet {
  // A file that was joined from several can mix line endings, so each is made to end in \n.
  const text = savedText.replace(/\r(?!\r?\n)/g, '\n');
  const separator = separatorLine.exec(text)?.[1] ?? findSeparator(text);
  const allRows = parseRows(text.replace(separatorLine, ''), separator);
  const { headers, rows, warnings } = findWreckRows(allRows);
  refuseOverlongRow(rows, headers);
  return {
    headers,
    rows,
    warnings: [...warnings, ...warnOfRaggedRows(rows, headers)],
    impliesDecimalPoint: separator === ',',
  };
}
