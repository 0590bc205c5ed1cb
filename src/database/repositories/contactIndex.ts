import {
  buildContactSearchText,
  type Contact,
  foldText,
  getDisplayName,
  getDuplicateKeys,
  isValidEmailAddress,
} from '@pitchfolio/domain';
import type {SqlValue} from '../../platform';
import type {Transaction} from '../database';
import {IN_LIST} from '../documents';
import {DERIVED_COLUMNS} from '../schema/derivedColumns';
import {deleteTrigrams, insertTrigrams} from './trigrams';

function buildIndexRow(contact: Contact): SqlValue[] {
  const validEmailCount = contact.emails.filter(email => isValidEmailAddress(email.address)).length;
  const hasInvalidDetail =
    contact.phones.some(phone => !phone.e164) || validEmailCount < contact.emails.length;
  return [
    contact.id,
    contact.createdAt,
    foldText(getDisplayName(contact)),
    buildContactSearchText(contact),
    contact.industry ? foldText(contact.industry) : null,
    Number(contact.sharedWithCompany),
    Number(hasInvalidDetail),
    Number(!contact.isOptedOut && validEmailCount > 0),
  ];
}

export async function deleteContactIndexRows(
  transaction: Transaction,
  contactIds: string[],
): Promise<void> {
  await deleteTrigrams(transaction, 'contactIndex', contactIds);
  for (const table of ['contactIndex', 'contactKeys']) {
    await transaction.write(table, `DELETE FROM ${table} WHERE contactId ${IN_LIST}`, [
      JSON.stringify(contactIds),
    ]);
  }
}

/** Rebuilds the search, sort and duplicate keys of `contacts`, and queues their duplicate check. */
export async function storeContactIndexRows(
  transaction: Transaction,
  contacts: Contact[],
): Promise<void> {
  await deleteContactIndexRows(
    transaction,
    contacts.map(contact => contact.id),
  );

  const visibleContacts = contacts.filter(contact => !contact.mergedIntoId);
  const visibleIds = visibleContacts.map(contact => contact.id);
  const keyRows = visibleContacts.flatMap(contact =>
    getDuplicateKeys(contact).map(key => [key, contact.id]),
  );
  await transaction.write(
    'contactKeys',
    'INSERT OR IGNORE INTO contactKeys (key, contactId) SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    [JSON.stringify(keyRows)],
  );
  await transaction.write(
    'contactIndex',
    `INSERT INTO contactIndex (rowId, contactId, createdAt, ownerId, sortKey, searchText, industryKey,
       isShared, hasInvalidDetail, isEmailable, ${Object.keys(DERIVED_COLUMNS).join()})
     SELECT *, ${Object.values(DERIVED_COLUMNS).join()} FROM (
       SELECT contacts.rowId, contacts.id AS contactId, value ->> 1 AS createdAt, ownerId,
         value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7
       FROM json_each(?) CROSS JOIN contacts ON contacts.id = value ->> 0
     ) AS contactIndex`,
    [JSON.stringify(visibleContacts.map(buildIndexRow))],
  );
  await insertTrigrams(transaction, 'contactIndex', visibleIds);
  await transaction.write(
    'duplicateCheckQueue',
    'INSERT OR IGNORE INTO duplicateCheckQueue (contactId) SELECT value FROM json_each(?)',
    [JSON.stringify(visibleIds)],
  );
}
