// A vCard goes to every contact at once, so it counts as neither activity nor contact.
export const UPDATE_CONTACT_ACTIVITY = `
  UPDATE contactIndex SET
    lastActivityAt = max(createdAt, coalesce((
      SELECT at FROM history
      WHERE history.contactId = contactIndex.contactId AND type != 'vcard'
      ORDER BY at DESC LIMIT 1
    ), 0)),
    lastContactedAt = (
      SELECT at FROM history
      WHERE history.contactId = contactIndex.contactId AND type IN ('call', 'sms', 'email', 'share')
      ORDER BY at DESC LIMIT 1
    )`;

export const HISTORY_SCHEMA: string[] = [
  `CREATE TABLE history (
    id TEXT PRIMARY KEY,
    contactId TEXT AS (document ->> 'contactId') STORED,
    type TEXT AS (document ->> 'type') STORED,
    refId TEXT AS (document ->> 'refId') STORED,
    at INTEGER AS (document ->> 'at') STORED,
    searchText TEXT NOT NULL,
    document TEXT NOT NULL
  )`,
  // Covers a search, which then reads only the rows that match.
  'CREATE INDEX historyByTime ON history (at, id, contactId, refId, searchText)',
  'CREATE INDEX historyByContact ON history (contactId, at, id, type)',
  'CREATE INDEX historyByType ON history (type, at, id)',
  'CREATE INDEX historyByRef ON history (refId) WHERE refId IS NOT NULL',
  `CREATE TRIGGER addContactActivity AFTER INSERT ON history BEGIN
    ${UPDATE_CONTACT_ACTIVITY} WHERE contactId = NEW.contactId;
  END`,
  `CREATE TRIGGER moveContactActivity AFTER UPDATE ON history BEGIN
    ${UPDATE_CONTACT_ACTIVITY} WHERE contactId IN (OLD.contactId, NEW.contactId);
  END`,
  `CREATE TRIGGER removeContactActivity AFTER DELETE ON history BEGIN
    ${UPDATE_CONTACT_ACTIVITY} WHERE contactId = OLD.contactId;
  END`,
];
