import path from 'node:path';
import {type Contact, getFullName} from '@pitchfolio/domain';
import {addDays, parse} from 'date-fns';
import {loadExports} from '../../loadExports';
import {LOGIN_NAMES, type LoginName} from '../../testLogins';
import {createAccount, type SeededAccount, writeServerDocument} from './accounts';
import {openSeedClient, syncClient} from './seedClient';
import type {SeedClient, SeedContext, SeedStep} from './types';

export type SeededAccounts = Record<LoginName, SeededAccount>;

async function getContactByName(client: SeedClient, fullName: string): Promise<Contact> {
  const rows = await client.database.query<{document: string}>('SELECT document FROM contacts');
  const contact = rows
    .map((row): Contact => JSON.parse(row.document))
    .find(candidate => !candidate.mergedIntoId && getFullName(candidate) === fullName);
  if (!contact) {
    throw new Error(`fullName must name a seeded contact, got "${fullName}"`);
  }
  return contact;
}

function buildSeedContext(clientsByLogin: Record<LoginName, SeedClient>): SeedContext {
  const clients = Object.values(clientsByLogin);
  const now = Date.now();
  return {
    ...clientsByLogin,
    now,
    getTime: (dayOffset, timeOfDay) => parse(timeOfDay, 'HH:mm', addDays(now, dayOffset)).getTime(),
    setTime: time => clients.forEach(client => client.adapters.clock.setTime(time)),
    getContact: fullName => getContactByName(clientsByLogin.seller, fullName),
    async syncClients() {
      await Promise.all(clients.map(syncClient));
    },
    writeServerDocument,
  };
}

/**
 * Creates the test logins and runs each step in dev/seed/. The data goes through the app's use
 * cases, sync and security rules. `copyId` makes a separate copy of all the accounts.
 */
export async function seedAccounts(
  copyId?: string,
  steps = [...loadExports<SeedStep>(path.dirname(__dirname), 'seedStep').values()],
): Promise<SeededAccounts> {
  const clientEntries = await Promise.all(
    LOGIN_NAMES.map(async loginName => [
      loginName,
      await openSeedClient(await createAccount(loginName, {copyId})),
    ]),
  );
  const clientsByLogin: Record<LoginName, SeedClient> = Object.fromEntries(clientEntries);
  const seed = buildSeedContext(clientsByLogin);
  try {
    for (const step of steps.toSorted((first, second) => first.order - second.order)) {
      await step.run(seed);
      seed.setTime(Date.now());
    }
    await seed.syncClients();
  } finally {
    await Promise.all(Object.values(clientsByLogin).map(client => client.close()));
  }
  return clientsByLogin;
}
