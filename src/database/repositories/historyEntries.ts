import {type Contact, getDisplayName, type HistoryItem, type Share} from '@pitchfolio/domain';
import {type Condition, joinConditions} from '../conditions';
import type {Queryable} from '../database';

/** A history item with what its row shows of its contact and share. */
export interface HistoryEntry extends HistoryItem {
  contactName: string;
  /** False once a company contact has been withdrawn. */
  hasContact: boolean;
  share: Share | null;
}

interface HistoryRow {
  itemJson: string;
  contactJson: string | null;
  shareJson: string | null;
}

function buildEntry(row: HistoryRow): HistoryEntry {
  const item: HistoryItem = JSON.parse(row.itemJson);
  const contact: Contact | null = JSON.parse(row.contactJson ?? 'null');
  return {
    ...item,
    contactName: contact ? getDisplayName(contact) : (item.contactName ?? ''),
    hasContact: contact !== null,
    share: JSON.parse(row.shareJson ?? 'null'),
  };
}

/** Returns the newest `limit` entries whose row of `history` meets all of `conditions`. */
export async function selectHistoryEntries(
  source: Queryable,
  conditions: Condition[],
  limit: number,
): Promise<HistoryEntry[]> {
  const {sql, parameters} = joinConditions(conditions);
  const rows = await source.query<HistoryRow>(
    `SELECT (SELECT document FROM history WHERE rowId = page.rowId) AS itemJson,
       (SELECT document FROM contacts WHERE id = page.contactId) AS contactJson,
       (SELECT document FROM shares WHERE id = page.refId) AS shareJson
     FROM (
       SELECT rowId, at, id, contactId, refId FROM history
       WHERE ${sql} ORDER BY at DESC, id DESC LIMIT ?
     ) AS page ORDER BY at DESC, id DESC`,
    [...parameters, limit],
  );
  return rows.map(buildEntry);
}
