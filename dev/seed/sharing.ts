import {
  buildMergeValues,
  composeMessage,
  type Share,
  type ShareFailureReason,
} from '@pitchfolio/domain';
import {getEmailScoreId} from '../../functions/src/mail/emailScoreId';
import {composerStrings} from '../../src/constants/strings/sharing';
import {listAllPlaybookItems} from '../../src/database/repositories/playbookItems';
import {getUser} from '../../src/database/repositories/users';
import {recordHistoryItem} from '../../src/services/history/historyItems';
import {createId} from '../../src/utils/ids';
import type {SeedContext, SeedStep} from './runner/types';

type SeedShare = [
  dayOffset: number,
  timeOfDay: string,
  fullName: string,
  itemTitle: string,
  result: 'sent' | 'handedOff' | ShareFailureReason,
];

const SHARES: SeedShare[] = [
  [-41, '11:05', 'Daniel Okafor', 'Dispatch pitch deck', 'addressFailure'],
  [-41, '11:20', 'Daniel Okafor', 'Dispatch pitch deck', 'sent'],
  [-30, '15:10', 'Oskar Bergström', 'Dispatch pitch deck', 'unknownOutcome'],
  [-27, '10:05', 'Daniel Okafor', 'Two-minute demo', 'sent'],
  [-21, '09:45', 'Tomás Herrera', 'Dispatch pitch deck', 'handedOff'],
  [-18, '10:40', 'Priya Raman', 'Clinic pitch deck', 'sent'],
  [-16, '13:25', 'Tomás Herrera', 'Two-minute demo', 'handedOff'],
  [-12, '16:30', 'Daniel Okafor', 'Thanks for the depot tour', 'sent'],
  [-8, '12:40', 'Wade Larsen', 'Dispatch pitch deck', 'sent'],
  [-6, '14:15', 'Julian Adeyemi', 'Clinic pitch deck', 'sent'],
  [-4, '10:05', 'Grace Tanaka', 'Two-minute demo', 'handedOff'],
  [-3, '11:35', 'Marta Lindqvist', 'Clinic pitch deck', 'sent'],
  [-2, '09:15', 'Wade Larsen', 'Integrations sheet', 'sent'],
  [-2, '16:50', 'Kwame Mensah', 'Clinic pitch deck', 'sent'],
  [-1, '11:00', 'Victor Salazar', 'Integrations sheet', 'sent'],
  [-1, '15:20', 'Leah Goldberg', 'Two-minute demo', 'sent'],
  [-1, '17:12', 'Priya Raman', 'Front desk walkthrough', 'sent'],
];

// Sending through the function would date each share today, so the results are written directly.
async function seedShare(seed: SeedContext, seedShareRow: SeedShare): Promise<Omit<Share, 'id'>> {
  const [dayOffset, timeOfDay, fullName, itemTitle, result] = seedShareRow;
  const {database, userId} = seed.seller;
  const contact = await seed.getContact(fullName);
  const item = (await listAllPlaybookItems(database)).find(({title}) => title === itemTitle)!;
  const values = buildMergeValues(contact, await getUser(database, userId), item.mediaUrl);
  const {subject, text} = composeMessage(item, values);
  const createdAt = seed.getTime(dayOffset, timeOfDay);
  const isSms = result === 'handedOff';
  const isFailure = result !== 'sent' && result !== 'handedOff';

  const shareId = createId();
  const share: Omit<Share, 'id'> = {
    ownerId: userId,
    contactId: contact.id,
    playbookId: item.playbookId,
    itemId: item.id,
    itemTitle,
    channel: isSms ? 'sms' : 'email',
    address: isSms
      ? contact.phones[0].e164!
      : contact.emails.at(result === 'addressFailure' ? -1 : 0)!.address,
    subject: isSms ? null : subject,
    finalText: text,
    isCopyRequested: false,
    status: isFailure ? 'failed' : result,
    failureReason: isFailure ? result : null,
    isFailureDismissed: isFailure,
    retryCount: 0,
    createdAt,
    attemptCount: isSms ? 0 : 1,
    nextAttemptAt: null,
    sentAt: result === 'sent' ? createdAt : null,
  };
  await seed.writeServerDocument('shares', shareId, share);
  await database.runTransaction(transaction =>
    recordHistoryItem(seed.seller, transaction, contact, {
      type: 'share',
      refId: shareId,
      summary: composerStrings.formatHistorySummary(itemTitle),
      at: createdAt,
    }),
  );
  return share;
}

export const seedStep: SeedStep = {
  order: 40,
  async run(seed) {
    const shares = await Promise.all(SHARES.map(row => seedShare(seed, row)));
    const emails = shares.filter(share => share.channel === 'email');
    const lastEmailsByAddress = new Map(emails.map(share => [share.address, share]));
    await Promise.all(
      [...lastEmailsByAddress.values()].map(({ownerId, address, failureReason}) =>
        seed.writeServerDocument('emailScores', getEmailScoreId(ownerId, address), {
          ownerId,
          address,
          sendCount: emails.filter(share => share.address === address && share.sentAt).length,
          bounced: failureReason === 'addressFailure',
        }),
      ),
    );
  },
};
