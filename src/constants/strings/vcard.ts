import {formatCount, formatNumber, joinParts} from '../../utils/formatText';

export const vcardStrings = {
  share: 'Share vCard',
  explanationTitle: 'How it works',
  explanation: [
    {
      icon: 'email-outline',
      title: 'One email per contact',
      subtitle: 'Your card is attached, ready to save',
    },
    {
      icon: 'eye-outline',
      title: 'You review it first',
      subtitle: 'Read the message and leave anyone out',
    },
    {
      icon: 'account-cancel-outline',
      title: 'Opt-outs are respected',
      subtitle: 'Anyone marked “Do not contact” is skipped',
    },
  ] as const,
  card: 'Your card',
  editProfile: 'Edit profile',
  completeProfile: 'Complete profile',
  limit: 'You can share once every 24 hours.',
  offline: "You're offline. Reconnect to share your vCard.",
  formatNextRun: (dateTime: string): string => `Next send allowed: ${dateTime}`,

  currentRun: 'Sending your vCard',
  progress: 'Contacts so far',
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
