const INSERT_NEW_MEMBERS = `
  INSERT INTO listMembers (contactId, listId, sortKey)
  SELECT DISTINCT value, NEW.id, (SELECT sortKey FROM contactIndex WHERE contactId = value)
  FROM json_each(NEW.document, '$.memberIds')
  WHERE NOT EXISTS (SELECT 1 FROM listMembers WHERE contactId = value AND listId = NEW.id)`;

export const LISTS_SCHEMA: string[] = [
  `CREATE TABLE lists (
    id TEXT PRIMARY KEY,
    ownerId TEXT AS (document ->> 'ownerId') STORED,
    companyId TEXT AS (document ->> 'companyId') STORED,
    name TEXT AS (document ->> 'name') STORED,
    document TEXT NOT NULL
  )`,
  // `memberIds` as rows. `sortKey` is null while the member has no row in `contactIndex`.
  `CREATE TABLE listMembers (
    contactId TEXT NOT NULL,
    listId TEXT NOT NULL,
    sortKey TEXT,
    PRIMARY KEY (contactId, listId)
  ) WITHOUT ROWID`,
  'CREATE INDEX listMembersByName ON listMembers (listId, sortKey, contactId)',
  `CREATE TRIGGER insertListMembers AFTER INSERT ON lists BEGIN
    ${INSERT_NEW_MEMBERS};
  END`,
  `CREATE TRIGGER updateListMembers AFTER UPDATE ON lists BEGIN
    DELETE FROM listMembers WHERE listId = NEW.id
      AND contactId NOT IN (SELECT value FROM json_each(NEW.document, '$.memberIds'));
    ${INSERT_NEW_MEMBERS};
  END`,
  `CREATE TRIGGER deleteListMembers AFTER DELETE ON lists BEGIN
    DELETE FROM listMembers WHERE listId = OLD.id;
  END`,
  `CREATE TRIGGER setMemberSortKey AFTER INSERT ON contactIndex BEGIN
    UPDATE listMembers SET sortKey = NEW.sortKey WHERE contactId = NEW.contactId;
  END`,
  `CREATE TRIGGER clearMemberSortKey AFTER DELETE ON contactIndex BEGIN
    UPDATE listMembers SET sortKey = NULL WHERE contactId = OLD.contactId;
  END`,
];
