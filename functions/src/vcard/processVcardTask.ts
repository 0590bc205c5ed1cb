import {onDocumentCreated} from 'firebase-functions/firestore';
import {firestore} from '../common/admin';
import {createMailer, MAIL_SECRETS} from '../mail';
import {claimRecipients} from './claimRecipients';
import {deliverVcards} from './deliverVcards';
import {
  createVcardTask,
  getRunInputReference,
  type VcardRunInput,
  type VcardTask,
} from './runDocuments';

const TIMEOUT_SECONDS = 540;
// The remainder of the timeout covers the SMTP timeouts and retries of the last page.
const CLAIM_PERIOD_MS = 150_000;

/** Sends pages until the run or CLAIM_PERIOD_MS ends. Returns whether contacts remain. */
async function sendPages(task: VcardTask): Promise<boolean> {
  const deadline = Date.now() + CLAIM_PERIOD_MS;
  const snapshot = await getRunInputReference(task.ownerId).get();
  const input = snapshot.data() as VcardRunInput | undefined;
  if (!snapshot.updateTime || input?.runId !== task.runId) {
    return false;
  }
  const filter = {
    ownerId: task.ownerId,
    excludedIds: new Set(input.excludedContactIds),
    startedAt: snapshot.updateTime.toMillis(),
  };

  const mailer = createMailer();
  try {
    while (Date.now() < deadline) {
      const recipients = await claimRecipients(task, filter);
      if (!recipients) {
        return false;
      }
      await deliverVcards(mailer, input, recipients);
    }
    return true;
  } finally {
    mailer.close();
  }
}

/** Works on a vCard run without the app. Before its timeout it passes the run to a new task. */
export const processVcardTask = onDocumentCreated(
  {
    document: 'vcardTasks/{taskId}',
    retry: true,
    secrets: MAIL_SECRETS,
    timeoutSeconds: TIMEOUT_SECONDS,
  },
  async ({data: snapshot}) => {
    if (!snapshot) {
      return;
    }
    const task = snapshot.data() as VcardTask;
    const hasRemainingContacts = await sendPages(task);
    await firestore.runTransaction(async transaction => {
      transaction.delete(snapshot.ref);
      if (hasRemainingContacts) {
        createVcardTask(transaction, task);
      }
    });
  },
);
