import {formatNumber} from '../../utils/formatText';

export const contactStrings = {
  title: 'Contacts',
  searchPlaceholder: 'Search name, company or number',
  add: 'Add',
  addContact: 'Add a contact',
  importFromDevice: 'Import from device',
  importAndExport: 'Import or export a file',
  importFromFile: 'Import from a file',
  importFromFileDescription: 'A CSV or vCard from another CRM or a spreadsheet',
  exportContacts: 'Export contacts',
  emptyTitle: 'No contacts yet',
  emptyMessage: 'Bring in the people you sell to, and each one gets a business card here.',
  emptyListTitle: 'Nobody in this list',
  emptyListMessage: 'Choose another list, or go back to all your contacts.',
  showAll: 'Show all contacts',
  noMatchTitle: 'No matching contacts',
  noMatchMessage: 'Try part of a name, company, job title, email address or phone number.',
  notOwnerError: 'Only the colleague who owns this contact can change it.',
  formatDeviceUpdate: (summary: string): string => `${summary} on your phone`,
  formatFilterLabel: (label: string): string => `Filter by list: ${label}`,
};

export const pickerStrings = {
  recentSection: 'Recent',
  notOwn: "A co-worker's",
  otherSection: 'Everyone else',
  emptyMessage: 'Add or import contacts on the Contacts tab, then choose them here.',
  formatIndustrySection: (industry: string): string => `In ${industry}`,
  formatSelectedCount: (count: number): string => `${formatNumber(count)} selected`,
};

export const cardStrings = {
  company: 'Company',
  doNotContact: 'Do not contact',
  share: 'Share',
  details: 'Details',
  openDetails: 'Contact details',
  fullHistory: 'Full history',
  flipHint: 'Shows recent history',
  flipBackHint: 'Shows the business card',
  noHistory: 'Nothing yet. Calls, messages and notes will appear here.',
  historyError: "We couldn't load the history. Open Full history to try again.",
  phones: 'Phones',
  emails: 'Emails',
  noPhones: 'No phone number',
  noEmails: 'No email address',
  invalidPhone: 'Not a valid number',
  invalidEmail: 'Not a valid address',
  best: 'Best',
  bounced: 'Bounced',
  formatOwner: (ownerName: string): string => `Shared by ${ownerName}`,
  formatScore: (score: number): string => `Score ${score}`,
  formatCallLabel: (target: string): string => `Call ${target}`,
  formatTextLabel: (target: string): string => `Text ${target}`,
  formatEmailLabel: (target: string): string => `Email ${target}`,
  formatEditLabel: (target: string): string => `Edit ${target}`,
  formatMoreLabel: (name: string): string => `More for ${name}`,
  formatShareLabel: (name: string): string => `Share with ${name}`,
  formatFullHistoryLabel: (name: string): string => `Full history of ${name}`,
};

export const interactionStrings = {
  invalidPhoneError: "This isn't a valid number, so it can't receive a text.",
  invalidEmailError: "This isn't a valid email address.",
  handOffErrors: {
    call: "We couldn't start a call on this phone.",
    sms: "We couldn't open Messages on this phone.",
    email: "We couldn't open a mail app on this phone.",
  },
  optedOutConfirmLabel: 'Contact anyway',
  bouncedTitle: 'This address bounced',
  bouncedConfirmLabel: 'Email anyway',
  formatOptedOutMessage: (name: string): string => `${name} is marked “Do not contact”.`,
  formatBouncedMessage: (address: string): string =>
    `An earlier email to ${address} couldn't be delivered.`,
  formatSummary(type: 'call' | 'sms' | 'email', label: string): string {
    if (type === 'email') {
      return `Emailed ${label || 'other'} address`;
    }
    const target = label === 'mobile' ? label : `${label || 'other'} number`;
    return `${type === 'call' ? 'Called' : 'Texted'} ${target}`;
  },
};

export const contactFormStrings = {
  newTitle: 'New contact',
  detailTitle: 'Contact',
  firstName: 'First name',
  lastName: 'Last name',
  jobTitle: 'Job title',
  org: 'Company',
  industry: 'Industry',
  privacy: 'Privacy',
  doNotContactDescription: 'Blocks shares and your vCard, including emails already queued.',
  name: 'Name',
  showChannels: 'Call, text or email',
  saved: 'Contact saved',
  openAdded: 'Open',
  deleteContact: 'Delete contact',
  deleteMessage:
    "Their history, shares, notes, actions and follow-ups go too, and this can't be undone. Your phone's address book isn't changed.",
  missingTitle: 'This contact is no longer available',
  missingMessage: 'It was deleted, or is no longer shared with your company.',
  tabs: {
    details: 'Details',
    history: 'History',
    notes: 'Notes',
    actions: 'Actions',
    followUps: 'Follow-ups',
  },
  phones: {
    fieldLabel: 'Phone',
    labelTitle: 'Type of number',
    placeholder: 'Phone number',
    add: 'Add phone',
    invalidWarning: "Not a valid number. You can save it, but it can't receive texts.",
    formatLimit: (limit: number): string => `A contact can have up to ${limit} phone numbers.`,
  },
  emails: {
    fieldLabel: 'Email',
    labelTitle: 'Type of address',
    placeholder: 'name@company.com',
    add: 'Add email',
    invalidWarning: "Not a valid address. You can save it, but it can't receive email.",
    formatLimit: (limit: number): string => `A contact can have up to ${limit} email addresses.`,
  },
  formatTypeLabel: (fieldLabel: string, type: string): string => `${fieldLabel} label: ${type}`,
  formatRemoveLabel: (fieldLabel: string): string => `Remove ${fieldLabel.toLowerCase()}`,
  formatAdded: (name: string): string => `${name} added`,
  formatDeleteTitle: (name: string): string => `Delete ${name}?`,
  formatDeleted: (name: string): string => `${name} deleted`,
  formatReadOnlyMessage: (ownerName: string): string =>
    `Shared by ${ownerName}, who alone can edit it. Your own history and notes stay private.`,
};
