import type {PastShare} from '@pitchfolio/domain';
import type {Queryable} from '../database';
import {IN_LIST, selectCount} from '../documents';

// A failed share reached nobody, so it is left out of every count.
const IS_COUNTED = "status IN ('queued', 'sending', 'sent', 'handedOff')";

type CountRow = {id: string; shareCount: number};

function buildCountMap(rows: CountRow[]): Map<string, number> {
  return new Map(rows.map(row => [row.id, row.shareCount]));
}

export async function countSharesByPlaybook(source: Queryable): Promise<Map<string, number>> {
  return buildCountMap(
    await source.query<CountRow>(
      'SELECT playbookId AS id, sum(shareCount) AS shareCount FROM shareCounts GROUP BY playbookId',
    ),
  );
}

export async function countSharesByItem(
  source: Queryable,
  itemIds: string[],
): Promise<Map<string, number>> {
  return buildCountMap(
    await source.query<CountRow>(
      `SELECT itemId AS id, sum(shareCount) AS shareCount FROM shareCounts
       WHERE itemId ${IN_LIST} GROUP BY itemId`,
      [JSON.stringify(itemIds)],
    ),
  );
}

/** Stops counting at `limit`. */
export function countSharesSince(
  source: Queryable,
  startTime: number,
  limit: number,
): Promise<number> {
  return selectCount(
    source,
    `SELECT count(*) FROM (SELECT 1 FROM shares WHERE ${IS_COUNTED} AND createdAt >= ? LIMIT ?)`,
    [startTime, limit],
  );
}

/** Returns the contact's shares, newest first. History follows merges, so they are found by it. */
export function listPastShares(source: Queryable, contactId: string): Promise<PastShare[]> {
  return source.query(
    `SELECT playbookId, itemId, status, createdAt, shares.document ->> 'channel' AS channel
     FROM history CROSS JOIN shares ON shares.id = history.refId
     WHERE history.contactId = ? AND +history.type = 'share' AND ${IS_COUNTED}
     ORDER BY history.at DESC, shares.rowid DESC`,
    [contactId],
  );
}

/** Returns the send queue, oldest first. */
export async function listPendingShareIds(source: Queryable): Promise<string[]> {
  const rows = await source.query<{id: string}>(
    "SELECT id FROM shares WHERE status IN ('queued', 'sending') ORDER BY createdAt, rowid",
  );
  return rows.map(row => row.id);
}
