import type {Queryable, Transaction} from '../database';
import {IN_LIST} from '../documents';

/** Unsaved text on this phone. It is deleted with its contact, or with the note that it edits. */
interface Draft<Value> {
  key: string;
  contactId: string;
  /** The note that the draft edits, if any. */
  refId: string | null;
  value: Value;
}

export async function findDraftValue<Value>(source: Queryable, key: string): Promise<Value | null> {
  const [row] = await source.query<{value: string}>('SELECT value FROM drafts WHERE key = ?', [
    key,
  ]);
  return row ? JSON.parse(row.value) : null;
}

export function storeDraft<Value>(transaction: Transaction, draft: Draft<Value>): Promise<void> {
  return transaction.write(
    'drafts',
    'INSERT OR REPLACE INTO drafts (key, contactId, refId, value) VALUES (?, ?, ?, ?)',
    [draft.key, draft.contactId, draft.refId, JSON.stringify(draft.value)],
  );
}

export function deleteDraft(transaction: Transaction, key: string): Promise<void> {
  return transaction.write('drafts', 'DELETE FROM drafts WHERE key = ?', [key]);
}

export function deleteDraftsOfDocuments(transaction: Transaction, ids: string[]): Promise<void> {
  const idsJson = JSON.stringify(ids);
  return transaction.write(
    'drafts',
    `DELETE FROM drafts WHERE contactId ${IN_LIST} OR refId ${IN_LIST}`,
    [idsJson, idsJson],
  );
}
