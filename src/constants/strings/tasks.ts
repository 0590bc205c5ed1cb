import type {Action} from '@pitchfolio/domain';
import {formatCount} from '../../utils/formatText';

/** Text that actions and follow-ups have in common. */
export const taskStrings = {
  dueLabel: 'Due',
  dueNow: 'Due now',
  formatMinutesLate: (count: number): string => `${count} min late`,
  formatHoursLate: (count: number): string => `${formatCount(count, 'hour')} late`,
  formatDaysLate: (count: number): string => `${formatCount(count, 'day')} late`,
  formatPickerLabel: (fieldLabel: string): string => `${fieldLabel} date and time`,
  presets: {tomorrow: 'Tomorrow', inThreeDays: 'In 3 days', nextWeek: 'Next week'},
  states: {
    open: 'Open',
    scheduled: 'Scheduled',
    done: 'Done',
    cancelled: 'Cancelled',
    reset: 'Reset',
  },
  unknownContact: 'Unknown contact',
  alreadyClosed: 'This is no longer open. It may have been closed on another phone.',

  complete: 'Mark as done',
  formatCompleteLabel: (title: string): string => `Mark as done: ${title}`,
  changeDueDate: 'Change due date',
  reassign: 'Reassign',
  reassignDescription: 'Move it to another contact',
  reassignTitle: 'Reassign to',
  formatReassigned: (name: string): string => `Moved to ${name}.`,
  openContact: 'Open contact',
  reopen: 'Reopen',
  undo: 'Undo',
  deleteMessage: "Its reminder and its entries in Recents go with it. This can't be undone.",
};

export const followUpStrings = {
  title: 'Follow-ups',
  singular: 'Follow-up',
  formatTitle: (name: string): string => `Follow up with ${name}`,
  set: 'Set follow-up',
  reset: 'Reset follow-up',
  pickContactTitle: 'Follow up with',
  noteLabel: 'Note',
  notePlaceholder: 'What do you want to talk about?',
  editDescription: 'Or edit the note',
  formatReplacementWarning: (dueTime: string): string =>
    `This resets the follow-up that is already set (${dueTime}).`,
  formatSaved: (dueTime: string): string => `Follow-up set: ${dueTime}.`,
  formatReassignedWithReset: (name: string): string =>
    `Moved to ${name}, whose other follow-up was reset.`,
  completed: 'Follow-up done.',
  deleteTitle: 'Delete this follow-up?',
  deleted: 'Follow-up deleted.',
  anotherIsScheduled: 'This contact already has another follow-up, so this one stays done.',
  reminderBody: "It's time to get in touch.",
  formatScheduledSummary: (dueDate: string): string => `Follow-up set for ${dueDate}`,
  completedSummary: 'Follow-up done',
  emptyTitle: 'No follow-ups set',
  emptyMessage: "Set a follow-up and we'll remind you when it's time to get back in touch.",
};

export const actionStrings = {
  title: 'Open actions',
  add: 'Add action',
  newTitle: 'New action',
  editTitle: 'Edit action',
  directionLabel: 'Who does it?',
  directions: {taken: 'I owe them', given: 'They owe me'},
  formatDirection: (direction: Action['direction'], name: string): string =>
    direction === 'taken' ? `You owe ${name}` : `${name} owes you`,
  contactLabel: 'Contact',
  contactPlaceholder: 'Choose a contact',
  pickCoWorker: 'Choose a co-worker instead',
  titleLabel: 'What needs doing?',
  titlePlaceholders: {taken: 'Send the revised quote', given: 'Return the signed NDA'},
  editDescription: 'Or edit what needs doing',
  saved: 'Action saved.',
  completed: 'Action done.',
  cancel: 'Cancel action',
  cancelDescription: "It stays in the contact's past actions",
  cancelled: 'Action cancelled.',
  deleteTitle: 'Delete this action?',
  deleted: 'Action deleted.',
  missingTitle: 'This action is no longer available',
  summaryPrefixes: {taken: 'You owe', given: 'Owes you'},
  emptyTitle: 'No open actions',
  emptyMessage: "Keep track of what you owe people, and what you're waiting for from them.",
};
