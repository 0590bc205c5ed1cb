import {InputError} from '../InputError';
import type {ContactDraft} from '../model';
import {type ContactsCsv, openContactsCsv, readContactsCsv} from './csv/contactsCsv';
import {readTableRows} from './csv/csvTable';
import type {ParsedRow} from './parsedRows';
import {openVcards, readVcards} from './vcard/vcards';

/** A file whose format is known and whose rows are parsed only on demand. */
export type ContactFile = {name: string} & (
  ({format: 'csv'} & ContactsCsv) | {format: 'vcard'; cardTexts: string[]}
);

export type ContactFileFormat = ContactFile['format'];

// JSON, HTML, XML, RTF, PDF or iCalendar under a file name that does not say so.
const OTHER_FORMAT_PATTERN = /^\s*(?:\{|\[\s*\{|<[!?a-z]|%PDF|BEGIN:VCALENDAR)/i;

export function openContactFile(name: string, text: string): ContactFile {
  if (OTHER_FORMAT_PATTERN.test(text)) {
    throw new InputError(
      "This isn't a CSV or vCard file. Export your contacts again in one of those formats.",
    );
  }
  const isVcard = /^\s*BEGIN:VCARD/i.test(text) || /\.(?:vcf|vcard)$/i.test(name);
  return isVcard
    ? {name, format: 'vcard', cardTexts: openVcards(text)}
    : {name, format: 'csv', ...openContactsCsv(text)};
}

export function readContactFile(
  file: ContactFile,
  regionCode: string,
): Iterable<ParsedRow<ContactDraft>> {
  return file.format === 'vcard'
    ? readVcards(file.cardTexts, regionCode)
    : readContactsCsv(file, regionCode);
}

/** Has one entry for each that readContactFile yields, at a small part of the cost. */
export function scanContactFile(file: ContactFile): Iterable<unknown> {
  return file.format === 'vcard'
    ? file.cardTexts
    : readTableRows(file.table, (_, rowNumber) => ({rowNumber, value: null}));
}
