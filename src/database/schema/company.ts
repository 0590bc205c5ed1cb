function buildEnqueueStatement(contactIdsSql: string): string {
  return `INSERT INTO sharingCheckQueue (contactId) ${contactIdsSql} ON CONFLICT DO NOTHING`;
}

const IS_SHARED_OR_LISTED =
  'NEW.companyId IS NOT NULL OR EXISTS (SELECT 1 FROM listMembers WHERE contactId = NEW.id)';

export const COMPANY_SCHEMA: string[] = [
  `CREATE TABLE companyMembers (
    id TEXT PRIMARY KEY,
    sortKey TEXT NOT NULL,
    document TEXT NOT NULL
  )`,
  // Empty unless the user is an admin.
  'CREATE TABLE inviteCodes (role TEXT PRIMARY KEY, code TEXT NOT NULL) WITHOUT ROWID',
  // Contacts whose `sharedWithCompany` may no longer match their assignments.
  'CREATE TABLE sharingCheckQueue (contactId TEXT PRIMARY KEY) WITHOUT ROWID',
  `CREATE TRIGGER checkSharingOfNewContact AFTER INSERT ON contacts
   WHEN ${IS_SHARED_OR_LISTED} BEGIN
    ${buildEnqueueStatement('VALUES (NEW.id)')};
  END`,
  `CREATE TRIGGER checkSharingOfChangedContact AFTER UPDATE ON contacts
   WHEN ${IS_SHARED_OR_LISTED} BEGIN
    ${buildEnqueueStatement('VALUES (NEW.id)')};
  END`,
  `CREATE TRIGGER checkSharingOfAddedMember AFTER INSERT ON listMembers BEGIN
    ${buildEnqueueStatement('VALUES (NEW.contactId)')};
  END`,
  `CREATE TRIGGER checkSharingOfRemovedMember AFTER DELETE ON listMembers BEGIN
    ${buildEnqueueStatement('VALUES (OLD.contactId)')};
  END`,
  `CREATE TRIGGER checkSharingOfListMembers AFTER UPDATE ON lists
   WHEN NEW.companyId IS NOT OLD.companyId BEGIN
    ${buildEnqueueStatement('SELECT contactId FROM listMembers WHERE listId = NEW.id')};
  END`,
];
