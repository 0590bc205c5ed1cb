import {getDisplayName, type Share} from '@pitchfolio/domain';
import type {SqlValue} from '../../platform';
import type {Queryable} from '../database';
import {buildPage, type Page, PAGE_SIZE} from '../pages';

/** A share with its recipient as they are now, after any merge. */
export interface ShareRecord {
  share: Share;
  historyItemId: string | null;
  /** Null when the contact is no longer on this phone. */
  contactId: string | null;
  recipientName: string;
}

export interface UnsentShareCounts {
  queuedCount: number;
  failedCount: number;
}

export type ShareCursor = Pick<Share, 'createdAt' | 'id'>;

export const SHARE_RECORD_TABLES = ['shares', 'history', 'contacts'];

interface ShareRecordRow {
  share: string;
  historyItemId: string | null;
  contactName: string | null;
  contact: string | null;
}

async function selectShareRecords(
  source: Queryable,
  clauses: string,
  parameters: SqlValue[],
): Promise<ShareRecord[]> {
  const rows = await source.query<ShareRecordRow>(
    `SELECT shares.document AS share, history.id AS historyItemId,
            history.document ->> 'contactName' AS contactName, contacts.document AS contact
     FROM shares
     LEFT JOIN history ON history.refId = shares.id
     LEFT JOIN contacts ON contacts.id = history.contactId ${clauses}`,
    parameters,
  );
  return rows.map(row => {
    const share: Share = JSON.parse(row.share);
    const contact = row.contact ? JSON.parse(row.contact) : null;
    return {
      share,
      historyItemId: row.historyItemId,
      contactId: contact?.id ?? null,
      recipientName: contact ? getDisplayName(contact) : (row.contactName ?? share.address),
    };
  });
}

export async function findShareRecord(
  source: Queryable,
  shareId: string,
): Promise<ShareRecord | null> {
  const [record] = await selectShareRecords(source, 'WHERE shares.id = ?', [shareId]);
  return record ?? null;
}

/** Returns the queued and sending shares and the undismissed failures, newest first. */
export async function listUnsentShareRecords(
  source: Queryable,
  cursor: ShareCursor | null,
): Promise<Page<ShareRecord, ShareCursor>> {
  const records = await selectShareRecords(
    source,
    `WHERE isUnsent ${cursor ? 'AND (shares.createdAt, shares.id) < (?, ?)' : ''}
     ORDER BY shares.createdAt DESC, shares.id DESC LIMIT ${PAGE_SIZE}`,
    cursor ? [cursor.createdAt, cursor.id] : [],
  );
  return buildPage(records, ({share}) => ({createdAt: share.createdAt, id: share.id}));
}

export async function countUnsentShares(source: Queryable): Promise<UnsentShareCounts> {
  const [counts] = await source.query<UnsentShareCounts>(
    `SELECT count(*) FILTER (WHERE status != 'failed') AS queuedCount,
            count(*) FILTER (WHERE status = 'failed') AS failedCount
     FROM shares WHERE isUnsent`,
  );
  return counts;
}

/** Returns the ids of the failures that the user has not dismissed. */
export async function listFailedShareIds(source: Queryable): Promise<string[]> {
  const rows = await source.query<{id: string}>(
    "SELECT id FROM shares WHERE isUnsent AND +status = 'failed'",
  );
  return rows.map(row => row.id);
}
