import {
  buildMobiles,
  countChangedRows,
  createListWithMembers,
  DAY_MS,
  FIRST_MOBILE,
  getLargestTransactionSize,
  getMemberIds,
  insertContactsInOrder,
  insertDuplicatePair,
  listReviewPairs,
  listStoredDocuments,
  listVisibleContacts,
  listVisibleNames,
  PERSONAL_EMAIL,
  SECOND_MOBILE,
  SWITCHBOARD,
} from '../../../__tests__/support/mergeFixtures';
import {
  buildTestEmail,
  createTestContext,
  insertTestContact,
} from '../../../__tests__/support/testContext';
import {waitUntil} from '../../../__tests__/support/waitUntil';
import {countPossibleDuplicates} from '../../database/repositories/possibleDuplicates';
import {insertDocuments} from '../../database/writes';
import {createAction} from '../actions/createAction';
import {deleteContact} from '../contacts/deleteContact';
import {updateContact} from '../contacts/updateContact';
import {scheduleFollowUp} from '../followUps/scheduleFollowUp';
import {buildHistoryItem} from '../history/historyItems';
import {createNote} from '../notes/createNote';
import {mergeDuplicates} from './mergeDuplicates';
import {keepAllSeparate, keepSeparate, mergePossibleDuplicate} from './reviewDuplicates';
import {startDuplicateDetection} from './startDuplicateDetection';

const BEN_COLE = {firstName: 'Ben', lastName: 'Cole'};

describe('automatic merging', () => {
  it('leaves the older contact with the newest values and every number', async () => {
    const context = await createTestContext();
    const [survivor] = await insertDuplicatePair(context);

    await mergeDuplicates(context);

    expect(await listVisibleContacts(context)).toMatchObject([
      {
        id: survivor.id,
        title: 'Director',
        phones: [FIRST_MOBILE, SECOND_MOBILE],
        emails: [PERSONAL_EMAIL],
      },
    ]);
  });

  it('gives the survivor the notes, actions, lists and history of both', async () => {
    const context = await createTestContext();
    const contacts = await insertDuplicatePair(context);
    const listIds = [];
    for (const {id, title} of contacts) {
      await createNote(context, id, 'Met at the fair');
      await createAction(context, {
        contactId: id,
        direction: 'taken',
        title: 'Send a quote',
        dueAt: Date.now() + DAY_MS,
      });
      listIds.push(await createListWithMembers(context, title!, [id]));
    }

    await mergeDuplicates(context);

    const reference = {contactId: contacts[0].id};
    expect(await listStoredDocuments(context, 'notes')).toMatchObject([reference, reference]);
    expect(await listStoredDocuments(context, 'actions')).toMatchObject([reference, reference]);
    expect(await listStoredDocuments(context, 'history')).toMatchObject(Array(5).fill(reference));
    expect(await Promise.all(listIds.map(id => getMemberIds(context, id)))).toEqual([
      [contacts[0].id],
      [contacts[0].id],
    ]);
  });

  it('keeps the earlier follow-up scheduled', async () => {
    const context = await createTestContext();
    const [survivor, absorbed] = await insertDuplicatePair(context);
    await scheduleFollowUp(context, survivor.id, {dueAt: Date.now() + 2 * DAY_MS, note: ''});
    const earlierFollowUp = await scheduleFollowUp(context, absorbed.id, {
      dueAt: Date.now() + DAY_MS,
      note: '',
    });

    await mergeDuplicates(context);

    const followUps = await listStoredDocuments(context, 'followUps');
    expect(followUps.filter(({state}) => state === 'scheduled')).toMatchObject([
      {id: earlierFollowUp.id, contactId: survivor.id},
    ]);
  });

  it('moves a long history in transactions that fit an upload batch', async () => {
    const context = await createTestContext();
    const [survivor, absorbed] = await insertDuplicatePair(context);
    for (const summary of ['First', 'Second', 'Third', 'Fourth', 'Fifth']) {
      const items = Array.from({length: 100}, () =>
        buildHistoryItem(context, absorbed, {type: 'call', summary}),
      );
      await context.database.runTransaction(transaction =>
        insertDocuments(transaction, 'history', items),
      );
    }

    await mergeDuplicates(context);

    const history = await listStoredDocuments(context, 'history');
    expect(history.filter(item => item.contactId === survivor.id)).toHaveLength(501);
    expect(await getLargestTransactionSize(context)).toBeLessThanOrEqual(200);
  });

  it('merges two contacts that only a third connects', async () => {
    const context = await createTestContext();
    await insertContactsInOrder(
      context,
      {phones: [FIRST_MOBILE]},
      {emails: [PERSONAL_EMAIL]},
      {phones: [FIRST_MOBILE], emails: [PERSONAL_EMAIL]},
    );

    await mergeDuplicates(context);

    expect(await listVisibleNames(context)).toEqual(['Ana Reed']);
  });

  it('detects a duplicate after an edit, and tells the user', async () => {
    const context = await createTestContext();
    const stopDetection = startDuplicateDetection(context);
    const [, contact] = await insertContactsInOrder(context, {emails: [PERSONAL_EMAIL]}, {});

    await updateContact(context, contact.id, {emails: [PERSONAL_EMAIL]});

    await waitUntil(() => context.notices.length);
    stopDetection();
    expect(context.notices).toEqual([
      {tone: 'info', message: 'Merged two contacts for Ana Reed. You can undo this in Duplicates.'},
    ]);
  });

  it("never pairs the user's contact with another member's", async () => {
    const context = await createTestContext();
    await insertContactsInOrder(
      context,
      {emails: [PERSONAL_EMAIL]},
      {emails: [PERSONAL_EMAIL], ownerId: 'other-member'},
    );

    expect(await mergeDuplicates(context)).toEqual([]);
    expect(await listReviewPairs(context)).toEqual([]);
  });

  it('waits for the first download', async () => {
    const context = await createTestContext();
    await insertDuplicatePair(context);
    context.statusTracker.update({isRestored: false});

    expect(await mergeDuplicates(context)).toEqual([]);
  });

  it('writes nothing when no contact has changed', async () => {
    const context = await createTestContext();
    await insertDuplicatePair(context);
    await mergeDuplicates(context);

    expect(await countChangedRows(context, () => mergeDuplicates(context))).toBe(0);
  });
});

describe('Duplicates review', () => {
  async function createColleagues() {
    const context = await createTestContext();
    const [ana, ben] = await insertContactsInOrder(
      context,
      {phones: [SWITCHBOARD, FIRST_MOBILE]},
      {...BEN_COLE, phones: [SWITCHBOARD, SECOND_MOBILE]},
    );
    await mergeDuplicates(context);
    return {context, ana, ben, pair: {firstId: ana.id, secondId: ben.id}};
  }

  async function createSwitchboard(contactCount: number) {
    const context = await createTestContext();
    await insertContactsInOrder(
      context,
      ...Array.from({length: contactCount}, (_, index) => ({
        firstName: `Name${index}`,
        phones: [SWITCHBOARD],
      })),
    );
    await mergeDuplicates(context);
    return context;
  }

  const roleEmails = [buildTestEmail('info@acme.example')];
  it.each([
    ['colleagues', {phones: [SWITCHBOARD]}, {...BEN_COLE, phones: [SWITCHBOARD]}],
    ['colleagues', {emails: roleEmails}, {...BEN_COLE, emails: roleEmails}],
    [
      'companyExposure',
      {emails: [PERSONAL_EMAIL], sharedWithCompany: true},
      {emails: [PERSONAL_EMAIL]},
    ],
    [
      'valueLimit',
      {emails: [PERSONAL_EMAIL], phones: buildMobiles(30, 415)},
      {emails: [PERSONAL_EMAIL], phones: buildMobiles(21, 510)},
    ],
  ])('holds a pair with the cause %s', async (cause, firstFields, secondFields) => {
    const context = await createTestContext();
    await insertContactsInOrder(context, firstFields, secondFields);

    expect(await mergeDuplicates(context)).toEqual([]);
    expect(await listReviewPairs(context)).toMatchObject([{cause}]);
  });

  it('holds three conflicting names on one mobile number', async () => {
    const context = await createTestContext();
    await insertContactsInOrder(
      context,
      ...['Ana', 'Ben', 'Cy'].map(firstName => ({firstName, phones: [FIRST_MOBILE]})),
    );

    expect(await mergeDuplicates(context)).toEqual([]);
    expect(await listReviewPairs(context)).toMatchObject(Array(3).fill({cause: 'manyNames'}));
  });

  it('lists each contact of a switchboard once', async () => {
    const context = await createSwitchboard(60);

    expect(await countPossibleDuplicates(context.database)).toBe(59);
  });

  it('merges one name that is on a switchboard twice, and no nameless contact', async () => {
    const context = await createSwitchboard(30);
    await insertTestContact(context, {firstName: 'Name9', phones: [SWITCHBOARD]});
    await insertTestContact(context, {firstName: '', lastName: '', phones: [SWITCHBOARD]});

    expect(await mergeDuplicates(context)).toMatchObject([{survivorBefore: {firstName: 'Name9'}}]);
  });

  it('keeps a whole switchboard separate in one step', async () => {
    const context = await createSwitchboard(60);

    await keepAllSeparate(context);
    await mergeDuplicates(context);

    expect(await listReviewPairs(context)).toEqual([]);
  });

  it('merges a pair on request', async () => {
    const {context, ana, pair} = await createColleagues();

    const merge = await mergePossibleDuplicate(context, pair);

    expect(merge).toMatchObject({survivorId: ana.id, reason: 'phone', isAutomatic: false});
    expect(await listReviewPairs(context)).toEqual([]);
  });

  it('refuses a merge past the phone limit, and names the limit', async () => {
    const context = await createTestContext();
    const [first, second] = await insertContactsInOrder(
      context,
      {emails: [PERSONAL_EMAIL], phones: buildMobiles(30, 415)},
      {emails: [PERSONAL_EMAIL], phones: buildMobiles(21, 510)},
    );

    await expect(
      mergePossibleDuplicate(context, {firstId: first.id, secondId: second.id}),
    ).rejects.toThrow('more than 50 phone numbers');
  });

  it('never merges a pair that is kept separate', async () => {
    const {context, ben, pair} = await createColleagues();
    await keepSeparate(context, pair);

    await updateContact(context, ben.id, {phones: [FIRST_MOBILE]});

    expect(await mergeDuplicates(context)).toEqual([]);
    expect(await listReviewPairs(context)).toEqual([]);
  });

  it('does not join a separate pair through an older third contact', async () => {
    const {context, pair} = await createColleagues();
    await keepSeparate(context, pair);

    await insertTestContact(context, {
      firstName: '',
      lastName: '',
      phones: [FIRST_MOBILE, SECOND_MOBILE],
      createdAt: -1,
    });
    await mergeDuplicates(context);

    expect(await listVisibleNames(context)).toEqual(['Ana Reed', 'Ben Cole']);
  });

  it('drops a pair whose common number was removed', async () => {
    const {context, ben} = await createColleagues();

    await updateContact(context, ben.id, {phones: []});
    await mergeDuplicates(context);

    expect(await listReviewPairs(context)).toEqual([]);
  });

  it('drops a pair whose contact was deleted', async () => {
    const {context, ben} = await createColleagues();

    await deleteContact(context, ben.id);

    expect(await countPossibleDuplicates(context.database)).toBe(0);
  });
});
