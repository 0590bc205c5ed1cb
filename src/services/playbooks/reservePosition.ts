import {insertPosition, type PlaybookItem} from '@pitchfolio/domain';
import type {Transaction} from '../../database/database';
import {updateDocuments} from '../../database/writes';

/** Returns the position for an item at `index` of the ordered `items`, moving any that it displaces. */
export async function reservePosition(
  transaction: Transaction,
  items: PlaybookItem[],
  index: number,
): Promise<number> {
  const positions = insertPosition(
    items.map(item => item.position),
    index,
  );
  const [reservedPosition] = positions.splice(index, 1);
  await updateDocuments(
    transaction,
    'playbookItems',
    items.map((item, itemIndex) => ({document: item, changes: {position: positions[itemIndex]}})),
  );
  return reservedPosition;
}
