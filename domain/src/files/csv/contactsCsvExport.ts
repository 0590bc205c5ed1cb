import {formatPhoneValue} from '../../accounts/buildVcard';
import type {ContactDraft} from '../../model';
import {formatCsvHeader, formatCsvRows} from './csvWriter';

/** The largest numbers of phones and of emails that any exported contact has. */
export interface DetailCounts {
  phoneCount: number;
  emailCount: number;
}

function repeatCells(count: number, getCells: (index: number) => string[]): string[] {
  return Array.from({length: Math.max(count, 1)}, (_, index) => getCells(index)).flat();
}

function getLabelledHeaders(name: string, count: number): string[] {
  return repeatCells(count, index => [
    `${name} ${index + 1} - Label`,
    `${name} ${index + 1} - Value`,
  ]);
}

export function formatContactsCsvHeader({phoneCount, emailCount}: DetailCounts): string {
  return formatCsvHeader([
    'First Name',
    'Last Name',
    'Company',
    'Job Title',
    'Industry',
    ...getLabelledHeaders('Phone', phoneCount),
    ...getLabelledHeaders('E-mail', emailCount),
    'Do Not Contact',
  ]);
}

export function formatContactsCsvRows(
  contacts: ContactDraft[],
  {phoneCount, emailCount}: DetailCounts,
): string {
  const rows = contacts.map(contact => {
    const phones = contact.phones.map(phone => [phone.label, formatPhoneValue(phone)]);
    const emails = contact.emails.map(email => [email.label, email.address]);
    return [
      contact.firstName,
      contact.lastName,
      contact.org ?? '',
      contact.title ?? '',
      contact.industry ?? '',
      ...repeatCells(phoneCount, index => phones[index] ?? ['', '']),
      ...repeatCells(emailCount, index => emails[index] ?? ['', '']),
      contact.isOptedOut ? 'Yes' : '',
    ];
  });
  return formatCsvRows(rows);
}
