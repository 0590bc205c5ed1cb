import type {Audience} from '@pitchfolio/domain';
import {formatCount, formatNumber} from '../../utils/formatText';

export const AUDIENCE_LABELS: Record<Audience, string> = {
  personal: 'Only me',
  employees: 'Employees',
  partners: 'Partners',
  all: 'Everyone',
};

export const AUDIENCE_DESCRIPTIONS: Record<Audience, string> = {
  personal: 'Private. Your company cannot see it.',
  employees: 'Employees and admins can share from it.',
  partners: 'Channel partners and admins can share from it.',
  all: 'Employees, channel partners and admins can share from it.',
};

export const playbookStrings = {
  title: 'Playbooks',
  fallbackTitle: 'Playbook',
  searchPlaceholder: 'Search playbooks and messages',
  industryFilter: 'Filter by industry',
  personalSection: 'My playbooks',
  newPlaybook: 'New playbook',
  load: 'Load a playbook',
  loadOrImport: 'Load or import a playbook',
  writeOwn: 'Write my own',
  emptyTitle: 'Your playbooks go here',
  emptyMessage:
    'Keep your pitch, demo and follow-up messages ready to send. Start from a ready-made set or import your own.',
  noMatchTitle: 'No playbooks match',
  noMatchMessage: 'Try other words, or look in every industry.',
  showAll: 'Show all playbooks',
  missingTitle: 'This playbook is no longer available',
  missingMessage:
    'It was deleted, or is no longer shared with you. What you sent from it is still in Recents.',
  options: 'Playbook options',
  editDetails: 'Edit details',
  duplicate: 'Duplicate playbook',
  duplicated: 'Copy added to your playbooks',
  publishCopy: 'Publish a copy',
  publishCopyDescription: 'Your company gets its own copy. This one stays private.',
  publish: 'Publish',
  published: "Copy added to your company's playbooks",
  export: 'Export as CSV',
  delete: 'Delete playbook',
  deleteMessage: 'Its items are deleted too. Messages you have sent or queued are not affected.',
  deletePublishedMessage:
    'Everyone in your company loses it. Messages already sent or queued are not affected.',
  create: 'Create playbook',
  name: 'Name',
  namePlaceholder: 'For example, First meetings',
  audience: 'Who can use it',
  publishedByUser: 'Published by you',
  formatCompanySection: (companyName: string): string => `From ${companyName}`,
  formatReadOnly: (ownerName: string): string => `Read-only · from ${ownerName}`,
  formatDeleteTitle: (name: string): string => `Delete “${name}”?`,
  formatItemCount: (count: number): string =>
    count === 0 ? 'No items yet' : formatCount(count, 'item'),
  formatShareCount: (count: number): string =>
    count === 1 ? 'shared once' : `shared ${formatNumber(count)} times`,
  formatMoreItems: (count: number): string => `and ${formatCount(count, 'more item')}`,
};

export const itemStrings = {
  add: 'Add item',
  newItem: 'New item',
  edit: 'Edit item',
  emptyTitle: 'No items yet',
  emptyMessage:
    'An item is a message with an optional link, such as a pitch deck or a thank-you note.',
  readOnlyEmptyMessage: 'Items appear here as soon as your company adds them.',
  share: 'Share',
  readMessage: 'Read the message',
  addLink: 'Add a link',
  changeLink: 'Change the link',
  linkNotSaved: 'This is a company item, so the link is used for this message only.',
  section: 'Items',
  reorder: 'Reorder',
  reorderTitle: 'Reorder items',
  reorderHint: "When you share, the first item a contact hasn't received is marked “Next”.",
  done: 'Done',
  duplicate: 'Duplicate item',
  move: 'Move to another playbook',
  delete: 'Delete item',
  deleteMessage: 'Messages you have sent or queued are not affected.',
  kind: 'Kind of item',
  title: 'Title',
  titlePlaceholder: 'For example, Two-minute demo',
  subject: 'Email subject',
  subjectPlaceholder: 'Same as the title',
  message: 'Message',
  messagePlaceholder: 'Hi {{firstName}}, …',
  link: 'Link',
  linkPlaceholder: 'example.com/deck',
  linkNeeded: 'Needed before sharing',
  preview: 'Preview',
  emptyPreview: 'Your message appears here as you type.',
  changeContact: 'Change',
  choosePreviewContact: 'Preview for another contact',
  formatEmptyField: (label: string, field: string): string =>
    `${label} is missing here. To fill the gap, write {{${field}|your words}}.`,
  formatPreviewTitle: (name: string): string => `Preview for ${name}`,
  formatInsertField: (label: string): string => `Insert ${label}`,
  formatAddLink: (title: string): string => `Add a link to ${title}`,
  formatLinkSaved: (title: string): string => `It will be saved to “${title}”.`,
  formatOpenLink: (title: string): string => `Open the link of ${title}`,
  formatShare: (title: string): string => `Share ${title}`,
  formatShareWith: (title: string): string => `Share “${title}” with`,
  formatOptions: (title: string): string => `More for ${title}`,
  formatMoveUp: (title: string): string => `Move ${title} up`,
  formatMoveDown: (title: string): string => `Move ${title} down`,
  formatMoved: (playbookName: string): string => `Moved to ${playbookName}`,
};

export const mediaStrings = {
  shareLink: 'Share link',
  openInBrowser: 'Open in browser',
  browserFailure: "We couldn't open your browser.",
  loading: 'Opening the link',
  errorTitle: "This page didn't load",
  errorMessage: 'The link may have moved, or it may only open in a browser.',
  offlineTitle: "You're offline",
  offlineMessage: 'The page opens as soon as you are back online. You can still share the link.',
  pdfTitle: 'This link is a PDF',
  pdfMessage: 'On this phone, PDFs open in your browser.',
  refusedTitle: "This link can't be opened",
  refusedMessage: 'Only secure links that start with https:// open from Pitchfolio.',
};

export const loadPlaybookStrings = {
  starterSection: 'Start from a ready-made set',
  ownSection: 'Bring your own',
  importFile: 'Import a CSV file',
  importFileDescription: 'From a spreadsheet, or exported by a co-worker',
  addStarter: 'Add to my playbooks',
  starterHint: 'You can change every word. Decks, videos and datasheets ask for your own link.',
  importTitle: 'Import a playbook',
  introTitle: 'Bring a playbook from a spreadsheet',
  introMessage:
    'Save it as CSV, with one item per row under these headings. You see a preview before anything is added.',
  columns: [
    {
      icon: 'shape-outline',
      title: 'kind',
      subtitle:
        'Pitch deck, Demo video, Datasheet, Thank-you note, Follow-up, Request for action or Other',
    },
    {icon: 'format-title', title: 'title', subtitle: 'What you call the item'},
    {icon: 'email-outline', title: 'subject', subtitle: 'For emails. Optional'},
    {
      icon: 'message-text-outline',
      title: 'message',
      subtitle: 'Can use fields such as {{firstName}}',
    },
    {icon: 'link-variant', title: 'link', subtitle: 'A deck, video or datasheet. Optional'},
  ],
  itemSection: 'Ready to import',
  noItems: 'This file has no items to import. Check it and choose it again.',
  formatImport: (count: number): string => `Import ${formatCount(count, 'item')}`,
} as const;
