export * from './contactFile';
export {
  COLUMN_MEANINGS,
  type ColumnMeaning,
  type ContactColumn,
  setColumnMeaning,
} from './csv/contactColumns';
export {parseContactsCsv, setFirstRowAsHeader} from './csv/contactsCsv';
export * from './csv/contactsCsvExport';
export * from './csv/playbookCsv';
export {countTruncatedNumbers, type ParsedContacts} from './fileContact';
export {UTF8_REMEDY} from './fileText';
export {
  type ParsedFile,
  type ParsedRow,
  partitionRows,
  type SkippedRow,
  takeRows,
} from './parsedRows';
export {parseVcards} from './vcard/vcards';
