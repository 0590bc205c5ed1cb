import {
  buildTestEmail,
  buildTestPhone,
  createTestContext,
  insertTestContact,
} from '../../../__tests__/support/testContext';
import {getDocument} from '../../database/documents';
import {addContactAddress} from './addContactAddress';

it.each([
  ['sms', '(212) 555-0147', '+12125550147', 3],
  ['sms', '+1 415 555 0132', '+14155550132', 2],
  ['email', ' new@acme.example ', 'new@acme.example', 3],
  ['email', 'ANA@acme.example', 'ana@acme.example', 2],
] as const)(
  'for %s stores "%s" once',
  async (channel, addressText, expectedAddress, addressCount) => {
    const context = await createTestContext();
    const {id: contactId} = await insertTestContact(context, {
      phones: [buildTestPhone('415 555 0132')],
      emails: [buildTestEmail('ana@acme.example')],
    });

    const address = await addContactAddress(context, {contactId, channel, addressText});

    const {phones, emails} = await getDocument(context.database, 'contacts', contactId);
    expect(address).toBe(expectedAddress);
    expect([...phones, ...emails]).toHaveLength(addressCount);
  },
);

it.each([
  ['sms', '020 7946 0958', 'valid number'],
  ['email', 'ana@acme', 'name@company.com'],
] as const)('for %s refuses "%s"', async (channel, addressText, expectedMessage) => {
  const context = await createTestContext();
  const {id: contactId} = await insertTestContact(context);

  const adding = addContactAddress(context, {contactId, channel, addressText});

  await expect(adding).rejects.toThrow(expectedMessage);
});
