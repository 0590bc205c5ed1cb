export const TASKS_SCHEMA: string[] = [
  `CREATE TABLE notes (
    rowId INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    contactId TEXT AS (document ->> 'contactId') STORED,
    createdAt INTEGER AS (document ->> 'createdAt') STORED,
    searchText TEXT NOT NULL,
    document TEXT NOT NULL
  )`,
  'CREATE INDEX notesByContact ON notes (contactId, createdAt, id)',
  // `hasReminder` is false for an action or follow-up that was closed before it was due.
  `CREATE TABLE actions (
    id TEXT PRIMARY KEY,
    contactId TEXT AS (document ->> 'contactId') STORED,
    state TEXT AS (document ->> 'state') STORED,
    dueAt INTEGER AS (document ->> 'dueAt') STORED,
    hasReminder INTEGER AS (state = 'open' OR document ->> 'closedAt' >= dueAt) STORED,
    document TEXT NOT NULL
  )`,
  'CREATE INDEX actionsByContact ON actions (contactId, state, dueAt)',
  'CREATE INDEX actionsByDueTime ON actions (state, dueAt, id)',
  'CREATE INDEX actionsByReminderTime ON actions (dueAt, id) WHERE hasReminder',
  `CREATE TABLE followUps (
    id TEXT PRIMARY KEY,
    contactId TEXT AS (document ->> 'contactId') STORED,
    state TEXT AS (document ->> 'state') STORED,
    dueAt INTEGER AS (document ->> 'dueAt') STORED,
    hasReminder INTEGER AS (state = 'scheduled' OR document ->> 'closedAt' >= dueAt) STORED,
    document TEXT NOT NULL
  )`,
  'CREATE INDEX followUpsByContact ON followUps (contactId, state, dueAt)',
  'CREATE INDEX followUpsByDueTime ON followUps (state, dueAt, id)',
  'CREATE INDEX followUpsByReminderTime ON followUps (dueAt, id) WHERE hasReminder',
  // The notifications that this phone has scheduled and not cancelled. `notifId` is a task's id.
  'CREATE TABLE reminderNotifications (notifId TEXT PRIMARY KEY) WITHOUT ROWID',
  // A reminder that is postponed becomes unread again, because its `dueAt` no longer matches.
  'CREATE TABLE readReminders (taskId TEXT PRIMARY KEY, dueAt INTEGER NOT NULL) WITHOUT ROWID',
];
