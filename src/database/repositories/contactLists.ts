import {ACTIVITY_PERIOD_DAYS, isSystemListId, type SystemListId} from '@pitchfolio/domain';
import {subDays} from 'date-fns/subDays';
import type {SqlValue} from '../../platform';
import type {Database} from '../database';
import {selectCount} from '../documents';

/** The tables on which a list's membership depends. */
export const CONTACT_LIST_TABLES = [
  'contacts',
  'lists',
  'history',
  'actions',
  'followUps',
  'emailScores',
];

export interface ContactListScope {
  /** A system list, a custom list or, when omitted, all contacts. */
  listId?: string;
  userId: string;
  now: number;
}

/** SQL fragments that select a list's rows of `contactIndex`, in the order of an index. */
interface ContactListSource {
  from: string;
  where: string;
  /** The parameters of `where`. */
  parameters: SqlValue[];
  /** Rows are ordered and paged by (`sortValue`, `contactId`), ascending. */
  sortValue: string;
  contactId: string;
}

const ALL_CONTACTS: ContactListSource = {
  from: 'contactIndex',
  where: 'true',
  parameters: [],
  sortValue: 'contactIndex.sortKey',
  contactId: 'contactIndex.contactId',
};

function buildSystemListSource(
  listId: SystemListId,
  {userId, now}: ContactListScope,
): Partial<ContactListSource> {
  const periodStart = subDays(now, ACTIVITY_PERIOD_DAYS).getTime();
  switch (listId) {
    case 'recent':
      return {
        where: '-contactIndex.lastActivityAt <= ?',
        parameters: [-periodStart],
        sortValue: '-contactIndex.lastActivityAt',
      };
    case 'pendingActions':
      return {where: 'actionDueAt IS NOT NULL', sortValue: 'actionDueAt'};
    case 'pendingFollowUps':
      return {where: 'followUpDueAt IS NOT NULL', sortValue: 'followUpDueAt'};
    case 'goingCold':
      return {
        where: 'lastContactedAt < ? AND actionDueAt IS NULL AND followUpDueAt IS NULL',
        parameters: [periodStart],
        sortValue: 'contactIndex.lastContactedAt',
      };
    case 'neverContacted':
      return {
        where: 'contactIndex.lastContactedAt IS NULL AND contactIndex.ownerId = ?',
        parameters: [userId],
      };
    case 'needsFixing':
      return {
        where: 'contactIndex.ownerId = ? AND (hasInvalidDetail OR bouncedEmailCount > 0)',
        parameters: [userId],
      };
    case 'company':
      return {where: 'contactIndex.isShared'};
  }
}

export function buildContactListSource(scope: ContactListScope): ContactListSource {
  const {listId} = scope;
  if (listId === undefined) {
    return ALL_CONTACTS;
  }
  if (isSystemListId(listId)) {
    return {...ALL_CONTACTS, ...buildSystemListSource(listId, scope)};
  }
  return {
    from: 'listMembers CROSS JOIN contactIndex ON contactIndex.contactId = listMembers.contactId',
    where: 'listMembers.listId = ?',
    parameters: [listId],
    sortValue: 'listMembers.sortKey',
    contactId: 'listMembers.contactId',
  };
}

/** A count reads the whole list, so it waits for the queries that draw the screen. */
export async function countListContacts(
  database: Database,
  scope: ContactListScope,
): Promise<number> {
  await database.waitUntilIdle();
  const {from, where, parameters} = buildContactListSource(scope);
  return selectCount(database, `SELECT count(*) FROM ${from} WHERE ${where}`, parameters);
}
