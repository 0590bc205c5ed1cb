function buildCountChange(row: 'NEW' | 'OLD'): string {
  return `
    INSERT INTO shareCounts (itemId, playbookId, shareCount)
    SELECT ${row}.itemId, ${row}.playbookId, ${row === 'NEW' ? 1 : -1} WHERE ${row}.status != 'failed'
    ON CONFLICT DO UPDATE SET shareCount = shareCount + excluded.shareCount;`;
}

export const SHARING_SCHEMA: string[] = [
  `CREATE TABLE shares (
    id TEXT PRIMARY KEY,
    contactId TEXT AS (document ->> 'contactId') STORED,
    playbookId TEXT AS (document ->> 'playbookId') STORED,
    itemId TEXT AS (document ->> 'itemId') STORED,
    status TEXT AS (document ->> 'status') STORED,
    createdAt INTEGER AS (document ->> 'createdAt') STORED,
    isUnsent INTEGER AS (
      status IN ('queued', 'sending') OR (status = 'failed' AND NOT document ->> 'isFailureDismissed')
    ) STORED,
    document TEXT NOT NULL
  )`,
  'CREATE INDEX sharesByContact ON shares (contactId)',
  'CREATE INDEX sharesByStatus ON shares (status, createdAt)',
  'CREATE INDEX unsentShares ON shares (createdAt, id) WHERE isUnsent',
  `CREATE TABLE shareCounts (
    itemId TEXT NOT NULL,
    playbookId TEXT NOT NULL,
    shareCount INTEGER NOT NULL,
    PRIMARY KEY (itemId, playbookId)
  ) WITHOUT ROWID`,
  `CREATE TRIGGER addShareCount AFTER INSERT ON shares BEGIN ${buildCountChange('NEW')} END`,
  `CREATE TRIGGER removeShareCount AFTER DELETE ON shares BEGIN ${buildCountChange('OLD')} END`,
  `CREATE TRIGGER updateShareCount AFTER UPDATE ON shares BEGIN
    ${buildCountChange('OLD')} ${buildCountChange('NEW')}
  END`,
  // The attempts that this phone has asked the server for. Their responses can be lost.
  'CREATE TABLE requestedAttempts (shareId TEXT PRIMARY KEY, attemptNumber INTEGER NOT NULL)',
  `CREATE TABLE emailScores (
    id TEXT PRIMARY KEY,
    address TEXT AS (document ->> 'address') STORED,
    bounced INTEGER AS (document ->> 'bounced') STORED,
    document TEXT NOT NULL
  )`,
  'CREATE INDEX emailScoresByAddress ON emailScores (address)',
];
