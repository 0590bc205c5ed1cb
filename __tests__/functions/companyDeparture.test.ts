import './support/projectWithoutTriggers';
import {randomUUID} from 'node:crypto';
import {contactSchema} from '@pitchfolio/domain';
import {firestore} from '../../functions/src/common/admin';
import {canAccessContact} from '../../functions/src/company/canAccessContact';
import {finishDeparture} from '../../functions/src/company/finishDeparture';
import {assertCanJoin} from '../../functions/src/company/membership';
import {removeFromCompany} from '../../functions/src/company/removeFromCompany';
import {SAMPLE_FIELDS} from '../rules/support/documents';

const companyId = randomUUID();
const [adminId, ownerId] = [randomUUID(), randomUUID()];
const assignment = {ownerId, sharedWithCompany: true, companyId};
const companyReference = firestore.doc(`companies/${companyId}`);

function deliverDepartureEvent() {
  return finishDeparture.run({params: {userId: ownerId}} as Parameters<
    typeof finishDeparture.run
  >[0]);
}

function checkCanJoin() {
  return firestore.runTransaction(transaction => assertCanJoin(transaction, ownerId));
}

async function countAssignedContacts() {
  return (
    await firestore.collection('contacts').where('companyId', '==', companyId).count().get()
  ).data().count;
}

beforeAll(async () => {
  const batch = firestore.batch().set(companyReference, {departingMemberIds: []});
  for (const [userId, role] of [
    [adminId, 'admin'],
    [ownerId, 'employee'],
  ]) {
    batch.set(firestore.doc(`users/${userId}`), {companyId, role});
    batch.set(companyReference.collection('members').doc(userId), {
      name: '',
      email: '',
      role,
      companyName: '',
    });
  }
  for (let index = 0; index < 801; index++) {
    batch.set(firestore.collection('contacts').doc(), assignment);
  }
  await batch.commit();
  await removeFromCompany(ownerId);
});

afterAll(() => firestore.terminate());

describe('before finishDeparture has run', () => {
  it('names the former member in departingMemberIds, which the rules check', async () => {
    expect(await countAssignedContacts()).toBe(401);
    expect((await companyReference.get()).get('departingMemberIds')).toEqual([ownerId]);
  });

  it('denies functions the contacts that are still assigned', async () => {
    const contact = contactSchema.parse({
      ...SAMPLE_FIELDS.contacts,
      ...assignment,
      id: 'contact-1',
    });

    const canAccess = await firestore.runTransaction(transaction =>
      canAccessContact(transaction, {id: adminId}, contact),
    );

    expect(canAccess).toBe(false);
  });

  it('does not let the former member join a company', async () => {
    await expect(checkCanJoin()).rejects.toMatchObject({details: {reason: 'departurePending'}});
  });
});

describe('after finishDeparture has run', () => {
  beforeAll(deliverDepartureEvent);

  it('has withdrawn every page of contacts', async () => {
    expect(await countAssignedContacts()).toBe(0);
    expect((await companyReference.get()).get('departingMemberIds')).toEqual([]);
  });

  it('lets the former member join a company', async () => {
    await expect(checkCanJoin()).resolves.toBeUndefined();
  });

  it('ignores a repeated event, so that later assignments stay', async () => {
    await firestore.collection('contacts').add(assignment);

    await deliverDepartureEvent();

    expect(await countAssignedContacts()).toBe(1);
  });
});
