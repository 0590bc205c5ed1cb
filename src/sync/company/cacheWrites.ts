import type {CompanyCollection, CompanyMember} from '@pitchfolio/domain';
import type {QueryChanges} from '../../api/companyListeners';
import type {RemoteDocument} from '../../api/documentDownload';
import type {Database, Transaction} from '../../database/database';
import {deleteDocumentRows, storeDocumentRows} from '../../database/documentRows';
import {findDocuments} from '../../database/documents';
import {listAssignedIds} from '../../database/repositories/companyDocuments';
import {
  listCompanyMembers,
  replaceCompanyMembers,
} from '../../database/repositories/companyMembers';
import {WRITE_CHUNK_SIZE} from '../../database/writes';
import {splitIntoChunks, yieldToEventLoop} from '../../utils/chunks';

export interface CacheContext {
  userId: string;
  database: Database;
  /** Ends a bulk write after its current chunk. */
  signal: AbortSignal;
}

async function commitInChunks(
  {database, signal}: CacheContext,
  ids: string[],
  writeChunk: (transaction: Transaction, chunkIds: string[]) => Promise<void>,
): Promise<void> {
  for (const chunkIds of splitIntoChunks(ids, WRITE_CHUNK_SIZE)) {
    if (signal.aborted) {
      return;
    }
    await database.runTransaction(transaction => writeChunk(transaction, chunkIds));
    await yieldToEventLoop();
  }
}

/** Deletes those of `ids` that another member owns. */
export function deleteCachedDocuments(
  context: CacheContext,
  collection: CompanyCollection,
  ids: string[],
): Promise<void> {
  return commitInChunks(context, ids, (transaction, chunkIds) =>
    applyChunk(
      context,
      transaction,
      collection,
      chunkIds.map(id => ({id, state: 'missing'})),
    ),
  );
}

async function applyChunk(
  {userId}: CacheContext,
  transaction: Transaction,
  collection: CompanyCollection,
  remoteDocuments: RemoteDocument<CompanyCollection>[],
): Promise<void> {
  const localDocuments = await findDocuments(
    transaction,
    collection,
    remoteDocuments.map(remote => remote.id),
  );
  const localJsonById = new Map(localDocuments.map(local => [local.id, JSON.stringify(local)]));
  const cachedIds = new Set(
    localDocuments.filter(local => local.ownerId !== userId).map(local => local.id),
  );

  // The account's own sync stores the user's documents, with their pending edits. The exception is
  // a cached playbook that has just passed to the user.
  const changedDocuments = remoteDocuments
    .flatMap(remote => (remote.state === 'present' ? [remote.document] : []))
    .filter(document => document.ownerId !== userId || cachedIds.has(document.id))
    .filter(document => JSON.stringify(document) !== localJsonById.get(document.id));
  const unavailableIds = remoteDocuments
    .filter(remote => remote.state !== 'present' && cachedIds.has(remote.id))
    .map(remote => remote.id);

  await storeDocumentRows(transaction, collection, changedDocuments);
  await deleteDocumentRows(transaction, collection, unavailableIds);
}

/** Applies one snapshot of a query. `listQueryIds` returns the cached ids that the query covers. */
export async function applyQueryChanges(
  context: CacheContext,
  collection: CompanyCollection,
  changes: QueryChanges,
  listQueryIds: () => Promise<string[]>,
): Promise<void> {
  const changedIds = new Set(changes.changedIds);
  const removedIds = changes.isInitial
    ? (await listQueryIds()).filter(id => !changedIds.has(id))
    : changes.removedIds;

  await deleteCachedDocuments(context, collection, removedIds);
  await commitInChunks(context, changes.changedIds, (transaction, chunkIds) =>
    applyChunk(context, transaction, collection, chunkIds.map(changes.parseDocument)),
  );
}

/**
 * Replaces the cached members, and deletes the contacts and lists of those who have left. During a
 * long departure the rules deny the other listeners, which therefore cannot report the removal.
 */
export async function applyMembers(context: CacheContext, members: CompanyMember[]): Promise<void> {
  const {database, signal} = context;
  const memberIds = new Set(members.map(member => member.id));
  const formerMemberIds = (await listCompanyMembers(database))
    .map(member => member.id)
    .filter(id => !memberIds.has(id));

  for (const collection of ['lists', 'contacts'] as const) {
    await deleteCachedDocuments(
      context,
      collection,
      await listAssignedIds(database, collection, formerMemberIds),
    );
  }
  if (!signal.aborted) {
    await database.runTransaction(transaction => replaceCompanyMembers(transaction, members));
  }
}
