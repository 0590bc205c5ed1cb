import {
  applyPatch,
  COLLECTION_NAMES,
  COLLECTION_SCHEMAS,
  type CollectionName,
  type DocumentFields,
} from '@pitchfolio/domain';
import type {RemoteDocument} from '../../src/api/documentDownload';
import {deleteOutboxEntries, listPendingEntries} from '../../src/database/repositories/outbox';
import {reconcileAccount} from '../../src/services/reconciliation/reconcileAccount';
import {applyRemoteDocuments} from '../../src/sync/applyRemoteDocuments';
import {createTestContext, type TestContext} from './testContext';

const MAX_SYNC_ROUND_COUNT = 20;
const MAX_ENTRY_COUNT = 10_000;

/**
 * Phones of one account that exchange their outboxes through memory, so that a test chooses the
 * exact order of uploads and downloads. A null document is a tombstone.
 */
export async function createSimulatedPhones(phoneCount: number) {
  const phones = await Promise.all(Array.from({length: phoneCount}, createTestContext));
  const server = new Map(
    COLLECTION_NAMES.map(name => [name, new Map<string, DocumentFields | null>()]),
  );

  async function uploadChanges({database}: TestContext) {
    const entries = await listPendingEntries(database, MAX_ENTRY_COUNT);
    for (const entry of entries) {
      const documents = server.get(entry.collection)!;
      const fields = documents.get(entry.documentId);
      if (fields !== null) {
        documents.set(
          entry.documentId,
          entry.operation === 'update' ? applyPatch(fields!, entry.payload) : entry.payload,
        );
      }
    }
    await database.runTransaction(transaction => deleteOutboxEntries(transaction, entries));
    return entries.length;
  }

  async function downloadChanges(phone: TestContext, collections = COLLECTION_NAMES) {
    await phone.database.runTransaction(async transaction => {
      for (const collection of collections.filter(name => server.get(name)!.size > 0)) {
        const remoteDocuments = [...server.get(collection)!].map(
          ([id, fields]): RemoteDocument<CollectionName> =>
            fields
              ? {id, state: 'present', document: COLLECTION_SCHEMAS[collection].parse(fields)}
              : {id, state: 'deleted'},
        );
        await applyRemoteDocuments(transaction, collection, remoteDocuments);
      }
    });
  }

  /** Returns the number of uploaded writes. */
  async function syncPhone(phone: TestContext) {
    const writeCount = await uploadChanges(phone);
    await downloadChanges(phone);
    await reconcileAccount(phone);
    return writeCount + (await uploadChanges(phone));
  }

  /** Syncs `orderedPhones` in turn until none of them has anything to upload. */
  async function syncUntilStable(orderedPhones = phones) {
    for (let roundIndex = 0; roundIndex < MAX_SYNC_ROUND_COUNT; roundIndex += 1) {
      let writeCount = 0;
      for (const phone of orderedPhones) {
        writeCount += await syncPhone(phone);
      }
      if (writeCount === 0) {
        return;
      }
    }
    throw new Error(`Phones still upload after ${MAX_SYNC_ROUND_COUNT} rounds`);
  }

  return {phones, uploadChanges, downloadChanges, syncPhone, syncUntilStable};
}
