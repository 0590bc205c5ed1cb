import {type ContactDraft, foldText, getFullName} from '@pitchfolio/domain';
import {mapInTimeSlices} from '../../utils/timeSlices';

const NAME_PREFIX_LENGTH = 3;

/**
 * Returns `items` with similar names adjacent, and equal names in their original order. A chunk of
 * them changes a few pages of each index by name, instead of one page for each contact.
 */
export async function groupByName<Item>(
  items: Item[],
  getName: (item: Item) => Pick<ContactDraft, 'firstName' | 'lastName'>,
): Promise<Item[]> {
  const groups = new Map<string, Item[]>();
  await mapInTimeSlices(items, item => {
    const prefix = foldText(getFullName(getName(item))).slice(0, NAME_PREFIX_LENGTH);
    const group = groups.get(prefix) ?? [];
    group.push(item);
    groups.set(prefix, group);
  });
  const groupedItems: Item[] = [];
  await mapInTimeSlices([...groups.values()], group =>
    group.forEach(item => groupedItems.push(item)),
  );
  return groupedItems;
}
