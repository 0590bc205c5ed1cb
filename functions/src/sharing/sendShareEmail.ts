import {
  type SendShareEmailRequest,
  sendShareEmailRequestSchema,
  type SendShareEmailResponse,
  type Share,
  type User,
} from '@pitchfolio/domain';
import type {Transaction} from 'firebase-admin/firestore';
import {type CallableRequest, HttpsError, onCall} from 'firebase-functions/https';
import {firestore} from '../common/admin';
import {authenticateCaller, parseRequest} from '../common/requests';
import {
  assertConfirmedSender,
  buildSellerMail,
  createBounceToken,
  createMailer,
  findUnreportedBounceTarget,
  MAIL_SECRETS,
  type OutgoingMail,
  recordEmailScore,
  type SendOutcome,
} from '../mail';
import {findRecipientRefusal} from './findRecipientRefusal';
import {findShare, updateShare} from './shareDocuments';
import {
  buildAttemptChanges,
  buildFailureChanges,
  buildOutcomeChanges,
  SEND_FUNCTION_TIMEOUT_SECONDS,
} from './shareTransitions';

interface AttemptClaim {
  share: Share;
  /** Present only for the one call that started the attempt. */
  bounceToken?: string;
}

async function claimAttempt(
  transaction: Transaction,
  sender: User,
  {shareId, attemptNumber}: SendShareEmailRequest,
): Promise<AttemptClaim> {
  const share = await findShare(transaction, shareId);
  if (share?.ownerId !== sender.id) {
    throw new HttpsError('not-found', `The caller has no share with shareId "${shareId}"`);
  }

  const now = Date.now();
  const isDue = (share.nextAttemptAt ?? 0) <= now;
  if (share.status === 'sending' && isDue) {
    return {share: updateShare(transaction, share, buildFailureChanges('unknownOutcome'))};
  }
  if (share.status !== 'queued' || !isDue || attemptNumber !== share.attemptCount + 1) {
    return {share};
  }

  const refusal = await findRecipientRefusal(transaction, sender, share.contactId);
  if (refusal) {
    return {share: updateShare(transaction, share, buildFailureChanges(refusal))};
  }
  return {
    share: updateShare(transaction, share, buildAttemptChanges(share, now)),
    bounceToken: createBounceToken(transaction, {
      ownerId: sender.id,
      address: share.address,
      attempt: {shareId, attemptNumber},
    }),
  };
}

async function recordOutcome(
  transaction: Transaction,
  {share, bounceToken}: Required<AttemptClaim>,
  outcome: SendOutcome,
): Promise<Share> {
  const currentShare = await findShare(transaction, share.id);
  // During the attempt, a bounce report can arrive, and the share or the account can be deleted.
  if (await findUnreportedBounceTarget(transaction, bounceToken)) {
    recordEmailScore(transaction, share.ownerId, share.address, outcome);
  }
  const changes = buildOutcomeChanges(share, outcome, Date.now());
  if (currentShare?.status === 'sending' && currentShare.attemptCount === share.attemptCount) {
    return updateShare(transaction, currentShare, changes);
  }
  return currentShare ?? {...share, ...changes};
}

function buildShareMail(sender: User, share: Share): OutgoingMail {
  const subject = share.subject ?? share.itemTitle;
  return buildSellerMail(sender, {to: share.address, subject, text: share.finalText});
}

function buildCopyMail(sender: User, share: Share): OutgoingMail {
  return buildSellerMail(sender, {
    to: sender.email,
    subject: `Copy: ${share.subject ?? share.itemTitle}`,
    text: `You sent this to ${share.address}:\n\n${share.finalText}`,
  });
}

function buildResponse({status, attemptCount, nextAttemptAt}: Share): SendShareEmailResponse {
  const retryAfterMs = nextAttemptAt === null ? null : Math.max(0, nextAttemptAt - Date.now());
  return {status, attemptCount, retryAfterMs};
}

async function handleSendShareEmail(request: CallableRequest): Promise<SendShareEmailResponse> {
  const sender = await authenticateCaller(request);
  const attempt = parseRequest(sendShareEmailRequestSchema, request);
  await assertConfirmedSender(sender);

  // Created before the claim, so that invalid SMTP settings leave the share queued.
  const mailer = createMailer();
  try {
    const {share, bounceToken} = await firestore.runTransaction(transaction =>
      claimAttempt(transaction, sender, attempt),
    );
    if (!bounceToken) {
      return buildResponse(share);
    }

    const outcome = await mailer.sendMail({...buildShareMail(sender, share), bounceToken});
    const finishedShare = await firestore.runTransaction(transaction =>
      recordOutcome(transaction, {share, bounceToken}, outcome),
    );
    if (outcome === 'accepted' && share.isCopyRequested) {
      await mailer.sendMail(buildCopyMail(sender, share));
    }
    return buildResponse(finishedShare);
  } finally {
    mailer.close();
  }
}

export const sendShareEmail = onCall(
  {secrets: MAIL_SECRETS, timeoutSeconds: SEND_FUNCTION_TIMEOUT_SECONDS},
  handleSendShareEmail,
);
