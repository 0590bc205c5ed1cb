import {addDays, subDays} from 'date-fns';
import {
  buildTestEmail,
  buildTestPhone,
  createTestContext,
  insertTestContact,
  type TestContext,
} from '../../../__tests__/support/testContext';
import {createAction} from '../../services/actions/createAction';
import {updateContact} from '../../services/contacts/updateContact';
import {scheduleFollowUp} from '../../services/followUps/scheduleFollowUp';
import {deleteHistoryItems} from '../../services/history/deleteHistoryItems';
import {logInteraction} from '../../services/history/logInteraction';
import {addListMembers} from '../../services/lists/listMembers';
import {createList} from '../../services/lists/lists';
import {storeDocumentRows} from '../documentRows';
import {readContactPage} from './contactCards';
import {countListContacts} from './contactLists';

const NOW = Date.now();
const TOMORROW = addDays(NOW, 1).getTime();
let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

function insertOldContact(firstName: string, fields = {}) {
  return insertTestContact(context, {firstName, createdAt: subDays(NOW, 100).getTime(), ...fields});
}

function logCall(contactId: string, daysAgo: number) {
  return logInteraction(context, contactId, {
    type: 'call',
    summary: 'Called',
    at: subDays(NOW, daysAgo).getTime(),
  });
}

async function listNames(listId: string) {
  const page = await readContactPage(
    context.database,
    {listId, userId: context.userId, now: NOW, searchQuery: ''},
    null,
  );
  return page.items.map(contact => contact.firstName);
}

it('lists new and recently active contacts as Recent, newest first', async () => {
  await logCall((await insertOldContact('Ana')).id, 29);
  await logCall((await insertOldContact('Ben')).id, 31);
  await insertTestContact(context, {firstName: 'Cy'});

  expect(await listNames('recent')).toEqual(['Cy', 'Ana']);
});

it('counts a contact with two open actions once', async () => {
  const {id} = await insertOldContact('Ana');
  await createAction(context, {contactId: id, direction: 'taken', title: 'Quote', dueAt: TOMORROW});
  await createAction(context, {contactId: id, direction: 'given', title: 'NDA', dueAt: TOMORROW});

  expect(
    await countListContacts(context.database, {
      listId: 'pendingActions',
      userId: context.userId,
      now: NOW,
    }),
  ).toBe(1);
});

it('orders Pending follow-ups by due time', async () => {
  await scheduleFollowUp(context, (await insertOldContact('Ana')).id, {
    dueAt: TOMORROW + 60_000,
    note: '',
  });
  await scheduleFollowUp(context, (await insertOldContact('Ben')).id, {dueAt: TOMORROW, note: ''});
  await insertOldContact('Cy');

  expect(await listNames('pendingFollowUps')).toEqual(['Ben', 'Ana']);
});

describe('Going cold', () => {
  it('holds contacts last contacted over 30 days ago', async () => {
    await logCall((await insertOldContact('Ana')).id, 31);
    await logCall((await insertOldContact('Ben')).id, 29);
    await insertOldContact('Cy');

    expect(await listNames('goingCold')).toEqual(['Ana']);
  });

  it('leaves out a contact with a scheduled follow-up', async () => {
    const {id} = await insertOldContact('Ana');
    await logCall(id, 31);
    await scheduleFollowUp(context, id, {dueAt: TOMORROW, note: ''});

    expect(await listNames('goingCold')).toEqual([]);
  });
});

describe('Never contacted', () => {
  it('does not count a vCard as contact', async () => {
    await logInteraction(context, (await insertOldContact('Ana')).id, {
      type: 'vcard',
      summary: 'Sent vCard',
    });
    await logCall((await insertOldContact('Ben')).id, 1);

    expect(await listNames('neverContacted')).toEqual(['Ana']);
  });

  it('takes a contact back when its only call is deleted', async () => {
    const call = await logCall((await insertOldContact('Ana')).id, 1);

    await deleteHistoryItems(context, [call.id]);

    expect(await listNames('neverContacted')).toEqual(['Ana']);
  });

  it('does not take a contact back when it is edited', async () => {
    const {id} = await insertOldContact('Ana');
    await logCall(id, 1);

    await updateContact(context, id, {title: 'CFO'});

    expect(await listNames('neverContacted')).toEqual([]);
  });
});

it('lists invalid numbers, invalid addresses and bounces as Needs fixing', async () => {
  await insertOldContact('Ana', {phones: [buildTestPhone('555-01')]});
  await insertOldContact('Ben', {emails: [buildTestEmail('ben@')]});
  await insertOldContact('Cy', {emails: [buildTestEmail('Cy@Old.example')]});
  await insertOldContact('Di', {emails: [buildTestEmail('cy@old.example.org')]});
  const score = {
    id: 'score',
    ownerId: context.userId,
    address: 'cy@old.example',
    sendCount: 0,
    bounced: true,
  };
  await context.database.runTransaction(transaction =>
    storeDocumentRows(transaction, 'emailScores', [score]),
  );

  expect(await listNames('needsFixing')).toEqual(['Ana', 'Ben', 'Cy']);
});

describe('a contact with a bounced address', () => {
  function storeScore(bounced: boolean) {
    const score = {id: 'score', ownerId: context.userId, address: 'cy@old.example', sendCount: 0};
    return context.database.runTransaction(transaction =>
      storeDocumentRows(transaction, 'emailScores', [{...score, bounced}]),
    );
  }

  async function insertBouncedContact() {
    await storeScore(true);
    return insertOldContact('Cy', {emails: [buildTestEmail('cy@old.example')]});
  }

  it('needs fixing when it is stored after the bounce', async () => {
    await insertBouncedContact();

    expect(await listNames('needsFixing')).toEqual(['Cy']);
  });

  it('no longer needs fixing once the bounce is cleared', async () => {
    await insertBouncedContact();

    await storeScore(false);

    expect(await listNames('needsFixing')).toEqual([]);
  });

  it('no longer needs fixing once the address is replaced', async () => {
    const contact = await insertBouncedContact();

    await updateContact(context, contact.id, {emails: [buildTestEmail('cy@new.example')]});

    expect(await listNames('needsFixing')).toEqual([]);
  });
});

it('keeps a custom list in name order after a member is renamed', async () => {
  const members = [await insertOldContact('Ana'), await insertOldContact('Ben')];
  await insertOldContact('Cy');
  const list = await createList(context, 'Key accounts');
  await addListMembers(
    context,
    list.id,
    members.map(member => member.id),
  );

  await updateContact(context, members[0].id, {firstName: 'Zoe'});

  expect(await listNames(list.id)).toEqual(['Ben', 'Zoe']);
});

it('counts a list after the queries that are requested with the count', async () => {
  await insertOldContact('Ana');
  const scope = {userId: context.userId, now: context.adapters.clock.getTime()};
  const completions: string[] = [];

  await Promise.all([
    countListContacts(context.database, scope).then(() => completions.push('count')),
    listNames('neverContacted').then(() => completions.push('page')),
  ]);

  expect(completions).toEqual(['page', 'count']);
});
