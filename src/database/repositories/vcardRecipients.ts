import type {Contact} from '@pitchfolio/domain';
import type {Queryable} from '../database';
import {IN_LIST} from '../documents';
import {buildPage, type Page, PAGE_SIZE} from '../pages';

export interface VcardRecipientCounts {
  recipientCount: number;
  excludedCount: number;
  /** Contacts that have no usable address or are marked "Do not contact". */
  unreachableCount: number;
}

export type VcardRecipientCursor = [sortKey: string, contactId: string];

// contactKeys has the key `email:<address><tab><name>` for each valid address.
const IS_REACHABLE = `EXISTS (
    SELECT 1 FROM contactKeys
    WHERE contactKeys.contactId = contactIndex.contactId AND key GLOB 'email:*'
      AND substr(key, 7, instr(key, char(9)) - 7) NOT IN (SELECT address FROM emailScores WHERE bounced)
  ) AND NOT (SELECT document ->> 'isOptedOut' FROM contacts WHERE id = contactIndex.contactId)`;

export async function countVcardRecipients(
  source: Queryable,
  ownerId: string,
  excludedIds: string[],
): Promise<VcardRecipientCounts> {
  const [{contactCount, reachableCount, excludedCount}] = await source.query<
    Record<'contactCount' | 'reachableCount' | 'excludedCount', number>
  >(
    `SELECT (SELECT count(*) FROM contactIndex WHERE ownerId = ?) AS contactCount,
            count(*) AS reachableCount,
            count(*) FILTER (WHERE contactId ${IN_LIST}) AS excludedCount
     FROM contactIndex WHERE ownerId = ? AND ${IS_REACHABLE}`,
    [ownerId, JSON.stringify(excludedIds), ownerId],
  );
  return {
    recipientCount: reachableCount - excludedCount,
    excludedCount,
    unreachableCount: contactCount - reachableCount,
  };
}

/** Lists, by name, the contacts of `ownerId` that a vCard can be sent to. */
export async function listReachableContacts(
  source: Queryable,
  {ownerId, searchTerms}: {ownerId: string; searchTerms: string[]},
  cursor: VcardRecipientCursor | null,
): Promise<Page<Contact, VcardRecipientCursor>> {
  const rows = await source.query<{sortKey: string; contactId: string; document: string}>(
    `SELECT sortKey, contactId, (SELECT document FROM contacts WHERE id = contactId) AS document
     FROM contactIndex
     WHERE (sortKey, contactId) > (?, ?) ${'AND instr(searchText, ?) '.repeat(searchTerms.length)}
       AND ownerId = ? AND ${IS_REACHABLE}
     ORDER BY sortKey, contactId LIMIT ${PAGE_SIZE}`,
    [...(cursor ?? ['', '']), ...searchTerms, ownerId],
  );
  const {nextCursor} = buildPage(rows, (row): VcardRecipientCursor => [row.sortKey, row.contactId]);
  return {items: rows.map(row => JSON.parse(row.document)), nextCursor};
}
