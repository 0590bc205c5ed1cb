import {setTimeout} from 'node:timers/promises';
import {
  buildVcard,
  buildVcardMessage,
  getProfileCard,
  type HistoryItem,
  type User,
} from '@pitchfolio/domain';
import {firestore} from '../common/admin';
import {addSyncedAt} from '../common/documents';
import {
  buildSellerMail,
  type Mailer,
  type OutgoingMail,
  recordEmailScore,
  type SendOutcome,
} from '../mail';
import type {ClaimedRecipient} from './claimRecipients';
import {findRun, storeRun, type VcardRunInput, type VcardTask} from './runDocuments';

const RETRY_DELAYS_MS = [1_000, 5_000, 25_000];
// More concurrent calls would spend their SMTP timeout waiting for one of the mailer's connections.
const SMTP_CONNECTION_COUNT = 5;

interface Attempt extends ClaimedRecipient {
  outcome: SendOutcome;
}

function buildVcardMail(sender: User, recipient: ClaimedRecipient): OutgoingMail {
  const {fileName, ...message} = buildVcardMessage(sender, recipient.contact.firstName);
  return {
    ...buildSellerMail(sender, {to: recipient.address, ...message}),
    bounceToken: recipient.bounceToken,
    attachments: [
      {
        filename: fileName,
        contentType: 'text/vcard; charset=utf-8',
        content: buildVcard(getProfileCard(sender)),
      },
    ],
  };
}

async function sendMails(
  mailer: Mailer,
  sender: User,
  recipients: ClaimedRecipient[],
): Promise<Attempt[]> {
  const attempts: Attempt[] = [];
  const sharedIterator = recipients.values();
  async function sendRemainingMails(): Promise<void> {
    for (const recipient of sharedIterator) {
      const outcome = await mailer.sendMail(buildVcardMail(sender, recipient));
      attempts.push({...recipient, outcome});
    }
  }
  await Promise.all(Array.from({length: SMTP_CONNECTION_COUNT}, sendRemainingMails));
  return attempts;
}

function buildHistoryItem({contact, address}: Attempt): Omit<HistoryItem, 'id'> {
  return {
    ownerId: contact.ownerId,
    contactId: contact.id,
    originalContactId: contact.id,
    contactName: null,
    type: 'vcard',
    refId: null,
    summary: 'Sent your vCard',
    detail: `To ${address}`,
    at: Date.now(),
  };
}

async function recordAttempts(task: VcardTask, attempts: Attempt[]): Promise<void> {
  const acceptedAttempts = attempts.filter(attempt => attempt.outcome === 'accepted');
  const unknownCount = attempts.filter(attempt => attempt.outcome === 'unknownOutcome').length;

  await firestore.runTransaction(async transaction => {
    const run = await findRun(transaction, task);
    if (!run) {
      return;
    }
    for (const {address, outcome} of attempts) {
      recordEmailScore(transaction, task.ownerId, address, outcome);
    }
    for (const attempt of acceptedAttempts) {
      transaction.create(
        firestore.collection('history').doc(),
        addSyncedAt(buildHistoryItem(attempt)),
      );
    }
    storeRun(transaction, task.ownerId, {
      ...run,
      sentCount: run.sentCount + acceptedAttempts.length,
      undeliveredCount:
        run.undeliveredCount + attempts.length - acceptedAttempts.length - unknownCount,
    });
  });
}

/** Emails each recipient and records the outcomes. Only a temporary failure is retried. */
export async function deliverVcards(
  mailer: Mailer,
  input: VcardRunInput,
  recipients: ClaimedRecipient[],
): Promise<void> {
  let pendingRecipients = recipients;
  for (let retryCount = 0; pendingRecipients.length > 0; retryCount++) {
    if (retryCount > 0) {
      await setTimeout(RETRY_DELAYS_MS[retryCount - 1]);
    }
    const attempts = await sendMails(mailer, input.sender, pendingRecipients);
    const canRetry = (attempt: Attempt): boolean =>
      attempt.outcome === 'temporaryFailure' && retryCount < RETRY_DELAYS_MS.length;
    await recordAttempts(
      input,
      attempts.filter(attempt => !canRetry(attempt)),
    );
    pendingRecipients = attempts.filter(canRetry);
  }
}
