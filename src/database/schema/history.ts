export const HISTORY_SCHEMA: string[] = [
  `CREATE TABLE history (
    rowId INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    contactId TEXT AS (document ->> 'contactId') STORED,
    type TEXT AS (document ->> 'type') STORED,
    refId TEXT AS (document ->> 'refId') STORED,
    at INTEGER AS (document ->> 'at') STORED,
    searchText TEXT NOT NULL,
    document TEXT NOT NULL
  )`,
  // Holds the columns that a search tests, so that it reads only the rows that match.
  'CREATE INDEX historyByTime ON history (at, id, contactId, refId, searchText)',
  'CREATE INDEX historyByContact ON history (contactId, at, id, type)',
  'CREATE INDEX historyByType ON history (type, at, id)',
  'CREATE INDEX historyByRef ON history (refId) WHERE refId IS NOT NULL',
];
