import {formatCount, formatNumber, joinParts} from '../../utils/formatText';

export const vcardStrings = {
  share: 'Share vCard',
  introduction:
    'Email your business card to your contacts, so they have your latest details. Each person gets their own email.',
  card: 'Your card',
  editProfile: 'Edit profile',
  completeProfile: 'Complete profile',
  limit: 'You can share once every 24 hours.',
  offline: "You're offline. Reconnect to share your vCard.",
  formatNextRun: (dateTime: string): string => `Next send allowed: ${dateTime}`,

  currentRun: 'Sending your vCard',
  progress: 'Going through your contacts',
  progressHelp: 'Sending carries on if you close the app.',
  lastRun: 'Last send',
  sent: 'Sent',
  skipped: 'Skipped',
  failed: 'Failed',
  skippedHelp: 'Skipped: no usable email address, marked “Do not contact”, or left out by you.',
  failedHelp:
    "Failed: the mail server refused the email or didn't confirm it. These aren't sent again.",

  confirmTitle: 'Review and send',
  formatRecipientCount: (count: number): string => formatCount(count, 'recipient'),
  formatOmittedCounts: (excludedCount: number, unreachableCount: number): string =>
    joinParts(
      excludedCount > 0 && `${formatNumber(excludedCount)} left out`,
      unreachableCount > 0 &&
        `${formatNumber(unreachableCount)} skipped (no usable email, or “Do not contact”)`,
    ) || 'Each gets a separate email at their best address.',
  leavePeopleOut: 'Leave people out',
  preview: 'Preview',
  formatPreview: (name: string): string => `Preview for ${name}`,
  from: 'From',
  replyTo: 'Replies to',
  subject: 'Subject',
  formatSender: (name: string): string => `${name}, via Pitchfolio`,
  formatSend: (count: number): string => `Send to ${formatCount(count, 'contact')}`,
  noRecipientsTitle: 'Nobody to send to yet',
  noRecipientsMessage: 'Your vCard goes to contacts who have a working email address.',
  openContacts: 'Go to Contacts',
  notSynced: "Your latest changes haven't synced, so nothing was sent. Try again in a moment.",
  countChanged: 'Your contacts have just changed. Check the recipients and send again.',

  recipientsSubtitle: "Untick anyone who shouldn't get your vCard this time.",
  searchRecipients: 'Search recipients',
  noMatchTitle: 'No recipient found',
  noMatchMessage: 'Try another name, company or address.',
  formatDone: (excludedCount: number): string =>
    joinParts('Done', excludedCount > 0 && `${formatNumber(excludedCount)} left out`),
};
