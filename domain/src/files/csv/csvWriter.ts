import Papa from 'papaparse';
import {escapeCell} from './csvCells';

const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

/** Returns `rows` as CSV lines, each with its line end, so that pages can be concatenated. */
export function formatCsvRows(rows: string[][]): string {
  if (rows.length === 0) {
    return '';
  }
  const escapedRows = rows.map(cells => cells.map(escapeCell));
  // Quoting keeps a cell whole in a spreadsheet that also splits at semicolons or tabs.
  const isQuoted = (cell: string): boolean => /[;\t]/.test(cell);
  return Papa.unparse(escapedRows, {newline: LINE_END, quotes: isQuoted}) + LINE_END;
}

/** Returns the first line of a file. Excel reads a CSV file as UTF-8 only after a byte order mark. */
export function formatCsvHeader(headers: string[]): string {
  return BYTE_ORDER_MARK + formatCsvRows([headers]);
}
