import {COLLECTION_NAMES, type Contact, getContactDetails} from '@pitchfolio/domain';
import {
  buildMobiles,
  countChangedRows,
  createListWithMembers,
  DAY_MS,
  FIRST_MOBILE,
  getMemberIds,
  insertContactsInOrder,
  listReviewPairs,
  listStoredDocuments,
  listVisibleContacts,
  listVisibleNames,
  PERSONAL_EMAIL,
  SECOND_MOBILE,
  SWITCHBOARD,
  THIRD_MOBILE,
} from '../../../__tests__/support/mergeFixtures';
import {createSimulatedPhones} from '../../../__tests__/support/simulatedPhones';
import {insertTestContact, type TestContext} from '../../../__tests__/support/testContext';
import {deleteContact} from '../contacts/deleteContact';
import {updateContact} from '../contacts/updateContact';
import {keepSeparate, mergePossibleDuplicate} from '../duplicates/reviewDuplicates';
import {undoMerge} from '../duplicates/undoMerge';
import {scheduleFollowUp} from '../followUps/scheduleFollowUp';
import {deleteHistoryItems} from '../history/deleteHistoryItems';
import {addListMembers} from '../lists/listMembers';
import {createNote} from '../notes/createNote';
import {reconcileAccount} from './reconcileAccount';

function mergePair(phone: TestContext, first: Contact, second: Contact) {
  return mergePossibleDuplicate(phone, {firstId: first.id, secondId: second.id});
}

function listAllDocuments(phone: TestContext) {
  return Promise.all(COLLECTION_NAMES.map(name => listStoredDocuments(phone, name)));
}

/** Two synced phones, one a day ahead, with colleagues Ana and Ben. Ben has a note and a list. */
async function createAccount(isUploadOrderReversed = false) {
  const simulation = await createSimulatedPhones(2);
  const [phone, otherPhone] = simulation.phones;
  otherPhone.adapters.clock.advanceTime(DAY_MS);
  const [ana, ben] = await insertContactsInOrder(
    phone,
    {phones: [SWITCHBOARD, FIRST_MOBILE]},
    {firstName: 'Ben', lastName: 'Cole', phones: [SWITCHBOARD, SECOND_MOBILE]},
  );
  const note = await createNote(phone, ben.id, 'Wants a pilot');
  const listId = await createListWithMembers(phone, 'Leads', [ben.id]);
  await simulation.syncUntilStable();

  async function syncAndCompare() {
    await simulation.syncUntilStable(
      isUploadOrderReversed ? [otherPhone, phone] : [phone, otherPhone],
    );
    expect(await listAllDocuments(otherPhone)).toEqual(await listAllDocuments(phone));
  }
  return {...simulation, phone, otherPhone, ana, ben, note, listId, syncAndCompare};
}

describe.each([
  ['first', false],
  ['last', true],
])('when the merging phone uploads %s', (_, isReversed) => {
  it('records one merge when both phones merge the same pair', async () => {
    const {phone, otherPhone, ana, ben, syncAndCompare} = await createAccount(isReversed);
    await mergePair(phone, ana, ben);
    await mergePair(otherPhone, ana, ben);

    await syncAndCompare();

    expect(await listVisibleContacts(phone)).toMatchObject([
      {phones: [SWITCHBOARD, FIRST_MOBILE, SECOND_MOBILE]},
    ]);
    expect(await listStoredDocuments(phone, 'merges')).toHaveLength(1);
    expect(
      (await listStoredDocuments(phone, 'history')).filter(({type}) => type === 'update'),
    ).toHaveLength(1);
  });

  it('loses nothing when one contact is merged into two survivors', async () => {
    const {phone, otherPhone, ana, ben, listId, syncAndCompare} = await createAccount(isReversed);
    const cy = await insertTestContact(otherPhone, {
      firstName: 'Cy',
      phones: [SWITCHBOARD, THIRD_MOBILE],
      createdAt: -1,
      updatedAt: -1,
    });
    await mergePair(phone, ana, ben);
    await mergePair(otherPhone, cy, ben);

    await syncAndCompare();

    expect(await listVisibleContacts(phone)).toMatchObject([
      {id: cy.id, phones: [SWITCHBOARD, THIRD_MOBILE, SECOND_MOBILE, FIRST_MOBILE]},
    ]);
    expect(await listStoredDocuments(phone, 'notes')).toMatchObject([{contactId: cy.id}]);
    expect(await getMemberIds(phone, listId)).toEqual([cy.id]);
  });

  it('brings the absorbed contact back when the other phone deletes the survivor', async () => {
    const {phone, otherPhone, ana, ben, note, listId, syncAndCompare} =
      await createAccount(isReversed);
    await scheduleFollowUp(phone, ana.id, {dueAt: Date.now() + 2 * DAY_MS, note: ''});
    const followUp = await scheduleFollowUp(phone, ben.id, {
      dueAt: Date.now() + 3 * DAY_MS,
      note: '',
    });
    await mergePair(phone, ana, ben);
    await deleteContact(otherPhone, ana.id);

    await syncAndCompare();

    expect(await listVisibleContacts(phone)).toMatchObject([ben]);
    expect(await listStoredDocuments(phone, 'notes')).toEqual([note]);
    expect(await listStoredDocuments(phone, 'followUps')).toEqual([followUp]);
    expect(await getMemberIds(phone, listId)).toEqual([ben.id]);
    expect(await listStoredDocuments(phone, 'merges')).toEqual([]);
  });

  it('deletes the records and snapshots of an absorbed contact that the other phone deletes', async () => {
    const {phone, otherPhone, ana, ben, syncAndCompare} = await createAccount(isReversed);
    await createNote(phone, ben.id, 'Added offline');
    await mergePair(phone, ana, ben);
    await deleteContact(otherPhone, ben.id);

    await syncAndCompare();

    expect(await listStoredDocuments(phone, 'contacts')).toMatchObject([
      {id: ana.id, mergedFrom: []},
    ]);
    expect(await listStoredDocuments(phone, 'notes')).toEqual([]);
    expect(await listStoredDocuments(phone, 'merges')).toEqual([]);
  });

  it('moves late edits to the survivor, without a number that the user removed from it', async () => {
    const {phone, otherPhone, ana, ben, syncAndCompare} = await createAccount(isReversed);
    await mergePair(phone, ana, ben);
    await updateContact(phone, ana.id, {phones: [FIRST_MOBILE]});
    const changes = {title: 'Director', emails: [PERSONAL_EMAIL], isOptedOut: true};
    await updateContact(otherPhone, ben.id, {...changes, phones: [...ben.phones, THIRD_MOBILE]});

    await syncAndCompare();

    expect(await listVisibleContacts(phone)).toMatchObject([
      {id: ana.id, ...changes, phones: [FIRST_MOBILE, THIRD_MOBILE]},
    ]);
  });

  it("moves a late edit after the merge's history item was deleted", async () => {
    const {phone, otherPhone, ana, ben, syncAndCompare} = await createAccount(isReversed);
    await deleteHistoryItems(phone, [(await mergePair(phone, ana, ben)).id]);
    await updateContact(otherPhone, ben.id, {emails: [PERSONAL_EMAIL]});

    await syncAndCompare();

    expect(await listVisibleContacts(phone)).toMatchObject([
      {id: ana.id, emails: [PERSONAL_EMAIL]},
    ]);
  });

  it("applies a late removal to the absorbed contact's numbers only", async () => {
    const {phone, otherPhone, ana, ben, syncAndCompare} = await createAccount(isReversed);
    await mergePair(phone, ana, ben);
    await updateContact(otherPhone, ben.id, {phones: []});

    await syncAndCompare();

    expect(await listVisibleContacts(phone)).toMatchObject([{phones: [SWITCHBOARD, FIRST_MOBILE]}]);
  });

  it('moves a late note and list membership, which an undo returns with a late edit', async () => {
    const {phone, otherPhone, ana, ben, syncAndCompare} = await createAccount(isReversed);
    const merge = await mergePair(phone, ana, ben);
    await createNote(otherPhone, ben.id, 'Added offline');
    await updateContact(otherPhone, ben.id, {emails: [PERSONAL_EMAIL]});
    const listId = await createListWithMembers(otherPhone, 'Partners', [ben.id]);

    await syncAndCompare();
    expect(await listStoredDocuments(phone, 'notes')).toMatchObject(
      Array(2).fill({contactId: ana.id}),
    );
    expect(await getMemberIds(phone, listId)).toEqual([ana.id]);

    await undoMerge(otherPhone, merge.id);
    expect(await listVisibleContacts(otherPhone)).toMatchObject([
      {emails: []},
      {emails: [PERSONAL_EMAIL]},
    ]);
    expect(await listStoredDocuments(otherPhone, 'notes')).toMatchObject(
      Array(2).fill({contactId: ben.id}),
    );
    expect(await getMemberIds(otherPhone, listId)).toEqual([ben.id]);
  });

  it('returns a pair to review when late numbers would pass the limit', async () => {
    const {phone, otherPhone, ana, ben, syncAndCompare} = await createAccount(isReversed);
    const phones = [...ben.phones, ...buildMobiles(48, 510)];
    await mergePair(phone, ana, ben);
    await updateContact(otherPhone, ben.id, {phones});

    await syncAndCompare();

    expect(await listVisibleContacts(phone)).toMatchObject([{phones: ana.phones}, {phones}]);
    expect(await listReviewPairs(phone)).toHaveLength(1);
  });

  it('keeps an undo when the other phone repeats the merge', async () => {
    const {phone, otherPhone, ana, ben, note, listId, syncAndCompare} =
      await createAccount(isReversed);
    await mergePair(phone, ana, ben);
    await undoMerge(otherPhone, (await mergePair(otherPhone, ana, ben)).id);

    await syncAndCompare();

    expect((await listVisibleContacts(phone)).map(getContactDetails)).toEqual(
      [ana, ben].map(getContactDetails),
    );
    expect(await listStoredDocuments(phone, 'notes')).toEqual([note]);
    expect(await getMemberIds(phone, listId)).toEqual([ben.id]);
  });

  it('keeps a late list membership when the merge is undone meanwhile', async () => {
    const {phone, otherPhone, ana, ben, syncPhone, syncAndCompare} =
      await createAccount(isReversed);
    const merge = await mergePair(phone, ana, ben);
    await syncPhone(phone);
    const listId = await createListWithMembers(otherPhone, 'Partners', [ben.id]);
    await undoMerge(phone, merge.id);

    await syncAndCompare();

    expect(await getMemberIds(phone, listId)).toContain(ben.id);
  });

  it('reverses a merge of a pair that the other phone keeps separate', async () => {
    const {phone, otherPhone, ana, ben, syncAndCompare} = await createAccount(isReversed);
    await mergePair(phone, ana, ben);
    await keepSeparate(otherPhone, {firstId: ana.id, secondId: ben.id});

    await syncAndCompare();

    expect(await listVisibleNames(phone)).toEqual(['Ana Reed', 'Ben Cole']);
    expect(await listReviewPairs(phone)).toEqual([]);
  });
});

it("keeps an outer survivor's own list when an inner merge from another phone is undone", async () => {
  const {phone, otherPhone, ana, ben, listId, syncAndCompare} = await createAccount(true);
  const cy = await insertTestContact(otherPhone, {
    firstName: 'Cy',
    phones: [SWITCHBOARD],
    createdAt: -1,
  });
  await mergePair(otherPhone, cy, ana);
  await addListMembers(otherPhone, listId, [cy.id]);
  const merge = await mergePair(phone, ana, ben);
  await syncAndCompare();

  await undoMerge(phone, merge.id);

  expect(await getMemberIds(phone, listId)).toEqual([ben.id, cy.id]);
});

it('deletes records that were added to a deleted contact', async () => {
  const {phone, otherPhone, ana, ben, syncAndCompare} = await createAccount();
  await deleteContact(phone, ana.id);
  await createNote(otherPhone, ana.id, 'Added offline');
  const listId = await createListWithMembers(otherPhone, 'Partners', [ana.id]);

  await syncAndCompare();

  expect(await listStoredDocuments(phone, 'notes')).toMatchObject([{contactId: ben.id}]);
  expect(await getMemberIds(phone, listId)).toEqual([]);
});

it('keeps the records of a contact that has not been downloaded yet', async () => {
  const {phone, otherPhone, uploadChanges, downloadChanges} = await createAccount();
  await createNote(phone, (await insertTestContact(phone, {firstName: 'Cy'})).id, 'New');
  await uploadChanges(phone);

  await downloadChanges(otherPhone, ['notes', 'history']);
  await reconcileAccount(otherPhone);

  expect(await uploadChanges(otherPhone)).toBe(0);
});

it.each([0, DAY_MS])(
  'keeps one of two follow-ups %d ms apart when both phones reconcile at once',
  async offsetMs => {
    const {phones, phone, otherPhone, ana, uploadChanges, downloadChanges, syncAndCompare} =
      await createAccount();
    const dueAt = Date.now() + 2 * DAY_MS;
    await scheduleFollowUp(phone, ana.id, {dueAt: dueAt + offsetMs, note: ''});
    await scheduleFollowUp(otherPhone, ana.id, {dueAt, note: ''});

    await Promise.all(phones.map(uploadChanges));
    await Promise.all(phones.map(context => downloadChanges(context)));
    await Promise.all(phones.map(reconcileAccount));
    await syncAndCompare();

    const followUps = await listStoredDocuments(phone, 'followUps');
    expect(followUps.filter(({state}) => state === 'scheduled')).toMatchObject([{dueAt}]);
  },
);

it('uploads nothing after downloading a consistent merge', async () => {
  const {phone, otherPhone, ana, ben, syncPhone} = await createAccount();
  await mergePair(phone, ana, ben);
  await syncPhone(phone);

  expect(await syncPhone(otherPhone)).toBe(0);
});

it('writes no row when nothing has changed', async () => {
  const {phone} = await createAccount();

  expect(await countChangedRows(phone, () => reconcileAccount(phone))).toBe(0);
});
