import {z} from 'zod';
import {type Contact, idSchema, type User} from '../model';
import {type EmailScoresByAddress, rankEmails} from '../sharing';
import {getProfileCard, type Profile} from './profile';

const VCARD_RUN_INTERVAL_MS = 24 * 60 * 60 * 1000;
// The ids of one run are stored in one Firestore document, which holds 1 MiB.
const MAX_EXCLUDED_CONTACT_COUNT = 20_000;

export const sendVcardsRequestSchema = z.object({
  /** Makes the request safe to repeat after a lost response. */
  runId: idSchema,
  excludedContactIds: z
    .array(idSchema)
    .max(
      MAX_EXCLUDED_CONTACT_COUNT,
      `You can leave out up to ${MAX_EXCLUDED_CONTACT_COUNT.toLocaleString('en-US')} people.`,
    ),
});

export type SendVcardsRequest = z.infer<typeof sendVcardsRequestSchema>;

export interface VcardRecipient {
  contact: Contact;
  address: string;
}

/** Pairs each contact with its best address, omitting opted-out ones and those without one. */
export function selectVcardRecipients(
  contacts: Contact[],
  scores: EmailScoresByAddress,
): VcardRecipient[] {
  return contacts.flatMap(contact => {
    const bestEmail = rankEmails(contact, scores).find(email => email.isBest);
    return bestEmail && !contact.isOptedOut ? [{contact, address: bestEmail.address.trim()}] : [];
  });
}

/** Returns when `user` may start another vCard run, or null when one is allowed at `now`. */
export function getNextVcardRunTime(
  user: Pick<User, 'lastVcardRunAt'>,
  now: number,
): number | null {
  if (user.lastVcardRunAt === null) {
    return null;
  }
  const nextRunAt = user.lastVcardRunAt + VCARD_RUN_INTERVAL_MS;
  return nextRunAt > now ? nextRunAt : null;
}

/** Returns the email that carries the vCard of `sender`. The preview and the server both use it. */
export function buildVcardMessage(
  sender: Profile,
  recipientFirstName: string,
): {subject: string; text: string; fileName: string} {
  return {
    subject: `Contact details for ${sender.name}`,
    text: [
      recipientFirstName ? `Hi ${recipientFirstName},` : 'Hello,',
      'My contact card is attached. Open it to save my details to your address book.',
      `Best regards,\n${getProfileCard(sender).firstName}`,
    ].join('\n\n'),
    fileName: `${sender.name.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim() || 'Contact'}.vcf`,
  };
}
