import type {ItemKind, PlaybookItem} from '@pitchfolio/domain';
import type {Queryable} from '../database';
import {findDocument, selectDocuments} from '../documents';

interface ItemKindCount {
  playbookId: string;
  kind: ItemKind;
  itemCount: number;
}

/** Returns the items of `playbookId` in playbook order. */
export function listPlaybookItems(source: Queryable, playbookId: string): Promise<PlaybookItem[]> {
  return selectDocuments(source, 'playbookItems', 'WHERE playbookId = ? ORDER BY position, id', [
    playbookId,
  ]);
}

export function listAllPlaybookItems(source: Queryable): Promise<PlaybookItem[]> {
  return selectDocuments(source, 'playbookItems', 'ORDER BY playbookId, position, id');
}

export function findPlaybookItem(source: Queryable, itemId: string): Promise<PlaybookItem | null> {
  return findDocument(source, 'playbookItems', itemId);
}

export function countItemsByKind(source: Queryable): Promise<ItemKindCount[]> {
  return source.query(
    'SELECT playbookId, kind, count(*) AS itemCount FROM playbookItems GROUP BY playbookId, kind',
  );
}

/** Returns the items of `ownerId` whose playbook has been deleted. */
export function listOrphanedItems(source: Queryable, ownerId: string): Promise<PlaybookItem[]> {
  return selectDocuments(
    source,
    'playbookItems',
    `WHERE ownerId = ?
       AND playbookId IN (SELECT documentId FROM tombstones WHERE collection = 'playbooks')`,
    [ownerId],
  );
}
