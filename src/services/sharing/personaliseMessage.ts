import {
  InputError,
  MAX_AI_NOTE_COUNT,
  MAX_AI_NOTE_LENGTH,
  parseInput,
  personaliseFailureReasonSchema,
  type PersonaliseRequest,
  personaliseRequestSchema,
  truncateText,
} from '@pitchfolio/domain';
import {getErrorCode} from '../../api/errorCode';
import {getRefusalReason} from '../../api/refusalReason';
import {callPersonalise} from '../../api/sharing';
import {aiStrings} from '../../constants/strings/sharing';
import {getSurvivingContact} from '../../database/repositories/contacts';
import {listRecentNotes} from '../../database/repositories/notes';
import {listEntriesOfDocuments} from '../../database/repositories/outbox';
import type {ServiceContext} from '../context';

interface RewriteInput extends Pick<PersonaliseRequest, 'text' | 'channel' | 'tone'> {
  contactId: string;
  isUsingNotes: boolean;
}

async function buildRequest(
  context: ServiceContext,
  {contactId, isUsingNotes, ...message}: RewriteInput,
): Promise<PersonaliseRequest> {
  const contact = await getSurvivingContact(context.database, contactId);
  const {firstName, lastName, org, title, industry} = contact;
  const notes = isUsingNotes
    ? await listRecentNotes(context.database, contact.id, MAX_AI_NOTE_COUNT)
    : [];
  return parseInput(personaliseRequestSchema, {
    ...message,
    recipient: {firstName, lastName, org, title, industry},
    notes: notes.map(note => truncateText(note.body, MAX_AI_NOTE_LENGTH)),
  });
}

function describeFailure(error: unknown): string {
  const fallbackReason =
    getErrorCode(error) === 'functions/deadline-exceeded' ? 'timeout' : 'noConnection';
  const reason = personaliseFailureReasonSchema.safeParse(getRefusalReason(error)).data;
  return aiStrings.formatFailure(aiStrings.failures[reason ?? fallbackReason]);
}

/** Returns the rewritten text, or throws an InputError that says why there is none. */
export async function personaliseMessage(
  context: ServiceContext,
  input: RewriteInput,
): Promise<string> {
  const request = await buildRequest(context, input);
  // The server checks the consent, which may have been given a moment ago.
  if ((await listEntriesOfDocuments(context.database, 'users', [context.userId])).length > 0) {
    await context.sync.syncNow();
  }
  try {
    return (await callPersonalise(context.firebase, request)).text;
  } catch (error) {
    throw getErrorCode(error) ? new InputError(describeFailure(error), {cause: error}) : error;
  }
}
