import {MAX_LIST_MEMBER_COUNT} from '@pitchfolio/domain';
import {formatCount, formatNumber} from '../../utils/formatText';

export const listStrings = {
  title: 'Lists',
  allContacts: 'All contacts',
  systemLists: 'Automatic lists',
  ownLists: 'My lists',
  companyLists: 'From co-workers',
  companyBadge: 'Company',
  filterTitle: 'Show contacts from',

  noListsTitle: 'Group contacts your way',
  noListsMessage: "Make a list for a territory, an event or this quarter's deals.",
  noMembersTitle: 'Nobody in this list',
  noOwnMembersMessage: 'Add the contacts that belong in this list.',
  noSharedMembersMessage: "Contacts appear here when the list's owner adds them.",
  missingTitle: 'This list is no longer available',
  missingMessage: 'It was deleted, or its owner stopped sharing it.',

  newList: 'New list',
  createList: 'Create list',
  renameList: 'Rename list',
  nameLabel: 'List name',
  namePlaceholder: 'Key accounts',
  nameInUse: 'You already have a list with this name.',
  listOptions: 'List options',
  exportList: 'Export list',
  deleteList: 'Delete list',
  formatDeleteTitle: (name: string): string => `Delete “${name}”?`,
  deleteMessage: 'The contacts in it stay in Contacts.',
  ownListDescription: 'My list',

  addMembers: 'Add contacts',
  removeMembers: 'Remove contacts',
  add: 'Add',
  remove: 'Remove',
  addToList: 'Add to list',
  removeFromList: 'Remove from list',
  formatMembersAdded: (count: number): string => `Added ${formatCount(count, 'contact')}`,
  formatMembersRemoved: (count: number): string =>
    `Removed ${formatCount(count, 'contact')} from the list`,
  formatShareTitle: (count: number): string =>
    `Share ${formatCount(count, 'contact')} with your company?`,
  shareMessage:
    'This list is assigned to your company, so employees and partners will see everyone in it. Your notes and history stay private.',
  shareConfirmLabel: 'Add and share',
  ownContactsOnly: 'A list can hold only your own contacts, not those that co-workers share.',
  memberLimit: `A list can hold up to ${formatNumber(MAX_LIST_MEMBER_COUNT)} contacts.`,
  formatOwner: (name: string): string => `Shared by ${name}`,
};
