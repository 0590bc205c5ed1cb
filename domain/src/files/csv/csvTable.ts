import {InputError} from '../../InputError';
import {normalizeFileText} from '../fileText';
import {type ParsedRow, takeRows} from '../parsedRows';
import {readCsvRows} from './csvRows';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_COLUMN_COUNT = 2_000;

export interface CsvTable {
  text: string;
  delimiter: string;
  /** One entry for each column. They are all empty when `headerRowNumber` is 0. */
  headers: string[];
  /** 0 when the table has no header. */
  headerRowNumber: number;
  isHeaderRecognised: boolean;
}

/**
 * Finds the delimiter and the header of `fileText`: the row for which `countKnownHeaders` is
 * highest, then the widest. Papa Parse's own guess is misled by a title above the header.
 */
export function openCsvTable(
  fileText: string,
  countKnownHeaders: (cells: string[]) => number,
): CsvTable {
  const text = normalizeFileText(fileText);
  let best = {delimiter: DELIMITERS[0], rowNumber: 0, cells: [] as string[], knownCount: 0};
  for (const delimiter of DELIMITERS) {
    for (const row of takeRows(readCsvRows(text, delimiter), HEADER_SEARCH_ROW_COUNT)) {
      const cells = 'value' in row ? row.value : [];
      const knownCount = countKnownHeaders(cells);
      const isWider = cells.length > best.cells.length;
      if (knownCount > best.knownCount || (knownCount === best.knownCount && isWider)) {
        best = {delimiter, rowNumber: row.rowNumber, cells, knownCount};
      }
    }
  }

  if (best.cells.length > MAX_COLUMN_COUNT) {
    throw new InputError(
      `This file has more than ${MAX_COLUMN_COUNT.toLocaleString('en-US')} columns. Export it again with fewer.`,
    );
  }

  const hasHeader = best.knownCount > 0;
  return {
    text,
    delimiter: best.delimiter,
    headers: best.cells.map(cell => (hasHeader ? cell : '')),
    headerRowNumber: hasHeader ? best.rowNumber : 0,
    isHeaderRecognised: hasHeader,
  };
}

/** Yields `parseRow` of each row below the header, with one cell for each column. */
export function* readTableRows<Value>(
  {text, delimiter, headers, headerRowNumber}: CsvTable,
  parseRow: (cells: string[], rowNumber: number) => ParsedRow<Value>,
): Generator<ParsedRow<Value>> {
  for (const row of readCsvRows(text, delimiter)) {
    const {rowNumber} = row;
    if (rowNumber <= headerRowNumber) {
      continue;
    }
    if ('reason' in row) {
      yield row;
      continue;
    }

    const cells = headers.map((_, index) => row.value[index] ?? '');
    const isRepeatedHeader = cells.every((cell, index) => cell === headers[index]);
    if (row.value.slice(headers.length).some(Boolean)) {
      const reason =
        'It has more cells than the header. Put text that contains the separator in quotation marks.';
      yield {rowNumber, reason};
    } else if (!isRepeatedHeader) {
      yield parseRow(cells, rowNumber);
    }
  }
}
