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
import {UPDATE_CONTACT_ACTIVITY} from '../schema/history';
import {BOUNCED_EMAIL_COUNT} from '../schema/sharing';
import {insertContactTrigrams} from './contactTrigrams';

function buildIndexRow(contact: Contact): SqlValue[] {
  const validEmailCount = contact.emails.filter(email => isValidEmailAddress(email.address)).length;
  const hasInvalidDetail =
    contact.phones.some(phone => !phone.e164) || validEmailCount < contact.emails.length;
  return [
    contact.id,
    contact.ownerId,
    foldText(getDisplayName(contact)),
    buildContactSearchText(contact),
    contact.industry ? foldText(contact.industry) : null,
    Number(contact.sharedWithCompany),
    Number(hasInvalidDetail),
    Number(!contact.isOptedOut && validEmailCount > 0),
    contact.createdAt,
  ];
}

export async function deleteContactIndexRows(
  transaction: Transaction,
  contactIds: string[],
): Promise<void> {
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
  const visibleIdsJson = JSON.stringify(visibleIds);
  await transaction.write(
    'contactIndex',
    `INSERT INTO contactIndex (contactId, ownerId, sortKey, searchText, industryKey, isShared,
       hasInvalidDetail, isEmailable, createdAt, lastActivityAt, rowId)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
       value ->> 6, value ->> 7, value ->> 8, value ->> 8,
       (SELECT rowId FROM contacts WHERE id = value ->> 0)
     FROM json_each(?)`,
    [JSON.stringify(visibleContacts.map(buildIndexRow))],
  );
  await transaction.write(
    'contactIndex',
    `${UPDATE_CONTACT_ACTIVITY}
     WHERE contactId IN (SELECT contactId FROM history WHERE contactId ${IN_LIST})`,
    [visibleIdsJson],
  );
  await insertContactTrigrams(transaction, visibleIds);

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
    `UPDATE contactIndex SET bouncedEmailCount = ${BOUNCED_EMAIL_COUNT}
     WHERE contactId ${IN_LIST} AND ${BOUNCED_EMAIL_COUNT} > 0`,
    [visibleIdsJson],
  );
  await transaction.write(
    'duplicateCheckQueue',
    'INSERT OR IGNORE INTO duplicateCheckQueue (contactId) SELECT value FROM json_each(?)',
    [visibleIdsJson],
  );
}
