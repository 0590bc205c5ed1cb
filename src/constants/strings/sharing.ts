import {
  type Channel,
  MAX_COUNTED_SMS_SEGMENTS,
  type PersonaliseFailureReason,
  type RewriteTone,
  type SmsLength,
} from '@pitchfolio/domain';
import {formatCount, joinParts} from '../../utils/formatText';

/** "113 characters · 1 text" */
export function formatSmsLength({characterCount, segmentCount}: SmsLength): string {
  const segments =
    segmentCount === null
      ? `over ${MAX_COUNTED_SMS_SEGMENTS} texts`
      : formatCount(segmentCount, 'text');
  return joinParts(formatCount(characterCount, 'character'), segments);
}

export const CHANNEL_LABELS: Record<Channel, string> = {sms: 'Text message', email: 'Email'};

export const composerStrings = {
  title: 'Share',
  formatTitle: (name: string): string => `Share with ${name}`,
  formatHistorySummary: (itemTitle: string): string => `Shared “${itemTitle}”`,
  missingContactTitle: 'This contact is no longer available',
  missingContactMessage: 'It was deleted, or its owner stopped sharing it with your company.',

  playbook: 'Playbook',
  item: 'Item',
  choosePlaybook: 'Choose a playbook',
  chooseItem: 'Choose what to share',
  companyPlaybook: 'Company',
  next: 'Next',
  formatLastSent: (date: string): string => `Sent ${date}`,
  lastQueued: 'Queued',
  formatAlreadySent: (name: string, date: string): string =>
    `You sent ${name} this item on ${date}.`,
  formatAlreadyQueued: (name: string): string => `This item is already queued for ${name}.`,
  noPlaybooksTitle: 'No playbooks yet',
  noPlaybooksMessage: 'A playbook holds the messages you share. Load a starter or write your own.',
  openPlaybooks: 'Go to Playbooks',
  noItemsTitle: 'This playbook is empty',
  noItemsMessage: 'Choose another playbook, or add an item to this one.',
  replaceEditsConfirmation: {
    title: 'Replace your edits?',
    message: 'You changed this message. Sharing another item replaces what you wrote.',
    confirmLabel: 'Replace',
    cancelLabel: 'Keep my edits',
  },
  draftRestored: 'This is the draft you left unsent.',
  discardDraft: 'Discard draft',

  to: 'To',
  sendTo: 'Send to',
  chooseAddress: {sms: 'Choose a number', email: 'Choose an address'},
  addAddress: {sms: 'Add a mobile number', email: 'Add an email address'},
  addressLabel: {sms: 'Mobile number', email: 'Email address'},
  noAddress: {sms: 'No phone number', email: 'No email address'},
  formatAddressSaved: (name: string): string => `It will be saved to ${name}'s details.`,
  companyAddressHelp: 'Only the co-worker who owns this contact can add one.',
  addressRequired: {
    sms: 'Choose a valid mobile number to text.',
    email: 'Choose a valid email address.',
  },
  formatOptedOut: (name: string): string =>
    `${name} is marked “Do not contact”, so nothing can be sent.`,

  subject: 'Subject',
  message: 'Message',
  copyText: 'Copy text',
  textCopied: 'Text copied',
  sendCopy: 'Send me a copy',
  formatEmptyFields: (fields: string): string => `Missing, so left blank: ${fields}.`,
  formatUnknownFields: (fields: string): string =>
    `Left blank because there is no such field: ${fields}.`,
  formatTypedFields: (fields: string): string => `Not filled in, and sent as typed: ${fields}.`,
  blankFieldsTitle: 'Check this message',
  sendAnyway: 'Send anyway',
  keepEditing: 'Keep editing',

  formatLinkMissing: (kind: string): string =>
    `This ${kind.toLowerCase()} has no link yet. Add one before you share it.`,

  followUp: 'Follow up in 3 days',
  formatKeptFollowUp: (due: string): string => `Already set: ${due}`,
  formatReplacedFollowUp: (due: string): string => `Replaces: ${due}`,

  send: {sms: 'Open in Messages', email: 'Send email'},
  smsUnavailable: "We couldn't open Messages. Use Copy text, then paste it into any app.",
  formatSending: (name: string): string => `Sending your email to ${name}…`,
};

const TONE_OPTIONS: Record<RewriteTone, {label: string; description: string}> = {
  warmer: {label: 'Warmer', description: 'Friendlier and more personal'},
  shorter: {label: 'Shorter', description: 'Straight to the point'},
  formal: {label: 'More formal', description: 'Polished and professional'},
};

const REWRITE_FAILURES: Record<PersonaliseFailureReason | 'noConnection', string> = {
  notConfigured: "AI personalise hasn't been set up for Pitchfolio yet.",
  noConsent: "Your permission for AI personalise hasn't synced yet. Try again in a moment.",
  noConnection: "We couldn't reach the server.",
  timeout: 'The AI took too long to answer.',
  providerError: "The AI service couldn't rewrite this just now.",
  truncated: 'The rewrite was cut off.',
  linkDropped: 'The rewrite left out one of your links.',
  linkAdded: "The rewrite added a link that you didn't write.",
};

export const aiStrings = {
  personalise: 'AI personalise',
  offline: "You're offline",
  consentConfirmation: {
    title: 'Use AI to personalise?',
    message:
      "Your message and the contact's name, job title, company and industry go to the outside AI " +
      'service that Pitchfolio uses. Your notes go only when you switch them on. Phone numbers, ' +
      'email addresses and links are never sent. You can turn this off in Settings.',
    confirmLabel: 'Allow',
    cancelLabel: 'Not now',
  },
  formatSubtitle: (name: string): string => `Choose a tone to rewrite this message for ${name}.`,
  tones: TONE_OPTIONS,
  useNotes: 'Use my recent notes',
  formatNotesDescription: (noteCount: number): string =>
    `Sends ${formatCount(noteCount, 'note')} about this contact to the AI service.`,
  rewritten: 'Rewritten by AI. Read it before you send.',
  undo: 'Undo rewrite',
  undoConfirmation: {
    title: 'Undo the rewrite?',
    message: 'The changes you made after it will be lost too.',
    confirmLabel: 'Undo',
  },
  superseded: 'You changed the message while the AI was working, so we kept your version.',
  failures: REWRITE_FAILURES,
  formatFailure: (reason: string): string => `${reason} Your text is unchanged.`,
};
