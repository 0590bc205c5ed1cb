import type {SendShareEmailRequest} from '@pitchfolio/domain';
import {isEmailConfirmed} from '../../api/auth';
import {getErrorCode} from '../../api/errorCode';
import {callSendShareEmail} from '../../api/sharing';
import type {Transaction} from '../../database/database';
import {findDocument} from '../../database/documents';
import {findSurvivingContact} from '../../database/repositories/contacts';
import {listEntriesOfDocuments, listPendingEntries} from '../../database/repositories/outbox';
import {
  deleteRequestedAttempt,
  storeRequestedAttempt,
} from '../../database/repositories/requestedAttempts';
import {listPendingShareIds} from '../../database/repositories/shares';
import type {ServiceContext} from '../context';

export interface SendPassResult {
  /** The server's waits for the shares that are still queued or sending. */
  retryDelaysMs: number[];
  /** True when a call got no answer or an error. That spends none of the share's retries. */
  hasFailedCall: boolean;
}

/** The server decides from its own copy, so it must have every cancellation and opt-out. */
async function hasUnsyncedEdits(
  transaction: Transaction,
  {id, contactId}: {id: string; contactId: string},
): Promise<boolean> {
  const contact = await findSurvivingContact(transaction, contactId);
  const entries = [
    ...(await listPendingEntries(transaction, 1)),
    ...(await listEntriesOfDocuments(transaction, 'shares', [id])),
    ...(contact?.isOptedOut
      ? await listEntriesOfDocuments(transaction, 'contacts', [contact.id])
      : []),
  ];
  return entries.length > 0;
}

async function prepareRequest(
  transaction: Transaction,
  shareId: string,
): Promise<SendShareEmailRequest | null> {
  const share = await findDocument(transaction, 'shares', shareId);
  if (share?.status === 'sending') {
    // This starts no attempt. It lets the server end one whose lease has expired.
    return {shareId, attemptNumber: share.attemptCount};
  }
  if (share?.status !== 'queued' || (await hasUnsyncedEdits(transaction, share))) {
    return null;
  }
  const request = {shareId, attemptNumber: share.attemptCount + 1};
  await storeRequestedAttempt(transaction, request);
  return request;
}

/** Returns the wait before the share needs another call, or null when it needs none. */
async function sendShare(context: ServiceContext, shareId: string): Promise<number | null> {
  const {database, firebase} = context;
  const request = await database.runTransaction(transaction =>
    prepareRequest(transaction, shareId),
  );
  if (!request) {
    return null;
  }
  const response = await callSendShareEmail(firebase, request);
  if (response.attemptCount < request.attemptNumber) {
    await database.runTransaction(transaction => deleteRequestedAttempt(transaction, shareId));
  }
  return response.retryAfterMs;
}

/**
 * Calls `sendShareEmail` once for each pending share, oldest first. The server counts retries and
 * times the backoff, so the phone's clock does not matter. Results arrive by sync.
 */
export async function sendQueuedShares(context: ServiceContext): Promise<SendPassResult> {
  const result: SendPassResult = {retryDelaysMs: [], hasFailedCall: false};
  for (const shareId of await listPendingShareIds(context.database)) {
    if (!context.adapters.network.isOnline() || !isEmailConfirmed(context.firebase)) {
      break;
    }
    try {
      const retryAfterMs = await sendShare(context, shareId);
      if (retryAfterMs !== null) {
        result.retryDelaysMs.push(retryAfterMs);
      }
    } catch (error) {
      if (!getErrorCode(error)?.startsWith('functions/')) {
        throw error;
      }
      result.hasFailedCall = true;
    }
  }
  return result;
}
