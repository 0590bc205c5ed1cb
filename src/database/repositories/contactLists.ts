import {ACTIVITY_PERIOD_DAYS, isSystemListId, type SystemListId} from '@pitchfolio/domain';
import {subDays} from 'date-fns';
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

/** Selects each contact once, by the earliest due of its rows in `state`. */
function buildPendingSource(table: string, state: string): Partial<ContactListSource> {
  return {
    from: `${table} AS task CROSS JOIN contactIndex ON contactIndex.contactId = task.contactId`,
    where: `task.state = ? AND task.id = (
      SELECT id FROM ${table} WHERE contactId = task.contactId AND state = task.state
      ORDER BY dueAt LIMIT 1
    )`,
    parameters: [state],
    sortValue: 'task.dueAt',
  };
}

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
      return buildPendingSource('actions', 'open');
    case 'pendingFollowUps':
      return buildPendingSource('followUps', 'scheduled');
    case 'goingCold':
      return {
        where: `contactIndex.lastContactedAt < ?
          AND NOT EXISTS (SELECT 1 FROM followUps WHERE contactId = contactIndex.contactId AND state = 'scheduled')
          AND NOT EXISTS (SELECT 1 FROM actions WHERE contactId = contactIndex.contactId AND state = 'open')`,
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
