import {rankEmails} from '@pitchfolio/domain';
import {createContact} from '../../src/services/contacts/createContact';
import {type Interaction, startInteraction} from '../../src/services/contacts/startInteraction';
import {updateContactInTransaction} from '../../src/services/contacts/updateContact';
import {SELLER_CONTACTS} from './data/sellerContacts';
import type {SeedContext, SeedStep} from './runner/types';

const HOUR_MS = 60 * 60 * 1000;

/** Day offset, time of day, type and contact name. */
const INTERACTIONS: [number, string, Interaction['type'], string][] = [
  [-34, '10:15', 'call', 'Helen Ashworth'],
  [-29, '14:40', 'email', 'Oskar Bergström'],
  [-27, '09:30', 'call', 'Daniel Okafor'],
  [-24, '16:05', 'email', 'Marta Lindqvist'],
  [-22, '11:20', 'call', 'Luis Ortega'],
  [-20, '15:45', 'email', 'Daniel Okafor'],
  [-18, '10:00', 'call', 'Priya Raman'],
  [-16, '13:10', 'sms', 'Tomás Herrera'],
  [-15, '09:05', 'call', 'Hugo Marchand'],
  [-13, '17:20', 'sms', 'Daniel Okafor'],
  [-11, '11:45', 'email', 'Peter Kowalski'],
  [-10, '14:30', 'call', 'Sofia Rossi'],
  [-9, '08:50', 'sms', 'Marta Lindqvist'],
  [-8, '12:15', 'call', 'Wade Larsen'],
  [-7, '15:00', 'email', 'Ethan Caldwell'],
  [-6, '10:35', 'call', 'Elena Petrova'],
  [-5, '16:25', 'sms', 'Frank Doyle'],
  [-4, '09:40', 'call', 'Grace Tanaka'],
  [-3, '11:10', 'call', 'Marta Lindqvist'],
  [-3, '15:55', 'email', 'Nikhil Sharma'],
  [-2, '10:20', 'call', 'Daniel Okafor'],
  [-2, '14:05', 'sms', 'Priya Raman'],
  [-1, '09:25', 'email', 'Hugo Marchand'],
  [-1, '16:40', 'call', 'Sofia Rossi'],
];

async function seedInteractions(seed: SeedContext): Promise<void> {
  for (const [dayOffset, timeOfDay, type, fullName] of INTERACTIONS) {
    const contact = await seed.getContact(fullName);
    seed.setTime(seed.getTime(dayOffset, timeOfDay));
    await startInteraction(
      seed.seller,
      contact.id,
      type === 'email'
        ? {type, email: rankEmails(contact, new Map())[0]}
        : {type, phone: contact.phones[0]},
    );
  }
}

async function seedDeviceUpdate(seed: SeedContext): Promise<void> {
  const contact = await seed.getContact('Marta Lindqvist');
  const changes = {title: 'Director of Operations'};
  seed.setTime(seed.now - 1.5 * HOUR_MS);
  await seed.seller.database.runTransaction(transaction =>
    updateContactInTransaction(seed.seller, transaction, contact, changes, 'device'),
  );
}

export const seedStep: SeedStep = {
  order: 10,
  async run(seed) {
    for (const [index, draft] of SELLER_CONTACTS.entries()) {
      seed.setTime(seed.getTime(index - 100, '09:00'));
      await createContact(seed.seller, draft);
    }
    await seedInteractions(seed);
    await seedDeviceUpdate(seed);
  },
};
