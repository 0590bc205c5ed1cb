import {
  InputError,
  parseInput,
  type SendVcardsRequest,
  sendVcardsRequestSchema,
} from '@pitchfolio/domain';
import {startVcardRun} from '../../api/vcard';
import {vcardStrings} from '../../constants/strings/vcard';
import {countVcardRecipients} from '../../database/repositories/vcardRecipients';
import {runAccountRequest} from '../auth/runAccountRequest';
import type {ServiceContext} from '../context';

export interface VcardConfirmation extends SendVcardsRequest {
  /** The count that the user saw. */
  recipientCount: number;
}

/** Starts a vCard run. It syncs first, because the server reads its own profile and opt-outs. */
export function sendVcards(
  context: ServiceContext,
  confirmation: VcardConfirmation,
): Promise<void> {
  return runAccountRequest(context.adapters.network, async () => {
    const request = parseInput(sendVcardsRequestSchema, confirmation);
    if (!(await context.sync.syncNow())) {
      throw new InputError(vcardStrings.notSynced);
    }
    const {recipientCount} = await countVcardRecipients(
      context.database,
      context.userId,
      request.excludedContactIds,
    );
    if (recipientCount !== confirmation.recipientCount) {
      throw new InputError(vcardStrings.countChanged);
    }

    await startVcardRun(context.firebase, request);
    await context.sync.syncNow();
  });
}
