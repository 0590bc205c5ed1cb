export const TASKS_SCHEMA: string[] = [
  `CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    contactId TEXT AS (document ->> 'contactId') STORED,
    createdAt INTEGER AS (document ->> 'createdAt') STORED,
    document TEXT NOT NULL
  )`,
  'CREATE INDEX notesByContact ON notes (contactId, createdAt, id)',
  `CREATE TABLE actions (
    id TEXT PRIMARY KEY,
    contactId TEXT AS (document ->> 'contactId') STORED,
    state TEXT AS (document ->> 'state') STORED,
    dueAt INTEGER AS (document ->> 'dueAt') STORED,
    document TEXT NOT NULL
  )`,
  'CREATE INDEX actionsByContact ON actions (contactId, state, dueAt)',
  'CREATE INDEX actionsByDueTime ON actions (state, dueAt, id)',
  `CREATE TABLE followUps (
    id TEXT PRIMARY KEY,
    contactId TEXT AS (document ->> 'contactId') STORED,
    state TEXT AS (document ->> 'state') STORED,
    dueAt INTEGER AS (document ->> 'dueAt') STORED,
    document TEXT NOT NULL
  )`,
  'CREATE INDEX followUpsByContact ON followUps (contactId, state, dueAt)',
  'CREATE INDEX followUpsByDueTime ON followUps (state, dueAt, id)',
];
