import {listOrphanedItems} from '../../database/repositories/playbookItems';
import {deleteDocuments, WRITE_CHUNK_SIZE} from '../../database/writes';
import {splitIntoChunks} from '../../utils/chunks';
import type {ServiceContext} from '../context';
import {getOwnPlaybook} from './playbookAccess';

/** Deletes the items of deleted playbooks, including those that another phone added offline. */
export async function deleteOrphanedItems({database, userId}: ServiceContext): Promise<void> {
  const items = await listOrphanedItems(database, userId);
  const itemIds = items.map(item => item.id);
  for (const chunk of splitIntoChunks(itemIds, WRITE_CHUNK_SIZE)) {
    await database.runTransaction(transaction =>
      deleteDocuments(transaction, 'playbookItems', chunk),
    );
  }
}

/** Deletes a playbook and its items. Shares hold their own text, so they are unaffected. */
export async function deletePlaybook(context: ServiceContext, playbookId: string): Promise<void> {
  await context.database.runTransaction(async transaction => {
    await getOwnPlaybook(transaction, context.userId, playbookId);
    await deleteDocuments(transaction, 'playbooks', [playbookId]);
  });
  await deleteOrphanedItems(context);
}
