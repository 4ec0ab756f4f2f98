import Papa from 'papaparse';

import { COLUMN_TYPES, type ColumnName, type ExportRow } from './exportRow';
import { protectText } from './spreadsheetText';

/** A semicolon goes with decimal commas, and a comma with decimal points. */
export type Delimiter = ',' | ';';

const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';
const COLUMN_NAMES = Object.keys(COLUMN_TYPES) as ColumnName[];
// Text is always quoted, because a spreadsheet can split at more than the chosen delimiter.
const QUOTED_COLUMNS = COLUMN_NAMES.map((name) => COLUMN_TYPES[name] === 'text');

/** Returns the delimiter that spreadsheets expect under the BCP 47 locale `languageTag`. */
export function getDefaultDelimiter(languageTag: string | undefined): Delimiter {
  return new Intl.NumberFormat(languageTag).format(0.5).includes(',') ? ';' : ',';
}

function formatCell(row: ExportRow, name: ColumnName, delimiter: Delimiter): string | null {
  const value = row[name] ?? null;
  if (typeof value === 'number') {
    return delimiter === ';' ? String(value).replace('.', ',') : String(value);
  }
  return value !== null && COLUMN_TYPES[name] === 'text' ? protectText(value) : value;
}

/** Returns the start of a file: the byte order mark and the header line. */
export function formatCsvHeader(delimiter: Delimiter): string {
  return BYTE_ORDER_MARK + Papa.unparse([COLUMN_NAMES], { delimiter }) + NEWLINE;
}

/** Returns one terminated line for each of `rows`, which must not be empty. */
export function formatCsvRows(rows: readonly ExportRow[], delimiter: Delimiter): string {
  const cells = rows.map((row) => COLUMN_NAMES.map((name) => formatCell(row, name, delimiter)));
  return Papa.unparse(cells, { delimiter, newline: NEWLINE, quotes: QUOTED_COLUMNS }) + NEWLINE;
}
