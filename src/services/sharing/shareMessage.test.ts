import {buildShareRequest, queueTestEmail} from '../../../__tests__/support/shares';
import {
  buildTestPhone,
  createTestContext,
  insertTestContact,
} from '../../../__tests__/support/testContext';
import {selectDocuments} from '../../database/documents';
import {findScheduledFollowUp} from '../../database/repositories/followUps';
import {scheduleFollowUp} from '../followUps/scheduleFollowUp';
import {shareMessage} from './shareMessage';

const SMS = {channel: 'sms', address: '+14155550132'} as const;
const MONDAY_NOON = new Date(2027, 0, 4, 12).getTime();

async function createRecipient(isOptedOut = false) {
  const context = await createTestContext();
  context.adapters.clock.setTime(MONDAY_NOON);
  const phones = [buildTestPhone('415 555 0132'), buildTestPhone('555-01')];
  return {context, contact: await insertTestContact(context, {phones, isOptedOut})};
}

it('queues an email with a history item at the same time', async () => {
  const {context, contact} = await createRecipient();

  const share = await queueTestEmail(context, contact);

  expect(await selectDocuments(context.database, 'shares', '')).toMatchObject([{status: 'queued'}]);
  expect(await selectDocuments(context.database, 'history', '')).toMatchObject([
    {type: 'share', refId: share.id, summary: 'Shared “Pitch deck”', at: share.createdAt},
  ]);
});

it('records one share for a repeated request', async () => {
  const {context, contact} = await createRecipient();
  const request = buildShareRequest(contact);

  await Promise.all([shareMessage(context, request), shareMessage(context, request)]);

  expect(await selectDocuments(context.database, 'history', '')).toHaveLength(1);
});

it('hands the whole text of an SMS to the device composer', async () => {
  const {context, contact} = await createRecipient();
  const finalText = "Deck: https://example.com/d?a=1&b=2\nSt Anne's + #1 👍";

  const share = await shareMessage(context, buildShareRequest(contact, {...SMS, finalText}));

  expect(context.adapters.handOff.getHandOffs()).toEqual([
    {type: 'sms', e164: SMS.address, text: finalText},
  ]);
  expect(share).toMatchObject({status: 'handedOff', subject: null});
});

it('records nothing when the SMS composer cannot open', async () => {
  const {context, contact} = await createRecipient();
  context.adapters.handOff.setFailing(true);

  await expect(shareMessage(context, buildShareRequest(contact, SMS))).rejects.toThrow('Copy text');

  expect(await selectDocuments(context.database, 'history', '')).toEqual([]);
});

it.each([{}, SMS])('refuses %j for a contact marked "Do not contact"', async fields => {
  const {context, contact} = await createRecipient(true);

  const sharing = shareMessage(context, buildShareRequest(contact, fields));

  await expect(sharing).rejects.toThrow('Do not contact');
  expect(context.adapters.handOff.getHandOffs()).toEqual([]);
});

it.each([
  ['valid mobile number', {...SMS, address: '555-01'}],
  ['valid email address', {address: 'ana@acme'}],
  ['Write a subject', {subject: ' \n'}],
  ['Write a message', {finalText: ' '}],
  ['10,000 characters', {...SMS, finalText: 'a'.repeat(10_001)}],
])('refuses bad input with "%s"', async (expectedMessage, fields) => {
  const {context, contact} = await createRecipient();

  const sharing = shareMessage(context, buildShareRequest(contact, fields));

  await expect(sharing).rejects.toThrow(expectedMessage);
  expect(context.adapters.handOff.getHandOffs()).toEqual([]);
});

describe('follow-up', () => {
  it.each([
    ['replaces the one that the user saw', true, 'Thu Jan 07 2027'],
    ['keeps one that the user did not see', false, 'Wed Jan 20 2027'],
  ])('%s', async (_description, isSeen, expectedDate) => {
    const {context, contact} = await createRecipient();
    const dueAt = new Date(2027, 0, 20, 9).getTime();
    const existing = await scheduleFollowUp(context, contact.id, {dueAt, note: ''});

    await queueTestEmail(context, contact, {followUp: {replacedId: isSeen ? existing.id : null}});

    const followUp = await findScheduledFollowUp(context.database, contact.id);
    expect(new Date(followUp!.dueAt).toDateString()).toBe(expectedDate);
  });
});
