import {InputError} from '../../InputError';
import type {ContactDraft} from '../../model';
import {
  type FileContact,
  type LabelledText,
  type ParsedContacts,
  parseFileContact,
} from '../fileContact';
import {inferLabel, type LabelledField, parseLabel} from '../fileLabels';
import {normalizeFileText} from '../fileText';
import {type ParsedRow, partitionRows} from '../parsedRows';
import {parseCardProperties, type PropertyReader} from './cardProperties';
import {splitCards} from './splitCards';

function readLabelledTexts(readProperties: PropertyReader, field: LabelledField): LabelledText[] {
  const customLabels = readProperties('X-ABLABEL');
  return readProperties(field === 'phone' ? 'TEL' : 'EMAIL').map(({text, types, group}) => {
    const customLabel = customLabels.find(label => group !== null && label.group === group)?.text;
    const label = customLabel ? parseLabel(field, customLabel) : inferLabel(field, types);
    return {label: label ?? 'other', text};
  });
}

function readFileContact(readProperties: PropertyReader): FileContact {
  const readText = (name: string): string => readProperties(name, 1)[0]?.text ?? '';
  const readComponents = (name: string): string[] => readProperties(name, 1)[0]?.components ?? [];

  const kind = (readText('KIND') || readText('X-ADDRESSBOOKSERVER-KIND')).toLowerCase();
  if (kind === 'group') {
    throw new InputError('It is a group, not a contact.');
  }

  const isOrganisation = kind === 'org' || readText('X-ABSHOWAS') === 'COMPANY';
  const [lastName = '', firstName = ''] = kind === 'org' ? [] : readComponents('N');
  const [org = ''] = readComponents('ORG');
  const formattedName = readText('FN');
  const notes = new Set(readProperties('NOTE').map(note => note.text));
  return {
    firstName,
    lastName,
    fullName: isOrganisation ? '' : formattedName,
    org: org || (isOrganisation ? formattedName : ''),
    title: readText('TITLE') || readText('ROLE'),
    industry: readText('X-PITCHFOLIO-INDUSTRY'),
    phones: readLabelledTexts(readProperties, 'phone'),
    emails: readLabelledTexts(readProperties, 'email'),
    note: [...notes].join('\n\n').trim(),
    isOptedOut: readText('X-PITCHFOLIO-DO-NOT-CONTACT') === 'TRUE',
  };
}

function parseCard(
  cardText: string,
  rowNumber: number,
  regionCode: string,
): ParsedRow<ContactDraft> {
  try {
    return parseFileContact(readFileContact(parseCardProperties(cardText)), rowNumber, regionCode);
  } catch (error) {
    if (error instanceof InputError) {
      return {rowNumber, reason: error.message};
    }
    throw error;
  }
}

/** Returns the unparsed text of each card in `text`. Throws an InputError when it has none. */
export function openVcards(text: string): string[] {
  const cardTexts = splitCards(normalizeFileText(text));
  if (cardTexts.length === 0 && text.trim() !== '') {
    throw new InputError('This file holds no vCards. Export your contacts again as vCard or CSV.');
  }
  return cardTexts;
}

export function* readVcards(
  cardTexts: string[],
  regionCode: string,
): Generator<ParsedRow<ContactDraft>> {
  for (const [index, cardText] of cardTexts.entries()) {
    yield parseCard(cardText, index + 1, regionCode);
  }
}

/** Parses every vCard 2.1, 3.0 or 4.0 in `text`. A skipped row's number is the card's ordinal. */
export function parseVcards(text: string, regionCode: string): ParsedContacts {
  const {values, skippedRows} = partitionRows(readVcards(openVcards(text), regionCode));
  return {contacts: values, skippedRows};
}
