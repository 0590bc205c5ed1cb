export const CONTACTS_SCHEMA: string[] = [
  `CREATE TABLE contacts (
    rowId INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    ownerId TEXT AS (document ->> 'ownerId') STORED,
    companyId TEXT AS (document ->> 'companyId') STORED,
    mergedIntoId TEXT AS (document ->> 'mergedIntoId') STORED,
    document TEXT NOT NULL
  )`,
  'CREATE INDEX contactsByCompany ON contacts (ownerId, companyId) WHERE companyId IS NOT NULL',
  'CREATE INDEX contactsBySurvivor ON contacts (mergedIntoId) WHERE mergedIntoId IS NOT NULL',
  // One row for each contact that is not absorbed, including other members' contacts.
  // `rowId` is that of the row in `contacts`. derivedColumns.ts defines the last five columns.
  `CREATE TABLE contactIndex (
    rowId INTEGER PRIMARY KEY,
    contactId TEXT NOT NULL UNIQUE,
    ownerId TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    searchText TEXT NOT NULL,
    industryKey TEXT,
    isShared INTEGER NOT NULL,
    hasInvalidDetail INTEGER NOT NULL,
    isEmailable INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    lastActivityAt INTEGER NOT NULL,
    lastContactedAt INTEGER,
    actionDueAt INTEGER,
    followUpDueAt INTEGER,
    bouncedEmailCount INTEGER NOT NULL
  )`,
  // Holds every column that a page of cards or a search reads.
  'CREATE INDEX contactIndexByName ON contactIndex (sortKey, contactId, searchText, followUpDueAt)',
  'CREATE INDEX contactIndexByActivity ON contactIndex (-lastActivityAt, contactId)',
  `CREATE INDEX contactIndexByLastContact ON contactIndex (lastContactedAt, contactId)
   WHERE lastContactedAt IS NOT NULL AND actionDueAt IS NULL AND followUpDueAt IS NULL`,
  'CREATE INDEX contactIndexByAction ON contactIndex (actionDueAt, contactId) WHERE actionDueAt IS NOT NULL',
  'CREATE INDEX contactIndexByFollowUp ON contactIndex (followUpDueAt, contactId) WHERE followUpDueAt IS NOT NULL',
  'CREATE INDEX contactIndexByIndustry ON contactIndex (industryKey, -lastActivityAt, contactId) WHERE industryKey IS NOT NULL',
  'CREATE INDEX uncontactedContactIndex ON contactIndex (ownerId, sortKey, contactId) WHERE lastContactedAt IS NULL',
  'CREATE INDEX sharedContactIndex ON contactIndex (sortKey, contactId) WHERE isShared',
  'CREATE INDEX invalidContactIndex ON contactIndex (ownerId, sortKey, contactId) WHERE hasInvalidDetail OR bouncedEmailCount > 0',
  // The duplicate keys of each contact in `contactIndex`.
  `CREATE TABLE contactKeys (
    key TEXT NOT NULL,
    contactId TEXT NOT NULL,
    PRIMARY KEY (key, contactId)
  ) WITHOUT ROWID`,
  'CREATE INDEX contactKeysByContact ON contactKeys (contactId)',
  // Contacts that were stored since duplicate detection last ran.
  'CREATE TABLE duplicateCheckQueue (contactId TEXT PRIMARY KEY) WITHOUT ROWID',
  // Contacts that a download changed, deleted or referred to since reconciliation last ran.
  'CREATE TABLE reconciliationQueue (contactId TEXT PRIMARY KEY) WITHOUT ROWID',
];
