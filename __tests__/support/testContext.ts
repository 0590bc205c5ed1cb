import {buildContactPhone, type Contact, type ContactDraft} from '@pitchfolio/domain';
import {createFakeAdapters, type FakeAdapters} from '../../dev/fakes/createFakeAdapters';
import {createNodeSqliteAdapter} from '../../dev/fakes/nodeSqlite';
import type {FirebaseClient} from '../../src/api/firebaseClient';
import {openDatabase} from '../../src/database/database';
import {insertDocuments} from '../../src/database/writes';
import {buildContact} from '../../src/services/contacts/buildContact';
import type {Notice, ServiceContext} from '../../src/services/context';
import {createStatusTracker, type StatusTracker} from '../../src/sync/statusTracker';
import {createTemporaryDirectory, registerCleanup} from './cleanup';

export interface TestContext extends ServiceContext {
  adapters: FakeAdapters;
  notices: Notice[];
  databaseDirectory: string;
  /** Sets what `sync` reports, as in `statusTracker.update({isRestored: false})`. */
  statusTracker: StatusTracker;
}

export function createHeadlessAdapters(databaseDirectory: string) {
  return createFakeAdapters({
    sqlite: createNodeSqliteAdapter(databaseDirectory),
    DateTimePicker: () => null,
    WebView: () => null,
  });
}

/** An account on a real SQLite file, with no server and no background jobs. */
export async function createTestContext(): Promise<TestContext> {
  const databaseDirectory = createTemporaryDirectory();
  const adapters = createHeadlessAdapters(databaseDirectory);
  const database = await openDatabase(adapters.sqlite, 'test.sqlite');
  registerCleanup(() => database.close());

  const statusTracker = createStatusTracker(database, {isOnline: false, isRestored: true});
  const notices: Notice[] = [];
  return {
    userId: 'test-user',
    installId: 'test-install',
    database,
    adapters,
    firebase: {} as FirebaseClient,
    sync: {
      getStatus: statusTracker.getStatus,
      subscribeToStatus: statusTracker.subscribe,
      subscribeToCycles: statusTracker.subscribeToCycles,
      syncNow: async () => false,
      retryDeniedChanges: async () => false,
    },
    showNotice: notice => notices.push(notice),
    notices,
    databaseDirectory,
    statusTracker,
  };
}

export function buildTestPhone(rawText: string, label = 'mobile') {
  return buildContactPhone(label, rawText, 'US');
}

export function buildTestEmail(address: string, label = 'work') {
  return {label, address};
}

export function buildTestDraft(fields: Partial<ContactDraft> = {}): ContactDraft {
  return {
    firstName: 'Ana',
    lastName: 'Reed',
    org: null,
    title: null,
    phones: [],
    emails: [],
    ...fields,
  };
}

/** Stores a contact, Ana Reed by default, without a history item or duplicate detection. */
export async function insertTestContact(context: ServiceContext, fields: Partial<Contact> = {}) {
  const contact: Contact = {...buildContact(context, buildTestDraft()), ...fields};
  await context.database.runTransaction(transaction =>
    insertDocuments(transaction, 'contacts', [contact]),
  );
  return contact;
}
