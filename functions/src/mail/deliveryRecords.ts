import {normalizeEmailAddress} from '@pitchfolio/domain';
import {
  type DocumentData,
  type DocumentReference,
  FieldValue,
  type SetOptions,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import {firestore} from '../common/admin';
import {addSyncedAt} from '../common/documents';
import {generateBounceToken} from './bounceToken';
import {getEmailScoreId} from './emailScoreId';
import type {SendOutcome} from './sendOutcome';

const BOUNCE_TOKEN_TTL_MS = 30 * 24 * 60 * 60 * 1000;

/** A Transaction or a WriteBatch. */
interface DocumentWriter {
  set(reference: DocumentReference, data: DocumentData, options: SetOptions): unknown;
}

interface BounceTarget {
  ownerId: string;
  address: string;
  /** Absent for mail that is not a share. */
  attempt?: {shareId: string; attemptNumber: number};
}

interface BounceTokenDocument extends BounceTarget {
  /** True once a failure has been recorded for the message. */
  isReported: boolean;
  expiresAt: Timestamp;
}

function getBounceTokenReference(token: string): DocumentReference {
  return firestore.collection('bounceTokens').doc(token);
}

/** Stores and returns the token that identifies one message in a later bounce report. */
export function createBounceToken(writer: DocumentWriter, target: BounceTarget): string {
  const token = generateBounceToken();
  const tokenDocument: BounceTokenDocument = {
    ...target,
    address: normalizeEmailAddress(target.address),
    isReported: false,
    expiresAt: Timestamp.fromMillis(Date.now() + BOUNCE_TOKEN_TTL_MS),
  };
  writer.set(getBounceTokenReference(token), tokenDocument, {});
  return token;
}

/** Returns the message that `token` identifies, unless its failure is already recorded. */
export async function findUnreportedBounceTarget(
  transaction: Transaction,
  token: string,
): Promise<BounceTarget | null> {
  const snapshot = await transaction.get(getBounceTokenReference(token));
  const tokenDocument = snapshot.data() as BounceTokenDocument | undefined;
  return tokenDocument && !tokenDocument.isReported ? tokenDocument : null;
}

/** Returns the owner's messages to `address` whose tokens were created after `startTime`. */
export async function listBounceTargets(
  ownerId: string,
  address: string,
  startTime: number,
): Promise<BounceTarget[]> {
  const {docs} = await firestore
    .collection('bounceTokens')
    .where('ownerId', '==', ownerId)
    .where('address', '==', normalizeEmailAddress(address))
    .get();
  return docs
    .filter(snapshot => snapshot.createTime.toMillis() > startTime)
    .map(snapshot => snapshot.data() as BounceTokenDocument);
}

export function markBounceReported(transaction: Transaction, token: string): void {
  transaction.update(getBounceTokenReference(token), {isReported: true});
}

export function getEmailScoreReference(ownerId: string, address: string): DocumentReference {
  return firestore.collection('emailScores').doc(getEmailScoreId(ownerId, address));
}

/** Counts an accepted message, or marks a failed address as bounced. Ignores other outcomes. */
export function recordEmailScore(
  writer: DocumentWriter,
  ownerId: string,
  address: string,
  outcome: SendOutcome,
): void {
  if (outcome !== 'accepted' && outcome !== 'addressFailure') {
    return;
  }
  const changes =
    outcome === 'accepted' ? {sendCount: FieldValue.increment(1)} : {sendCount: 0, bounced: true};
  writer.set(
    getEmailScoreReference(ownerId, address),
    addSyncedAt({ownerId, address: normalizeEmailAddress(address), ...changes}),
    {merge: true},
  );
}
