export const PLAYBOOKS_SCHEMA: string[] = [
  `CREATE TABLE playbooks (
    id TEXT PRIMARY KEY,
    ownerId TEXT AS (document ->> 'ownerId') STORED,
    companyId TEXT AS (document ->> 'companyId') STORED,
    document TEXT NOT NULL
  )`,
  `CREATE TABLE playbookItems (
    id TEXT PRIMARY KEY,
    ownerId TEXT AS (document ->> 'ownerId') STORED,
    playbookId TEXT AS (document ->> 'playbookId') STORED,
    kind TEXT AS (document ->> 'kind') STORED,
    position REAL AS (document ->> 'position') STORED,
    document TEXT NOT NULL
  )`,
  'CREATE INDEX playbookItemsByPlaybook ON playbookItems (playbookId, position, id)',
];
