import type {CollectionName, HistoryType} from '@pitchfolio/domain';
import {findDocuments} from '../../database/documents';
import {deleteDocuments, WRITE_CHUNK_SIZE} from '../../database/writes';
import {splitIntoChunks} from '../../utils/chunks';
import type {ServiceContext} from '../context';

// The records that hold an item's text. An action or follow-up outlives its history items.
const TEXT_COLLECTIONS: [HistoryType, CollectionName][] = [
  ['note', 'notes'],
  ['share', 'shares'],
  ['update', 'merges'],
];

/** Deletes the items for good, each with the note, sent text or merge snapshot behind it. */
export async function deleteHistoryItems(
  context: ServiceContext,
  itemIds: string[],
): Promise<void> {
  for (const chunkIds of splitIntoChunks(itemIds, WRITE_CHUNK_SIZE)) {
    await context.database.runTransaction(async transaction => {
      const items = await findDocuments(transaction, 'history', chunkIds);
      for (const [type, collection] of TEXT_COLLECTIONS) {
        const refIds = items.flatMap(item =>
          item.type === type && item.refId ? [item.refId] : [],
        );
        await deleteDocuments(transaction, collection, refIds);
      }
      await deleteDocuments(
        transaction,
        'history',
        items.map(item => item.id),
      );
    });
  }
}
