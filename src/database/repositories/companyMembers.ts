import {
  type CompanyMember,
  type Contact,
  foldText,
  getEmailKey,
  getMemberName,
} from '@pitchfolio/domain';
import type {Queryable, Transaction} from '../database';
import {selectDocuments} from '../documents';

/** Returns the cached members of the user's company, by name. */
export async function listCompanyMembers(source: Queryable): Promise<CompanyMember[]> {
  const rows = await source.query<{document: string}>(
    'SELECT document FROM companyMembers ORDER BY sortKey, id',
  );
  return rows.map(row => JSON.parse(row.document));
}

export async function replaceCompanyMembers(
  transaction: Transaction,
  members: CompanyMember[],
): Promise<void> {
  await transaction.write('companyMembers', 'DELETE FROM companyMembers');
  await transaction.write(
    'companyMembers',
    `INSERT INTO companyMembers (id, sortKey, document)
     SELECT value ->> 0, value ->> 1, value -> 2 FROM json_each(?)`,
    [JSON.stringify(members.map(member => [member.id, foldText(getMemberName(member)), member]))],
  );
}

/** Returns the contacts of `ownerId` that have the email address of `member`. */
export function listContactsOfMember(
  source: Queryable,
  ownerId: string,
  member: CompanyMember,
): Promise<Contact[]> {
  // An index key is the email key, a tab and a name key.
  const emailKey = getEmailKey({label: '', address: member.email});
  return selectDocuments(
    source,
    'contacts',
    'WHERE id IN (SELECT contactId FROM contactKeys WHERE key >= ? AND key < ?) AND ownerId = ?',
    [`${emailKey}\t`, `${emailKey}\n`, ownerId],
  );
}
