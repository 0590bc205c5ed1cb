import Papa from 'papaparse';
import {InputError} from '../../InputError';
import type {ParsedRow} from '../parsedRows';
import {parseCell} from './csvCells';

/** The text is parsed this many characters at a time, which is also the longest readable row. */
const WINDOW_LENGTH = 200_000;

/** Each malformed row costs one more pass over a window, so their number is bounded. */
const MAX_MALFORMED_ROW_COUNT = 100;

/** An empty cell, a ruled line or a Markdown fence. */
const DECORATION_PATTERN = /^[\s`=_*-]*$/;

const UNMATCHED_QUOTE_REASON = 'A quotation mark (") is unmatched. Remove it or close it.';
const LONG_ROW_REASON = `The row is longer than ${WINDOW_LENGTH.toLocaleString('en-US')} characters.`;

interface ParsedWindow {
  rows: string[][];
  /** The number of characters that `rows` cover. */
  length: number;
  /** Why the row after `rows` could not be read from this window. */
  stopReason: string;
}

/** Parses the well-formed, complete rows at the start of `windowText`. */
function parseWindow(windowText: string, delimiter: string): ParsedWindow {
  const parsedWindow: ParsedWindow = {rows: [], length: 0, stopReason: LONG_ROW_REASON};
  Papa.parse<string[]>(windowText, {
    delimiter,
    newline: '\n',
    step({data, errors, meta}, parser) {
      if (errors.length > 0) {
        parsedWindow.stopReason = UNMATCHED_QUOTE_REASON;
        parser.abort();
      } else if (meta.cursor < WINDOW_LENGTH) {
        parsedWindow.rows.push(data);
        parsedWindow.length = meta.cursor;
      }
    },
  });
  return parsedWindow;
}

/**
 * Yields the cells of each row of `text` that is not empty, parsing only as far as it is iterated.
 * A malformed row is skipped, and parsing resumes on the next line. `text` must have LF line ends.
 */
export function* readCsvRows(text: string, delimiter: string): Generator<ParsedRow<string[]>> {
  let offset = 0;
  let rowNumber = 0;
  let malformedRowCount = 0;
  while (offset < text.length) {
    const {rows, length, stopReason} = parseWindow(
      text.slice(offset, offset + WINDOW_LENGTH),
      delimiter,
    );
    for (const row of rows) {
      rowNumber += 1;
      const cells = row.map(parseCell);
      if (cells.some(Boolean) && !row.every(cell => DECORATION_PATTERN.test(cell))) {
        yield {rowNumber, value: cells};
      }
    }
    offset += length;

    if (length === 0) {
      rowNumber += 1;
      malformedRowCount += 1;
      if (malformedRowCount > MAX_MALFORMED_ROW_COUNT) {
        throw new InputError(
          `More than ${MAX_MALFORMED_ROW_COUNT} rows of this file can't be read. Row ${rowNumber}: ` +
            `${stopReason} Saving the file again from a spreadsheet usually repairs it.`,
        );
      }
      yield {rowNumber, reason: stopReason};
      const lineEndIndex = text.indexOf('\n', offset);
      offset = lineEndIndex === -1 ? text.length : lineEndIndex + 1;
    }
  }
}
