import {formatCount} from '../../utils/formatText';

export const historyStrings = {
  title: 'Recents',
  searchPlaceholder: 'Search history and notes',
  allTypes: 'All activity',
  allContacts: 'Everyone',
  typeFilterTitle: 'Show',
  contactFilterTitle: 'Show history with',
  anotherContact: 'Another contact',
  channelLabels: {email: 'Email', sms: 'Opened in Messages'},

  emptyTitle: 'No history yet',
  emptyMessage: 'Calls, shares, notes and contact updates are logged here as you work.',
  emptyContactMessage: 'Calls, shares, notes and updates for this contact are logged here.',
  openContacts: 'Go to Contacts',
  noMatchTitle: 'Nothing matches',
  noMatchMessage: 'Try other words, or clear the search and filters.',
  clearFilters: 'Clear search and filters',

  logInteraction: 'Log a call or reply',
  select: 'Select',
  selectItems: 'Select items',
  cancelSelection: 'Cancel selection',
  formatSelectedCount: (count: number): string =>
    count === 0 ? 'Select items' : `${count} selected`,
  formatDeleteLabel: (count: number): string =>
    count === 0 ? 'Delete' : `Delete ${formatCount(count, 'item')}`,
  formatDeleteTitle: (count: number): string => `Delete ${formatCount(count, 'history item')}?`,
  deleteMessage:
    "Any note or sent text behind an item is deleted too, from all your phones and our servers. This can't be undone.\n\nA queued email won't be sent, and a merge becomes permanent. Open actions and follow-ups stay.",
  formatDeleted: (count: number): string => `Deleted ${formatCount(count, 'history item')}`,

  openContact: 'Open contact',
  openShare: 'Open message',
  openNote: 'Open note',
  deleteItem: 'Delete from history',
};
