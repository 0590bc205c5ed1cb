export const SHARING_SCHEMA: string[] = [
  `CREATE TABLE shares (
    id TEXT PRIMARY KEY,
    contactId TEXT AS (document ->> 'contactId') STORED,
    playbookId TEXT AS (document ->> 'playbookId') STORED,
    itemId TEXT AS (document ->> 'itemId') STORED,
    status TEXT AS (document ->> 'status') STORED,
    createdAt INTEGER AS (document ->> 'createdAt') STORED,
    document TEXT NOT NULL
  )`,
  'CREATE INDEX sharesByContact ON shares (contactId)',
  'CREATE INDEX sharesByStatus ON shares (status, createdAt)',
  'CREATE INDEX sharesByPlaybook ON shares (playbookId, status)',
  'CREATE INDEX sharesByItem ON shares (itemId, status)',
  // The attempts that this phone has asked the server for. Their responses can be lost.
  'CREATE TABLE requestedAttempts (shareId TEXT PRIMARY KEY, attemptNumber INTEGER NOT NULL)',
  `CREATE TABLE emailScores (
    id TEXT PRIMARY KEY,
    address TEXT AS (document ->> 'address') STORED,
    bounced INTEGER AS (document ->> 'bounced') STORED,
    document TEXT NOT NULL
  )`,
  'CREATE INDEX emailScoresByAddress ON emailScores (address)',
  'CREATE INDEX bouncedEmailScores ON emailScores (address) WHERE bounced',
];
