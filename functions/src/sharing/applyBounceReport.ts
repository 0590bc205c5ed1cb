import {domainToASCII} from 'node:url';
import {normalizeEmailAddress} from '@pitchfolio/domain';
import type {Transaction} from 'firebase-admin/firestore';
import {
  type BounceReport,
  findUnreportedBounceTarget,
  markBounceReported,
  recordEmailScore,
} from '../mail';
import {findShare, updateShare} from './shareDocuments';
import {buildFailureChanges} from './shareTransitions';

/** A report names an international domain in the ASCII form that SMTP uses. */
function getEnvelopeAddress(address: string): string {
  const [localPart, domain = ''] = normalizeEmailAddress(address).split('@');
  return `${localPart}@${domainToASCII(domain)}`;
}

/** Returns false when the report changes nothing: a delay, a repeat or an unknown message. */
export async function applyBounceReport(
  transaction: Transaction,
  {token, recipients}: BounceReport,
): Promise<boolean> {
  const target = token && (await findUnreportedBounceTarget(transaction, token));
  if (!target) {
    return false;
  }
  const targetAddress = getEnvelopeAddress(target.address);
  const failure = recipients.find(
    recipient => recipient.failure && getEnvelopeAddress(recipient.address) === targetAddress,
  )?.failure;
  if (!failure) {
    return false;
  }

  const {attempt} = target;
  const share = attempt && (await findShare(transaction, attempt.shareId));
  // A share that the user has retried since is decided by its newer attempt.
  if (share && share.attemptCount === attempt.attemptNumber && share.status !== 'queued') {
    updateShare(transaction, share, buildFailureChanges(failure));
  }
  recordEmailScore(transaction, target.ownerId, target.address, failure);
  markBounceReported(transaction, token);
  return true;
}
