import VCard from 'vcard-creator';
import {getDisplayName, getFullName} from '../contacts/contactName';
import type {ContactDraft, ContactPhone} from '../model';

export interface VcardFields extends ContactDraft {
  website?: string | null;
}

const TYPES_BY_LABEL = {
  TEL: new Map([
    ['mobile', 'CELL'],
    ['work', 'WORK'],
    ['home', 'HOME'],
    ['fax', 'FAX'],
    ['main', 'MAIN'],
  ]),
  EMAIL: new Map([
    ['work', 'WORK'],
    ['personal', 'HOME'],
  ]),
};

// vcard-creator leaves a lone carriage return unescaped, which some parsers read as a line end.
function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

// vcard-creator writes the value of a custom property as given.
function escapeValue(text: string): string {
  return normalizeLineBreaks(text)
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\n/g, '\\n');
}

export function formatPhoneValue({e164, extension, rawText}: ContactPhone): string {
  return e164 && extension ? `${e164} ext. ${extension}` : (e164 ?? rawText);
}

/** Writes `label` as a standard TYPE where one exists, and otherwise as a grouped X-ABLABEL. */
function addLabelledProperty(
  card: VCard,
  property: {name: 'TEL' | 'EMAIL'; value: string; label: string; groupNumber: number},
): void {
  const {name, label} = property;
  const value = escapeValue(property.value);
  const type = TYPES_BY_LABEL[name].get(label);
  if (type || label === 'other') {
    card.addCustomProperty({name, value, params: type ? `TYPE=${type}` : ''});
    return;
  }
  const group = `item${property.groupNumber}`;
  card.addCustomProperty({name, value, group});
  card.addCustomProperty({name: 'X-ABLABEL', value: escapeValue(label), group});
}

/** Returns `fields` as one vCard 3.0 ending in CRLF, so that cards can be concatenated. */
export function buildVcard(fields: VcardFields): string {
  const card = new VCard().addFullName(normalizeLineBreaks(getDisplayName(fields))).addName({
    givenName: normalizeLineBreaks(fields.firstName),
    familyName: normalizeLineBreaks(fields.lastName),
  });
  if (fields.org) {
    card.addCompany({name: normalizeLineBreaks(fields.org)});
  }
  if (fields.org && !getFullName(fields)) {
    card.addCustomProperty({name: 'X-ABSHOWAS', value: 'COMPANY'});
  }
  if (fields.title) {
    card.addJobtitle(normalizeLineBreaks(fields.title));
  }
  fields.phones.forEach((phone, index) => {
    const value = formatPhoneValue(phone);
    addLabelledProperty(card, {name: 'TEL', value, label: phone.label, groupNumber: index + 1});
  });
  fields.emails.forEach(({address, label}, index) => {
    const groupNumber = fields.phones.length + index + 1;
    addLabelledProperty(card, {name: 'EMAIL', value: address, label, groupNumber});
  });
  if (fields.website) {
    card.addUrl({url: fields.website.replace(/\s/g, encodeURIComponent)});
  }
  if (fields.note) {
    card.addNote(normalizeLineBreaks(fields.note));
  }
  if (fields.industry) {
    card.addCustomProperty({name: 'X-PITCHFOLIO-INDUSTRY', value: escapeValue(fields.industry)});
  }
  if (fields.isOptedOut) {
    card.addCustomProperty({name: 'X-PITCHFOLIO-DO-NOT-CONTACT', value: 'TRUE'});
  }
  return card.toString();
}
