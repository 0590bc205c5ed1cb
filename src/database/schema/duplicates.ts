import {CONTACT_RECORD_COLLECTIONS} from '@pitchfolio/domain';

export const ORIGINAL_CONTACT_ID = "(document ->> 'originalContactId')";
/** The condition of the partial indexes on the records that a merge has moved. */
export const IS_MOVED_RECORD = `${ORIGINAL_CONTACT_ID} != contactId`;

// The other contact of each pair is checked again, because it may now match a different one.
const REMOVE_POSSIBLE_DUPLICATES = `
  INSERT INTO duplicateCheckQueue (contactId)
  SELECT iif(firstId = OLD.id, secondId, firstId) FROM possibleDuplicates
  WHERE firstId = OLD.id OR secondId = OLD.id
  ON CONFLICT DO NOTHING;
  DELETE FROM possibleDuplicates WHERE firstId = OLD.id OR secondId = OLD.id`;

export const DUPLICATES_SCHEMA: string[] = [
  `CREATE TABLE merges (
    id TEXT PRIMARY KEY,
    survivorId TEXT AS (document ->> 'survivorId') STORED,
    absorbedId TEXT AS (document ->> 'absorbedId') STORED,
    mergedAt INTEGER AS (document ->> 'mergedAt') STORED,
    document TEXT NOT NULL
  )`,
  'CREATE INDEX mergesBySurvivor ON merges (survivorId)',
  'CREATE INDEX mergesByAbsorbed ON merges (absorbedId, survivorId)',
  'CREATE INDEX mergesByTime ON merges (mergedAt, id)',
  ...CONTACT_RECORD_COLLECTIONS.flatMap(table => [
    `CREATE INDEX ${table}MovedTo ON ${table} (contactId) WHERE ${IS_MOVED_RECORD}`,
    `CREATE INDEX ${table}MovedFrom ON ${table} (${ORIGINAL_CONTACT_ID}) WHERE ${IS_MOVED_RECORD}`,
  ]),
  // Each phone derives these pairs itself. `firstId` would survive their merge.
  `CREATE TABLE possibleDuplicates (
    firstId TEXT NOT NULL,
    secondId TEXT NOT NULL,
    matchKey TEXT NOT NULL,
    cause TEXT NOT NULL,
    PRIMARY KEY (firstId, secondId)
  ) WITHOUT ROWID`,
  'CREATE INDEX possibleDuplicatesBySecond ON possibleDuplicates (secondId)',
  // The contact that each row of an imported file became.
  `CREATE TABLE importedDrafts (
    fingerprint TEXT PRIMARY KEY,
    contactId TEXT NOT NULL
  ) WITHOUT ROWID`,
  // `recordId` is not unique: a link outlives its record, and the device can reuse the id.
  // `contactId` is null from the contact's deletion until the link becomes `dismissedDeviceKeys`.
  `CREATE TABLE deviceLinks (
    linkId INTEGER PRIMARY KEY,
    recordId TEXT NOT NULL,
    contactId TEXT,
    snapshot TEXT NOT NULL
  )`,
  'CREATE INDEX deviceLinksByContact ON deviceLinks (contactId)',
  // Recognises the device records of deleted contacts without holding their text.
  'CREATE TABLE dismissedDeviceKeys (keyHash TEXT PRIMARY KEY) WITHOUT ROWID',
  `CREATE TRIGGER unpairAbsorbedContact AFTER UPDATE ON contacts
   WHEN NEW.mergedIntoId IS NOT NULL BEGIN
    ${REMOVE_POSSIBLE_DUPLICATES};
  END`,
  `CREATE TRIGGER unlinkDeletedContact AFTER DELETE ON contacts BEGIN
    ${REMOVE_POSSIBLE_DUPLICATES};
    UPDATE deviceLinks SET contactId = NULL WHERE contactId = OLD.id;
  END`,
];
