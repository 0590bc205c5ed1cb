import {isValidEmailAddress} from '../../contacts/emailAddress';
import {removeHonorifics} from '../fullName';
import {buildAliasMap, getAliasKey} from './aliases';

/** The meanings that a user can give a column. */
export const COLUMN_MEANINGS = [
  'fullName',
  'firstName',
  'lastName',
  'org',
  'title',
  'industry',
  'phone',
  'email',
  'note',
  'optOut',
  'unused',
] as const;

/** A `label` column, such as "Phone 1 - Label", describes the column "Phone 1 - Value". */
export type ColumnMeaning = (typeof COLUMN_MEANINGS)[number] | 'label';

export interface ContactColumn {
  header: string;
  meaning: ColumnMeaning;
  /** The column's cells in the first rows, without the empty ones. */
  sampleValues: string[];
}

const REPEATABLE_MEANINGS: ColumnMeaning[] = [
  'phone',
  'email',
  'note',
  'optOut',
  'label',
  'unused',
];

const MEANINGS_BY_HEADER = buildAliasMap({
  fullName: [
    'name',
    'full name',
    'contact',
    'contact name',
    'contact person',
    'display name',
    'person',
    'customer name',
    'client name',
    'lead name',
    'nom',
    'nombre',
  ],
  firstName: ['first name', 'first', 'given name', 'forename', 'fname', 'vorname', 'prénom'],
  lastName: ['last name', 'last', 'family name', 'surname', 'lname', 'nachname', 'apellidos'],
  org: [
    'company',
    'company name',
    'associated company',
    'org',
    'organisation',
    'organisation name',
    'organization',
    'organization name',
    'organization 1 - name',
    'account',
    'account name',
    'business',
    'business name',
    'employer',
    'firm',
    'firma',
    'société',
    'empresa',
  ],
  title: [
    'title',
    'job title',
    'job',
    'position',
    'role',
    'designation',
    'organization title',
    'organization 1 - title',
  ],
  industry: ['industry', 'sector', 'vertical'],
  note: ['note', 'notes', 'comment', 'comments', 'remarks', 'description'],
  optOut: [
    'do not contact',
    'opt out',
    'opted out',
    'email opt out',
    'do not email',
    'unsubscribed',
    'unsubscribed from all email',
  ],
});

// A closed list, so that "Assistant's Phone" and "Owner Email" are not given to the contact.
const QUALIFIERS =
  '(?:work|business|office|company|corporate|direct|home|personal|private|mobile|cell|car|main|' +
  'primary|secondary|other|alternate|alternative|alt|additional|contact){0,2}';
const PHONE_WORDS =
  '(?:phones?|telephone|tel|mobile|cell|fax|pager|landline|whatsapp|directdial|directline|' +
  'contactnumber|contactno|telefono?|mobil|movil|handy)(?:numbers?|no|nummer)?';
const EMAIL_WORDS = '(?:mail|courriel|correo|emails?(?:address|addresses|adresse|id)?)';
const PHONE_HEADER_PATTERN = new RegExp(`^${QUALIFIERS}${PHONE_WORDS}${QUALIFIERS}(?:value)?$`);
const EMAIL_HEADER_PATTERN = new RegExp(`^${QUALIFIERS}${EMAIL_WORDS}${QUALIFIERS}(?:value)?$`);

const LABEL_SUFFIX_PATTERN = /(?:label|type)$/;
const MIN_PHONE_DIGIT_COUNT = 10;

function getHeaderMeaning(header: string): ColumnMeaning {
  const key = getAliasKey(header);
  const keyWithoutDigits = key.replace(/\d/g, '');
  if (PHONE_HEADER_PATTERN.test(keyWithoutDigits)) {
    return 'phone';
  }
  if (EMAIL_HEADER_PATTERN.test(keyWithoutDigits)) {
    return 'email';
  }
  return MEANINGS_BY_HEADER.get(key) ?? 'unused';
}

/** Requires punctuation, because a record id also consists of digits. */
function isFormattedPhoneNumber(text: string): boolean {
  const digitCount = text.replace(/\D/g, '').length;
  return (
    /^\+?[\d ().-]+$/.test(text) && digitCount >= MIN_PHONE_DIGIT_COUNT && digitCount < text.length
  );
}

/** A repeated value rules a column out: it is more likely the record's owner than the contact. */
function getContentMeaning(values: string[]): ColumnMeaning | null {
  if (values.length === 0 || new Set(values).size < values.length) {
    return null;
  }
  if (values.every(isValidEmailAddress)) {
    return 'email';
  }
  return values.every(isFormattedPhoneNumber) ? 'phone' : null;
}

/** Returns 0 for a row that holds an address or a number, which makes it data. */
export function countContactHeaders(cells: string[]): number {
  const isDataRow = cells.some(
    cell => isValidEmailAddress(cell) || isFormattedPhoneNumber(cell) || /^\d{7,}$/.test(cell),
  );
  return isDataRow ? 0 : cells.filter(cell => getHeaderMeaning(cell) !== 'unused').length;
}

/** Returns the index in `headers` of the column that `header` labels, or -1. */
export function findLabelledIndex(headers: string[], header: string): number {
  const key = getAliasKey(header);
  if (!LABEL_SUFFIX_PATTERN.test(key)) {
    return -1;
  }
  return headers.map(getAliasKey).indexOf(key.replace(LABEL_SUFFIX_PATTERN, 'value'));
}

/** Returns `columns` with a new meaning at `index`. A meaning that cannot repeat moves there. */
export function setColumnMeaning(
  columns: ContactColumn[],
  index: number,
  meaning: ColumnMeaning,
): ContactColumn[] {
  return columns.map((column, columnIndex) => {
    if (columnIndex === index) {
      return {...column, meaning};
    }
    const isDisplaced = column.meaning === meaning && !REPEATABLE_MEANINGS.includes(meaning);
    return isDisplaced ? {...column, meaning: 'unused'} : column;
  });
}

/** Beside only one of "First name" and "Surname", "Name" is either the other part or the whole. */
function resolveNameColumns(columns: ContactColumn[]): ContactColumn[] {
  const nameIndex = columns.findIndex(column => column.meaning === 'fullName');
  const partColumns = columns.filter(
    ({meaning}) => meaning === 'firstName' || meaning === 'lastName',
  );
  if (nameIndex === -1 || partColumns.length !== 1) {
    return columns;
  }

  const [partColumn] = partColumns;
  const names = columns[nameIndex].sampleValues.join('\n');
  if (partColumn.sampleValues.every(part => names.includes(part))) {
    return setColumnMeaning(columns, columns.indexOf(partColumn), 'unused');
  }
  return setColumnMeaning(
    columns,
    nameIndex,
    partColumn.meaning === 'lastName' ? 'firstName' : 'lastName',
  );
}

/** Suggests a meaning for each of `headers` from its text and from its cells in `sampleRows`. */
export function suggestContactColumns(headers: string[], sampleRows: string[][]): ContactColumn[] {
  const headerMeanings = headers.map(getHeaderMeaning);

  function suggestMeaning(index: number, sampleValues: string[]): ColumnMeaning {
    const labelledMeaning = headerMeanings[findLabelledIndex(headers, headers[index])];
    if (labelledMeaning === 'phone' || labelledMeaning === 'email') {
      return 'label';
    }
    const contentMeaning = getContentMeaning(sampleValues);
    if (contentMeaning && !headerMeanings.includes(contentMeaning)) {
      return contentMeaning;
    }
    // Outlook's "Title" is an honorific, and its "Job Title" is the job title.
    const honorificCount = sampleValues.filter(value => removeHonorifics(value) === '').length;
    const isHonorificColumn =
      getAliasKey(headers[index]) === 'title' &&
      (headerMeanings.filter(meaning => meaning === 'title').length > 1 ||
        honorificCount > sampleValues.length / 2);
    return isHonorificColumn ? 'unused' : headerMeanings[index];
  }

  const usedMeanings = new Set<ColumnMeaning>();
  const columns = headers.map((header, index): ContactColumn => {
    const sampleValues = sampleRows.map(cells => cells[index]).filter(Boolean);
    const meaning = suggestMeaning(index, sampleValues);
    const isTaken = usedMeanings.has(meaning) && !REPEATABLE_MEANINGS.includes(meaning);
    usedMeanings.add(meaning);
    return {header, meaning: isTaken ? 'unused' : meaning, sampleValues};
  });
  return resolveNameColumns(columns);
}
