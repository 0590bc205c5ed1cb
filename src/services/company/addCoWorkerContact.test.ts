import type {CompanyMember} from '@pitchfolio/domain';
import {
  buildTestEmail,
  createTestContext,
  insertTestContact,
} from '../../../__tests__/support/testContext';
import {addCoWorkerContact} from './addCoWorkerContact';

const MEMBER: CompanyMember = {
  id: 'co-worker',
  name: 'Sam de la Cruz',
  email: 'sam@brightline.example',
  role: 'employee',
  companyName: 'Brightline',
};

describe('addCoWorkerContact', () => {
  it('creates a private contact from the member', async () => {
    const context = await createTestContext();

    expect(await addCoWorkerContact(context, MEMBER)).toMatchObject({
      ownerId: context.userId,
      firstName: 'Sam',
      lastName: 'de la Cruz',
      org: 'Brightline',
      emails: [{label: 'work', address: 'sam@brightline.example'}],
      sharedWithCompany: false,
    });
  });

  it("does not name the company as a partner's employer", async () => {
    const contact = await addCoWorkerContact(await createTestContext(), {
      ...MEMBER,
      role: 'partner',
    });

    expect(contact.org).toBeNull();
  });

  it('creates one contact for two concurrent picks', async () => {
    const context = await createTestContext();

    const [first, second] = await Promise.all([
      addCoWorkerContact(context, MEMBER),
      addCoWorkerContact(context, MEMBER),
    ]);

    expect(second.id).toBe(first.id);
  });

  it("reuses the user's contact with that address", async () => {
    const context = await createTestContext();
    const contact = await insertTestContact(context, {
      emails: [buildTestEmail('Sam@Brightline.example')],
    });

    expect((await addCoWorkerContact(context, MEMBER)).id).toBe(contact.id);
  });

  it("does not reuse another member's contact", async () => {
    const context = await createTestContext();
    await insertTestContact(context, {ownerId: 'admin', emails: [buildTestEmail(MEMBER.email)]});

    expect((await addCoWorkerContact(context, MEMBER)).ownerId).toBe(context.userId);
  });
});
