import type {z} from 'zod';

export interface SkippedRow {
  /** The row as a spreadsheet numbers it, or the ordinal of a card. Both start at 1. */
  rowNumber: number;
  /** Written for the user. */
  reason: string;
}

export type ParsedRow<Value> = {rowNumber: number; value: Value} | SkippedRow;

export interface ParsedFile<Value> {
  values: Value[];
  skippedRows: SkippedRow[];
}

export function partitionRows<Value>(rows: Iterable<ParsedRow<Value>>): ParsedFile<Value> {
  const parsedFile: ParsedFile<Value> = {values: [], skippedRows: []};
  for (const row of rows) {
    if ('reason' in row) {
      parsedFile.skippedRows.push(row);
    } else {
      parsedFile.values.push(row.value);
    }
  }
  return parsedFile;
}

/** Returns the first `maxCount` of `rows` without reading the rest. */
export function takeRows<Row>(rows: Iterable<Row>, maxCount: number): Row[] {
  const firstRows: Row[] = [];
  for (const row of rows) {
    firstRows.push(row);
    if (firstRows.length === maxCount) {
      break;
    }
  }
  return firstRows;
}

/** Returns the first issue of `error` after the label of its field. */
export function describeFirstIssue(error: z.ZodError, fieldLabels: Record<string, string>): string {
  const [{path, message}] = error.issues;
  return `${fieldLabels[String(path[0])]}: ${message}`;
}
