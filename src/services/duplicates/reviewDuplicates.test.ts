import {
  buildMobiles,
  FIRST_MOBILE,
  insertContactsInOrder,
  listReviewPairs,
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
import {countPossibleDuplicates} from '../../database/repositories/possibleDuplicates';
import {deleteContact} from '../contacts/deleteContact';
import {updateContact} from '../contacts/updateContact';
import {mergeDuplicates} from './mergeDuplicates';
import {keepAllSeparate, keepSeparate, mergePossibleDuplicate} from './reviewDuplicates';

const BEN_COLE = {firstName: 'Ben', lastName: 'Cole'};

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
