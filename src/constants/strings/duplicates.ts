import {
  MAX_EMAIL_COUNT,
  MAX_PHONE_COUNT,
  type Merge,
  type ReviewCause,
  UNDO_PERIOD_DAYS,
} from '@pitchfolio/domain';
import {formatCount, formatNumber} from '../../utils/formatText';

const VALUE_LIMIT_MESSAGE = `Together they have more than ${MAX_PHONE_COUNT} phone numbers or ${MAX_EMAIL_COUNT} email addresses. Remove some, then merge.`;

export const matchReasonLabels: Record<Merge['reason'], string> = {
  phone: 'Same phone number',
  email: 'Same email address',
  nameAndOrg: 'Same name and company',
};

export const reviewCauseMessages: Record<ReviewCause, string> = {
  colleagues: 'The names differ, so they may be colleagues.',
  manyNames: 'Several people share it, so they may be colleagues.',
  companyExposure: 'One of them is private. If you merge, your company sees the details of both.',
  valueLimit: VALUE_LIMIT_MESSAGE,
};

export const duplicateStrings = {
  title: 'Duplicates',
  reviewTab: 'To review',
  mergedTab: 'Merged',
  reviewSection: 'Possible duplicates',
  mergedSection: 'Recent merges',
  merge: 'Merge',
  keepSeparate: 'Keep separate',
  keepAll: 'Keep all',
  keepAllSeparate: 'Keep all separate',
  open: 'Open',
  undo: 'Undo',
  undoMerge: 'Undo merge',
  mergedAutomatically: 'Merged automatically',
  mergedByUser: 'Merged by you',
  reviewEmptyTitle: 'Nothing to review',
  reviewEmptyMessage:
    'Clear duplicates merge by themselves. When two contacts might be different people, they wait here for you.',
  mergedEmptyTitle: 'No recent merges',
  mergedEmptyMessage: `Contacts with the same number, email address, or name and company are merged. You can undo that here for ${UNDO_PERIOD_DAYS} days.`,
  seeMerges: 'See recent merges',
  goToContacts: 'Go to Contacts',
  exposureTitle: 'Show both to your company?',
  exposureMessage:
    'One of these contacts is private. After merging, employees and partners of your company will see the details of both.',
  keepAllTitle: 'Keep all separate?',
  keptSeparate: "Kept separate. They won't be suggested again.",
  mergeUndone: 'Merge undone. These contacts will stay separate.',
  valueLimitError: VALUE_LIMIT_MESSAGE,
  pairChangedError: 'These contacts have changed and no longer match.',
  alreadyUndoneError: 'This merge has already been undone.',
  undoExpiredError: `A merge can only be undone for ${UNDO_PERIOD_DAYS} days.`,
  formatKeepAllMessage: (pairCount: number): string =>
    `These ${formatNumber(pairCount)} pairs stay as separate contacts and won't be suggested again.`,
  formatDaysLeft: (dayCount: number): string => `${formatCount(dayCount, 'day')} left`,
  formatMoreValues: (valueCount: number): string => `and ${valueCount} more`,
  formatPairAction: (action: string, firstName: string, secondName: string): string =>
    `${action}: ${firstName} and ${secondName}`,
  formatOpenLabel: (name: string): string => `Open ${name}`,
  formatMergeSummary: (name: string): string => `Merged with a duplicate, ${name}`,
  formatUndoSummary: (name: string): string => `Merge with ${name} undone`,
  formatMergeNotice: (name: string): string =>
    `Merged two contacts for ${name}. You can undo this in Duplicates.`,
  formatMergesNotice: (mergeCount: number): string =>
    `Merged ${formatCount(mergeCount, 'duplicate')}. You can undo this in Duplicates.`,
};
