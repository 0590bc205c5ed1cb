import type {ColumnMeaning} from '@pitchfolio/domain';
import {formatCount, formatNumber} from '../../utils/formatText';

export const fileStrings = {
  chooseFile: 'Choose a file',
  changeFile: 'Change file',
  refusedTitle: "We couldn't read that file",
  seeAll: 'See all',
  skipped: {
    csv: {title: 'Skipped rows', formatLocation: (rowNumber: number): string => `Row ${rowNumber}`},
    vcard: {
      title: 'Skipped cards',
      formatLocation: (cardNumber: number): string => `Card ${cardNumber}`,
    },
  },
};

export const COLUMN_MEANING_LABELS: Record<ColumnMeaning, string> = {
  fullName: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  org: 'Company',
  title: 'Job title',
  industry: 'Industry',
  phone: 'Phone',
  email: 'Email',
  label: 'Label',
  note: 'Note',
  optOut: 'Do not contact',
  unused: 'Not imported',
};

export const contactFileStrings = {
  title: 'Import from a file',
  introTitle: 'Bring your contacts with you',
  introMessage:
    'You see a preview first. Duplicates are merged, so importing a file twice is safe.',
  sources: [
    {
      icon: 'cloud-download-outline',
      title: 'An export from another app',
      subtitle: 'A CSV file from Google, Outlook, LinkedIn or HubSpot, just as it is',
    },
    {
      icon: 'table',
      title: 'Your own spreadsheet',
      subtitle: 'Save it as “CSV UTF-8”, with one contact per row',
    },
    {
      icon: 'card-account-details-outline',
      title: 'vCards',
      subtitle: 'A .vcf file with one card or a whole address book',
    },
  ],
  previewSection: 'First cards',
  columnsSection: 'Columns',
  columnsHint: 'Tap a column to change what it holds.',
  noHeader: "We didn't recognise any headings. Choose what each column holds below.",
  firstRowIsHeader: 'The first row holds headings',
  noContacts: 'No contacts were found at the start of this file. Check it, or choose another.',
  truncatedTitle: 'Some phone numbers have lost digits',
  truncatedMessage:
    'A spreadsheet shortened them, as in 4.15555E+09, so they are marked as not valid. Export the file again, or format that column as Text and retype them.',
  import: 'Import contacts',
  done: 'Done',
  openNeedsFixing: 'Show contacts to fix',
  formatTruncatedCount: (count: number): string =>
    `${formatCount(count, 'phone number')} lost digits in a spreadsheet.`,
  formatColumnName: (index: number): string => `Column ${index + 1}`,
  formatUnusedColumns: (names: string[], hiddenCount: number): string =>
    `Columns not imported: ${names.join(', ')}${hiddenCount > 0 ? ` and ${formatNumber(hiddenCount)} more, listed below` : ''}.`,
  formatMoreColumns: (count: number): string => `Show ${formatCount(count, 'more column')}`,
  formatColumnQuestion: (name: string): string => `What does “${name}” hold?`,
} as const;

export const exportStrings = {
  contactsTitle: 'Export contacts',
  formats: {
    csv: {icon: 'table', title: 'CSV', subtitle: 'For a spreadsheet or another CRM'},
    vcard: {
      icon: 'card-account-details-outline',
      title: 'vCard',
      subtitle: 'For a phone or an email address book',
    },
  },
  scopeHint: 'The file leaves out your notes and history, and contacts that co-workers own.',
  noContacts: 'There are no contacts of your own here to export.',
  progressLabel: 'Preparing the file',
  accountTitle: 'Export my data',
  accountSubtitle: 'Everything in your account, as one JSON file',
  export: 'Export',
  formatExport: (count: number): string => `Export ${formatCount(count, 'contact')}`,
} as const;
