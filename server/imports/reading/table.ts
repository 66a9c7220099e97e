export interface Row {
  /** As a spreadsheet shows it, counted from 1. */
  number: number;
  cells: string[];
}

export interface Table {
  columns: { header: string; example: string }[];
  rows: Row[];
}
