import type {Action} from '@pitchfolio/domain';
import {formatCount} from '../../utils/formatText';

/** Text that actions and follow-ups have in common. */
export const taskStrings = {
  dueLabel: 'Due',
  dueSections: {overdue: 'Overdue', today: 'Today', upcoming: 'Upcoming'},
  dueNow: 'Due now',
  formatMinutesLate: (count: number): string => `${count} min late`,
  formatHoursLate: (count: number): string => `${formatCount(count, 'hour')} late`,
  formatDaysLate: (count: number): string => `${formatCount(count, 'day')} late`,
  formatPickerLabel: (fieldLabel: string): string => `${fieldLabel} date and time`,
  presets: {tomorrow: 'Tomorrow', inThreeDays: 'In 3 days', nextWeek: 'Next week'},
  closedStates: {done: 'Done', cancelled: 'Cancelled', reset: 'Reset'},
  formatPastDueTime: (dueTime: string): string => `Was due: ${dueTime}`,
  unknownContact: 'Unknown contact',
  alreadyClosed: 'This is no longer open. It may have been closed on another phone.',

  complete: 'Mark as done',
  formatCompleteLabel: (title: string): string => `Mark as done: ${title}`,
  saved: 'Changes saved',
  reassign: 'Reassign',
  reassignTitle: 'Reassign to',
  formatReassigned: (name: string): string => `Moved to ${name}`,
  openContact: 'Open contact',
  reopen: 'Reopen',
  undo: 'Undo',
  deleteMessage: "Its reminder and its entries in Recents go with it. This can't be undone.",
};

export const followUpStrings = {
  title: 'Follow-ups',
  formatTitle: (name: string): string => `Follow up with ${name}`,
  add: 'Set follow-up',
  newTitle: 'New follow-up',
  reset: 'Reset follow-up',
  pickContactTitle: 'Follow up with',
  noteLabel: 'Note',
  notePlaceholder: 'What do you want to talk about?',
  openSection: 'Next follow-up',
  closedSection: 'Past follow-ups',
  formatReplacementWarning: (dueTime: string): string =>
    `This resets the current follow-up (${dueTime}).`,
  formatScheduled: (dueTime: string): string => `Follow-up: ${dueTime}`,
  formatSaved: (dueTime: string): string => `Follow-up set: ${dueTime}`,
  formatReassignedWithReset: (name: string): string =>
    `Moved to ${name}, whose other follow-up was reset.`,
  completed: 'Follow-up done',
  deleteTitle: 'Delete this follow-up?',
  deleted: 'Follow-up deleted',
  anotherIsScheduled: "This contact already has another follow-up, so this one can't be reopened.",
  reminderBody: "It's time to get in touch.",
  formatScheduledSummary: (dueDate: string): string => `Follow-up set for ${dueDate}`,
  completedSummary: 'Follow-up done',
  emptyTitle: 'No follow-ups set',
  emptyMessage: "Pick a time, and we'll remind you to get in touch.",
};

export const actionStrings = {
  title: 'Open actions',
  add: 'Add action',
  newTitle: 'New action',
  edit: 'Edit',
  editTitle: 'Edit action',
  directionLabel: 'Who does it?',
  directions: {taken: 'I owe them', given: 'They owe me'},
  directionHints: {
    taken: "You're reminded when it's due.",
    given: "You're reminded when it's due. Nothing is sent to them.",
  },
  formatDirection({direction, state}: Action, name: string): string {
    if (direction === 'taken') {
      return state === 'open' ? `You owe ${name}` : `You owed ${name}`;
    }
    return state === 'open' ? `${name} owes you` : `${name} owed you`;
  },
  contactLabel: 'Contact',
  contactPlaceholder: 'Choose a contact',
  pickCoWorker: 'Choose a co-worker',
  titleLabel: 'What needs doing?',
  titlePlaceholders: {taken: 'For example, send the quote', given: 'For example, sign the NDA'},
  openSection: 'Open actions',
  closedSection: 'Past actions',
  saved: 'Action saved',
  completed: 'Action done',
  cancel: 'Cancel action',
  cancelled: 'Action cancelled',
  deleteTitle: 'Delete this action?',
  deleted: 'Action deleted',
  missingTitle: 'This action is no longer open',
  missingMessage: 'It has been completed, cancelled or deleted.',
  summaryPrefixes: {taken: 'You owe', given: 'Owes you'},
  emptyTitle: 'No open actions',
  emptyMessage: 'Track what you owe and are owed.',
};
