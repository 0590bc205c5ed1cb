import {
  type ContactFile,
  countTruncatedNumbers,
  openContactFile,
  partitionRows,
  readContactFile,
  scanContactFile,
  type SkippedRow,
} from '@pitchfolio/domain';
import {importContactDrafts} from '../contactImport/importContactDrafts';
import {
  assertAccountRestored,
  type ImportOptions,
  type ImportResult,
} from '../contactImport/importRun';
import type {ServiceContext} from '../context';
import {getRegionCode} from '../getRegionCode';
import {collectInSlices} from './collectInSlices';
import {CSV_EXTENSIONS, pickTextFile} from './pickTextFile';

export interface FileImportResult extends ImportResult {
  skippedRows: SkippedRow[];
  truncatedNumberCount: number;
}

const ABORTED_RESULT: FileImportResult = {
  addedCount: 0,
  updatedCount: 0,
  mergedCount: 0,
  unchangedCount: 0,
  isInterrupted: true,
  skippedRows: [],
  truncatedNumberCount: 0,
};

/** Opens a CSV or vCard file that the user picks, and stores nothing. Null when they cancel. */
export async function pickContactFile(context: ServiceContext): Promise<ContactFile | null> {
  const file = await pickTextFile(context, {
    extensions: [...CSV_EXTENSIONS, 'vcf', 'vcard'],
    remedy:
      'Choose a CSV or vCard (.vcf) file. In a spreadsheet, use Save As and choose “CSV UTF-8”.',
  });
  return file && openContactFile(file.name, file.text);
}

/** Parses all of `file` before storing any of it, so a file that is refused changes nothing. */
export async function importContactFile(
  context: ServiceContext,
  file: ContactFile,
  options: ImportOptions = {},
): Promise<FileImportResult> {
  assertAccountRestored(context);
  const {signal, onProgress} = options;
  const regionCode = await getRegionCode(context);
  const {length: totalCount} = await collectInSlices(scanContactFile(file), {signal});
  const rows = await collectInSlices(readContactFile(file, regionCode), {
    signal,
    onProgress: completedCount => onProgress?.({phase: 'reading', completedCount, totalCount}),
  });
  if (signal?.aborted) {
    return ABORTED_RESULT;
  }

  const {values: drafts, skippedRows} = partitionRows(rows);
  const result = await importContactDrafts(context, drafts, options);
  return {...result, skippedRows, truncatedNumberCount: countTruncatedNumbers(drafts)};
}
