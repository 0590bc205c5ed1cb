import {MAX_EMAIL_COUNT, MAX_NAME_LENGTH, MAX_PHONE_COUNT} from '@pitchfolio/domain';
import {formatCount, formatNumber} from '../../utils/formatText';

export const importStrings = {
  notRestoredError: 'Your account is still downloading. You can import once it has finished.',
  readingTitle: 'Reading your contacts',
  storingTitle: 'Importing contacts',
  mergingTitle: 'Looking for duplicates',
  progressLabel: 'Contacts',
  progressHint: 'You can stop at any time. Importing again carries on without making copies.',
  stop: 'Stop',
  finishedTitle: 'Import finished',
  nothingNewTitle: 'Nothing new to import',
  stoppedTitle: 'Import stopped',
  finishedMessage: 'Each contact now has a business card in Contacts.',
  stoppedMessage: 'What was imported is saved. Import again to bring in the rest.',
  added: 'Added',
  updated: 'Updated',
  merged: 'Merged',
  skipped: 'Skipped',
  mergesMessage: 'See each merge, and undo it if you need to',
  reviewDuplicates: 'Review duplicates',
  formatNotice: (addedCount: number, mergedCount: number): string =>
    `Import finished: ${formatNumber(addedCount)} added, ${formatNumber(mergedCount)} merged.`,
  formatUnchangedMessage: (contactCount: number): string =>
    `${formatCount(contactCount, 'contact was', 'contacts were')} already up to date.`,
  formatReviewMessage: (pairCount: number): string =>
    `${formatCount(pairCount, 'possible duplicate')} to check`,
};

export const deviceImportStrings = {
  title: 'Import from device',
  introTitle: "Bring in your phone's contacts",
  introMessage: 'Pitchfolio needs access to your contacts to turn them into business cards.',
  updatesTitle: 'Always up to date',
  updatesMessage: 'Change a number or job title on your phone, and the card follows.',
  duplicatesTitle: 'No duplicates',
  duplicatesMessage: 'Two entries for one person are merged, and you can undo that.',
  privacyTitle: 'Yours alone',
  privacyMessage:
    "They are saved to your account, not your company's. Your phone's address book is never changed.",
  importAll: 'Import all contacts',
  chooseContacts: 'Choose contacts',
  searchPlaceholder: "Search your phone's contacts",
  alreadyImported: 'Imported',
  clearSelection: 'Clear',
  done: 'Done',
  openSettings: 'Open settings',
  addManually: 'Add a contact by hand',
  deniedTitle: 'Contacts access is off',
  deniedMessage:
    "To import and update contacts from your phone, allow Contacts for Pitchfolio in your phone's settings. You can still add them by hand.",
  deniedBanner:
    'Contacts access is off. To import and update from your phone, allow it in settings.',
  limitedBanner: 'Pitchfolio only sees the contacts you picked. You can allow more in settings.',
  emptyTitle: 'No contacts to import',
  emptyMessage: "Pitchfolio can't see anyone in your phone's address book.",
  noMatchTitle: 'No matching contacts',
  noMatchMessage: 'Try part of a name, company, email address or phone number.',
  selectionTitle: 'On your phone',
  notRestoredTitle: 'Not ready to import yet',
  formatImportSelection: (selectedCount: number): string =>
    selectedCount > 0
      ? `Import ${formatCount(selectedCount, 'contact')}`
      : 'Choose contacts to import',
  formatOversizedMessage: (recordCount: number): string =>
    `Skipped ${formatCount(recordCount, 'contact')} for going over a limit: ${MAX_NAME_LENGTH} characters a field, ${MAX_PHONE_COUNT} phone numbers or ${MAX_EMAIL_COUNT} email addresses.`,
  formatDismissedMessage: (recordCount: number): string =>
    `You deleted ${formatCount(recordCount, 'contact')} here earlier. To bring one back, use Choose contacts.`,
};

export const deviceSettingsStrings = {
  title: 'Phone contacts',
  automaticUpdates: 'Automatic updates',
  addNewContacts: 'Add new phone contacts',
  addNewContactsDescription: 'People you save on your phone appear here too',
  on: 'On',
  off: 'Off',
  paused: 'Paused',
  notImported: 'Import from this phone to turn them on',
  otherInstall: 'Import again to take updates from this phone',
  noAccess: 'Contacts access is off',
  notReadYet: 'Not read yet',
  formatLastRead: (time: string): string => `Last read: ${time}`,
};
