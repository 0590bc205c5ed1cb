import type {Queryable, Transaction} from '../database';
import {IN_LIST} from '../documents';

/** Ties an address book record to the contact that it was imported as, which may be absorbed. */
export interface DeviceLink {
  linkId: number;
  recordId: string;
  contactId: string;
  /** The record as last applied, from serializeDeviceRecord. */
  snapshot: string;
}

type DeviceLinkState = Omit<DeviceLink, 'contactId'>;

const LINK_PAGE_SIZE = 2_000;

export function listDeviceLinks(source: Queryable, afterLinkId: number): Promise<DeviceLink[]> {
  return source.query(
    `SELECT * FROM deviceLinks WHERE linkId > ? AND +contactId IS NOT NULL
     ORDER BY linkId LIMIT ${LINK_PAGE_SIZE}`,
    [afterLinkId],
  );
}

export function listLinksOfContacts(
  source: Queryable,
  contactIds: string[],
): Promise<DeviceLink[]> {
  return source.query(`SELECT * FROM deviceLinks WHERE contactId ${IN_LIST}`, [
    JSON.stringify(contactIds),
  ]);
}

export function listLinksOfDeletedContacts(
  source: Queryable,
  limit: number,
): Promise<DeviceLinkState[]> {
  return source.query('SELECT * FROM deviceLinks WHERE contactId IS NULL LIMIT ?', [limit]);
}

export function insertDeviceLinks(
  transaction: Transaction,
  links: Omit<DeviceLink, 'linkId'>[],
): Promise<void> {
  return transaction.write(
    'deviceLinks',
    `INSERT INTO deviceLinks (recordId, contactId, snapshot)
     SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [JSON.stringify(links.map(link => [link.recordId, link.contactId, link.snapshot]))],
  );
}

export function updateDeviceLinks(
  transaction: Transaction,
  links: DeviceLinkState[],
): Promise<void> {
  return transaction.write(
    'deviceLinks',
    `UPDATE deviceLinks SET recordId = value ->> 1, snapshot = value ->> 2
     FROM json_each(?) WHERE linkId = value ->> 0`,
    [JSON.stringify(links.map(link => [link.linkId, link.recordId, link.snapshot]))],
  );
}

/** Replaces the links with `linkIds`, and the text of their snapshots, by `keyHashes`. */
export async function dismissDeviceLinks(
  transaction: Transaction,
  linkIds: number[],
  keyHashes: string[],
): Promise<void> {
  await transaction.write(
    'deviceLinks',
    `DELETE FROM deviceLinks WHERE contactId IS NULL AND linkId ${IN_LIST}`,
    [JSON.stringify(linkIds)],
  );
  await transaction.write(
    'dismissedDeviceKeys',
    'INSERT OR IGNORE INTO dismissedDeviceKeys (keyHash) SELECT value FROM json_each(?)',
    [JSON.stringify(keyHashes)],
  );
  transaction.requestErasure();
}

export async function listDismissedKeyHashes(source: Queryable): Promise<Set<string>> {
  const rows = await source.query<{keyHash: string}>('SELECT keyHash FROM dismissedDeviceKeys');
  return new Set(rows.map(row => row.keyHash));
}
