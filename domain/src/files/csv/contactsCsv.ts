import {InputError} from '../../InputError';
import type {ContactDraft} from '../../model';
import {type LabelledText, type ParsedContacts, parseFileContact} from '../fileContact';
import {inferLabel, type LabelledField, parseLabel} from '../fileLabels';
import {type ParsedRow, partitionRows, takeRows} from '../parsedRows';
import {isOptOutMarked, splitCell, splitEmailAddresses, splitPhoneNumbers} from './contactCells';
import {
  type ColumnMeaning,
  type ContactColumn,
  countContactHeaders,
  findLabelledIndex,
  suggestContactColumns,
} from './contactColumns';
import {type CsvTable, openCsvTable, readTableRows} from './csvTable';

const SAMPLE_ROW_COUNT = 200;

// A CRM's plain "Phone" is often a switchboard, and this label keeps colleagues from being merged.
const DEFAULT_LABEL = 'work';

export interface ContactsCsv {
  table: CsvTable;
  columns: ContactColumn[];
}

interface LabelledColumn {
  valueIndex: number;
  /** -1 when the column has no label column, and `headerLabel` applies. */
  labelIndex: number;
  headerLabel: string;
}

function getLabelledColumns(columns: ContactColumn[], field: LabelledField): LabelledColumn[] {
  const headers = columns.map(column => column.header);
  const labelledIndexes = columns.map(({header, meaning}) =>
    meaning === 'label' ? findLabelledIndex(headers, header) : -1,
  );
  return columns
    .map(({header}, valueIndex) => ({
      valueIndex,
      labelIndex: labelledIndexes.indexOf(valueIndex),
      headerLabel: inferLabel(field, header) ?? DEFAULT_LABEL,
    }))
    .filter(({valueIndex}) => columns[valueIndex].meaning === field);
}

/** Returns a function that reads every phone number or every email address of a row. */
function createLabelledReader(
  columns: ContactColumn[],
  field: LabelledField,
  splitValues: (text: string) => string[],
): (cells: string[]) => LabelledText[] {
  const labelledColumns = getLabelledColumns(columns, field);
  return cells =>
    labelledColumns
      .filter(({valueIndex}) => cells[valueIndex] !== '')
      .flatMap(({valueIndex, labelIndex, headerLabel}) => {
        const labels =
          labelIndex === -1
            ? [headerLabel]
            : splitCell(cells[labelIndex]).map(text => parseLabel(field, text));
        return splitCell(cells[valueIndex]).flatMap((value, index) =>
          splitValues(value).map(text => ({label: labels[index] ?? labels[0], text})),
        );
      });
}

function readFirstRows(table: CsvTable, maxCount: number): ParsedRow<string[]>[] {
  return takeRows(
    readTableRows(table, (cells, rowNumber) => ({rowNumber, value: cells})),
    maxCount,
  );
}

function suggestColumns(table: CsvTable): ContactColumn[] {
  const sampleRows = partitionRows(readFirstRows(table, SAMPLE_ROW_COUNT)).values;
  return suggestContactColumns(table.headers, sampleRows);
}

/** Reads only the first rows of `text`, to find its header and suggest each column's meaning. */
export function openContactsCsv(text: string): ContactsCsv {
  const table = openCsvTable(text, countContactHeaders);
  return {table, columns: suggestColumns(table)};
}

/** Treats the first row as the header or as data, for a file whose header was not recognised. */
export function setFirstRowAsHeader(csv: ContactsCsv, isHeader: boolean): ContactsCsv {
  let table = {...csv.table, headers: csv.columns.map(() => ''), headerRowNumber: 0};
  const [firstRow] = readFirstRows(table, 1);
  if (isHeader && firstRow && 'value' in firstRow) {
    table = {...table, headers: firstRow.value, headerRowNumber: firstRow.rowNumber};
  }

  const columns = suggestColumns(table).map((column, index) => {
    const {meaning} = csv.columns[index];
    return meaning === 'unused' ? column : {...column, meaning};
  });
  return {table, columns};
}

export function readContactsCsv(
  {table, columns}: ContactsCsv,
  regionCode: string,
): Generator<ParsedRow<ContactDraft>> {
  const meanings = columns.map(column => column.meaning);
  const readPhones = createLabelledReader(columns, 'phone', text =>
    splitPhoneNumbers(text, regionCode),
  );
  const readEmails = createLabelledReader(columns, 'email', splitEmailAddresses);

  return readTableRows(table, (cells, rowNumber) => {
    const getCell = (meaning: ColumnMeaning): string => cells[meanings.indexOf(meaning)] ?? '';
    const getCells = (meaning: ColumnMeaning): string[] =>
      cells.filter((cell, index) => cell !== '' && meanings[index] === meaning);
    const contact = {
      fullName: getCell('fullName'),
      firstName: getCell('firstName'),
      lastName: getCell('lastName'),
      org: getCell('org'),
      title: getCell('title'),
      industry: getCell('industry'),
      phones: readPhones(cells),
      emails: readEmails(cells),
      note: getCells('note').join('\n\n'),
      isOptedOut: getCells('optOut').some(isOptOutMarked),
    };
    return parseFileContact(contact, rowNumber, regionCode);
  });
}

/** Parses all of `text` with the suggested columns. Throws an InputError when it has no header. */
export function parseContactsCsv(text: string, regionCode: string): ParsedContacts {
  const csv = openContactsCsv(text);
  if (!csv.table.isHeaderRecognised && csv.columns.some(({meaning}) => meaning === 'unused')) {
    throw new InputError(
      'This file has no header row. Add one that names its columns, such as Name, Company, Phone, Email.',
    );
  }
  const {values, skippedRows} = partitionRows(readContactsCsv(csv, regionCode));
  return {contacts: values, skippedRows};
}
