import type {Contact} from '@pitchfolio/domain';
import type {Queryable} from '../database';
import {IN_LIST} from '../documents';
import {buildPage, type Page, PAGE_SIZE} from '../pages';
import {buildSearchCondition} from './searchConditions';

export interface VcardRecipientCounts {
  recipientCount: number;
  excludedCount: number;
  /** Contacts that have no usable address or are marked "Do not contact". */
  unreachableCount: number;
}

export type VcardRecipientCursor = [sortKey: string, contactId: string];

// `contactKeys` has one "email:" key for each valid address.
const IS_REACHABLE = `(isEmailable AND (bouncedEmailCount = 0 OR bouncedEmailCount < (
  SELECT count(*) FROM contactKeys WHERE contactId = contactIndex.contactId AND key GLOB 'email:*'
)))`;

export async function countVcardRecipients(
  source: Queryable,
  ownerId: string,
  excludedIds: string[],
): Promise<VcardRecipientCounts> {
  const [{contactCount, reachableCount, excludedCount}] = await source.query<
    Record<'contactCount' | 'reachableCount' | 'excludedCount', number>
  >(
    `SELECT count(*) AS contactCount,
            count(*) FILTER (WHERE ${IS_REACHABLE}) AS reachableCount,
            count(*) FILTER (WHERE contactId ${IN_LIST} AND ${IS_REACHABLE}) AS excludedCount
     FROM contactIndex WHERE ownerId = ?`,
    [JSON.stringify(excludedIds), ownerId],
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
  const search = await buildSearchCondition(source, 'contactIndex', searchTerms);
  const rows = await source.query<{sortKey: string; contactId: string; document: string}>(
    `SELECT sortKey, contactId, (SELECT document FROM contacts WHERE id = contactId) AS document
     FROM contactIndex
     WHERE (sortKey, contactId) > (?, ?) AND ${search.sql} AND ownerId = ? AND ${IS_REACHABLE}
     ORDER BY sortKey, contactId LIMIT ${PAGE_SIZE}`,
    [...(cursor ?? ['', '']), ...search.parameters, ownerId],
  );
  const {nextCursor} = buildPage(rows, (row): VcardRecipientCursor => [row.sortKey, row.contactId]);
  return {items: rows.map(row => JSON.parse(row.document)), nextCursor};
}
