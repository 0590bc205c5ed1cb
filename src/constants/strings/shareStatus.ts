import type {ShareDisplayStatus, ShareFailureReason} from '@pitchfolio/domain';
import {formatCount} from '../../utils/formatText';

const STATUS_LABELS: Record<ShareDisplayStatus, string> = {
  queued: 'Queued',
  sending: 'Sending',
  sent: 'Sent',
  handedOff: 'Opened in Messages',
  failed: 'Failed',
  unknown: 'Unconfirmed',
  cancelled: 'Cancelled',
};

const FAILURE_REASONS: Record<ShareFailureReason, string> = {
  addressFailure: "It bounced: this address doesn't accept email. Check it or use another one.",
  invalidAddress: "This isn't a valid email address.",
  mailboxFull: 'Their mailbox is full. Try again later.',
  messageTooLarge: 'The message is too large for their mail server.',
  policyRefusal: 'The mail server refused this message, possibly as spam.',
  senderRefusal: 'The mail server refused Pitchfolio as the sender. Their address is not at fault.',
  temporaryFailure: "The mail server didn't take this email after several tries.",
  unknownOutcome:
    "The connection to the mail server was lost, so we can't tell whether this email was sent. " +
    "We won't send it again unless you ask.",
  optedOut: 'This contact is marked “Do not contact”.',
  contactDeleted: 'This contact was deleted before the email could be sent.',
  contactWithdrawn: 'This contact is no longer shared with you.',
};

const OUTCOME_NOTICES: Partial<Record<ShareDisplayStatus, (name: string) => string>> = {
  sent: name => `Email sent to ${name}`,
  failed: name => `Your email to ${name} wasn't delivered.`,
  unknown: name => `We couldn't confirm your email to ${name}.`,
  cancelled: name => `Your email to ${name} was cancelled.`,
};

export const shareStatusStrings = {
  labels: STATUS_LABELS,
  failureReasons: FAILURE_REASONS,
  waitReasons: {
    unconfirmed: 'It will be sent once you confirm your email address.',
    offline: "It will be sent when you're back online.",
    signInRequired: 'It will be sent once you sign in again.',
  },
  formatQueued: (waitReason: string): string => `Email queued. ${waitReason}`,
  descriptions: {
    queued: 'It will be sent as soon as we can reach the server.',
    retrying: "The mail server couldn't take it yet. We'll try again shortly.",
    sending: 'It is being handed to the mail server.',
    handedOff: "Messages doesn't tell Pitchfolio whether you pressed Send.",
  },
  notices: OUTCOME_NOTICES,
  view: 'View',

  detailTitle: 'Shared message',
  missingTitle: 'This message is no longer here',
  missingMessage: 'It was cancelled or deleted.',
  channel: 'Channel',
  status: 'Status',
  time: 'When',
  retry: 'Retry',
  retryDiscarded: 'That email had already changed on another phone.',
  notFailedError: 'This email has already been retried.',
  resendConfirmation: {
    title: 'Send it again?',
    message: 'The first email may have arrived, so they could receive it twice.',
    confirmLabel: 'Send again',
  },
  editAndResend: 'Edit and resend',
  dismissFailure: 'Dismiss notice',
  cancel: 'Cancel email',
  cancelConfirmation: {
    title: 'Cancel this email?',
    message: "It won't be sent, and it will be removed from your history.",
    confirmLabel: "Don't send",
    cancelLabel: 'Keep it',
  },
  cancelUnresolvedMessage:
    'The connection dropped while this email was on its way, so it may already have been sent. ' +
    'Cancelling stops further tries and removes it from your history.',
  cancelled: 'Email cancelled',
  cancelledUnresolved: 'Email removed. It may already have been sent.',
  notQueuedError: "It's too late to cancel this email.",

  unsentTitle: 'Unsent emails',
  unsentEmptyTitle: 'Nothing is waiting',
  unsentEmptyMessage: 'Emails that are queued or could not be delivered appear here.',
  formatFailedCount: (count: number): string =>
    `${formatCount(count, 'email needs', 'emails need')} attention`,
  formatQueuedCount: (count: number): string => `${formatCount(count, 'email')} queued`,
};
