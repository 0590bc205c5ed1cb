import {type Contact, type ContactDraft, getContactDetails, type Merge} from '@pitchfolio/domain';
import fc from 'fast-check';
import {draftArbitrary} from '../../../__tests__/support/draftArbitrary';
import {
  DAY_MS,
  listStoredDocuments,
  listVisibleContacts,
} from '../../../__tests__/support/mergeFixtures';
import {
  createTestContext,
  insertTestContact,
  type TestContext,
} from '../../../__tests__/support/testContext';
import {getSurvivingContact} from '../../database/repositories/contacts';
import {scheduleFollowUp} from '../followUps/scheduleFollowUp';
import {logInteraction} from '../history/logInteraction';
import {addListMembers} from '../lists/listMembers';
import {createList} from '../lists/lists';
import {getListIds} from './listMembership';
import {mergeDuplicates} from './mergeDuplicates';
import {undoMerge} from './undoMerge';

const PROPERTY_OPTIONS = {seed: 20_270_108, numRuns: 40};

interface ContactInput {
  draft: ContactDraft;
  createdAt: number;
  dueDayCount: number;
  isListMember: boolean;
}

const inputsArbitrary = fc.array(
  fc.record({
    draft: draftArbitrary,
    createdAt: fc.nat(9),
    dueDayCount: fc.nat(3),
    isListMember: fc.boolean(),
  }),
  {minLength: 2, maxLength: 5},
);

/** Returns what belongs to `contact`, whatever the order of its phones and emails. */
async function describeContact(context: TestContext, contact: Contact) {
  const history = await listStoredDocuments(context, 'history');
  const followUps = await listStoredDocuments(context, 'followUps');
  return {
    ...getContactDetails(contact),
    phones: new Set(contact.phones),
    emails: new Set(contact.emails),
    historyIds: history
      .filter(item => item.contactId === contact.id && item.type !== 'update')
      .map(({id}) => id),
    followUps: followUps.filter(followUp => followUp.contactId === contact.id),
    listIds: await getListIds(context, context.database, contact.id),
  };
}

/** Adds the contacts one at a time and in no order of age, so that their merges form chains. */
async function addAndMergeContacts(inputs: ContactInput[]) {
  const context = await createTestContext();
  const list = await createList(context, 'Leads');
  const originals = new Map<string, Awaited<ReturnType<typeof describeContact>>>();
  const merges: Merge[] = [];
  for (const [index, {draft, createdAt, dueDayCount, isListMember}] of inputs.entries()) {
    const contact = await insertTestContact(context, {
      ...draft,
      id: `contact-${index}`,
      createdAt,
      updatedAt: createdAt,
    });
    await logInteraction(context, contact.id, {type: 'call', summary: 'Called'});
    if (dueDayCount > 0) {
      await scheduleFollowUp(context, contact.id, {
        dueAt: Date.now() + dueDayCount * DAY_MS,
        note: '',
      });
    }
    await addListMembers(context, list.id, isListMember ? [contact.id] : []);
    originals.set(contact.id, await describeContact(context, contact));
    merges.push(...(await mergeDuplicates(context)));
  }
  return {context, originals, merges};
}

it('loses no phone, email, history item, list or opt-out in a merge', async () => {
  await fc.assert(
    fc.asyncProperty(inputsArbitrary, async inputs => {
      const {context, originals} = await addAndMergeContacts(inputs);

      for (const [contactId, original] of originals) {
        const survivor = await describeContact(
          context,
          await getSurvivingContact(context.database, contactId),
        );
        for (const field of ['phones', 'emails', 'historyIds', 'listIds'] as const) {
          expect([...survivor[field]]).toEqual(expect.arrayContaining([...original[field]]));
        }
        expect(survivor.isOptedOut || !original.isOptedOut).toBe(true);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

it('restores every contact when its merges are undone in any order', async () => {
  await fc.assert(
    fc.asyncProperty(
      inputsArbitrary,
      fc.shuffledSubarray([0, 1, 2, 3], {minLength: 4}),
      async (inputs, undoOrder) => {
        const {context, originals, merges} = await addAndMergeContacts(inputs);

        for (const merge of undoOrder.flatMap(index => merges[index] ?? [])) {
          await undoMerge(context, merge.id);
        }

        const restoredContacts = new Map();
        for (const contact of await listVisibleContacts(context)) {
          restoredContacts.set(contact.id, await describeContact(context, contact));
        }
        expect(restoredContacts).toEqual(originals);
        const newMergeIds = (await mergeDuplicates(context)).map(({id}) => id);
        expect(merges.filter(({id}) => newMergeIds.includes(id))).toEqual([]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
